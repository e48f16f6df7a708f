import { netLb } from '../../log/barrels/figures';
import { lotCodeKey, nextLotCode } from '../../log/barrels/lotCode';
import type { Barrel } from '../../records/barrel';
import type { Draft } from '../../records/record';
import { seasonYearOf } from '../../records/season';
import { describeRow } from '../describeRow';
import type { BarrelRow } from '../rows/barrelRow';
import { quoted } from '../sheet';
import type { Planning } from './context';
import { matchRows } from './matching';

type Fields = BarrelRow['barrel'];

/** In the place of a device's letter, so that no phone without signal can issue the same code. */
const IMPORT_LETTERS = 'IMP';
const MAX_STEM_LENGTH = 33;

const weightKey = (barrel: Fields): string => netLb(barrel).toFixed(1);
const fillKey = (barrel: Fields): string => `${barrel.filledOn}|${weightKey(barrel)}`;
const codeKey = ({ lotCode }: Fields): string => lotCodeKey(lotCode);

/** Keeps the file's lot codes. A barrel with none is issued one, and a code that is taken gets a number after it. */
function codeIssuer(fresh: readonly BarrelRow[], { log, report }: Planning): (row: BarrelRow) => string {
  // An undone import gives its codes back.
  const holders = log.barrels.filter(({ deleted, importId }) => !deleted || importId === undefined);
  const taken = new Set(holders.map(codeKey));
  const reserved = new Set(fresh.map(({ barrel }) => codeKey(barrel)));
  const lastIssued = new Map<number, string>();
  const lastSuffix = new Map<string, number>();

  function issue(year: number): string {
    const last = lastIssued.get(year);
    const known = last ? [last] : [...taken, ...reserved];
    const code = nextLotCode(
      year,
      known.map((lotCode) => ({ lotCode })),
      IMPORT_LETTERS,
    );
    lastIssued.set(year, code);
    return code;
  }

  function withSuffix(lotCode: string): string {
    const stem = lotCode.slice(0, MAX_STEM_LENGTH);
    let suffix = lastSuffix.get(lotCodeKey(stem)) ?? 1;
    do suffix++;
    while ([taken, reserved].some((codes) => codes.has(lotCodeKey(`${stem}/${suffix}`))));
    lastSuffix.set(lotCodeKey(stem), suffix);
    return `${stem}/${suffix}`;
  }

  return (row) => {
    const { lotCode: written, filledOn } = row.barrel;
    let code = written;
    if (written === '') {
      code = issue(seasonYearOf(filledOn));
      report.doubt(row, `No lot code, so it is given ${code}.`);
    } else if (taken.has(lotCodeKey(written))) {
      code = withSuffix(written);
      report.doubt(
        row,
        `Another barrel has the lot code ${quoted(written)}, so this one is ${quoted(code)}.`,
      );
    }
    taken.add(lotCodeKey(code));
    return code;
  };
}

/** A row is in the log already if a barrel there has its lot code and its day or weight; with no code, its day and weight. */
export function newBarrels(rows: readonly BarrelRow[], planning: Planning): Draft<Barrel>[] {
  const { log, report, system, importId } = planning;
  const pass = (keyOf: (barrel: Fields) => string, agree?: (row: BarrelRow) => boolean) => ({
    rowKey: ({ barrel }: BarrelRow) => keyOf(barrel),
    storedKey: keyOf,
    agree,
  });
  const { matches } = matchRows<BarrelRow, Barrel>(
    rows,
    log.barrels.filter(({ deleted }) => !deleted),
    {
      identityOf: ({ barrel }) => `barrel|${codeKey(barrel)}|${fillKey(barrel)}`,
      passes: [
        pass((barrel) => `${codeKey(barrel)}|${fillKey(barrel)}`),
        pass((barrel) => `${codeKey(barrel)}|${barrel.filledOn}`),
        pass((barrel) => `${codeKey(barrel)}|${barrel.seasonId}|${weightKey(barrel)}`),
        pass(fillKey, ({ barrel }) => barrel.lotCode === ''),
      ],
    },
    planning.digest,
  );

  for (const { row, stored } of matches) if (stored) report.duplicate(row, describeRow(row, system));
  const fresh = matches.filter(({ stored }) => !stored);
  const codeFor = codeIssuer(
    fresh.map(({ row }) => row),
    planning,
  );
  return fresh.map(({ row, id }) => {
    for (const doubt of row.doubts) report.doubt(row, doubt);
    return { ...row.barrel, id, lotCode: codeFor(row), importId };
  });
}
