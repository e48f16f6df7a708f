// The only way into the generator, and only ever imported on demand.
import { FINEST_STEP_MS, lastReadingAt } from '@sugarhouse/core/monitoring/series';
import { SAMPLE_RULES, SAMPLE_SITE } from '@sugarhouse/core/sample/sensors';
import { alertsOfSugarbush, generateSugarbush, recordsOfSugarbush } from '@sugarhouse/core/sample/sugarbush';
import type { LiveSite, SiteAlerts, SiteHistory } from '../monitoring/siteSource';
import { RecordStore } from '../store/recordStore';

const sugarbush = generateSugarbush();
let store: Promise<RecordStore> | undefined;

export const { map, moments } = sugarbush;

export const history: SiteHistory = {
  span: sugarbush.season.span,
  stepMs: FINEST_STEP_MS,
  series: sugarbush.series,
};

export const siteAt = (now: number): LiveSite => ({
  ...SAMPLE_SITE,
  latest: SAMPLE_SITE.sensors.map(({ id }) => ({
    sensorId: id,
    ...lastReadingAt(history.series[id]!, now)!,
  })),
  season: history.span,
  hasMap: true,
  moments,
});

export const alerts = (): SiteAlerts => ({ rules: SAMPLE_RULES, fired: alertsOfSugarbush(sugarbush) });

/** Held in memory, apart from every owner's store, so nothing in it can be stored or synced. */
export const readOnlyStore = (): Promise<RecordStore> =>
  (store ??= RecordStore.readOnly(recordsOfSugarbush(sugarbush)));
