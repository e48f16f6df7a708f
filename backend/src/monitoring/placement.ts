import type { SensorPlace } from '@sugarhouse/core/monitoring/protocol';
import type { Database } from '../db/tables';
import { HttpError } from '../http/errors';
import { readRecord } from '../sync/records';
import { requireSensor } from './sites';
import type { SiteRow } from './tables';

export async function untieSensors(db: Database, site: SiteRow): Promise<void> {
  await db.updateTable('sensors').set({ lineId: null, pinId: null }).where('siteId', '=', site.id).execute();
}

export async function setSiteMap(db: Database, site: SiteRow, mapId: string | null): Promise<void> {
  if (mapId === site.mapId) return;
  if (mapId !== null && !(await readRecord(db, site.accountId, 'map', mapId)))
    throw new HttpError(404, 'The server does not have this map. Sync, then try again.');
  await db.transaction().execute(async (transaction) => {
    await transaction.updateTable('sites').set({ mapId }).where('id', '=', site.id).execute();
    await untieSensors(transaction, site);
  });
}

export async function placeSensor(
  db: Database,
  site: SiteRow,
  sensorId: string,
  { lineId, pinId }: SensorPlace,
): Promise<void> {
  await requireSensor(db, site, sensorId);
  for (const [kind, id] of [
    ['line', lineId],
    ['pin', pinId],
  ] as const) {
    if (id !== null && (await readRecord(db, site.accountId, kind, id))?.mapId !== site.mapId)
      throw new HttpError(404, `The site’s map has no such ${kind}. Sync, then try again.`);
  }
  await db
    .updateTable('sensors')
    .set({ lineId, pinId })
    .where('accountId', '=', site.accountId)
    .where('id', '=', sensorId)
    .execute();
}
