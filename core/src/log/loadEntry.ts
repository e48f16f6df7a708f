import { MAX_LOAD_GALLONS, SAP_BRIX_RANGE, type Load } from '../records/load';
import type { Draft } from '../records/record';
import { seasonIdOf } from '../records/season';
import { OWN_WOODS_ID, type Rate, type Supplier } from '../records/supplier';
import { formatMeasure } from '../units/format';
import { GALLONS, toStored, type UnitSystem } from '../units/measures';
import { measureAsTyped } from '../units/typedMeasure';
import { describeArithmetic } from './arithmetic';
import { checkEntry, readNumber, type EntryReading, type ReadNumber } from './entry';
import { loadValueCents } from './loadValue';
import { isSameRate } from './rates';

/** Sap from the tree is rarely sweeter. Above it, the load is concentrate or the point was left out. */
const USUAL_MAX_BRIX = 5;

/** The load form, as typed. */
export interface LoadEntry {
  supplierId: string;
  volume: string;
  brix: string;
  at: string;
  note: string;
  /** Values a saved load at its supplier's present rate, in place of the one that it kept. */
  atCurrentRate: boolean;
}

export interface LoadContext {
  id: string;
  /** The load being edited, as the form first showed it. */
  original?: Load;
  suppliers: readonly Supplier[];
  system: UnitSystem;
}

export type LoadField = Exclude<keyof LoadEntry, 'atCurrentRate'>;

/** A newly typed Brix above 5. */
export interface BrixDoubt {
  typed: number;
  /** The reading, if the decimal point was missed. */
  perhaps: number | null;
}

export interface LoadReading extends EntryReading<Draft<Load>, LoadField> {
  /** Known as soon as the fields that it depends on are, whatever the others hold. */
  value: { cents: number | null; arithmetic: string } | null;
  /** The supplier's present rate, where this load kept a different one. */
  newerRate: Rate | null;
  brixDoubt: BrixDoubt | null;
}

export const blankLoadEntry = (supplierId: string, at: string): LoadEntry => ({
  supplierId,
  volume: '',
  brix: '',
  at,
  note: '',
  atCurrentRate: false,
});

export const entryOfLoad = (load: Load, system: UnitSystem): LoadEntry => ({
  ...blankLoadEntry(load.supplierId, load.at),
  volume: measureAsTyped(load.gallons, GALLONS[system]),
  brix: load.brix === null ? '' : String(load.brix),
  note: load.note,
});

function readGallons(volume: string, { original, system }: LoadContext): ReadNumber {
  if (original && volume === measureAsTyped(original.gallons, GALLONS[system]))
    return { value: original.gallons };
  const typed = readNumber(volume, `Enter the ${system === 'us' ? 'gallons' : 'litres'}.`);
  if (typed.value === null) return typed;
  const value = toStored(typed.value, GALLONS[system]);
  if (value <= MAX_LOAD_GALLONS) return { value };
  return {
    value: null,
    error: `A load holds at most ${formatMeasure(MAX_LOAD_GALLONS, GALLONS, system, 0)}.`,
  };
}

function doubtBrix(brix: number | null, original?: Load): BrixDoubt | null {
  if (brix === null || brix <= USUAL_MAX_BRIX || brix > SAP_BRIX_RANGE.max || brix === original?.brix)
    return null;
  return { typed: brix, perhaps: Number.isInteger(brix) && brix >= 10 ? brix / 10 : null };
}

/** Reads the form on every keystroke. A field that was not touched keeps its stored value exactly. */
export function readLoadEntry(entry: LoadEntry, context: LoadContext): LoadReading {
  const { id, original, suppliers } = context;
  const { supplierId, at, note } = entry;
  const gallons = readGallons(entry.volume, context);
  const mayLackBrix = original?.importId !== undefined && entry.brix.trim() === '';
  const brix = mayLackBrix ? { value: null } : readNumber(entry.brix, 'Enter the Brix.');

  const currentRate = suppliers.find((supplier) => supplier.id === supplierId)?.rate ?? null;
  const kept = original?.supplierId === supplierId && !entry.atCurrentRate ? original : undefined;
  const rate = kept ? kept.rate : currentRate;
  const hasSupplier = currentRate !== null || supplierId === OWN_WOODS_ID || kept !== undefined;
  const sap = { supplierId, gallons: gallons.value ?? 0, brix: brix.value, rate };
  // With no rate to go by, a value that came from an imported file stands.
  const valueCents = kept && !rate ? kept.valueCents : loadValueCents(sap.gallons, sap.brix, rate);

  const load: Draft<Load> = {
    ...original,
    kind: 'load',
    id,
    seasonId: seasonIdOf(at),
    at,
    note,
    ...sap,
    valueCents,
  };

  const { draft, errors } = checkEntry<Draft<Load>, LoadField>(
    original ? asCorrection(load, original) : load,
    { supplierId: 'supplierId', gallons: 'volume', brix: 'brix', at: 'at', note: 'note' },
    { supplierId: hasSupplier ? undefined : 'Choose a supplier.', volume: gallons.error, brix: brix.error },
  );
  const isValued = hasSupplier && !errors.volume && !(rate?.type === 'perGallonBrix' && errors.brix);
  return {
    draft,
    errors,
    value: isValued ? { cents: valueCents, arithmetic: describeArithmetic(sap) } : null,
    newerRate: isSameRate(rate, currentRate) ? null : currentRate,
    brixDoubt: doubtBrix(brix.value, original),
  };
}

const FIGURES = ['supplierId', 'at', 'gallons', 'brix', 'valueCents'] as const;

/** Marks a load as corrected where its figures differ from those of the version that it replaces. */
export const asCorrection = (load: Draft<Load>, replaced: Draft<Load>): Draft<Load> =>
  FIGURES.some((figure) => load[figure] !== replaced[figure]) ? { ...load, corrected: true } : load;

/** Whose load the next one probably is: whoever was last chosen or last delivered, or the only choice there is. */
export function likelySupplierId(
  suppliers: readonly Supplier[],
  candidates: readonly (string | undefined)[],
): string {
  const exists = (id?: string): boolean => id === OWN_WOODS_ID || suppliers.some((each) => each.id === id);
  return candidates.find(exists) ?? (suppliers.length > 1 ? '' : (suppliers[0]?.id ?? OWN_WOODS_ID));
}
