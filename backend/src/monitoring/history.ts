import { groupBy } from '@sugarhouse/core/arithmetic';
import type { SiteHistory } from '@sugarhouse/core/monitoring/protocol';
import {
  EMPTY_SERIES,
  FINEST_STEP_MS,
  joinSeries,
  rollUp,
  seriesOfReadings,
  withReadings,
  type Series,
} from '@sugarhouse/core/monitoring/series';
import { ceilTo, DAY_MS, floorTo, type Span } from '@sugarhouse/core/monitoring/time';
import { recordId } from '@sugarhouse/core/records/fields';
import { z } from 'zod';
import type { Database } from '../db/tables';
import { HttpError } from '../http/errors';
import { OVERVIEW_STEP_MS, waitingReadings } from './rollUps';
import { endReadings, sensorsOf } from './sites';
import type { SiteRow } from './tables';

const MAX_DETAIL_DAYS = 9;
/** A longer span is rolled up further, so that a year's answer is no larger than a spring's. */
const DAYS_PER_OVERVIEW = 125;
const MAX_DAYS = 3 * DAYS_PER_OVERVIEW;

const instant = z.coerce.number().int().min(0).max(1e14);

export const siteParams = z.object({ siteId: recordId });
export const historySchema = {
  summary: 'A site’s roll-ups between two times, in milliseconds since 1970',
  params: siteParams,
  querystring: z.object({ from: instant, to: instant }),
};

/** Whole UTC days around `wanted`. Its cost does not depend on how many readings they hold. */
export async function readHistory(db: Database, site: SiteRow, wanted: Span): Promise<SiteHistory> {
  const span = { from: floorTo(wanted.from, DAY_MS), to: ceilTo(wanted.to, DAY_MS) };
  const days = (span.to - span.from) / DAY_MS;
  if (wanted.to < wanted.from || days > MAX_DAYS)
    throw new HttpError(400, `Ask for a span that runs forward, of at most ${MAX_DAYS} days.`);
  const isDetailed = days <= MAX_DETAIL_DAYS;
  const stepMs = isDetailed ? FINEST_STEP_MS : OVERVIEW_STEP_MS * Math.ceil(days / DAYS_PER_OVERVIEW);

  const rows = await db
    .selectFrom('rollUps')
    .select(['sensorId', isDetailed ? 'detail as series' : 'overview as series'])
    .where('accountId', '=', site.accountId)
    .where('sensorId', 'in', sensorsOf(db, site).select('id'))
    .where('day', '>=', span.from)
    .where('day', '<=', span.to)
    .orderBy('sensorId')
    .orderBy('day')
    .execute();
  // A batch may have folded some of these in meanwhile. A reading that is added twice changes nothing.
  const waiting = await waitingReadings(db, site)
    .where('at', '>=', span.from)
    .where('at', '<', span.to + DAY_MS)
    .execute();
  const daysOf = groupBy(rows, ({ sensorId }) => sensorId);
  const waitingOf = groupBy(waiting, ({ sensorId }) => sensorId);
  const series: Record<string, Series> = {};
  for (const sensorId of new Set([...daysOf.keys(), ...waitingOf.keys()])) {
    const folded = joinSeries((daysOf.get(sensorId) ?? []).map((row) => JSON.parse(row.series)));
    const latest = waitingOf.get(sensorId);
    series[sensorId] = rollUp(latest ? withReadings(folded, latest) : folded, stepMs);
  }
  // With its last word before the span, a sensor that is silent all through it reads as stale and not as new.
  for (const { sensorId, at, value } of await endReadings(db, site, 'desc', { from: 0, to: span.from - 1 }))
    series[sensorId] = joinSeries([seriesOfReadings([at], [value]), series[sensorId] ?? EMPTY_SERIES]);
  return { span, stepMs, series };
}
