import { randomBytes } from 'node:crypto';
import { GATEWAY_UNITS } from '@sugarhouse/core/monitoring/gateway';
import type { SensorKind } from '@sugarhouse/core/monitoring/site';
import { requiredName } from '@sugarhouse/core/records/fields';
import { hashSecret, newSecret } from '../accounts/secrets';
import type { Database } from '../db/tables';
import type { Services } from '../http/routes';
import { untieSensors } from './placement';
import { NO_CONSENT } from './publication';
import { readSensors, sensorsOf } from './sites';
import type { SensorRow, SiteRow } from './tables';

const MAX_SENSORS = 200;
const CHANNEL = /^[\w.:-]{1,64}$/;

/** Short, since a sensor's id is in every one of its readings. */
const newId = (): string => randomBytes(6).toString('hex');

function checkedName(name: string): string {
  const { error } = requiredName.safeParse(name);
  if (error) throw new Error(error.issues[0]!.message);
  return name.trim();
}

/** By its id, or by its name where no other site has it. */
export async function findSite(db: Database, idOrName: string): Promise<SiteRow> {
  const sites = await db
    .selectFrom('sites')
    .selectAll()
    .where(({ or, eb }) => or([eb('id', '=', idOrName), eb('name', '=', idOrName)]))
    .execute();
  if (sites.length === 1) return sites[0]!;
  const problem =
    sites.length === 0 ? `There is no site ${idOrName}.` : `Several sites are named ${idOrName}. Use an id.`;
  throw new Error(`${problem} See: sugarhouse site list`);
}

export function createSite({ db, now }: Services, accountId: string, name: string): Promise<SiteRow> {
  return db
    .insertInto('sites')
    .values({
      id: newId(),
      accountId,
      name: checkedName(name),
      createdAt: now(),
      rolledUpTo: 0,
      waiting: 0,
      ...NO_CONSENT,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export interface NewSensor {
  name: string;
  kind: SensorKind;
  /** Made from the name if left out. */
  channel?: string;
  unit?: string;
  /** A full tank, in `unit`. */
  full?: number;
  pump?: boolean;
}

const channelFor = (name: string): string =>
  (
    name
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  )
    .join('-')
    .slice(0, 64);

export async function addSensor(db: Database, site: SiteRow, wanted: NewSensor): Promise<SensorRow> {
  const { kind, full, pump = false, channel = channelFor(wanted.name) } = wanted;
  const name = checkedName(wanted.name);
  const units = GATEWAY_UNITS[kind];
  const unit = units.find((each) => each.toLowerCase() === (wanted.unit ?? units[0]).toLowerCase());
  const others = await readSensors(db, site);

  if (!unit) throw new Error(`A ${kind} sensor reports in ${units.join(' or ')}.`);
  if ((unit === 'gal' || unit === 'L') !== (full !== undefined))
    throw new Error('A tank that reports in gal or L needs --full, and no other sensor takes it.');
  if (full !== undefined && !(full > 0 && Number.isFinite(full)))
    throw new Error('--full must be a number above 0.');
  if (!CHANNEL.test(channel)) throw new Error('Give a --channel of up to 64 letters, digits and . : _ -');
  if (others.some((other) => other.channel === channel))
    throw new Error(`${site.name} already has the channel ${channel}.`);
  if (pump && (kind !== 'vacuum' || others.some(({ atPump }) => atPump)))
    throw new Error('--pump marks one vacuum sensor of a site.');
  if (others.length >= MAX_SENSORS) throw new Error(`A site can have ${MAX_SENSORS} sensors.`);

  const position = (others.at(-1)?.position ?? 0) + 1;
  const identity = { id: newId(), accountId: site.accountId, siteId: site.id, position };
  return db
    .insertInto('sensors')
    .values({ ...identity, channel, name, kind, unit, fullAt: full, atPump: pump ? 1 : 0 })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function removeSensor(db: Database, site: SiteRow, channel: string): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('sensors')
    .where('siteId', '=', site.id)
    .where('channel', '=', channel)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new Error(`${site.name} has no channel ${channel}.`);
}

/** Returns the key, of which only a hash is kept. Any earlier key stops working. */
export async function issueKey(db: Database, site: SiteRow): Promise<string> {
  const key = `shg_${newSecret()}`;
  await db
    .updateTable('sites')
    .set({ keyHash: hashSecret(key) })
    .where('id', '=', site.id)
    .execute();
  return key;
}

export async function revokeKey(db: Database, site: SiteRow): Promise<void> {
  await db.updateTable('sites').set({ keyHash: null }).where('id', '=', site.id).execute();
}

/** Hands a site and its readings to another account. What the last owner chose, consent above all, stays behind. */
export async function linkSite(db: Database, site: SiteRow, accountId: string): Promise<void> {
  if (accountId === site.accountId) return;
  await db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('sites')
      .set({ accountId, mapId: null, ...NO_CONSENT })
      .where('id', '=', site.id)
      .execute();
    await untieSensors(transaction, site);
    for (const table of ['alertRules', 'firedAlerts'] as const) {
      await transaction
        .deleteFrom(table)
        .where('accountId', '=', accountId)
        .where('sensorId', 'in', sensorsOf(transaction, { ...site, accountId }).select('id'))
        .execute();
    }
  });
}
