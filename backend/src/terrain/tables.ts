import type { TerrainFile } from '@sugarhouse/core/terrain/coverage';
import type { Migration } from 'kysely';

declare module '../db/tables' {
  interface Tables {
    terrainFiles: {
      id: string;
      /** Null for the operator's files, which everyone sees. */
      accountId: string | null;
      name: string;
      status: TerrainFile['status'];
      progress: number;
      message: string | null;
      /** `TerrainFacts` as JSON, once the file is ready. */
      facts: string | null;
      /** Renewed while the file is being read, so a reader that died can be told from a slow one. */
      updatedAt: number;
    };
  }
}

export const terrainMigrations: Record<string, Migration> = {
  '050-terrain': {
    async up({ schema }) {
      await schema
        .createTable('terrainFiles')
        .addColumn('id', 'text', (column) => column.notNull().primaryKey())
        .addColumn('accountId', 'text', (column) => column.references('accounts.id').onDelete('cascade'))
        .addColumn('name', 'text', (column) => column.notNull())
        .addColumn('status', 'text', (column) => column.notNull())
        .addColumn('progress', 'double precision', (column) => column.notNull())
        .addColumn('message', 'text')
        .addColumn('facts', 'text')
        .addColumn('updatedAt', 'bigint', (column) => column.notNull())
        .execute();
      await schema.createIndex('terrainFilesByAccount').on('terrainFiles').column('accountId').execute();
    },
  },
};
