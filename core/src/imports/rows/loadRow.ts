import { MAX_LOAD_GALLONS, SAP_BRIX_RANGE, type Load } from '../../records/load';
import { formatDay } from '../../units/dates';
import { formatCents, formatMeasure } from '../../units/format';
import { GALLONS } from '../../units/measures';
import { looksLikeDate, parseTime } from '../cells/date';
import { isNothing, parseQuantity } from '../cells/quantity';
import { optionsOf } from '../decisions';
import { clipped, oneLine, quoted, textOf } from '../sheet';
import type { Column } from '../tables/guessColumns';
import { readPrice, type Price } from './loadPrice';
import { readCents, readMeasure, readPercent } from './numbers';
import { methodOf, readPaymentRow, type PaymentRow } from './paymentRow';
import { noteOf, type RowReaders } from './rowReaders';
import { RowFault, type FromRow, type TableReader } from './tableReader';

export interface LoadRow extends FromRow, Price, Pick<Load, 'at' | 'gallons' | 'brix' | 'note'> {
  kind: 'load';
  supplierName: string;
  /** The row is ticked as paid in full, with no amount. */
  paidMark?: Pick<PaymentRow, 'at' | 'method'>;
}

/** Given to a load whose row has no time. */
export const UNKNOWN_TIME = '12:00:00';

const SAP_BRIX = { ...SAP_BRIX_RANGE, fractionsBelow: 0.1 };
const USUAL_MAX_BRIX = 5;
/** For each gallon and degree of Brix. */
const USUAL_MAX_CENTS = 100;
const OFF_SEASON = /^\d{4}-0[6-9]/;
const UNPAID = /^(no?|non|false|faux|unpaid|not( yet)?( paid)?|owed?|owing|due|pending|open|☐)$/i;
const PAID =
  /^(y|yes|oui|o|x|[✓✔☑√✅]\uFE0F?|true|vrai|ok|done)$|^(paid|pd|pay[eé]e?|settled|cash|comptant|che(ck|que)|ch?[kq]|e-?transfer|venmo)(?![a-z])|^#\s*\d+$/i;

const NOT_IN_FULL =
  /\$|\b(pending|half|part\w*|some|most|to come|owe\w*|due|bounced|nsf|void|moiti|acompte)|\?/i;
export const SAYS_PAID = /(?<!not |non )\b(paid|pd|payé)(?![a-z])/i;

function readTime(reader: TableReader): string | null {
  const text = reader.text('time');
  if (isNothing(text)) return null;
  const time = parseTime(reader.cell(reader.column('time')));
  if (!time) reader.doubts.push(`${quoted(text)} is not a time, and is not used.`);
  return time;
}

/** Where nothing else prices the loads, the amounts paid may be their prices, or may be on account. */
function isPaidThePrice(reader: TableReader): boolean {
  if (reader.columns('value', 'rate').some(({ samples }) => samples.length > 0)) return false;
  const answer = reader.decide('paidIs', () => ({
    label: `What are the amounts under ${quoted(reader.column('paid')!.heading)}?`,
    detail: 'The table has no other price for its loads.',
    options: optionsOf({ price: 'The full price of the load on that row', account: 'Payments on account' }),
  }));
  return answer === 'price';
}

/** `1042` under Paid, beside a load worth something else, in a column that shows no dollars or cents. */
function isChequeNumber(reader: TableReader, { valueCents }: LoadRow): boolean {
  const text = reader.text('paid');
  const { heading, samples } = reader.column('paid')!;
  if (!/^\d{3,}$/.test(text) || !valueCents || Math.abs(Number(text) * 100 - valueCents) < 100) return false;
  if (/amount|amt|montant|\$/i.test(heading) || samples.some((cell) => /\$|\d[.,]\d/.test(textOf(cell))))
    return false;
  const answer = reader.decide('paidNumbers', () => ({
    label: `What are the numbers under ${quoted(heading)}?`,
    detail: `Row ${reader.row.number} has ${text} for a load worth ${formatCents(valueCents)}.`,
    options: optionsOf({ amounts: 'Dollars paid', cheques: 'Cheque numbers: the load is paid in full' }),
  }));
  return answer === 'cheques';
}

