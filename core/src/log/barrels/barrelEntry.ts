import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { colorClassOf } from '../../calculators/colorClass';
import type { Barrel, BarrelGrade, BarrelStatus } from '../../records/barrel';
import type { Draft } from '../../records/record';
import { seasonIdOf, seasonYearOf } from '../../records/season';
import { toLocalDate } from '../../units/dates';
import { POUNDS, toStored, type UnitSystem } from '../../units/measures';
import { measureAsTyped } from '../../units/typedMeasure';
import { checkEntry, readNumber, type EntryReading, type ReadNumber } from '../entry';
import { brixWarning, colorWarning, drumKey } from './advice';
import { barrelValueCents, netLb, syrupGallons } from './figures';
import { PRICE_PER_POUND, readPrice } from './price';
import { whereaboutsErrors } from './status';

/** The barrel form, as typed. */
export interface BarrelEntry {
  grade: BarrelGrade | null;
  light: string;
  brix: string;
  drumNumber: string;
  gross: string;
  tare: string;
  filledOn: string;
  status: BarrelStatus;
  storedOn: string | null;
  shippedOn: string | null;
  destination: string;
  price: string;
  note: string;
}

export interface BarrelContext {
  id: string;
  lotCode: string;
  /** The barrel being edited, as the form first showed it. */
  original?: Barrel;
  /** The drum's last filling. Its tare is kept exactly if the field still shows it. */
  lastFill?: Barrel;
  minimumBrix: number;
  system: UnitSystem;
}

export interface BarrelReading extends EntryReading<Draft<Barrel>, keyof BarrelEntry> {
  /** Each is known as soon as the fields that it depends on are. */
  netLb: number | null;
  gallons: number | null;
  valueCents: number | null;
  warnings: { brix: string | null; grade: string | null };
}

const weightAsTyped = (lb: number, system: UnitSystem): string => measureAsTyped(lb, POUNDS[system]);

const priceAsTyped = (pricePerLb: number | null, system: UnitSystem): string =>
  pricePerLb === null ? '' : measureAsTyped(pricePerLb, PRICE_PER_POUND[system]).replace(/\.\d$/, '$&0');

/** Today, or the same day of the season being viewed, so that a barrel lands in the list that it was added from. */
export const usualFillDay = (today: string, viewedYear: number): string =>
  toLocalDate(addYears(parseISO(today), viewedYear - seasonYearOf(today)));

/** `sameBatch` is a barrel just packed: the next one off the same pan has its grade, Brix and date. */
export const blankBarrelEntry = (today: string, sameBatch?: Barrel): BarrelEntry => ({
  grade: sameBatch?.grade ?? null,
  light: String(sameBatch?.lightTransPct ?? ''),
  brix: String(sameBatch?.brix ?? ''),
  drumNumber: '',
  gross: '',
  tare: '',
  filledOn: sameBatch?.filledOn ?? today,
  status: 'packed',
  storedOn: null,
  shippedOn: null,
  destination: '',
  price: '',
  note: '',
});

export const entryOfBarrel = (barrel: Barrel, system: UnitSystem): BarrelEntry => ({
  ...blankBarrelEntry(barrel.filledOn, barrel),
  drumNumber: barrel.drumNumber,
  gross: weightAsTyped(barrel.grossLb, system),
  tare: weightAsTyped(barrel.tareLb, system),
  status: barrel.status,
  storedOn: barrel.storedOn,
  shippedOn: barrel.shippedOn,
  destination: barrel.destination,
  price: priceAsTyped(barrel.pricePerLb, system),
  note: barrel.note,
});

const readLight = (typed: string): ReadNumber =>
  typed.trim() === '' ? { value: null } : readNumber(typed.replace(/%\s*$/, ''), 'Enter 0 to 100.');

/** A light reading picks the color class. Processing Grade is a matter of flavor, so it stays. */
export function withLight(entry: BarrelEntry, light: string): BarrelEntry {
  const { value } = readLight(light);
  const suggests = value !== null && value >= 0 && value <= 100 && entry.grade !== 'processing';
  return { ...entry, light, grade: suggests ? colorClassOf(value) : entry.grade };
}

