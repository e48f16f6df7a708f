import { randomInt } from 'node:crypto';
import { emailSchema } from '@sugarhouse/core/accounts/credentials';
import type { Services } from '../http/routes';
import { replacePassword } from './passwords';

// Easy to read out over the phone: one case, and no 0, o, 1, i or l.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

const randomGroup = (): string =>
  Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** For the operator's commands, which name an account by its address. */
export async function requireAccountId({ db }: Services, email: string): Promise<string> {
  const account = await db
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', emailSchema.safeParse(email).data ?? '')
    .executeTakeFirst();
  if (!account) throw new Error(`No account has the address ${email}.`);
  return account.id;
}

/** Gives the account a random password, which it returns, and signs out all its devices. */
export async function resetPassword(services: Services, email: string): Promise<string> {
  const password = Array.from({ length: 4 }, randomGroup).join('-');
  await replacePassword(services, await requireAccountId(services, email), password);
  return password;
}
