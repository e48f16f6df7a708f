import { useSites } from '@sugarhouse/client/monitoring/queries';
import type { SiteSource } from '@sugarhouse/client/monitoring/siteSource';
import { useSiteSources } from '@sugarhouse/client/monitoring/siteSources';
import type { ReactElement, ReactNode } from 'react';
import { SiteCard } from '@/components/monitor/SiteCard';
import { SampleLinks } from '@/components/sample/SampleLinks';
import { Screen } from '@/components/ui/Screen';
import { QueryLoading } from '@/components/ui/States';

function SitesOf({ source }: { source: SiteSource }): ReactNode {
  const query = useSites(source);
  if (!query.data) return <QueryLoading query={query} />;
  return query.data.map((site) => <SiteCard key={site.id} source={source} site={site} />);
}

export default function MonitorScreen(): ReactElement {
  return (
    <Screen eyebrow="Vacuum, tanks and temperature" title="Monitor" testID="monitor-screen">
      {useSiteSources().map((source) => (
        <SitesOf key={source.id} source={source} />
      ))}
      <SampleLinks />
    </Screen>
  );
}
