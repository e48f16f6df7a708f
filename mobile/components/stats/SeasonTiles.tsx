import { useBalances } from '@sugarhouse/client/log/useBalances';
import { useUnits } from '@sugarhouse/client/state/hooks';
import type { SeasonFigures } from '@sugarhouse/client/stats/hooks';
import { formatBrix } from '@sugarhouse/core/log/arithmetic';
import { totalOwedCents } from '@sugarhouse/core/log/balances';
import { formatCents, formatCount, formatMeasure, formatNumber } from '@sugarhouse/core/units/format';
import { GALLONS, toShown } from '@sugarhouse/core/units/measures';
import Droplet from 'lucide-react-native/icons/droplet';
import Gauge from 'lucide-react-native/icons/gauge';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';
import { StatGrid, StatTile } from '@/components/ui/StatTile';
import { useNav } from '@/navigation/hooks';

export function SeasonTiles({ figures }: { figures: SeasonFigures }): ReactElement {
  const navigation = useNav();
  const units = useUnits();
  const balances = useBalances();
  const { sap, gallonsPerTap, ownWoodsGallonsPerTap } = figures;
  const perTap = (gallons: number): string => formatNumber(toShown(gallons, GALLONS[units]), 2, 2);
  const perTapLabel = units === 'us' ? 'Gallons per tap' : 'Litres per tap';
  const unvalued = [...(balances?.values() ?? [])].reduce(
    (count, { unvaluedLoads }) => count + unvaluedLoads,
    0,
  );
  return (
    <StatGrid>
      <StatTile
        icon={Droplet}
        tone="info"
        label="Sap"
        value={formatMeasure(sap.gallons, GALLONS, units)}
        caption={formatCount(sap.loadCount, 'load')}
        testID="stat-sap"
      />
      <StatTile
        icon={Gauge}
        label="Average Brix"
        value={sap.averageBrix === null ? '–' : formatBrix(sap.averageBrix)}
        caption="By volume"
        testID="stat-brix"
      />
      {gallonsPerTap !== null && (
        <StatTile
          icon={TreeDeciduous}
          label={perTapLabel}
          value={perTap(gallonsPerTap)}
          caption={ownWoodsGallonsPerTap === null ? 'Of syrup' : 'With bought sap'}
          testID="stat-per-tap"
        />
      )}
      {ownWoodsGallonsPerTap !== null && (
        <StatTile
          icon={Trees}
          label="Own woods per tap"
          value={perTap(ownWoodsGallonsPerTap)}
          caption="Without bought sap"
          testID="stat-own-per-tap"
        />
      )}
      <StatTile
        icon={HandCoins}
        tone="warning"
        label="Total owed"
        value={balances ? formatCents(totalOwedCents(balances)) : '…'}
        caption={
          unvalued > 0
            ? `All seasons; ${formatCount(unvalued, 'load')} not valued`
            : 'To suppliers, all seasons'
        }
        onPress={() => navigation.navigate('Suppliers')}
        testID="stat-owed"
      />
    </StatGrid>
  );
}
