import { useIsFocused } from '@react-navigation/native';
import { useSites, type Loaded } from '@sugarhouse/client/monitoring/queries';
import type { LiveSite, SiteSource } from '@sugarhouse/client/monitoring/siteSource';
import { useSiteSource } from '@sugarhouse/client/monitoring/siteSources';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ComponentType, ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, QueryLoading } from '@/components/ui/States';
import { useParams } from '@/navigation/hooks';

export interface SiteProps {
  source: SiteSource;
  site: LiveSite;
}

interface Props {
  /** Shown until the site is there. */
  title: string;
  screen: ComponentType<SiteProps & { query: Loaded<unknown> }>;
  /** Whether the screen is for this source's sites at all. */
  allows?: (source: SiteSource) => boolean;
}

const NoSuchSite = ({ title }: Pick<Props, 'title'>): ReactElement => (
  <Screen title={title}>
    <EmptyState
      icon={Gauge}
      title="This site is not here"
      message="It may have been removed or withdrawn, or belong to another account. Go back to Monitor to see your sites."
    />
  </Screen>
);

function FromSource({ source, title, screen: SiteScreen }: Props & { source: SiteSource }): ReactElement {
  const { siteId } = useParams<'Site'>();
  const query = useSites(source, useIsFocused());
  const site = query.data?.find(({ id }) => id === siteId);
  if (site) return <SiteScreen key={site.id} source={source} site={site} query={query} />;
  if (query.data) return <NoSuchSite title={title} />;
  return (
    <Screen title={title}>
      <QueryLoading query={query} />
    </Screen>
  );
}

/** Finds the site that the route names, and hands it to `screen`. */
export function WithSite(props: Props): ReactElement {
  const source = useSiteSource(useParams<'Site'>().sourceId);
  return source && (props.allows?.(source) ?? true) ? (
    <FromSource source={source} {...props} />
  ) : (
    <NoSuchSite title={props.title} />
  );
}