/** A Paid column holds amounts, which become payments, or marks. */
function readPaid(readers: RowReaders, load: LoadRow): PaymentRow[] {
  const { reader, dates } = readers;
  const text = reader.text('paid');
  const day = load.at.slice(0, 10);
  const isDated = looksLikeDate(text);
  const written = isDated ? undefined : readCents(reader, 'paid');
  const isCheque = Boolean(written) && isChequeNumber(reader, load);
  const cents = isCheque ? undefined : written;
  const paidOn = dates.readOther(isDated ? 'paid' : 'paidOn', day);
  if (cents && cents > 0) {
    if (isPaidThePrice(reader)) load.valueCents = cents;
    const { supplierName } = load;
    const payment = { supplierName, at: paidOn ?? day, amountCents: cents, method: methodOf(reader) };
    return [{ kind: 'payment', ...reader.source, doubts: [], ...payment }];
  }
  if (isDated || isCheque || (PAID.test(text) && !NOT_IN_FULL.test(text)) || (cents === null && paidOn)) {
    const stated =
      /cash|comptant|che|\d|transfer|venmo/i.test(text) && !isDated ? clipped(oneLine(text), 80) : '';
    load.paidMark = { at: paidOn ?? day, method: methodOf(reader) || stated };
  } else if (cents !== null && cents !== 0 && !UNPAID.test(text)) {
    reader.doubts.push(`${quoted(text)} is neither an amount paid nor a yes, so the load counts as unpaid.`);
  }
  return [];
}

function readTrips(reader: TableReader): number {
  const text = reader.text('trips');
  if (text === '') return 1;
  const trips = parseQuantity(text);
  if (!trips || trips.value < 0) throw new RowFault(`${quoted(text)} is not a number of loads.`);
  return trips.value;
}

function readVolumes(reader: TableReader): { column: Column; gallons: number }[] {
  const read = reader
    .columns('volume', 'supplierVolume')
    .map((column) => ({ column, gallons: readMeasure(reader, column, 'volume') }));
  const trips = readTrips(reader);
  const volumes = read.flatMap(({ column, gallons }) =>
    gallons && trips ? [{ column, gallons: gallons * trips }] : [],
  );
  const tooLarge = volumes.find(({ gallons }) => gallons > MAX_LOAD_GALLONS);
  if (tooLarge) {
    const [size, most] = [tooLarge.gallons, MAX_LOAD_GALLONS].map((each) =>
      formatMeasure(each, GALLONS, reader.reading.system),
    );
    throw new RowFault(`${size} is more than a load can hold, ${most}. Split it over several rows.`);
  }
  if (volumes.length > 0) return volumes;
  // A row with a Brix or a value is a load that lost its volume, and its payment alone would make a false credit.
  const isPaymentOnly =
    readCents(reader, 'paid') && isNothing(reader.text('brix')) && !readCents(reader, 'value');
  if (isPaymentOnly) return [];
  throw new RowFault(
    trips === 0 || read.some(({ gallons }) => gallons === 0) ? 'The volume is 0.' : 'No volume.',
  );
}

/** A load for each volume in the row, and a payment where it gives one. */
export function readLoadRow(readers: RowReaders): (LoadRow | PaymentRow)[] {
  const { reader, dates, suppliers } = readers;
  const volumes = readVolumes(reader);
  if (volumes.length === 0) {
    reader.doubts.push('No volume, so the row is read as a payment alone.');
    return [readPaymentRow(readers)];
  }

  const { day, time } = dates.read();
  const at = `${day}T${readTime(reader) ?? time ?? UNKNOWN_TIME}`;
  if (OFF_SEASON.test(day)) reader.doubts.push(`${formatDay(day)} is outside the sugaring season.`);
  const brix = readPercent(reader, 'brix', SAP_BRIX);
  if (brix !== null && brix > USUAL_MAX_BRIX)
    reader.doubts.push(`${brix} Brix is high unless this was concentrate.`);
  if (volumes.length > 1 && reader.text('value') + reader.text('paid') !== '') {
    throw new RowFault('One value or payment cannot be shared out over several volumes.');
  }

  const note = noteOf(reader);
  const loads = volumes.map(({ column, gallons }, index): LoadRow => {
    const isNamed = reader.columns('supplierVolume').includes(column);
    const supplierName = isNamed ? suppliers.ofHeading(column) : suppliers.read();
    const price = readPrice(reader, { gallons, brix }, column);
    if (
      price.valueCents &&
      price.valueCents / gallons > USUAL_MAX_CENTS * Math.max(brix ?? 0, USUAL_MAX_BRIX)
    ) {
      const volume = formatMeasure(gallons, GALLONS, reader.reading.system);
      reader.doubts.push(
        `${formatCents(price.valueCents)} is a lot for ${volume}. A rate in cents needs ¢ in its heading.`,
      );
    }
    const source = index === 0 ? reader.source : { ...reader.source, doubts: [] };
    return { kind: 'load', ...source, supplierName, at, gallons, brix, note, ...price };
  });
  if (reader.column('paid') || reader.column('paidOn')) return [...loads, ...readPaid(readers, loads[0]!)];
  const hint =
    [note, reader.text('method')].find((text) => SAYS_PAID.test(text)) ??
    (/\d/.test(reader.text('method')) && reader.text('method'));
  if (hint)
    reader.doubts.push(
      `${quoted(hint)} may mean paid, but no column is set as Paid, so no payment is made of it.`,
    );
  return loads;
}