/** A known drum brings its tare, and takes it away again as the number changes. A typed tare is never replaced. */
export function withDrumNumber(
  entry: BarrelEntry,
  drumNumber: string,
  lastFills: ReadonlyMap<string, Barrel>,
  system: UnitSystem,
): BarrelEntry {
  const tareOf = (number: string): string => {
    const lastFill = lastFills.get(drumKey(number));
    return lastFill ? weightAsTyped(lastFill.tareLb, system) : '';
  };
  const isTyped = entry.tare !== '' && entry.tare !== tareOf(entry.drumNumber);
  return { ...entry, drumNumber, tare: isTyped ? entry.tare : tareOf(drumNumber) };
}

function readWeight(
  typed: string,
  whenEmpty: string,
  system: UnitSystem,
  known: (number | undefined)[],
): ReadNumber {
  const untouched = known.find((lb) => lb !== undefined && weightAsTyped(lb, system) === typed);
  if (untouched !== undefined) return { value: untouched };
  const { value, error } = readNumber(typed, whenEmpty);
  return { value: value === null ? null : toStored(value, POUNDS[system]), error };
}

const FORM_FIELDS: Record<string, keyof BarrelEntry> = {
  drumNumber: 'drumNumber',
  tareLb: 'tare',
  grossLb: 'gross',
  brix: 'brix',
  lightTransPct: 'light',
  grade: 'grade',
  filledOn: 'filledOn',
  storedOn: 'storedOn',
  shippedOn: 'shippedOn',
  destination: 'destination',
  pricePerLb: 'price',
  note: 'note',
};

/** Reads the form on every keystroke. A field that was not touched keeps its stored value exactly. */
export function readBarrelEntry(entry: BarrelEntry, context: BarrelContext): BarrelReading {
  const { id, lotCode, original, lastFill, minimumBrix, system } = context;
  const gross = readWeight(entry.gross, 'Enter the gross weight.', system, [original?.grossLb]);
  const tare = readWeight(entry.tare, 'Enter the empty drum’s weight.', system, [
    original?.tareLb,
    lastFill?.tareLb,
  ]);
  const brix = readNumber(entry.brix, 'Enter the Brix.');
  const light = readLight(entry.light);
  const keepsPrice = original !== undefined && entry.price === priceAsTyped(original.pricePerLb, system);
  const price = keepsPrice ? { value: original.pricePerLb } : readPrice(entry.price, system);

  // Stand-ins for what is still missing pass the schema, so that it goes on to compare the two weights.
  const barrel: Draft<Barrel> = {
    ...original,
    kind: 'barrel',
    id,
    lotCode,
    seasonId: seasonIdOf(entry.filledOn),
    grade: entry.grade ?? 'processing',
    lightTransPct: light.value,
    brix: brix.value ?? minimumBrix,
    grossLb: gross.value ?? 1,
    tareLb: tare.value ?? 0,
    drumNumber: entry.drumNumber.trim(),
    filledOn: entry.filledOn,
    status: entry.status,
    storedOn: entry.storedOn,
    shippedOn: entry.shippedOn,
    destination: entry.destination.trim(),
    pricePerLb: price.value,
    note: entry.note,
  };
  const { draft, errors } = checkEntry(barrel, FORM_FIELDS, {
    ...whereaboutsErrors(barrel, original),
    grade: entry.grade === null ? 'Choose a grade.' : undefined,
    gross: gross.error,
    tare: tare.error,
    brix: brix.error,
    light: light.error,
    price: price.error,
  });

  const isWeighed = !errors.gross && !errors.tare;
  const hasColor = entry.grade !== null && light.value !== null && !errors.light;
  return {
    draft,
    errors,
    netLb: isWeighed ? netLb(barrel) : null,
    gallons: isWeighed && !errors.brix ? syrupGallons(barrel) : null,
    valueCents: isWeighed && !errors.price ? barrelValueCents(barrel) : null,
    warnings: {
      brix: errors.brix ? null : brixWarning(barrel.brix, minimumBrix),
      grade: hasColor ? colorWarning(barrel.grade, light.value ?? 0) : null,
    },
  };
}
