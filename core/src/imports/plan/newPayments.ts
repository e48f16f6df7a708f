import { nameKey } from '../../maps/places/nameKey';
import type { Payment } from '../../records/payment';
import type { Draft } from '../../records/record';
import { seasonIdOf, seasonYearOf } from '../../records/season';
import { OWN_WOODS_ID } from '../../records/supplier';
import { optionsOf } from '../decisions';
import { describeRow } from '../describeRow';
import type { PaymentRow } from '../rows/paymentRow';
import type { Planning } from './context';
import { matchRows } from './matching';
import type { LoadMatch } from './newLoads';
import type { Party } from './parties';

/** The method of the payment that stands for a season which the user says was settled. */
export const CLOSING_METHOD = 'Settled before import';

export interface FilePayment extends PaymentRow {
  party: Party;
  /** The id of the load whose Paid mark it stands for. */
  markOf?: string;
}

export const accountKey = (supplierId: string, at: string): string => `${supplierId}|${seasonYearOf(at)}`;

/** A load ticked as paid is paid its value. One that was typed in the app has its payments typed there too. */
export function paymentsOfMarks(loads: readonly LoadMatch[]): FilePayment[] {
  return loads.flatMap(({ row, id, party, draft, stored }) => {
    const amountCents = (draft ?? (stored?.importId ? stored : undefined))?.valueCents;
    if (!row.paidMark || !amountCents) return [];
    const { sheet, supplierName } = row;
    return [
      {
        kind: 'payment',
        sheet,
        row: row.row,
        doubts: [],
        supplierName,
        party,
        markOf: id,
        amountCents,
        ...row.paidMark,
      },
    ];
  });
}

function addsToClosedSeason(year: number, { decisions }: Planning): boolean {
  const answer = decisions.decide(`alreadySettled.${year}`, () => ({
    label: `An earlier import marked ${year} as settled. Add this file’s payments for it too?`,
    detail:
      'Adding them pays those loads twice. To keep these payments instead, undo that import and choose “Still owed”.',
    options: optionsOf({ skip: 'Leave them out', add: 'Add them' }),
  }));
  return answer !== 'skip';
}

/** A row is in the log already if a payment there has its supplier, day and amount. */
export function newPayments(rows: readonly FilePayment[], planning: Planning): Draft<Payment>[] {
  const { log, report, system, importId } = planning;
  const { matches } = matchRows(
    rows,
    log.payments,
    {
      identityOf: (row) =>
        `payment|${row.markOf ?? `${nameKey(row.supplierName)}|${row.at}|${row.amountCents}`}`,
      passes: [
        {
          rowKey: ({ party, at, amountCents }) => `${party.id}|${at}|${amountCents}`,
          storedKey: ({ supplierId, at, amountCents }) => `${supplierId}|${at}|${amountCents}`,
        },
      ],
    },
    planning.digest,
  );
  const closings = log.payments.filter(({ method }) => method === CLOSING_METHOD);
  const closed = new Set(closings.map(({ supplierId, at }) => accountKey(supplierId, at)));

  return matches.flatMap(({ row, id, stored }): Draft<Payment>[] => {
    const { party, at, amountCents, method } = row;
    if (stored) {
      report.duplicate(row, describeRow(row, system));
    } else if (party.id === OWN_WOODS_ID) {
      const isAsked = planning.decisions.isOpen('supplier');
      report.leaveOut(row, isAsked ? 'A payment needs a supplier.' : 'Your own woods is never paid.');
    } else if (closed.has(accountKey(party.id, at)) && !addsToClosedSeason(seasonYearOf(at), planning)) {
      report.leaveOut(row, 'This payment’s season is settled already.');
    } else {
      for (const doubt of row.doubts) report.doubt(row, doubt);
      return [
        {
          kind: 'payment',
          id,
          seasonId: seasonIdOf(at),
          supplierId: party.id,
          at,
          amountCents,
          method,
          importId,
        },
      ];
    }
    return [];
  });
}
