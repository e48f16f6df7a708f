import type { Migration } from 'kysely';

declare module '../db/tables' {
  interface Tables {
    feedback: {
      id: string;
      /** Null from a guest. */
      accountId: string | null;
      text: string;
      app: string;
      hasScreenshot: 0 | 1;
      /** By the writer's clock. */
      createdAt: number;
      receivedAt: number;
    };
  }
}

export const feedbackMigrations: Record<string, Migration> = {
  '080-feedback': {
    async up({ schema }) {
      await schema
        .createTable('feedback')
        .addColumn('id', 'text', (column) => column.notNull().primaryKey())
        .addColumn('accountId', 'text', (column) => column.references('accounts.id').onDelete('cascade'))
        .addColumn('text', 'text', (column) => column.notNull())
        .addColumn('app', 'text', (column) => column.notNull())
        .addColumn('hasScreenshot', 'integer', (column) => column.notNull())
        .addColumn('createdAt', 'bigint', (column) => column.notNull())
        .addColumn('receivedAt', 'bigint', (column) => column.notNull())
        .execute();
      await schema.createIndex('feedbackOfAccount').on('feedback').column('accountId').execute();
    },
  },
};
