import { areaFigures } from '../maps/areaFigures';
import { recordsOf } from '../maps/document';
import { replayAlerts, type FiredAlert } from '../monitoring/alerts';
import type { Moment } from '../monitoring/moment';
import type { Series } from '../monitoring/series';
import type { MapDocument } from '../records/map';
import type { SyncedRecord } from '../records/record';
import { sampleMap } from './layout';
import { logOf, SAMPLE_PROFILE, SAMPLE_SUPPLIERS } from './logRecords';
import { momentsOf } from './moments';
import { LAST_SEASON, THIS_SEASON } from './script';
import { simulateSeason, type SimulatedSeason } from './season';
import { recordedSeries, SAMPLE_RULES } from './sensors';

export interface Sugarbush {
  map: MapDocument;
  season: SimulatedSeason;
  series: Record<string, Series>;
  moments: Moment[];
}

/** The woods and their season: all that Monitor needs. The same on every device. */
export function generateSugarbush(): Sugarbush {
  const map = sampleMap();
  const season = simulateSeason(THIS_SEASON, areaFigures(map.areas[0]!).estTaps);
  return { map, season, series: recordedSeries(season), moments: momentsOf(season) };
}

/** The map, and the log of this season and the last, as a store would hold them. */
export function recordsOfSugarbush({ map, season }: Sugarbush): SyncedRecord[] {
  const logs = [simulateSeason(LAST_SEASON, season.taps), season].map(logOf);
  return [
    SAMPLE_PROFILE,
    ...SAMPLE_SUPPLIERS,
    ...recordsOf(map),
    ...logs.flatMap((log) => [log.season, ...log.loads, ...log.barrels, ...log.payments]),
  ];
}

/** What the sample's rules would have fired over its season. */
export const alertsOfSugarbush = ({ series }: Sugarbush): FiredAlert[] =>
  SAMPLE_RULES.flatMap((rule) => {
    const { lastAt, last } = series[rule.sensorId]!;
    return replayAlerts(
      rule,
      lastAt.map((at, index) => ({ sensorId: rule.sensorId, at, value: last[index]! })),
    );
  });
