import { useRecords } from '@sugarhouse/client/store/hooks';
import { RecordStore } from '@sugarhouse/client/store/recordStore';
import { recordsOf } from '@sugarhouse/core/maps/document';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { useEffect, useState, type ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { LoadingState } from '@/components/ui/States';
import { lazyScreen } from '@/navigation/lazyScreen';
import { ReadOnlyStack } from '@/navigation/ReadOnlyStack';

// Loaded as the editor's own route loads it, so that it stays out of the first screen's code.
const ViewedMap = lazyScreen(async () => {
  const { default: MapEditorScreen } = await import('@/app/map/MapEditorScreen');
  function OnlyMap(): ReactElement | null {
    const map = useRecords('map')?.[0];
    return map ? <MapEditorScreen mapId={map.id} /> : null;
  }
  return { default: OnlyMap };
});

interface Props {
  copy: MapDocument;
  notice: string;
  listNotice?: string;
}

/** The real map and materials screens over a shared copy. */
export function CopyViewer({ copy, notice, listNotice }: Props): ReactElement {
  const [store, setStore] = useState<RecordStore>();
  useEffect(() => void RecordStore.readOnly(recordsOf(copy)).then(setStore), [copy]);
  if (store)
    return <ReadOnlyStack store={store} start={ViewedMap} notice={notice} noticeOn={{ Bom: listNotice }} />;
  return (
    <Screen title={copy.map.name}>
      <LoadingState />
    </Screen>
  );
}
