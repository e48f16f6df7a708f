import type { Consent, ServedSite } from '@sugarhouse/core/monitoring/protocol';
import { seasonStartOf, timelineSpan } from '@sugarhouse/core/monitoring/seasonSpan';
import type { Reading } from '@sugarhouse/core/monitoring/site';
import type { Span } from '@sugarhouse/core/monitoring/time';
import type { MapDocument } from '@sugarhouse/core/records/map';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../db/tables';
import { HttpError } from '../http/errors';
import type { Services } from '../http/routes';
import { readMapDocument, readRecord } from '../sync/records';
import type { SensorRow, SiteRow } from './tables';

export const NO_SUCH_SITE = 'This site is not here.';

export async function requireOwnSite(db: Database, accountId: string, id: string): Promise<SiteRow> {
  const site = await db
    .selectFrom('sites')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!site) throw new HttpError(404, NO_SUCH_SITE);
  return site;
}

export const sensorsOf = (db: Database, site: SiteRow): SelectQueryBuilder<Tables, 'sensors', object> =>
  db.selectFrom('sensors').where('sensors.accountId', '=', site.accountId).where('siteId', '=', site.id);

export const readSensors = (db: Database, site: SiteRow): Promise<SensorRow[]> =>
  sensorsOf(db, site).selectAll().orderBy('position').execute();

export async function requireSensor(db: Database, site: SiteRow, id: string): Promise<SensorRow> {
  const sensor = await sensorsOf(db, site).selectAll().where('id', '=', id).executeTakeFirst();
  if (!sensor) throw new HttpError(404, 'This site has no such sensor.');
  return sensor;
}

export const consentOf = ({ publicName, showsNames }: SiteRow): Consent | null =>
  publicName === null ? null : { publicName, showsNames: showsNames === 1 };

export const readSiteMap = async (db: Database, site: SiteRow): Promise<MapDocument | undefined> =>
  site.mapId === null ? undefined : readMapDocument(db, site.accountId, site.mapId);

/** Each sensor's first or last reading in a span: one look into the index for each, however many are stored. */
export async function endReadings(
  db: Database,
  site: SiteRow,
  end: 'asc' | 'desc',
  { from, to }: Span = { from: 0, to: Number.MAX_SAFE_INTEGER },
): Promise<Reading[]> {
  const rows = await sensorsOf(db, site)
    .select(({ selectFrom }) => {
      const reading = selectFrom('readings')
        .where('readings.accountId', '=', site.accountId)
        .whereRef('readings.sensorId', '=', 'sensors.id')
        .where('at', '>=', from)
        .where('at', '<=', to)
        .orderBy('at', end)
        .limit(1);
      return ['id as sensorId', reading.select('at').as('at'), reading.select('value').as('value')];
    })
    .orderBy('position')
    .execute();
  return rows.filter((row): row is Reading => row.at !== null);
}

async function latestSeasonOf(db: Database, site: SiteRow, lastAt: number): Promise<Span> {
  const firsts = await endReadings(db, site, 'asc', { from: seasonStartOf(lastAt), to: lastAt });
  return { from: Math.min(lastAt, ...firsts.map(({ at }) => at)), to: lastAt };
}

/** A site as its owner sees it now. */
export async function serveSite({ db, now }: Services, site: SiteRow): Promise<ServedSite> {
  const sensors = await readSensors(db, site);
  const latest = await endReadings(db, site, 'desc');
  const lastAt = latest.length > 0 ? Math.max(...latest.map(({ at }) => at)) : now();
  const map = site.mapId === null ? undefined : await readRecord(db, site.accountId, 'map', site.mapId);
  return {
    id: site.id,
    name: site.name,
    sensors: sensors.map(({ id, siteId, name, kind, atPump, lineId, pinId }) => ({
      id,
      siteId,
      name,
      kind,
      atPump: atPump === 1,
      lineId,
      pinId,
    })),
    latest,
    season: timelineSpan(await latestSeasonOf(db, site, lastAt), now()),
    hasMap: map !== undefined,
    simulated: site.simulated === 1,
    setup: { mapId: map?.id ?? null, consent: consentOf(site), isPublished: site.published === 1 },
  };
}
