import type { Load } from '../records/load';

export interface SapTotals {
  loadCount: number;
  gallons: number;
  /** Weighted by volume, over the loads that have a Brix. Null when none has. */
  averageBrix: number | null;
  /** The sum of gallons × Brix, which is proportional to the sugar received. */
  gallonBrix: number;
  valueCents: number;
}

type Sap = Pick<Load, 'gallons' | 'brix' | 'valueCents'>;

export function sapTotals(loads: readonly Sap[]): SapTotals {
  let gallons = 0;
  let testedGallons = 0;
  let gallonBrix = 0;
  let valueCents = 0;
  for (const load of loads) {
    gallons += load.gallons;
    valueCents += load.valueCents ?? 0;
    if (load.brix === null) continue;
    testedGallons += load.gallons;
    gallonBrix += load.gallons * load.brix;
  }
  const averageBrix = testedGallons > 0 ? gallonBrix / testedGallons : null;
  return { loadCount: loads.length, gallons, averageBrix, gallonBrix, valueCents };
}

/** Totals for each key, such as a supplier or a day, in the order that the keys first appear. */
export function sapTotalsBy<Item extends Sap>(
  loads: readonly Item[],
  keyOf: (load: Item) => string,
): Map<string, SapTotals> {
  const groups = new Map<string, Item[]>();
  for (const load of loads) {
    const key = keyOf(load);
    const group = groups.get(key);
    if (group) group.push(load);
    else groups.set(key, [load]);
  }
  return new Map([...groups].map(([key, group]) => [key, sapTotals(group)]));
}
