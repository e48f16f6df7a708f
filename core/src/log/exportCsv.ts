import type { Barrel } from '../records/barrel';
import type { Load } from '../records/load';
import type { Payment } from '../records/payment';
import type { Supplier } from '../records/supplier';
import { toCsv } from '../text/csv';
import { dayOf } from '../units/dates';
import { GALLONS, POUNDS, toShown, type Unit, type UnitSystem } from '../units/measures';
import { barrelValueCents, netLb, syrupGallons } from './barrels/figures';
import { GRADE_NAMES, STATUS_NAMES } from './barrels/names';
import { oldestFirst } from './order';
import { centsAsTyped } from './paymentEntry';
import { formatRateBasis } from './rates';
import { supplierNamer } from './suppliers';

const VOLUME_HEADINGS = { us: 'Gallons', metric: 'Litres' };

/** Six decimals drop the noise of a unit conversion, and keep a column's total true. */
const amountIn = (stored: number, shownUnit: Unit): number => Number(toShown(stored, shownUnit).toFixed(6));
const dollars = (cents: number | null): string | null => (cents === null ? null : centsAsTyped(cents));

export function loadsCsv(loads: readonly Load[], suppliers: readonly Supplier[], system: UnitSystem): string {
  const nameOf = supplierNamer(suppliers);
  return toCsv([
    ['Date', 'Time', 'Supplier', VOLUME_HEADINGS[system], 'Brix', 'Rate', 'Rate basis', 'Value', 'Note'],
    ...oldestFirst(loads).map((load) => [
      dayOf(load.at),
      load.at.slice(11),
      nameOf(load.supplierId),
      amountIn(load.gallons, GALLONS[system]),
      load.brix,
      load.rate && load.rate.amount,
      load.rate && formatRateBasis(load.rate),
      dollars(load.valueCents),
      load.note,
    ]),
  ]);
}

export function paymentsCsv(payments: readonly Payment[], suppliers: readonly Supplier[]): string {
  const nameOf = supplierNamer(suppliers);
  return toCsv([
    ['Date', 'Supplier', 'Amount paid', 'Method'],
    ...oldestFirst(payments).map(({ at, supplierId, amountCents, method }) => [
      at,
      nameOf(supplierId),
      dollars(amountCents),
      method,
    ]),
  ]);
}

export function barrelsCsv(barrels: readonly Barrel[], system: UnitSystem): string {
  const weight = POUNDS[system];
  const inFillOrder = oldestFirst(
    barrels.map((barrel) => ({ at: barrel.filledOn, id: barrel.lotCode, barrel })),
  );
  return toCsv([
    [
      ...['Lot code', 'Date', 'Grade', 'Light transmittance', 'Brix'],
      ...['Gross', 'Tare', 'Net'].map((name) => `${name} ${weight.symbol}`),
      `Syrup ${GALLONS[system].symbol}`,
      ...[
        'Drum',
        'Status',
        'Stored on',
        'Shipped on',
        'Destination',
        `Price per ${weight.symbol}`,
        'Value',
        'Note',
      ],
    ],
    ...inFillOrder.map(({ barrel }) => [
      barrel.lotCode,
      barrel.filledOn,
      GRADE_NAMES[barrel.grade],
      barrel.lightTransPct,
      barrel.brix,
      ...[barrel.grossLb, barrel.tareLb, netLb(barrel)].map((pounds) => amountIn(pounds, weight)),
      amountIn(syrupGallons(barrel), GALLONS[system]),
      barrel.drumNumber,
      STATUS_NAMES[barrel.status],
      barrel.storedOn,
      barrel.shippedOn,
      barrel.destination,
      barrel.pricePerLb === null ? null : Number((barrel.pricePerLb / weight.factor).toFixed(8)),
      dollars(barrelValueCents(barrel)),
      barrel.note,
    ]),
  ]);
}
