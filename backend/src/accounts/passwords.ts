import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { formatCount } from '@sugarhouse/core/units/format';
import type { Services } from '../http/routes';
import { accountLockout, addressLockout, countAttempt, forgetAttempts, lockedForMs } from './lockout';

// Keyboards differ in how they encode an accented letter.
const normalized = (password: string): string => password.normalize('NFKC');

/** Argon2id with 19 MiB and two passes, the library's defaults. */
const hashPassword = (password: string): Promise<string> => hash(normalized(password));

/** Returns the new account's id, or undefined where the address has one already. */
export async function createAccount(
  { db, now }: Services,
  email: string,
  password: string,
): Promise<string | undefined> {
  const created = await db
    .insertInto('accounts')
    .values({ id: randomUUID(), email, passwordHash: await hashPassword(password), createdAt: now() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return created?.id;
}

/** Signs out every device but `keptDeviceId`. They keep their places, and whatever they have yet to upload. */
export async function replacePassword(
  { db }: Services,
  accountId: string,
  password: string,
  keptDeviceId = '',
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (transaction) => {
    const { email } = await transaction
      .updateTable('accounts')
      .set({ passwordHash })
      .where('id', '=', accountId)
      .returning('email')
      .executeTakeFirstOrThrow();
    await transaction
      .deleteFrom('tokens')
      .where('accountId', '=', accountId)
      .where('deviceId', '!=', keptDeviceId)
      .execute();
    await transaction.deleteFrom('authorizationCodes').where('accountId', '=', accountId).execute();
    await forgetAttempts(transaction, accountLockout(email));
  });
}

export interface PasswordAttempt {
  email: string;
  password: string;
  address: string;
}

export type PasswordCheck =
  | { outcome: 'right'; accountId: string }
  | { outcome: 'wrong'; attemptsLeft: number }
  | { outcome: 'locked'; waitMs: number };

/** The one way to try a password, so that every try counts towards both lockouts. */
export async function checkPassword(
  services: Services,
  { email, password, address }: PasswordAttempt,
): Promise<PasswordCheck> {
  const ofAccount = accountLockout(email);
  const ofAddress = addressLockout(address);
  const locked = async (): Promise<PasswordCheck> => ({
    outcome: 'locked',
    waitMs: Math.max(await lockedForMs(services, ofAccount), await lockedForMs(services, ofAddress)),
  });

  if (await lockedForMs(services, ofAddress)) return locked();
  // Counted before the check, so that guesses sent all at once get no more tries.
  const leftForAccount = await countAttempt(services, ofAccount);
  if (leftForAccount < 0) return locked();

  const account = await services.db
    .selectFrom('accounts')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (account && (await verify(account.passwordHash, normalized(password)))) {
    await forgetAttempts(services.db, ofAccount);
    return { outcome: 'right', accountId: account.id };
  }
  const attemptsLeft = Math.min(leftForAccount, await countAttempt(services, ofAddress));
  return attemptsLeft > 0 ? { outcome: 'wrong', attemptsLeft } : locked();
}

export const describeAttemptsLeft = (attemptsLeft: number): string =>
  `${formatCount(attemptsLeft, 'attempt')} left.`;

export function describeLock(waitMs: number): string {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = seconds < 60 ? formatCount(seconds, 'second') : formatCount(Math.ceil(seconds / 60), 'minute');
  return `Too many wrong passwords. Try again in ${wait}.`;
}
