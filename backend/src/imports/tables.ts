import type { Migration } from 'kysely';

export const importsMigrations: Record<string, Migration> = {};
