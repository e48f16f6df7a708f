import { randomUUID } from 'node:crypto';
import { groupOf, type Draft, type RecordKind, type SyncedRecord } from '@sugarhouse/core/records/record';
import { nextStamp } from '@sugarhouse/core/sync/version';
import { inChunks } from '../db/chunks';
import type { Database } from '../db/tables';
import { bodyOf, readRecordsById } from './records';
import { SYNC_RULES } from './rules';

const KINDS_WITH_HISTORY = new Set<RecordKind>(['load', 'payment', 'barrel']);

/** One transaction on an account's records. No other writer runs on that account until it ends. */
export class Commit {
  private constructor(
    readonly db: Database,
    readonly accountId: string,
    private readonly now: number,
    /** The account's counter, after all that has been written so far. */
    public seq: number,
  ) {}

  static run<Result>(
    db: Database,
    accountId: string,
    now: number,
    job: (commit: Commit) => Promise<Result>,
  ): Promise<Result> {
    return db.transaction().execute(async (transaction) => {
      const { seq } = await transaction
        .insertInto('syncCounters')
        .values({ accountId, seq: 0 })
        .onConflict((conflict) =>
          conflict.column('accountId').doUpdateSet((row) => ({ seq: row.ref('syncCounters.seq') })),
        )
        .returning('seq')
        .executeTakeFirstOrThrow();
      const commit = new Commit(transaction, accountId, now, seq);
      const result = await job(commit);
      if (commit.seq !== seq) await commit.close();
      return result;
    });
  }

  /** Stores the server's own edits, each stamped later than the version it replaces. Drafts must be valid. */
  async save(drafts: readonly Draft[]): Promise<void> {
    const held = await readRecordsById(
      this.db,
      this.accountId,
      drafts.map(({ id }) => id),
    );
    const rev = randomUUID().slice(0, 8);
    const records = drafts.map((draft) => ({
      deleted: false,
      ...draft,
      updatedAt: nextStamp(this.now, held.get(draft.id)?.updatedAt),
      rev,
    }));
    await this.store(records, held);
  }

  /** Stores versions that have won, one per id, then whatever the sync rules make of them. */
  async store(written: readonly SyncedRecord[], held: ReadonlyMap<string, SyncedRecord>): Promise<void> {
    if (written.length === 0) return;
    await this.keepInHistory(written.flatMap(({ id }) => held.get(id) ?? []));
    for (const chunk of inChunks(written)) await this.upsert(chunk);
    for (const rule of SYNC_RULES) {
      await this.save(await rule({ db: this.db, accountId: this.accountId, written, previous: held }));
    }
  }

  async keepInHistory(versions: readonly SyncedRecord[]): Promise<void> {
    const { accountId } = this;
    for (const chunk of inChunks(versions.filter(({ kind }) => KINDS_WITH_HISTORY.has(kind)))) {
      await this.db
        .insertInto('recordHistory')
        .values(
          chunk.map((record) => ({
            accountId,
            id: record.id,
            rev: record.rev,
            updatedAt: record.updatedAt,
            body: bodyOf(record),
          })),
        )
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }

  private async upsert(records: readonly SyncedRecord[]): Promise<void> {
    const rows = records.map((record) => ({
      accountId: this.accountId,
      id: record.id,
      kind: record.kind,
      groupId: groupOf(record),
      supplierId: record.kind === 'load' || record.kind === 'payment' ? record.supplierId : null,
      seq: ++this.seq,
      updatedAt: record.updatedAt,
      rev: record.rev,
      deleted: record.deleted ? (1 as const) : (0 as const),
      body: bodyOf(record),
    }));
    await this.db
      .insertInto('records')
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(['accountId', 'id']).doUpdateSet(({ ref }) => ({
          groupId: ref('excluded.groupId'),
          supplierId: ref('excluded.supplierId'),
          seq: ref('excluded.seq'),
          updatedAt: ref('excluded.updatedAt'),
          rev: ref('excluded.rev'),
          deleted: ref('excluded.deleted'),
          body: ref('excluded.body'),
        })),
      )
      .execute();
  }

  private async close(): Promise<void> {
    const { accountId, seq } = this;
    const id = randomUUID();
    await this.db.insertInto('syncCommits').values({ accountId, id }).execute();
    await this.db
      .updateTable('syncCounters')
      .set({ seq, lastCommit: id })
      .where('accountId', '=', accountId)
      .execute();
  }
}
