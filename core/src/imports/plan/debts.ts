import { balanceOf } from '../../log/balances';
import { loadValueCents } from '../../log/loadValue';
import { latestOf } from '../../log/order';
import { formatRate, isSameRate, rateUnitOf } from '../../log/rates';
import { groupBy, sapTotals } from '../../log/sapTotals';
import { blankSupplierEntry, readSupplierEntry } from '../../log/supplierEntry';
import { nameKey } from '../../maps/places/nameKey';
import type { Load } from '../../records/load';
import type { Payment } from '../../records/payment';
import type { Draft } from '../../records/record';
import { seasonYearOf } from '../../records/season';
import { OWN_WOODS_ID, type Rate } from '../../records/supplier';
import { dayOf } from '../../units/dates';
import { formatCents, formatCount } from '../../units/format';
import { optionsOf, type Choice } from '../decisions';
import { BASIS_OPTIONS, RATE_BASES } from '../rows/loadPrice';
import type { Planning } from './context';
import type { LoadMatch } from './newLoads';
import { accountKey, CLOSING_METHOD, type FilePayment } from './newPayments';
import type { Party } from './parties';

/** One supplier's new loads of one season. */
interface Account {
  party: Party;
  year: number;
  loads: { draft: Draft<Load>; isMarkedPaid: boolean }[];
}

const SETTLED = { yes: 'Settled: all was paid', no: 'Still owed, or paid in another file' };
const SEASON_OVER = '06-01';
const NAMES_SHOWN = 4;

const isUnpriced = ({ rate, valueCents }: Draft<Load>): boolean => rate === null && valueCents === null;

/** Decides what the new loads are worth and whether that is still owed, so that no debt is invented or erased. */
export class Debts {
  /** By supplier id, for the preview. */
  readonly remarks = new Map<string, Set<string>>();
  /** The suppliers whose balance waits for an answer. */
  readonly undecided = new Set<string>();
  private readonly settled: Account[] = [];

  constructor(private readonly planning: Planning) {}

  /** Gives a value to each new load that the file does not price. */
  price(matches: readonly LoadMatch[], payments: readonly FilePayment[]): void {
    const bought = matches.filter(({ draft }) => draft && draft.supplierId !== OWN_WOODS_ID);
    const groups = groupBy(bought, ({ party, row }) => accountKey(party.id, row.at));
    const paid = new Set([
      ...payments.map(({ party, at }) => accountKey(party.id, at)),
      ...matches.filter(({ row }) => row.paidMark).map(({ party, row }) => accountKey(party.id, row.at)),
    ]);
    const accounts = [...groups].map(([key, group]) => ({
      key,
      party: group[0]!.party,
      year: seasonYearOf(group[0]!.row.at),
      loads: group.map(({ draft, row }) => ({ draft: draft!, isMarkedPaid: row.paidMark !== undefined })),
    }));
    accounts.sort((a, b) => a.year - b.year);

    const unexplained = accounts.filter(
      ({ key, year, loads }) =>
        this.planning.today >= `${year}-${SEASON_OVER}` &&
        !paid.has(key) &&
        loads.some(({ draft }) => draft.valueCents !== 0),
    );
    const answers = new Map<Account, string | null>();
    for (const season of groupBy(unexplained, ({ year }) => String(year)).values()) {
      for (const account of season) answers.set(account, this.askSettled(account, season));
    }
    for (const account of accounts) {
      const answer = answers.get(account);
      if (answer === null) this.undecided.add(account.party.id);
      else this.priceAccount(account, answer === 'yes');
    }
  }

  /** One payment for each settled season, of what the payments on record leave owing on its new loads. */
  close(newLoads: readonly Draft<Load>[], newPayments: readonly Draft<Payment>[]): Draft<Payment>[] {
    const { log, digest, importId } = this.planning;
    const bySupplier = <Item extends { supplierId: string }>(items: readonly Item[]): Map<string, Item[]> =>
      groupBy(this.settled.length > 0 ? items : [], ({ supplierId }) => supplierId);
    const stored = [bySupplier(log.loads), bySupplier(log.payments)] as const;
    const added = [bySupplier(newLoads), bySupplier(newPayments)] as const;

    return this.settled.flatMap(({ party, year, loads }): Draft<Payment>[] => {
      const creditIn = (
        [allLoads, payments]: typeof stored | typeof added,
        from: number,
        to: number,
      ): number => {
        const within = ({ at }: { at: string }): boolean =>
          seasonYearOf(at) >= from && seasonYearOf(at) <= to;
        const ofParty = <Item extends { at: string }>(items: ReadonlyMap<string, Item[]>): Item[] =>
          (items.get(party.id) ?? []).filter(within);
        return Math.max(0, -balanceOf(party.id, ofParty(allLoads), ofParty(payments)).balanceCents);
      };
      // The season's payments may have been imported first, or made after September, which is the next season.
      const paidAhead = Math.min(creditIn(stored, year, year), creditIn(stored, 0, year));
      const paidLate = creditIn(added, year + 1, year + 1);
      const drafts = loads.map(({ draft }) => draft);
      const amountCents = sapTotals(drafts).valueCents - paidAhead - paidLate;
      if (amountCents <= 0) return [];

      this.remark(party, `${year} is closed with a payment of ${formatCents(amountCents)}.`);
      const { at, seasonId } = latestOf(drafts)!;
      const id = digest(`closing|${importId}|${party.id}|${year}`);
      return [
        {
          kind: 'payment',
          id,
          seasonId,
          supplierId: party.id,
          at: dayOf(at),
          amountCents,
          method: CLOSING_METHOD,
          importId,
        },
      ];
    });
  }

