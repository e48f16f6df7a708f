import { randomUUID } from 'node:crypto';
import type { Device } from '@sugarhouse/core/accounts/device';
import { firstFreeLotLetter, MAX_PACKING_DEVICES } from '@sugarhouse/core/accounts/lotLetter';
import { APP_CLIENT_ID, type ClientId } from '@sugarhouse/core/accounts/oauth';
import type { Session } from '@sugarhouse/core/accounts/session';
import type { Database } from '../db/tables';
import { HttpError } from '../http/errors';
import type { Services } from '../http/routes';

export interface Install {
  clientId: ClientId;
  installId: string;
  name: string;
}

async function takeLotLetter(db: Database, accountId: string): Promise<string> {
  const places = await db
    .selectFrom('devices')
    .select('lotLetter')
    .where('accountId', '=', accountId)
    .execute();
  const letter = firstFreeLotLetter(places.map(({ lotLetter }) => lotLetter));
  if (letter !== undefined) return letter;
  throw new HttpError(
    409,
    `This account has ${MAX_PACKING_DEVICES} devices, the most it can. Remove one under Account, then sign in.`,
  );
}

/** Gives an installation the place it held, or else the first free one. Returns the device's id. */
export function admitDevice({ db, now }: Services, accountId: string, install: Install): Promise<string> {
  return db.transaction().execute(async (transaction) => {
    // Writing the account's row makes its sign-ins take turns, so two never get one letter.
    await transaction
      .updateTable('accounts')
      .set((row) => ({ createdAt: row.ref('createdAt') }))
      .where('id', '=', accountId)
      .execute();
    const returning = await transaction
      .updateTable('devices')
      .set({ name: install.name })
      .where('accountId', '=', accountId)
      .where('clientId', '=', install.clientId)
      .where('installId', '=', install.installId)
      .returning('id')
      .executeTakeFirst();
    if (returning) {
      await signOutDevice(transaction, returning.id);
      return returning.id;
    }
    const id = randomUUID();
    const lotLetter = install.clientId === APP_CLIENT_ID ? await takeLotLetter(transaction, accountId) : null;
    await transaction
      .insertInto('devices')
      .values({ id, accountId, ...install, lotLetter, createdAt: now(), lastSeenAt: now() })
      .execute();
    return id;
  });
}

export function readSession(db: Database, deviceId: string): Promise<Session> {
  return db
    .selectFrom('devices')
    .innerJoin('accounts', 'accounts.id', 'devices.accountId')
    .select(['accountId', 'email', 'devices.id as deviceId', 'lotLetter'])
    .where('devices.id', '=', deviceId)
    .executeTakeFirstOrThrow();
}

/** Ends the device's tokens and keeps its place. */
export async function signOutDevice(db: Database, deviceId: string): Promise<void> {
  await db.deleteFrom('tokens').where('deviceId', '=', deviceId).execute();
}

/** Ends the device's tokens and frees its place. False where the account has no such device. */
export async function removeDevice(db: Database, accountId: string, deviceId: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('devices')
    .where('accountId', '=', accountId)
    .where('id', '=', deviceId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Most recently used first. */
export async function listDevices(db: Database, accountId: string): Promise<Device[]> {
  const devices = await db
    .selectFrom('devices')
    .select(['id', 'name', 'lotLetter', 'lastSeenAt'])
    .select((row) =>
      row
        .exists(row.selectFrom('tokens').select('deviceId').whereRef('deviceId', '=', 'devices.id'))
        .as('isSignedIn'),
    )
    .where('accountId', '=', accountId)
    .orderBy('lastSeenAt', 'desc')
    .execute();
  return devices.map((device) => ({ ...device, isSignedIn: Boolean(device.isSignedIn) }));
}
