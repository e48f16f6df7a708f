import { useBalances } from '@sugarhouse/client/log/useBalances';
import { useUnits } from '@sugarhouse/client/state/hooks';
import type { SeasonFigures } from '@sugarhouse/client/stats/hooks';
import { seasonTiles } from '@sugarhouse/client/stats/seasonTiles';
import Droplet from 'lucide-react-native/icons/droplet';
import Gauge from 'lucide-react-native/icons/gauge';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';
import { StatGrid, StatTile } from '@/components/ui/StatTile';
import { useNav } from '@/navigation/hooks';

const ICONS = { sap: Droplet, brix: Gauge, 'per-tap': TreeDeciduous, 'own-per-tap': Trees, owed: HandCoins };

export function SeasonTiles({ figures }: { figures: SeasonFigures }): ReactElement {
  const navigation = useNav();
  const tiles = seasonTiles(figures, useBalances(), useUnits());
  return (
    <StatGrid>
      {tiles.map(({ id, ...tile }) => (
        <StatTile
          key={id}
          {...tile}
          icon={ICONS[id]}
          testID={`stat-${id}`}
          onPress={id === 'owed' ? () => navigation.navigate('Suppliers') : undefined}
        />
      ))}
    </StatGrid>
  );
}
