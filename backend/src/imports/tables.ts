import type { PastImport } from '@sugarhouse/core/imports/protocol';
import type { Migration } from 'kysely';

declare module '../db/tables' {
  interface Tables {
    /** One row for each import. Its records carry its id as `importId`; the file itself is not kept. */
    imports: PastImport & { accountId: string };
  }
}

export const importsMigrations: Record<string, Migration> = {
  '070-imports': {
    async up({ schema }) {
      await schema
        .createTable('imports')
        .addColumn('accountId', 'text', (column) =>
          column.notNull().references('accounts.id').onDelete('cascade'),
        )
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('fileName', 'text', (column) => column.notNull())
        .addColumn('loads', 'integer', (column) => column.notNull())
        .addColumn('gallons', 'double precision', (column) => column.notNull())
        .addColumn('payments', 'integer', (column) => column.notNull())
        .addColumn('barrels', 'integer', (column) => column.notNull())
        .addColumn('importedAt', 'bigint', (column) => column.notNull())
        .addColumn('undoneAt', 'bigint')
        .addPrimaryKeyConstraint('importsKey', ['accountId', 'id'])
        .execute();
    },
  },
};
