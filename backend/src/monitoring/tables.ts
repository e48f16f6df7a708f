import type { Migration } from 'kysely';

export const monitoringMigrations: Record<string, Migration> = {};
