import { compareNames } from '@sugarhouse/core/bom/wording';

export type SortKey = string | number | null;

/** A stable sort that puts rows with no value last, in either direction. */
export function sortRows<Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => SortKey,
  isDescending: boolean,
): Row[] {
  const groups = new Map<SortKey, Row[]>();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  // A collator is slow, so it sees each different key once: a few suppliers, and not their 50,000 loads.
  const keys = [...groups.keys()].filter((key) => key !== null);
  keys.sort((a, b) => (typeof a === 'number' ? a - Number(b) : compareNames(a, String(b))));
  return [...(isDescending ? keys.reverse() : keys), null].flatMap((key) => groups.get(key) ?? []);
}
