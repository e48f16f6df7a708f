import { useTerrain } from '@sugarhouse/client/terrain/useTerrain';
import { OFFLINE_MESSAGE, useTerrainStatus } from '@sugarhouse/client/terrain/useTerrainStatus';
import { NO_TERRAIN } from '@sugarhouse/client/terrain/wording';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mountain from 'lucide-react-native/icons/mountain';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { TerrainSheet, type TerrainProps } from './TerrainSheet';

/** Says why the map shows no ground, and nothing while it does. It also keeps the heights in view for use offline. */
export function TerrainNotice(props: TerrainProps): ReactElement {
  const { source } = useTerrain(props.document.map);
  const status = useTerrainStatus(props.document.map, props.viewport);
  const [isAdding, setAdding] = useState(false);
  const add = source === 'own' ? { label: 'Add terrain', onPress: () => setAdding(true) } : undefined;
  return (
    <>
      {status.state === 'none' && (
        <Banner tone="neutral" icon={Mountain} message={NO_TERRAIN[source]} action={add} />
      )}
      {status.state === 'offline' && <Banner tone="warning" icon={CloudOff} message={OFFLINE_MESSAGE} />}
      {status.state === 'failed' && (
        <Banner
          tone="warning"
          message={`Terrain did not load. ${status.message}`}
          action={{ label: 'Retry', onPress: status.retry }}
        />
      )}
      {isAdding && <TerrainSheet {...props} onClose={() => setAdding(false)} />}
    </>
  );
}
