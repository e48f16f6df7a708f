import type { Load } from '../records/load';
import { yearOfSeasonId } from '../records/season';
import { formatDay, formatDayAndTime } from '../units/dates';
import { formatCents, formatCount, formatMeasure } from '../units/format';
import { GALLONS, type UnitSystem } from '../units/measures';
import { describeArithmetic, describeSap, formatLoadValue } from './arithmetic';
import { buildStatement, type Dealings } from './statement';
import { describeUnvalued, formatRunningBalance } from './statementText';

export interface Receipt {
  subject: string;
  body: string;
}

/** A load's receipt as plain text, complete without a link. Its totals are as of now, and add up to its balance. */
export function writeReceipt(load: Load, dealings: Dealings, system: UnitSystem): Receipt {
  const statement = buildStatement(dealings, yearOfSeasonId(load.seasonId));
  const { year, sap, paidCents, balance, otherSeasonsCents, producerName, supplier } = statement;
  const seasonLoads = statement.entries.filter(({ record }) => record.kind === 'load');
  const loadNumber = seasonLoads.findIndex(({ record }) => record.id === load.id) + 1;
  const heading = load.corrected ? 'Sap receipt (corrected)' : 'Sap receipt';
  // One × would turn a text message to a wider encoding, and more than double its parts.
  const arithmetic = describeArithmetic(load).replaceAll('×', 'x');

  const lines = [
    heading,
    producerName ? `Buyer: ${producerName}` : null,
    `Supplier: ${supplier.name}`,
    `Load ${loadNumber}: ${formatDayAndTime(load.at)}`,
    describeSap(load, system),
    `${arithmetic} = ${formatLoadValue(load.valueCents)}`,
    '',
    `${year} season: ${formatCount(sap.loadCount, 'load')}, ${formatMeasure(sap.gallons, GALLONS, system)}`,
    `Season total: ${formatCents(sap.valueCents)}`,
    `Paid: ${formatCents(paidCents)}`,
    otherSeasonsCents === 0 ? null : `From other seasons: ${formatRunningBalance(otherSeasonsCents)}`,
    `Balance: ${formatRunningBalance(balance.balanceCents)}`,
    describeUnvalued(balance.unvaluedLoads),
  ];
  return {
    subject: `${heading}, ${formatDay(load.at)}`,
    body: lines.filter((line) => line !== null).join('\n'),
  };
}
