import type { Kysely } from 'kysely';

/** Each domain adds its tables here from its own `tables.ts`, beside the migration that makes them. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

/** A connection or an open transaction. */
export type Database = Kysely<Tables>;
