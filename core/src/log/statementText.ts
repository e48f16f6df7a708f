import { formatDay, formatDayAndTime } from '../units/dates';
import { formatCents, formatCount, formatMeasure } from '../units/format';
import { GALLONS } from '../units/measures';
import { describeArithmetic, describeSap, formatBrix, formatLoadValue } from './arithmetic';
import type { Balance } from './balances';
import { formatRate, systemOfRate } from './rates';
import type { Statement, StatementEntry } from './statement';

export interface StatementLine {
  when: string;
  title: string;
  detail: string;
  amount: string;
  balance: string;
  isPayment: boolean;
}

/** A statement in words. The web page and the app's screen both lay out exactly this. */
export interface StatementText {
  title: string;
  /** Empty until the producer has entered a name. */
  buyer: string;
  balanceLabel: string;
  balance: string;
  rate: string;
  /** Set when the balance leaves out loads that have no Brix. */
  caveat: string | null;
  opening: string;
  closing: string;
  sap: [label: string, value: string][];
  money: [label: string, value: string][];
}

export const formatRunningBalance = (cents: number): string =>
  cents < 0 ? `${formatCents(-cents)} credit` : formatCents(cents);

export const describeUnvalued = (count: number): string | null =>
  count === 0 ? null : `Leaves out ${formatCount(count, 'load')} with no Brix yet.`;

/** A supplier's balance as the figure at the top of a page. */
export const headlineOf = ({ balanceCents }: Balance): Pick<StatementText, 'balanceLabel' | 'balance'> => ({
  balanceLabel: balanceCents < 0 ? 'Credit, paid ahead' : 'Balance owed',
  balance: formatCents(Math.abs(balanceCents)),
});

/** Volumes are in the unit of the supplier's rate, which is the unit that they agreed to sell in. */
export function wordStatement(statement: Statement): StatementText {
  const { supplier, sap, balance } = statement;
  const system = systemOfRate(supplier.rate);
  const headline = headlineOf(balance);

  return {
    title: `Sap statement, ${statement.year} season`,
    buyer: statement.producerName && `Sap sold to ${statement.producerName}`,
    balanceLabel: `${headline.balanceLabel}${balance.balanceCents === statement.closingCents ? '' : ', with later seasons'}`,
    balance: headline.balance,
    rate: `Rate: ${formatRate(supplier.rate)}`,
    caveat: describeUnvalued(balance.unvaluedLoads),
    opening: formatRunningBalance(statement.openingCents),
    closing: formatRunningBalance(statement.closingCents),
    sap: [
      [`Sap in ${formatCount(sap.loadCount, 'load')}`, formatMeasure(sap.gallons, GALLONS, system)],
      ['Average Brix', sap.averageBrix === null ? '–' : formatBrix(sap.averageBrix)],
    ],
    money: [
      ['Season value', formatCents(sap.valueCents)],
      ['Season paid', formatCents(statement.paidCents)],
    ],
  };
}

/** Apart from the rest, so that a list words only the lines in view. */
export function wordEntry({ record, balanceCents }: StatementEntry, { supplier }: Statement): StatementLine {
  const shared = { balance: formatRunningBalance(balanceCents) };
  return record.kind === 'payment'
    ? {
        ...shared,
        when: formatDay(record.at),
        title: 'Payment',
        detail: record.method,
        amount: formatCents(-record.amountCents),
        isPayment: true,
      }
    : {
        ...shared,
        when: formatDayAndTime(record.at),
        title: `${describeSap(record, systemOfRate(supplier.rate))}${record.corrected ? ' (corrected)' : ''}`,
        detail: describeArithmetic(record),
        amount: formatLoadValue(record.valueCents),
        isPayment: false,
      };
}
