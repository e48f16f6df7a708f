import { dailySap, type SapDay } from '@sugarhouse/core/log/stats/dailySap';
import { seasonStats, type SeasonStats } from '@sugarhouse/core/log/stats/seasonStats';
import type { YearComparison } from '@sugarhouse/core/log/stats/yearComparison';
import type { Season } from '@sugarhouse/core/records/season';
import { toLocalDate } from '@sugarhouse/core/units/dates';
import { useMemo } from 'react';
import { useRecord, useRecordGroups, useRecords } from '../store/hooks';
import { compareSeasons } from './comparison';

export interface SeasonFigures extends SeasonStats {
  /** Null until a tap count is entered. */
  season: Season | null;
  days: SapDay[];
}

/** Reads only this season's records. Undefined while they load. */
export function useSeasonFigures(seasonId: string): SeasonFigures | undefined {
  const loads = useRecords('load', seasonId);
  const barrels = useRecords('barrel', seasonId);
  const season = useRecord('season', seasonId);
  return useMemo(() => {
    if (!loads || !barrels || season === undefined) return undefined;
    return { ...seasonStats(loads, barrels, season?.tapCount ?? 0), season, days: dailySap(loads) };
  }, [loads, barrels, season]);
}

/** Sap by `load`, syrup by `barrel`. Undefined until every season has been read. */
export function useYearComparison(kind: 'load' | 'barrel'): YearComparison | undefined {
  const loads = useRecordGroups('load');
  const barrels = useRecordGroups('barrel');
  const seasons = kind === 'load' ? loads : barrels;
  const today = toLocalDate(new Date());
  return useMemo(() => seasons && compareSeasons(seasons, today), [seasons, today]);
}
