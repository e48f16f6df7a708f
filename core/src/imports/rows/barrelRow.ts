import { colorClassOf } from '../../calculators/colorClass';
import { poundsPerGallon } from '../../calculators/sucrose';
import { netLb } from '../../log/barrels/figures';
import { GRADE_NAMES } from '../../log/barrels/names';
import type { Barrel, BarrelGrade, BarrelStatus } from '../../records/barrel';
import { findDraftProblems, type Draft } from '../../records/record';
import { seasonIdOf } from '../../records/season';
import { formatMeasure } from '../../units/format';
import { POUNDS } from '../../units/measures';
import { parseTypedNumber } from '../../units/typedNumber';
import { isNothing } from '../cells/quantity';
import {
  unitNamedIn,
  VOLUME_UNITS,
  WEIGHT_UNITS,
  withoutConversionNoise,
  type FileUnits,
} from '../cells/units';
import { optionsOf, type Choice } from '../decisions';
import { oneLine, quoted, wordsOf } from '../sheet';
import { readCents, readMeasure, readPercent, readUnitPrice, unitOf } from './numbers';
import { fitted, noteOf, type RowReaders } from './rowReaders';
import { RowFault, Unanswered, type FromRow, type TableReader } from './tableReader';

export interface BarrelRow extends FromRow {
  kind: 'barrel';
  /** Its lot code is empty where the file has none. */
  barrel: Omit<Draft<Barrel>, 'id'>;
}

type Weights = Pick<Barrel, 'grossLb' | 'tareLb'>;

const SYRUP_BRIX = { min: 50, max: 80, fractionsBelow: 1 };
const TRANSMITTANCE = { min: 0, max: 100, fractionsBelow: 1 };
const WEIGHT_TOLERANCE_LB = 1;
const MAX_GRADE_QUESTIONS = 20;

// The grades from before 2015, such as Dark Amber and B, straddle today's and are asked about.
const GRADE_WORDS: [RegExp, BarrelGrade][] = [
  [/^(very dark|verydark|v dark|vds?|tres fonce)( strong| prononce)?$/, 'veryDark'],
  [/^(dark|dr|fonce)( robuste?)?$/, 'dark'],
  [/^(amber|ar|ambre)( riche?)?$/, 'amber'],
  [/^(golden|gold|gd|dore|fancy)( delicate?)?$/, 'golden'],
  [/^(processing|transformation|commercial)$/, 'processing'],
];
const STATUS_WORDS: [RegExp, BarrelStatus][] = [
  [/^(shipped|sold|delivered|vendu|expedie|livre)\b/, 'shipped'],
  [/^(stored|(in )?(storage|stock)|on hand|entrepose)\b/, 'stored'],
  [/^(packed|filled|full|rempli)\b/, 'packed'],
];

function typedNumber(typed: string | null): number {
  const parsed = parseTypedNumber(typed ?? '');
  return parsed.status === 'number' ? parsed.value : NaN;
}

function decideNumber(
  reader: TableReader,
  name: string,
  choice: Choice,
  { min, max }: { min: number; max: number },
): number {
  const check = (typed: string): string | undefined =>
    typedNumber(typed) >= min && typedNumber(typed) <= max ? undefined : `Enter ${min} to ${max}.`;
  const answer = reader.decide(name, () => ({ ...choice, check }));
  if (answer === null) throw new Unanswered(`some barrels have no ${name}`);
  return typedNumber(answer);
}

function readBrix(reader: TableReader): number {
  const stated = readPercent(reader, 'brix', SYRUP_BRIX);
  if (stated !== null) return stated;
  const brix = decideNumber(
    reader,
    'brix',
    { label: 'Brix of barrels that have none', guess: '66.9' },
    SYRUP_BRIX,
  );
  reader.doubts.push(`No Brix, so ${brix} is taken.`);
  return brix;
}

function readGrade(reader: TableReader, lightTransPct: number | null): BarrelGrade {
  const text = reader.text('grade');
  const words = wordsOf(text)
    .replace(/\b(grade a|grade|canada|us|colou?r|taste|gout|per|with|and)\b|^a /g, '')
    .replace(/\s+/g, ' ')
    .trim();
  const named = GRADE_WORDS.find(([pattern]) => pattern.test(words))?.[1];
  if (named) return named;
  if (lightTransPct !== null) {
    reader.doubts.push('The grade is taken from the light transmittance.');
    return colorClassOf(lightTransPct);
  }
  const describe = (): Choice => {
    if (
      reader.reading.decisions.questions.filter(({ id }) => id.startsWith('grade.')).length >=
      MAX_GRADE_QUESTIONS
    ) {
      throw new RowFault(`${quoted(text)} is not a grade.`);
    }
    const label = text === '' ? 'Which grade are barrels that have none?' : `Which grade is ${quoted(text)}?`;
    return { label, options: optionsOf(GRADE_NAMES) };
  };
  // The barrel still counts in the preview. An open question keeps it from being imported with this grade.
  return (reader.decide('grade', describe, wordsOf(text).slice(0, 40)) as BarrelGrade | null) ?? 'processing';
}

