import type { Load } from '../records/load';

export interface SapTotals {
  loadCount: number;
  gallons: number;
  /** Weighted by volume, over the loads that have a Brix. Null when none has. */
  averageBrix: number | null;
  /** The sum of gallons × Brix, which is proportional to the sugar received. */
  gallonBrix: number;
  /** The gallons that have a Brix. */
  testedGallons: number;
  valueCents: number;
}

type Sap = Pick<Load, 'gallons' | 'brix' | 'valueCents'>;

export const NO_SAP: SapTotals = {
  loadCount: 0,
  gallons: 0,
  averageBrix: null,
  gallonBrix: 0,
  testedGallons: 0,
  valueCents: 0,
};

const withAverage = (sums: SapTotals): SapTotals => ({
  ...sums,
  averageBrix: sums.testedGallons > 0 ? sums.gallonBrix / sums.testedGallons : null,
});

export function sapTotals(loads: readonly Sap[]): SapTotals {
  const sums = { ...NO_SAP, loadCount: loads.length };
  for (const { gallons, brix, valueCents } of loads) {
    sums.gallons += gallons;
    sums.valueCents += valueCents ?? 0;
    if (brix === null) continue;
    sums.testedGallons += gallons;
    sums.gallonBrix += gallons * brix;
  }
  return withAverage(sums);
}

const SUMMED = ['loadCount', 'gallons', 'gallonBrix', 'testedGallons', 'valueCents'] as const;

/** Adds up totals that were worked out in parts, such as a day at a time. */
export function sumSapTotals(parts: readonly SapTotals[]): SapTotals {
  const sums = { ...NO_SAP };
  for (const part of parts) for (const figure of SUMMED) sums[figure] += part[figure];
  return withAverage(sums);
}

export function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Totals for each key, such as a supplier or a day, in the order that the keys first appear. */
export const sapTotalsBy = <Item extends Sap>(
  loads: readonly Item[],
  keyOf: (load: Item) => string,
): Map<string, SapTotals> =>
  new Map([...groupBy(loads, keyOf)].map(([key, group]) => [key, sapTotals(group)]));
