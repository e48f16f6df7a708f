import type { Migration } from 'kysely';

export const accountsMigrations: Record<string, Migration> = {};
