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
import type { Reading } from '@sugarhouse/core/monitoring/site';
import { ceilTo, DAY_MS, floorTo, HOUR_MS, type Span } from '@sugarhouse/core/monitoring/time';
import { recordId } from '@sugarhouse/core/records/fields';
import { z } from 'zod';
import { inChunks } from '../db/chunks';
import type { Database } from '../db/tables';
import { HttpError } from '../http/errors';
import { endReadings, sensorsOf } from './sites';
import type { SiteRow } from './tables';

const OVERVIEW_STEP_MS = 2 * HOUR_MS;
const MAX_DETAIL_DAYS = 9;
/** A longer span is rolled up further, so that a year's answer is no larger than a spring's. */
const DAYS_PER_OVERVIEW = 125;
const MAX_DAYS = 3 * DAYS_PER_OVERVIEW;
/** Folding rewrites each sensor's day, so a gateway's small batches wait until they add up to this many readings. */
export const MAX_WAITING = 500;

function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

const bySensorId = ({ sensorId }: { sensorId: string }): string => sensorId;

/** Folds readings into their days. The caller holds the site's lock. */
async function addToRollUps(db: Database, accountId: string, added: readonly Reading[]): Promise<void> {
  if (added.length === 0) return;
  const bySensor = [...groupBy(added, bySensorId)].map(([sensorId, readings]) => ({
    sensorId,
    byDay: groupBy(readings, ({ at }) => floorTo(at, DAY_MS)),
  }));
  // Sensors nearly always report on the same days, which then make one condition and not one each.
  const byDays = [...groupBy(bySensor, ({ byDay }) => [...byDay.keys()].join()).values()];
  const stored = await db
    .selectFrom('rollUps')
    .select(['sensorId', 'day', 'detail'])
    .where(({ or, and, eb }) =>
      or(
        byDays.map((sensors) =>
          and([
            eb('accountId', '=', accountId),
            eb(
              'sensorId',
              'in',
              sensors.map(({ sensorId }) => sensorId),
            ),
            eb('day', 'in', [...sensors[0]!.byDay.keys()]),
          ]),
        ),
      ),
    )
    .execute();
  const details = new Map(stored.map(({ sensorId, day, detail }) => [`${sensorId}/${day}`, detail]));

  const rows = bySensor.flatMap(({ sensorId, byDay }) =>
    [...byDay].map(([day, readings]) => {
      const before = details.get(`${sensorId}/${day}`);
      const detail = withReadings(before ? JSON.parse(before) : EMPTY_SERIES, readings);
      const overview = rollUp(detail, OVERVIEW_STEP_MS);
      return { accountId, sensorId, day, overview: JSON.stringify(overview), detail: JSON.stringify(detail) };
    }),
  );
  for (const chunk of inChunks(rows)) {
    await db
      .insertInto('rollUps')
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .columns(['accountId', 'sensorId', 'day'])
          .doUpdateSet(({ ref }) => ({ overview: ref('excluded.overview'), detail: ref('excluded.detail') })),
      )
      .execute();
  }
}

const waitingReadings = (db: Database, site: SiteRow) =>
  db
    .selectFrom('readings')
    .select(['sensorId', 'at', 'value'])
    .where('accountId', '=', site.accountId)
    .where('sensorId', 'in', sensorsOf(db, site).select('id'))
    .where('at', '>', site.rolledUpTo);

/** Runs `insert`, and folds in the readings that are late or have waited long enough. The caller holds the site's lock. */
export async function keepingRollUps(
  db: Database,
  site: SiteRow,
  insert: () => Promise<Reading[]>,
): Promise<Reading[]> {
  const { id, accountId } = site;
  if (site.waiting < MAX_WAITING) {
    const added = await insert();
    const late = added.filter(({ at }) => at <= site.rolledUpTo);
    await addToRollUps(db, accountId, late);
    return added;
  }
  // Read first, so that a large batch is not read back.
  const earlier = await waitingReadings(db, site).execute();
  const added = await insert();
  const due = earlier.concat(added);
  await addToRollUps(db, accountId, due);
  const rolledUpTo = due.reduce((latest, { at }) => Math.max(latest, at), site.rolledUpTo);
  await db.updateTable('sites').set({ rolledUpTo, waiting: 0 }).where('id', '=', id).execute();
  return added;
}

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
  const [daysOf, waitingOf] = [groupBy(rows, bySensorId), groupBy(waiting, bySensorId)];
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
