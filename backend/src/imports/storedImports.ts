import { setImmediate as nextTurn } from 'node:timers/promises';
import type { StoredLog } from '@sugarhouse/core/imports/plan/context';
import type { PastImport } from '@sugarhouse/core/imports/protocol';
import type { Draft } from '@sugarhouse/core/records/record';
import { inChunks } from '../db/chunks';
import type { Database } from '../db/tables';
import { HttpError } from '../http/errors';
import type { Services } from '../http/routes';
import { Commit } from '../sync/commit';
import { readRecords } from '../sync/records';

const COLUMNS = [
  'id',
  'fileName',
  'loads',
  'gallons',
  'payments',
  'barrels',
  'importedAt',
  'undoneAt',
] as const;
const MAX_LISTED = 200;

export async function readLog(db: Database, accountId: string): Promise<StoredLog> {
  return {
    suppliers: await readRecords(db, accountId, 'supplier'),
    loads: await readRecords(db, accountId, 'load'),
    payments: await readRecords(db, accountId, 'payment'),
    barrels: await readRecords(db, accountId, 'barrel', { includeDeleted: true }),
  };
}

/** Rises with every write to the account's records. */
export async function readCounter(db: Database, accountId: string): Promise<number> {
  const counter = await db
    .selectFrom('syncCounters')
    .select('seq')
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return counter?.seq ?? 0;
}

const importsOf = (db: Database, accountId: string) =>
  db.selectFrom('imports').select(COLUMNS).where('accountId', '=', accountId);

export const findImport = (db: Database, accountId: string, id: string): Promise<PastImport | undefined> =>
  importsOf(db, accountId).where('id', '=', id).executeTakeFirst();

export const listImports = (db: Database, accountId: string): Promise<PastImport[]> =>
  importsOf(db, accountId).orderBy('importedAt', 'desc').orderBy('id').limit(MAX_LISTED).execute();

/** SQLite writes on this thread, so other requests get a turn between chunks. */
export async function saveInTurns(commit: Commit, drafts: readonly Draft[]): Promise<void> {
  for (const chunk of inChunks(drafts.filter(({ kind }) => kind !== 'barrel'))) {
    await commit.save(chunk);
    await nextTurn();
  }
  // Each save of barrels checks them against all the others, so they go together.
  await commit.save(drafts.filter(({ kind }) => kind === 'barrel'));
}

/** Deletes all that the import added, edited since or not. Safe to repeat. */
export function undoImport({ db, now }: Services, accountId: string, id: string): Promise<PastImport> {
  const undoneAt = now();
  return Commit.run(db, accountId, undoneAt, async (commit) => {
    const found = await findImport(commit.db, accountId, id);
    if (!found) throw new HttpError(404, 'There is no such import.');
    if (found.undoneAt !== null) return found;

    // Suppliers go last: sync brings back one who still has other loads or payments.
    const { loads, payments, barrels, suppliers } = await readLog(commit.db, accountId);
    const added = [...loads, ...payments, ...barrels, ...suppliers].filter(
      ({ importId, deleted }) => importId === id && !deleted,
    );
    await saveInTurns(
      commit,
      added.map((record) => ({ ...record, deleted: true })),
    );
    await commit.db
      .updateTable('imports')
      .set({ undoneAt })
      .where('accountId', '=', accountId)
      .where('id', '=', id)
      .execute();
    return { ...found, undoneAt };
  });
}
