import type { MapDocument } from '@sugarhouse/core/records/map';
import type { RecordKind, RecordOf, SyncedRecord } from '@sugarhouse/core/records/record';
import { inChunks } from '../db/chunks';
import type { Database } from '../db/tables';

const bodies = new WeakMap<object, string>();

/** A record's JSON. Kept, since a pushed record is measured first and stored later. */
export function bodyOf(record: object): string {
  let body = bodies.get(record);
  if (body === undefined) bodies.set(record, (body = JSON.stringify(record)));
  return body;
}

export interface RecordFilter {
  /** A season id or a map id. */
  groupId?: string;
  supplierId?: string;
  includeDeleted?: boolean;
}

export async function readRecords<Kind extends RecordKind>(
  db: Database,
  accountId: string,
  kind: Kind,
  { groupId, supplierId, includeDeleted = false }: RecordFilter = {},
): Promise<RecordOf<Kind>[]> {
  let query = db
    .selectFrom('records')
    .select('body')
    .where('accountId', '=', accountId)
    .where('kind', '=', kind as string);
  if (groupId !== undefined) query = query.where('groupId', '=', groupId);
  if (supplierId !== undefined) query = query.where('supplierId', '=', supplierId);
  if (!includeDeleted) query = query.where('deleted', '=', 0);
  return (await query.execute()).map(({ body }) => JSON.parse(body));
}

/** The stored version of each id that has one, tombstones included. */
export async function readRecordsById(
  db: Database,
  accountId: string,
  ids: readonly string[],
): Promise<Map<string, SyncedRecord>> {
  const found = new Map<string, SyncedRecord>();
  for (const chunk of inChunks(ids)) {
    const rows = await db
      .selectFrom('records')
      .select(['id', 'body'])
      .where('accountId', '=', accountId)
      .where('id', 'in', chunk)
      .execute();
    for (const { id, body } of rows) found.set(id, JSON.parse(body));
  }
  return found;
}

/** Undefined for a record that is deleted, unknown or of another kind. */
export async function readRecord<Kind extends RecordKind>(
  db: Database,
  accountId: string,
  kind: Kind,
  id: string,
): Promise<RecordOf<Kind> | undefined> {
  const record = (await readRecordsById(db, accountId, [id])).get(id);
  return record?.kind === kind && !record.deleted ? (record as RecordOf<Kind>) : undefined;
}

export async function readMapDocument(
  db: Database,
  accountId: string,
  mapId: string,
): Promise<MapDocument | undefined> {
  const map = await readRecord(db, accountId, 'map', mapId);
  return (
    map && {
      map,
      lines: await readRecords(db, accountId, 'line', { groupId: mapId }),
      pins: await readRecords(db, accountId, 'pin', { groupId: mapId }),
      areas: await readRecords(db, accountId, 'area', { groupId: mapId }),
    }
  );
}
