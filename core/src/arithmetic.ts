/** Far below any real amount, and far above floating-point dust. */
const DUST = 1e-7;

/** Rounds up, except that 33.000000000000004 rolls are 33. */
export const roundUp = (value: number): number => Math.max(0, Math.ceil(value - DUST));

export const roundTo = (value: number, decimals: number): number => Number(value.toFixed(decimals));

export const sumOf = <Item>(items: readonly Item[], value: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + value(item), 0);

/** The item with the least value; the first of equals. */
export function leastOf<Item>(items: readonly Item[], value: (item: Item) => number): Item | undefined {
  return items.reduce<Item | undefined>(
    (least, item) => (least === undefined || value(item) < value(least) ? item : least),
    undefined,
  );
}

export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** Splits a whole number in proportion to the weights, by largest remainder, so the parts add up exactly. */
export function apportion(total: number, weights: readonly number[]): number[] {
  const weightSum = sumOf(weights, (weight) => weight);
  const exact = weights.map((weight) => total * (weightSum > 0 ? weight / weightSum : 1 / weights.length));
  const parts = exact.map(Math.floor);
  const byRemainder = exact.map((value, index) => ({ index, remainder: value % 1 }));
  byRemainder.sort((one, other) => other.remainder - one.remainder);
  for (const { index } of byRemainder.slice(0, total - sumOf(parts, (part) => part))) parts[index]! += 1;
  return parts;
}

/** Orders by the first place where two lists of numbers differ. */
export function compareNumbers(one: readonly number[], other: readonly number[]): number {
  const at = one.findIndex((value, index) => value !== other[index]);
  return at < 0 ? one.length - other.length : one[at]! - (other[at] ?? -Infinity);
}

/** In a rising list, the index of the interval that holds `value`. */
export function intervalAt(rising: readonly number[], value: number): number {
  let [low, high] = [0, rising.length - 2];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (rising[middle]! <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}
