import { balancesBySupplier, NO_BALANCE } from '../../log/balances';
import { syrupTotals } from '../../log/barrels/figures';
import { oldestFirst } from '../../log/order';
import { rateUnitOf } from '../../log/rates';
import { groupBy, sapTotals } from '../../log/sapTotals';
import { sortedByName } from '../../log/suppliers';
import type { Barrel } from '../../records/barrel';
import type { Load } from '../../records/load';
import type { Payment } from '../../records/payment';
import type { Draft } from '../../records/record';
import { yearOfSeasonId } from '../../records/season';
import { OWN_WOODS_ID, type Supplier } from '../../records/supplier';
import { formatCount } from '../../units/format';
import { Decisions } from '../decisions';
import type { Answers, BalanceChange, ImportPreview, ImportTotals } from '../protocol';
import { readSheets } from '../readSheets';
import { Report } from '../report';
import type { Sheet } from '../sheet';
import type { Planning } from './context';
import { Debts } from './debts';
import { newBarrels } from './newBarrels';
import { matchLoads } from './newLoads';
import { newPayments, paymentsOfMarks } from './newPayments';
import { resolveNames, type Party } from './parties';

export interface PlanOptions extends Pick<Planning, 'log' | 'today' | 'system' | 'importId' | 'digest'> {
  answers: Answers;
}

export interface ImportPlan {
  preview: ImportPreview;
  /** Fit to store only once `whyNotReady(preview)` is null. */
  drafts: Draft[];
  unusedAnswers: string[];
}

type LogDraft = Draft<Load | Payment | Barrel>;

const ofKind = <Item extends { kind: string }, Kind extends Item['kind']>(
  items: readonly Item[],
  kind: Kind,
) => items.filter((item): item is Extract<Item, { kind: Kind }> => item.kind === kind);

function totalsOf(drafts: readonly LogDraft[]): ImportTotals {
  const sap = sapTotals(ofKind(drafts, 'load'));
  const syrup = syrupTotals(ofKind(drafts, 'barrel'));
  const payments = ofKind(drafts, 'payment');
  const tidy = (sum: number): number => Number(sum.toFixed(4));
  return {
    loads: sap.loadCount,
    gallons: tidy(sap.gallons),
    barrels: syrup.barrelCount,
    netLb: tidy(syrup.netLb),
    payments: payments.length,
    paidCents: payments.reduce((sum, { amountCents }) => sum + amountCents, 0),
    averageBrix: sap.averageBrix && tidy(sap.averageBrix),
    valueCents: sap.valueCents,
  };
}

/** A new supplier takes the rate of their latest load that has one. */
function newSuppliers(
  parties: readonly Party[],
  loads: readonly Draft<Load>[],
  debts: Debts,
  { system, importId }: Planning,
): Draft<Supplier>[] {
  const rates = new Map(
    oldestFirst(loads.filter(({ rate }) => rate)).map(({ supplierId, rate }) => [supplierId, rate]),
  );
  return parties
    .filter(({ stored }) => !stored)
    .map((party) => {
      const rate = rates.get(party.id) ?? { type: 'perGallon', unit: rateUnitOf(system), amount: 0 };
      if (!rates.has(party.id) && !debts.undecided.has(party.id))
        debts.remark(party, 'Set a rate before their next load.');
      return { kind: 'supplier', id: party.id, name: party.name, phone: '', email: '', rate, importId };
    });
}

function balanceChanges(
  parties: readonly Party[],
  added: readonly LogDraft[],
  debts: Debts,
  { log, decisions }: Planning,
): BalanceChange[] {
  const before = balancesBySupplier(log.loads, log.payments);
  const change = balancesBySupplier(ofKind(added, 'load'), ofKind(added, 'payment'));
  const isFileUnclear = decisions.questions.some(
    ({ id, answer }) => answer === null && !/^(settled|rate|grade)\./.test(id),
  );
  return sortedByName(parties).map(({ id, name, stored }) => {
    const { balanceCents: beforeCents } = before.get(id) ?? NO_BALANCE;
    const { balanceCents, unvaluedLoads } = change.get(id) ?? NO_BALANCE;
    const afterCents = isFileUnclear || debts.undecided.has(id) ? null : beforeCents + balanceCents;
    const remarks = [...(debts.remarks.get(id) ?? [])];
    if (afterCents !== null && unvaluedLoads > 0) {
      remarks.push(`This leaves out ${formatCount(unvaluedLoads, 'load')} with no Brix to value.`);
    }
    if (afterCents !== null && afterCents < Math.min(0, beforeCents)) {
      remarks.push('They are paid more than their loads are worth. Are some loads still to be imported?');
    }
    return { name, isNew: !stored, beforeCents, afterCents, remarks };
  });
}

/** What importing these sheets would add to the log. The same inputs always give the same plan. */
export function planImport(sheets: readonly Sheet[], { answers, ...options }: PlanOptions): ImportPlan {
  const [decisions, report] = [new Decisions(answers), new Report()];
  const supplierNames = sortedByName(options.log.suppliers).map(({ name }) => name);
  const planning: Planning = {
    ...options,
    decisions,
    report,
    supplierNames,
    sheetCount: sheets.length,
    countsFrom1904: sheets.some((sheet) => sheet.countsFrom1904),
  };

  const { records, tables } = readSheets(sheets, planning);
  const names = new Set(records.flatMap((record) => (record.kind === 'barrel' ? [] : record.supplierName)));
  const { partyOf, guesses } = resolveNames(names, planning);

  const matches = matchLoads(ofKind(records, 'load'), partyOf, planning);
  const loads = matches.flatMap(({ draft }) => draft ?? []);
  const stated = ofKind(records, 'payment').map((row) => ({ ...row, party: partyOf(row.supplierName) }));
  const debts = new Debts(planning);
  debts.price(matches, stated);
  const paid = newPayments([...stated, ...paymentsOfMarks(matches)], planning);
  const dealings = [...loads, ...paid, ...debts.close(loads, paid)];
  const added = [...dealings, ...newBarrels(ofKind(records, 'barrel'), planning)];

  const dealtWith = new Set(dealings.map(({ supplierId }) => supplierId));
  const parties = [...new Set([...names].map(partyOf))].filter(
    ({ id }) => id !== OWN_WOODS_ID && dealtWith.has(id),
  );
  const suppliers = newSuppliers(parties, loads, debts, planning);
  const balances = balanceChanges(parties, added, debts, planning);
  const seasons = [...groupBy(added, ({ seasonId }) => seasonId)]
    .map(([id, drafts]) => ({ year: yearOfSeasonId(id), ...totalsOf(drafts) }))
    .sort((a, b) => a.year - b.year);

  report.sort(sheets.map(({ name }) => name));
  const preview: ImportPreview = {
    ...totalsOf(added),
    problems: report.problems,
    questions: decisions.questions,
    seasons,
    balances,
    duplicates: report.duplicates,
    otherRows: report.otherRows,
    tables,
    names: guesses,
    fingerprint: options.digest(JSON.stringify([seasons, balances])),
  };
  return { preview, drafts: [...suppliers, ...added], unusedAnswers: decisions.unusedAnswers };
}
