import type { Services } from '../http/routes';
import type { Database } from '../db/tables';
import { hashSecret } from './secrets';

const MINUTE_MS = 60_000;
const FAILURES_REMEMBERED_MS = 15 * MINUTE_MS;

export interface Lockout {
  key: string;
  attempts: number;
  lockMs: number;
}

export const accountLockout = (email: string): Lockout => ({
  key: hashSecret(`account ${email}`),
  attempts: 5,
  lockMs: 2 * MINUTE_MS,
});

/** More lenient than an account's, since a whole crew may share one address. */
export const addressLockout = (address: string): Lockout => ({
  key: hashSecret(`address ${address}`),
  attempts: 20,
  lockMs: 10 * MINUTE_MS,
});

/** How long the lock still holds; 0 when there is none. */
export async function lockedForMs({ db, now }: Services, { key, attempts }: Lockout): Promise<number> {
  const lock = await db
    .selectFrom('signInFailures')
    .select('expiresAt')
    .where('key', '=', key)
    .where('count', '>=', attempts)
    .executeTakeFirst();
  return lock ? Math.max(0, lock.expiresAt - now()) : 0;
}

/** Counts one attempt and returns how many are left. Below zero, the lock was already on. */
export function countAttempt({ db, now }: Services, { key, attempts, lockMs }: Lockout): Promise<number> {
  return db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('signInFailures').where('expiresAt', '<=', now()).execute();
    const { count } = await transaction
      .insertInto('signInFailures')
      .values({ key, count: 1, expiresAt: now() + FAILURES_REMEMBERED_MS })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((row) => ({ count: row('signInFailures.count', '+', 1) })),
      )
      .returning('count')
      .executeTakeFirstOrThrow();
    if (count === attempts)
      await transaction
        .updateTable('signInFailures')
        .set({ expiresAt: now() + lockMs })
        .where('key', '=', key)
        .execute();
    return attempts - count;
  });
}

export async function forgetAttempts(db: Database, { key }: Lockout): Promise<void> {
  await db.deleteFrom('signInFailures').where('key', '=', key).execute();
}
