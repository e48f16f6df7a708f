import { groupBy } from '../../log/sapTotals';

export interface MatchRules<Row, Stored> {
  /** What the file says of the record. Its id is made from this, so it is known again after any edit in the app. */
  identityOf: (row: Row) => string;
  /** For records that were typed or came from another file: each pass pairs those with one key that also agree. */
  passes: {
    rowKey: (row: Row) => string;
    storedKey: (stored: Stored) => string;
    agree?: (row: Row, stored: Stored) => boolean;
  }[];
}

export interface Match<Row, Stored> {
  row: Row;
  /** The id that it takes if it is new. */
  id: string;
  stored?: Stored;
}

/** Keeps a file of many like rows from taking quadratic time. */
const MAX_CANDIDATES = 100;

/** Pairs rows with stored records one to one, so that of two like rows and one like record, one row is new. */
export function matchRows<Row, Stored extends { id: string }>(
  rows: readonly Row[],
  records: readonly Stored[],
  { identityOf, passes }: MatchRules<Row, Stored>,
  digest: (text: string) => string,
): { matches: Match<Row, Stored>[]; unmatched: Stored[] } {
  const free = new Map(records.map((record) => [record.id, record]));
  const seen = new Map<string, number>();
  const matches = rows.map((row) => {
    const identity = identityOf(row);
    seen.set(identity, (seen.get(identity) ?? 0) + 1);
    const id = digest(`${identity}|${seen.get(identity)}`);
    const stored = free.get(id);
    free.delete(id);
    return { row, id, stored };
  });

  for (const { rowKey, storedKey, agree } of passes) {
    if (free.size === 0) break;
    const groups = groupBy([...free.values()], storedKey);
    for (const match of matches) {
      const group = match.stored ? undefined : groups.get(rowKey(match.row));
      if (!group) continue;
      for (let index = group.length - 1; index >= Math.max(0, group.length - MAX_CANDIDATES); index--) {
        if (agree && !agree(match.row, group[index]!)) continue;
        match.stored = group.splice(index, 1)[0]!;
        free.delete(match.stored.id);
        break;
      }
    }
  }
  return { matches, unmatched: [...free.values()] };
}
