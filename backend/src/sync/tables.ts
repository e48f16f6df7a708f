import type { CreateTableBuilder, Kysely, Migration } from 'kysely';

declare module '../db/tables' {
  interface Tables {
    /** The winning version of every synced record, tombstones included. `body` is the record's JSON. */
    records: {
      accountId: string;
      id: string;
      kind: string;
      groupId: string;
      supplierId: string | null;
      seq: number;
      updatedAt: number;
      rev: string;
      deleted: 0 | 1;
      body: string;
    };
    /** Versions of loads, payments and barrels that were replaced, or lost a conflict. */
    recordHistory: { accountId: string; id: string; rev: string; updatedAt: number; body: string };
    /** Updating an account's row is also its write lock, so `seq` rises in commit order. */
    syncCounters: { accountId: string; seq: number; lastCommit: string | null };
    syncCommits: { accountId: string; id: string };
  }
}

const accountTable = (db: Kysely<unknown>, name: string): CreateTableBuilder<string, string> =>
  db.schema
    .createTable(name)
    .addColumn('accountId', 'text', (column) =>
      column.notNull().references('accounts.id').onDelete('cascade'),
    );

export const syncMigrations: Record<string, Migration> = {
  '020-records': {
    async up(db) {
      await accountTable(db, 'records')
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('kind', 'text', (column) => column.notNull())
        .addColumn('groupId', 'text', (column) => column.notNull())
        .addColumn('supplierId', 'text')
        .addColumn('seq', 'bigint', (column) => column.notNull())
        .addColumn('updatedAt', 'bigint', (column) => column.notNull())
        .addColumn('rev', 'text', (column) => column.notNull())
        .addColumn('deleted', 'integer', (column) => column.notNull())
        .addColumn('body', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('recordsKey', ['accountId', 'id'])
        .execute();
      await db.schema.createIndex('recordsBySeq').on('records').columns(['accountId', 'seq']).execute();
      await db.schema
        .createIndex('recordsByGroup')
        .on('records')
        .columns(['accountId', 'kind', 'groupId'])
        .execute();
      await accountTable(db, 'recordHistory')
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('rev', 'text', (column) => column.notNull())
        .addColumn('updatedAt', 'bigint', (column) => column.notNull())
        .addColumn('body', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('recordHistoryKey', ['accountId', 'id', 'rev'])
        .execute();
      await accountTable(db, 'syncCounters')
        .addColumn('seq', 'bigint', (column) => column.notNull())
        .addColumn('lastCommit', 'text')
        .addPrimaryKeyConstraint('syncCountersKey', ['accountId'])
        .execute();
      await accountTable(db, 'syncCommits')
        .addColumn('id', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('syncCommitsKey', ['accountId', 'id'])
        .execute();
    },
  },
};
