import { checkReading, type Batch, type Receipt } from '@sugarhouse/core/monitoring/gateway';
import type { Reading } from '@sugarhouse/core/monitoring/site';
import { hashSecret } from '../accounts/secrets';
import { inChunks } from '../db/chunks';
import type { Database } from '../db/tables';
import { HttpError } from '../http/errors';
import type { Services } from '../http/routes';
import { fireAlerts } from './alerts';
import { keepingRollUps } from './rollUps';
import { endReadings, readSensors } from './sites';
import type { SiteRow } from './tables';

export const UNKNOWN_KEY = 'This gateway key is unknown or revoked.';

/** Under this many readings, asking which rows were taken costs less than finding out beforehand. */
const LARGE_BATCH = 200;

async function followsStored(db: Database, site: SiteRow, readings: readonly Reading[]): Promise<boolean> {
  const lastAt = new Map((await endReadings(db, site, 'desc')).map(({ sensorId, at }) => [sensorId, at]));
  return readings.every(({ sensorId, at }) => at > (lastAt.get(sensorId) ?? 0) && lastAt.set(sensorId, at));
}

/**
 * Returns those that were new. The first value for a sensor and time stands. Nearly every large batch is all new and
 * in order, and is spared asking the database which rows it took.
 */
async function insertNew(db: Database, site: SiteRow, readings: readonly Reading[]): Promise<Reading[]> {
  const { accountId } = site;
  const isAllNew = readings.length >= LARGE_BATCH && (await followsStored(db, site, readings));
  const added: Reading[] = [];
  for (const chunk of inChunks(readings)) {
    const insert = db
      .insertInto('readings')
      .values(chunk.map(({ sensorId, at, value }) => ({ accountId, sensorId, at, value })));
    added.push(
      ...(isAllNew
        ? await insert.execute().then(() => chunk)
        : await insert
            .onConflict((conflict) => conflict.doNothing())
            .returning(['sensorId', 'at', 'value'])
            .execute()),
    );
  }
  return added;
}

/** A site holds real readings or simulated ones, whichever came first. */
async function keepApart(db: Database, site: SiteRow, isSimulated: boolean): Promise<void> {
  const simulated = isSimulated ? 1 : 0;
  if (site.simulated === null)
    await db.updateTable('sites').set({ simulated }).where('id', '=', site.id).execute();
  else if (site.simulated !== simulated)
    throw new HttpError(
      409,
      `This site holds ${isSimulated ? 'real' : 'simulated'} readings, and the two are never mixed. Use another site.`,
    );
}

/** Stores a batch with its alerts and any roll-ups that are due, all or nothing. */
export function ingest({ db, now }: Services, key: string, batch: Batch): Promise<Receipt> {
  return db.transaction().execute(async (transaction) => {
    // Writing the site's row is the lock: its batches take turns, whichever server process they reach.
    const site = await transaction
      .updateTable('sites')
      .set((column) => ({ lastPostAt: now(), waiting: column('waiting', '+', batch.readings.length) }))
      .where('keyHash', '=', hashSecret(key))
      .returningAll()
      .executeTakeFirst();
    if (!site) throw new HttpError(401, UNKNOWN_KEY);
    const arrivedAt = now();

    const channels = new Map((await readSensors(transaction, site)).map((each) => [each.channel, each]));
    const accepted: Reading[] = [];
    const refused: Receipt['refused'] = [];
    batch.readings.forEach((posted, index) => {
      const checked = checkReading(posted, channels, arrivedAt);
      if (typeof checked === 'string') refused.push({ index, reason: checked });
      else accepted.push(checked);
    });

    const added = await keepingRollUps(transaction, site, () => insertNew(transaction, site, accepted));
    if (added.length > 0) {
      await keepApart(transaction, site, batch.simulated ?? false);
      await fireAlerts(transaction, site, added, arrivedAt);
    }
    return { stored: added.length, repeated: accepted.length - added.length, refused };
  });
}
