import type { Migration } from 'kysely';

export const terrainMigrations: Record<string, Migration> = {};
