import type { Migration } from 'kysely';

export const syncMigrations: Record<string, Migration> = {};
