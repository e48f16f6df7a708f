import type { Migration } from 'kysely';

export const statementsMigrations: Record<string, Migration> = {};
