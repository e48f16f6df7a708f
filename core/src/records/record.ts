import { z } from 'zod';
import { barrelSchema } from './barrel';
import { bomSchemas } from './bom';
import { loadSchema } from './load';
import { areaSchema, lineSchema, mapSchema, pinSchema } from './map';
import { paymentSchema } from './payment';
import { profileSchema } from './profile';
import { seasonSchema } from './season';
import { supplierSchema } from './supplier';

export const recordSchema = z.discriminatedUnion('kind', [
  profileSchema,
  seasonSchema,
  supplierSchema,
  loadSchema,
  paymentSchema,
  barrelSchema,
  mapSchema,
  lineSchema,
  pinSchema,
  areaSchema,
  ...bomSchemas,
]);

export type SyncedRecord = z.infer<typeof recordSchema>;
export type RecordKind = SyncedRecord['kind'];
export type RecordOf<Kind extends RecordKind> = Extract<SyncedRecord, { kind: Kind }>;

/** A record as a form makes it, before the store stamps its version. */
export type Draft<Record extends SyncedRecord = SyncedRecord> = Record extends unknown
  ? Omit<Record, 'updatedAt' | 'rev' | 'deleted'> & { deleted?: boolean }
  : never;

/** The season or map that a record belongs to. Records are read one group at a time. */
export function groupOf(record: Draft): string {
  if ('seasonId' in record) return record.seasonId;
  return 'mapId' in record ? record.mapId : '';
}

export interface RecordProblem {
  field: string;
  message: string;
}

/**
 * What is wrong with a record, if anything. Callers keep the value that they passed, not zod's copy,
 * so fields added by a later version survive a trip through this one.
 */
export function findProblems(candidate: unknown): RecordProblem[] {
  const issues = recordSchema.safeParse(candidate).error?.issues ?? [];
  return issues.map(({ path, message }) => ({ field: path.join('.'), message }));
}

export const findDraftProblems = (draft: Draft): RecordProblem[] =>
  findProblems({ deleted: false, ...draft, updatedAt: 0, rev: 'draft' });
