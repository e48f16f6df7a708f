import type { Migration } from 'kysely';

declare module '../db/tables' {
  interface Tables {
    /** Kept apart from the synced supplier, so that no device's push can bring an old token back. */
    statementLinks: { accountId: string; supplierId: string; token: string };
  }
}

export const statementsMigrations: Record<string, Migration> = {
  '030-statement-links': {
    async up({ schema }) {
      await schema
        .createTable('statementLinks')
        .addColumn('accountId', 'text', (column) =>
          column.notNull().references('accounts.id').onDelete('cascade'),
        )
        .addColumn('supplierId', 'text', (column) => column.notNull())
        .addColumn('token', 'text', (column) => column.notNull().unique())
        .addPrimaryKeyConstraint('statementLinksKey', ['accountId', 'supplierId'])
        .execute();
    },
  },
};