  remark({ id }: Party, text: string): void {
    this.remarks.set(id, (this.remarks.get(id) ?? new Set<string>()).add(text));
  }

  private askSettled({ party, year }: Account, season: readonly Account[]): string | null {
    const { decisions } = this.planning;
    const forSeason = decisions.decide(`settled.${year}`, (): Choice => {
      const names = season.slice(0, NAMES_SHOWN).map((account) => account.party.name);
      if (season.length > NAMES_SHOWN) names.push(formatCount(season.length - NAMES_SHOWN, 'other'));
      return {
        label: `Was the ${year} season settled?`,
        detail: `The file has no payments that season for ${names.join(', ')}.`,
        options: optionsOf(season.length > 1 ? { ...SETTLED, each: 'It differs by supplier' } : SETTLED),
      };
    });
    if (forSeason !== 'each') return forSeason;
    return decisions.decide(`settled.${year}.${nameKey(party.name)}`, () => ({
      label: `Was ${party.name} paid for ${year}?`,
      options: optionsOf(SETTLED),
    }));
  }

  private priceAccount(account: Account, isSettled: boolean): void {
    const { party, year } = account;
    if (isSettled) this.settled.push(account);
    let rate: Rate | null | undefined;
    for (const { draft, isMarkedPaid } of account.loads) {
      if (draft.valueCents === null && (isSettled || isMarkedPaid)) {
        // Today's rate would put a price and a payment on record that never were.
        Object.assign(draft, { rate: null, valueCents: 0 });
        this.remark(party, `Paid loads of ${year} that the file does not price are kept at $0.`);
      } else if (isUnpriced(draft)) {
        if (rate === undefined) rate = this.askRate(account);
        if (rate) Object.assign(draft, { rate, valueCents: loadValueCents(draft.gallons, draft.brix, rate) });
      }
    }
  }

  /** A stored supplier's present rate is offered. A new supplier's has to be typed. */
  private askRate({ party, year, loads }: Account): Rate | null {
    const { decisions, system } = this.planning;
    // The file may yet turn out to price these loads.
    if (decisions.isOpen('rateBasis') || decisions.isOpen('paidIs')) return null;
    const present = party.stored?.rate;
    const key = `${year}.${nameKey(party.name)}`;
    const readRate = (rateAmount: string): ReturnType<typeof readSupplierEntry> =>
      readSupplierEntry(
        { ...blankSupplierEntry('gal'), name: party.name, rateAmount },
        { id: party.id, suppliers: [] },
      );
    const count = formatCount(loads.filter(({ draft }) => isUnpriced(draft)).length, 'load');
    const typed = decisions.decide(`rate.${key}`, () => ({
      label: `${party.name}’s rate in ${year}`,
      detail: `The file has no price for ${count}. Enter 0 for free sap.`,
      check: (text) => readRate(text).errors.rateAmount,
      guess: present?.amount ? String(present.amount) : null,
    }));
    const basis = decisions.decide(`basis.${key}`, () => ({
      label: `${party.name}’s rate in ${year} is counted in`,
      options: BASIS_OPTIONS,
      guess:
        Object.keys(RATE_BASES).find(
          (id) => present && isSameRate(present, { ...present, ...RATE_BASES[id] }),
        ) ?? rateUnitOf(system),
    }));
    if (typed === null) {
      this.undecided.add(party.id);
      return null;
    }
    const rate = { ...readRate(typed).draft!.rate, ...RATE_BASES[basis!] };
    this.remark(party, `Unpriced loads of ${year} are valued at ${formatRate(rate)}.`);
    return rate;
  }
}
