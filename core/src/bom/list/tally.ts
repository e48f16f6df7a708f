import type { Feature } from '../../maps/document';
import type { PlanePoint } from '../../maps/geodesy';
import { itemKey, NO_BASIS, type Basis, type ItemSpec } from './catalogue';

/** What on the map calls for an item. */
export interface Source {
  feature: Feature;
  /** What it is listed under when viewed by line, if not itself: a lateral goes with its mainline. */
  under?: Feature;
  spot?: PlanePoint;
}

export interface Part {
  source: Source;
  amount: number;
}

export interface TallyRow {
  key: string;
  spec: ItemSpec;
  basis: Basis;
  parts: Part[];
}

/** Pools what the map calls for by kind and size. Rounding up to packs happens once, afterwards. */
export class Tally {
  private readonly bySpec = new Map<string, TallyRow>();

  add(spec: ItemSpec, amount: number, source: Source, basis: Partial<Basis> = {}): void {
    const key = itemKey(spec);
    let row = this.bySpec.get(key);
    if (!row) this.bySpec.set(key, (row = { key, spec, basis: { ...NO_BASIS }, parts: [] }));
    for (const name in basis) row.basis[name as keyof Basis] += basis[name as keyof Basis]!;
    row.basis.amount += amount;
    if (amount > 0) row.parts.push({ source, amount });
  }

  rows(): TallyRow[] {
    return [...this.bySpec.values()].filter(({ parts }) => parts.length > 0);
  }
}

export const isPlanned = ({ status }: { status: string }): boolean => status === 'planned';
