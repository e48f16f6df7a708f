import { formatBrix } from '@sugarhouse/core/log/arithmetic';
import { totalOwedCents, type Balance } from '@sugarhouse/core/log/balances';
import type { SapDay } from '@sugarhouse/core/log/stats/dailySap';
import type { SeasonStats } from '@sugarhouse/core/log/stats/seasonStats';
import { formatDay } from '@sugarhouse/core/units/dates';
import { formatCents, formatCount, formatMeasure, formatNumber } from '@sugarhouse/core/units/format';
import { GALLONS, toShown, type UnitSystem } from '@sugarhouse/core/units/measures';
import type { Tone } from '../theme/tokens';

export interface SeasonTile {
  id: 'sap' | 'brix' | 'per-tap' | 'own-per-tap' | 'owed';
  label: string;
  value: string;
  caption: string;
  tone?: Tone;
}

/** A season's headline figures in words. `balances` is undefined until every season has been read. */
export function seasonTiles(
  { sap, gallonsPerTap, ownWoodsGallonsPerTap }: SeasonStats,
  balances: ReadonlyMap<string, Balance> | undefined,
  units: UnitSystem,
): SeasonTile[] {
  const perTap = (gallons: number | null, words: Omit<SeasonTile, 'value'>): SeasonTile[] =>
    gallons === null ? [] : [{ ...words, value: formatNumber(toShown(gallons, GALLONS[units]), 2, 2) }];
  const unvalued = [...(balances?.values() ?? [])].reduce(
    (count, { unvaluedLoads }) => count + unvaluedLoads,
    0,
  );
  return [
    {
      id: 'sap',
      tone: 'info',
      label: 'Sap',
      value: formatMeasure(sap.gallons, GALLONS, units),
      caption: formatCount(sap.loadCount, 'load'),
    },
    {
      id: 'brix',
      label: 'Average Brix',
      value: sap.averageBrix === null ? '–' : formatBrix(sap.averageBrix),
      caption: 'By volume',
    },
    ...perTap(gallonsPerTap, {
      id: 'per-tap',
      label: units === 'us' ? 'Gallons per tap' : 'Litres per tap',
      caption: ownWoodsGallonsPerTap === null ? 'Of syrup' : 'With bought sap',
    }),
    ...perTap(ownWoodsGallonsPerTap, {
      id: 'own-per-tap',
      label: 'Own woods per tap',
      caption: 'Without bought sap',
    }),
    {
      id: 'owed',
      tone: 'warning',
      label: 'Total owed',
      value: balances ? formatCents(totalOwedCents(balances)) : '…',
      caption:
        unvalued > 0
          ? `All seasons; ${formatCount(unvalued, 'load')} not valued`
          : 'To suppliers, all seasons',
    },
  ];
}

/** `days` holds at least one day. */
export function describeBestRun(days: readonly SapDay[], units: UnitSystem): string {
  const best = days.reduce((most, each) => (each.gallons > most.gallons ? each : most));
  return `Best run: ${formatMeasure(best.gallons, GALLONS, units)} on ${formatDay(best.day, 'MMM d')}`;
}
