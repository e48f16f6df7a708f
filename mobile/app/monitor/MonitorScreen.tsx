import { useIsFocused } from '@react-navigation/native';
import { useSites } from '@sugarhouse/client/monitoring/queries';
import type { SiteSource } from '@sugarhouse/client/monitoring/siteSource';
import { useSiteSources } from '@sugarhouse/client/monitoring/siteSources';
import { OWN_SOURCE_ID, PUBLISHED_SOURCE_ID } from '@sugarhouse/client/monitoring/sourceIds';
import MapIcon from 'lucide-react-native/icons/map';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { LastKnownBanner } from '@/components/monitor/LastKnownBanner';
import { SiteCard } from '@/components/monitor/SiteCard';
import { SampleLinks } from '@/components/sample/SampleLinks';
import { Banner } from '@/components/ui/Banner';
import { SectionTitle } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { QueryLoading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useNav } from '@/navigation/hooks';

interface Props {
  source: SiteSource;
}

function OwnSites({ source }: Props): ReactNode {
  const query = useSites(source, useIsFocused());
  if (!query.data) {
    if (!query.error) return <Text variant="caption">Looking for your sites…</Text>;
    const action = { label: 'Try again', onPress: () => query.refetch() };
    return (
      <Banner
        tone="warning"
        message={`Your sites could not be loaded. ${query.error.message}`}
        action={action}
      />
    );
  }
  if (query.data.length === 0)
    return (
      <Text variant="caption">
        No site is linked to your account. If you have sensors, ask whoever runs your server to link them.
      </Text>
    );
  return (
    <>
      <LastKnownBanner query={query} />
      {query.data.map((site) => (
        <SiteCard key={site.id} source={source} site={site} />
      ))}
      <SectionTitle title="Sugarbushes to explore" />
    </>
  );
}

/** Most servers publish none, so neither waiting for it nor failing to reach it is shown. */
function PublishedSite({ source }: Props): ReactNode {
  const navigation = useNav();
  const site = useSites(source, useIsFocused()).data?.[0];
  return (
    site && (
      <>
        <SiteCard source={source} site={site} />
        {site.hasMap && (
          <Row
            icon={MapIcon}
            title="Explore these woods"
            subtitle="The map, as its owner shares it"
            onPress={() => navigation.navigate('PublishedWoods')}
          />
        )}
      </>
    )
  );
}

function BundledSites({ source }: Props): ReactNode {
  const query = useSites(source);
  if (!query.data) return <QueryLoading query={query} />;
  return query.data.map((site) => <SiteCard key={site.id} source={source} site={site} />);
}

const LISTS: Record<string, ComponentType<Props>> = {
  [OWN_SOURCE_ID]: OwnSites,
  [PUBLISHED_SOURCE_ID]: PublishedSite,
};

export default function MonitorScreen(): ReactElement {
  return (
    <Screen eyebrow="Vacuum, tanks and temperature" title="Monitor" testID="monitor-screen">
      {useSiteSources().map((source) => {
        const Sites = LISTS[source.id] ?? BundledSites;
        return <Sites key={source.id} source={source} />;
      })}
      <SampleLinks />
    </Screen>
  );
}
