interface Dated {
  at: string;
  id: string;
}

const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

// The id breaks a tie, so that every device and the server list records alike.
const byTime = (a: Dated, b: Dated): number => compareText(a.at, b.at) || compareText(a.id, b.id);

export const oldestFirst = <Item extends Dated>(items: readonly Item[]): Item[] => [...items].sort(byTime);
export const newestFirst = <Item extends Dated>(items: readonly Item[]): Item[] =>
  [...items].sort((a, b) => byTime(b, a));

export const latestOf = <Item extends Dated>(items: readonly Item[]): Item | undefined =>
  items.reduce<Item | undefined>(
    (latest, item) => (latest && byTime(latest, item) > 0 ? latest : item),
    undefined,
  );
