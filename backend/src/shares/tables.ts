import type { Migration } from 'kysely';

declare module '../db/tables' {
  interface Tables {
    /**
     * Kept apart from the synced map, so that no device's push can bring an old code back.
     * An ended code stays, to be told from one that never was.
     */
    shares: { id: string; accountId: string; mapId: string; withNotes: 0 | 1; isLive: 0 | 1 };
  }
}

export const sharesMigrations: Record<string, Migration> = {
  '040-shares': {
    async up({ schema }) {
      await schema
        .createTable('shares')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('accountId', 'text', (column) =>
          column.notNull().references('accounts.id').onDelete('cascade'),
        )
        .addColumn('mapId', 'text', (column) => column.notNull())
        .addColumn('withNotes', 'integer', (column) => column.notNull())
        .addColumn('isLive', 'integer', (column) => column.notNull())
        .execute();
      await schema
        .createIndex('sharesOfMap')
        .on('shares')
        .columns(['accountId', 'mapId', 'isLive'])
        .execute();
    },
  },
};
