import { useSiteMap, useSites } from '@sugarhouse/client/monitoring/queries';
import { useSiteSource } from '@sugarhouse/client/monitoring/siteSources';
import { PUBLISHED_SOURCE_ID } from '@sugarhouse/client/monitoring/sourceIds';
import { RecordStore } from '@sugarhouse/client/store/recordStore';
import { TerrainPathContext } from '@sugarhouse/client/terrain/device';
import { recordsOf } from '@sugarhouse/core/maps/document';
import { PUBLISHED_TERRAIN_PATH } from '@sugarhouse/core/monitoring/protocol';
import type { MapDocument } from '@sugarhouse/core/records/map';
import Trees from 'lucide-react-native/icons/trees';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { PublishedHome } from '@/components/monitor/PublishedHome';
import type { SiteProps } from '@/components/monitor/WithSite';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, QueryLoading } from '@/components/ui/States';
import { ReadOnlyStack } from '@/navigation/ReadOnlyStack';

const NOTICE = 'Shared by its owner. Read-only.';

function NotYet({ query, isGone }: ComponentProps<typeof QueryLoading> & { isGone: boolean }): ReactElement {
  return (
    <Screen title="A real sugarbush">
      {isGone ? (
        <EmptyState
          icon={Trees}
          title="No sugarbush is on show"
          message="Its owner may have withdrawn it. The Demo sugarbush is always in Monitor."
        />
      ) : (
        <QueryLoading query={query} />
      )}
    </Screen>
  );
}

/** Held in memory, apart from the viewer's own records. */
function useStoreOf(document: MapDocument | null | undefined): RecordStore | undefined {
  const [store, setStore] = useState<RecordStore>();
  useEffect(() => {
    if (document) void RecordStore.readOnly(recordsOf(document)).then(setStore);
  }, [document]);
  return document ? store : undefined;
}

function Woods({ source, site }: SiteProps): ReactElement {
  const query = useSiteMap(source, site.id);
  const store = useStoreOf(query.data);
  if (!store) return <NotYet query={query} isGone={query.data === null} />;
  return (
    <TerrainPathContext value={PUBLISHED_TERRAIN_PATH}>
      <ReadOnlyStack store={store} start={PublishedHome} notice={NOTICE} />
    </TerrainPathContext>
  );
}

/** The published site's map, on the real map screens. */
export default function PublishedWoodsScreen(): ReactElement {
  const source = useSiteSource(PUBLISHED_SOURCE_ID)!;
  const query = useSites(source);
  const site = query.data?.[0];
  return site ? (
    <Woods key={site.id} source={source} site={site} />
  ) : (
    <NotYet query={query} isGone={!!query.data} />
  );
}
