import { groupBy } from '@sugarhouse/core/arithmetic';
import { EMPTY_SERIES, rollUp, withReadings } from '@sugarhouse/core/monitoring/series';
import type { Reading } from '@sugarhouse/core/monitoring/site';
import { DAY_MS, floorTo, HOUR_MS } from '@sugarhouse/core/monitoring/time';
import type { SelectQueryBuilder } from 'kysely';
import { inChunks } from '../db/chunks';
import type { Database, Tables } from '../db/tables';
import { sensorsOf } from './sites';
import type { SiteRow } from './tables';

export const OVERVIEW_STEP_MS = 2 * HOUR_MS;
/** Folding rewrites each sensor's day, so a gateway's small batches wait until they add up to this many readings. */
export const MAX_WAITING = 500;

/** Folds readings into their days. The caller holds the site's lock. */
async function addToRollUps(db: Database, accountId: string, added: readonly Reading[]): Promise<void> {
  if (added.length === 0) return;
  const bySensor = [...groupBy(added, ({ sensorId }) => sensorId)].map(([sensorId, readings]) => ({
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

/** Those that the roll-ups do not hold yet. */
export const waitingReadings = (
  db: Database,
  site: SiteRow,
): SelectQueryBuilder<Tables, 'readings', Reading> =>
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
