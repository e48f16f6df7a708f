import type { Migration } from 'kysely';

export const feedbackMigrations: Record<string, Migration> = {};
