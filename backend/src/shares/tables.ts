import type { Migration } from 'kysely';

export const sharesMigrations: Record<string, Migration> = {};
