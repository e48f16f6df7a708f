import type { Dealings } from '@sugarhouse/core/log/statement';
import { PROFILE_ID } from '@sugarhouse/core/records/profile';
import { newSecret } from '../accounts/secrets';
import type { Database } from '../db/tables';
import { readRecord, readRecords } from '../sync/records';

/** The supplier's token, made on first asking. With `replace`, the old one stops working in the same statement. */
export async function issueToken(
  db: Database,
  accountId: string,
  supplierId: string,
  { replace }: { replace: boolean },
): Promise<string> {
  const { token } = await db
    .insertInto('statementLinks')
    .values({ accountId, supplierId, token: newSecret() })
    .onConflict((conflict) =>
      conflict
        .columns(['accountId', 'supplierId'])
        .doUpdateSet(({ ref }) => ({ token: ref(replace ? 'excluded.token' : 'statementLinks.token') })),
    )
    .returning('token')
    .executeTakeFirstOrThrow();
  return token;
}

/** All that a token may see. Undefined for an unknown token or a deleted supplier. */
export async function readDealings(db: Database, token: string): Promise<Dealings | undefined> {
  const link = await db
    .selectFrom('statementLinks')
    .selectAll()
    .where('token', '=', token)
    .executeTakeFirst();
  if (!link) return undefined;
  const { accountId, supplierId } = link;
  const supplier = await readRecord(db, accountId, 'supplier', supplierId);
  return (
    supplier && {
      supplier,
      producerName: (await readRecord(db, accountId, 'profile', PROFILE_ID))?.producerName ?? '',
      loads: await readRecords(db, accountId, 'load', { supplierId }),
      payments: await readRecords(db, accountId, 'payment', { supplierId }),
    }
  );
}