function readWeights(reader: TableReader, brix: number): Weights {
  const weigh = (role: 'gross' | 'tare' | 'net'): number | null =>
    readMeasure(reader, reader.column(role), 'weight');
  const [gross, tare, statedNet] = [weigh('gross'), weigh('tare'), weigh('net')];
  const shown = (pounds: number): string => formatMeasure(pounds, POUNDS, reader.reading.system);
  if (gross && tare !== null) {
    if (statedNet && Math.abs(gross - tare - statedNet) > WEIGHT_TOLERANCE_LB) {
      reader.doubts.push(
        `Gross less tare is ${shown(gross - tare)}, which is used, but the row says ${shown(statedNet)}.`,
      );
    }
    return { grossLb: gross, tareLb: tare };
  }
  if (gross && statedNet) return { grossLb: gross, tareLb: withoutConversionNoise(gross - statedNet) };
  if (gross) {
    const { perStored, label } = (WEIGHT_UNITS as FileUnits)[
      unitOf(reader, reader.column('gross')!, 'weight')
    ]!;
    const choice = {
      label: `What does an empty drum weigh, in ${label.toLowerCase()}?`,
      detail: 'Some rows have no tare.',
    };
    const tareLb = decideNumber(reader, 'tare', choice, { min: 0, max: 1000 }) / perStored;
    reader.doubts.push(`No tare, so ${shown(tareLb)} is taken.`);
    return { grossLb: gross, tareLb };
  }

  const net =
    statedNet || (readMeasure(reader, reader.column('syrup'), 'volume') ?? 0) * poundsPerGallon(brix);
  if (!net) throw new RowFault('No weight or volume.');
  if (!statedNet) reader.notice('Where a barrel has no weight, it is worked out from its volume and Brix.');
  if (tare === null) reader.notice('Where a barrel has no gross weight or tare, its tare is stored as 0.');
  return { grossLb: net + (tare ?? 0), tareLb: tare ?? 0 };
}

/** The price by weight, else the one that gives the row's value. */
function readPricePerLb(reader: TableReader, weights: Weights, brix: number): number | null {
  const [price, cents, net] = [readUnitPrice(reader, 'price'), readCents(reader, 'value'), netLb(weights)];
  const fromValue = cents && cents > 0 && net > 0 ? cents / 100 / net : null;
  if (price === null) return fromValue;

  const words = wordsOf(`${reader.column('price')!.heading} ${reader.text('price')}`);
  const volumeUnit = unitNamedIn(words, VOLUME_UNITS);
  const weighed = reader.columns('gross', 'net')[0];
  const weightUnit = unitNamedIn(words, WEIGHT_UNITS) ?? (weighed ? unitOf(reader, weighed, 'weight') : 'lb');
  const unitsPerLb = volumeUnit
    ? (VOLUME_UNITS as FileUnits)[volumeUnit]!.perStored / poundsPerGallon(brix)
    : (WEIGHT_UNITS as FileUnits)[weightUnit]!.perStored;
  const perLb = Number((price * unitsPerLb).toFixed(8));
  return fromValue === null || Math.round(perLb * net * 100) === cents ? perLb : fromValue;
}

function readStatus(reader: TableReader, implied: BarrelStatus): BarrelStatus {
  const text = reader.text('status');
  const named = STATUS_WORDS.find(([pattern]) => pattern.test(wordsOf(text)))?.[1];
  if (!named && !isNothing(text))
    reader.doubts.push(`${quoted(text)} is not a status, so the barrel is ${implied}.`);
  return named ?? implied;
}

function readFilledOn({ reader, dates }: RowReaders): string {
  if (reader.column('date')) return dates.read().day;
  const shippedOn = dates.readOther('shippedOn');
  reader.notice(
    'The barrels have no fill date. Each is dated the day it shipped, or else April 1 of its season.',
  );
  return shippedOn ?? `${/^\d{4}$/.exec(reader.text('year'))?.[0] ?? dates.askYear()}-04-01`;
}

export function readBarrelRow(readers: RowReaders): BarrelRow {
  const { reader, dates } = readers;
  const brix = readBrix(reader);
  const weights = readWeights(reader, brix);
  const filledOn = readFilledOn(readers);
  const lightTransPct = readPercent(reader, 'light', TRANSMITTANCE);
  const [storedOn, shippedOn] = [
    dates.readOther('storedOn', filledOn),
    dates.readOther('shippedOn', filledOn),
  ];
  const line = (role: 'lot' | 'drum' | 'destination', length: number): string =>
    isNothing(reader.text(role)) ? '' : fitted(reader, oneLine(reader.text(role)), length);
  const destination = line('destination', 120);

  const barrel: BarrelRow['barrel'] = {
    kind: 'barrel',
    seasonId: seasonIdOf(filledOn),
    lotCode: line('lot', 40),
    grade: readGrade(reader, lightTransPct),
    lightTransPct,
    brix,
    ...weights,
    drumNumber: line('drum', 40),
    filledOn,
    status: readStatus(reader, shippedOn || destination ? 'shipped' : storedOn ? 'stored' : 'packed'),
    storedOn,
    shippedOn,
    destination,
    pricePerLb: readPricePerLb(reader, weights, brix),
    note: noteOf(reader),
  };
  const [problem] = findDraftProblems({ ...barrel, id: 'new', lotCode: 'new' });
  if (problem) throw new RowFault(problem.message);
  return { kind: 'barrel', ...reader.source, barrel };
}
