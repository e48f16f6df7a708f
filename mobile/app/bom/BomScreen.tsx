import { isEmptyBom, useBom } from '@sugarhouse/client/bom/useBom';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { BomViews, type BomView } from '@/components/bom/BomViews';
import { FirstSteps } from '@/components/bom/FirstSteps';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, RecordsLoading } from '@/components/ui/States';
import { useNav, useParams } from '@/navigation/hooks';

const TITLE = 'Bill of materials';

export default function BomScreen(): ReactElement {
  const { mapId } = useParams<'Bom'>();
  const navigation = useNav();
  const [view, setView] = useState<BomView>('items');
  const bom = useBom(mapId, view === 'reorder' ? 'reorder' : 'build');
  const openMap = (): void => navigation.popTo('MapEditor', { mapId });

  if (!bom) {
    return (
      <Screen title={TITLE}>
        {bom === null ? (
          <EmptyState
            icon={MapIcon}
            title="This map is not on this device"
            message="It may have been deleted. Go back to choose another."
          />
        ) : (
          <RecordsLoading />
        )}
      </Screen>
    );
  }
  if (isEmptyBom(bom)) {
    return (
      <Screen
        title={TITLE}
        eyebrow={bom.document.map.name}
        footer={<Button label="Open the map" onPress={openMap} />}
      >
        <FirstSteps />
      </Screen>
    );
  }
  return <BomViews title={TITLE} bom={bom} view={view} onView={setView} onOpenMap={openMap} />;
}
