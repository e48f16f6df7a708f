import { nameKey } from '../../maps/places/nameKey';
import type { Load } from '../../records/load';
import type { Draft } from '../../records/record';
import { seasonIdOf } from '../../records/season';
import { OWN_WOODS_ID } from '../../records/supplier';
import { dayOf } from '../../units/dates';
import { formatCents, formatMeasure } from '../../units/format';
import { GALLONS } from '../../units/measures';
import { describeRow } from '../describeRow';
import { UNKNOWN_TIME, type LoadRow } from '../rows/loadRow';
import type { Planning } from './context';
import { matchRows, type Match } from './matching';
import type { Party } from './parties';

type Sap = Pick<Load, 'at' | 'gallons' | 'brix'>;

export interface LoadMatch extends Match<LoadRow, Load> {
  party: Party;
  /** Set for a row that the log does not hold yet. */
  draft?: Draft<Load>;
}

const SAME_VISIT_MINUTES = 60;

const minutesOf = (at: string): number => Number(at.slice(11, 13)) * 60 + Number(at.slice(14, 16));
const mayBeOneVisit = (a: Sap, b: Sap): boolean =>
  a.at.endsWith(UNKNOWN_TIME) ||
  b.at.endsWith(UNKNOWN_TIME) ||
  Math.abs(minutesOf(a.at) - minutesOf(b.at)) <= SAME_VISIT_MINUTES;

// To a tenth of a gallon, since the same load may have been written down in litres.
const volumeKey = ({ at, gallons }: Sap): string => `${dayOf(at)}|${gallons.toFixed(1)}`;
const sugarKey = (sap: Sap): string => `${volumeKey(sap)}|${sap.brix?.toFixed(2)}`;
const exactKey = (sap: Sap): string => `${sugarKey(sap)}|${sap.at}`;

/** A row is in the log already if a load there has its supplier, day and volume, and no other Brix or time. */
export function matchLoads(
  rows: readonly LoadRow[],
  partyOf: (name: string) => Party,
  planning: Planning,
): LoadMatch[] {
  const { log, report, system, importId } = planning;
  const pass = (keyOf: (sap: Sap) => string, agree?: (a: Sap, b: Sap) => boolean) => ({
    rowKey: (row: LoadRow) => `${partyOf(row.supplierName).id}|${keyOf(row)}`,
    storedKey: (load: Load) => `${load.supplierId}|${keyOf(load)}`,
    agree,
  });
  const { matches, unmatched } = matchRows(
    rows,
    log.loads,
    {
      identityOf: (row) => `load|${nameKey(row.supplierName)}|${exactKey(row)}`,
      passes: [
        pass(exactKey),
        pass(sugarKey, mayBeOneVisit),
        pass(volumeKey, (a, b) => (a.brix === null || b.brix === null) && mayBeOneVisit(a, b)),
      ],
    },
    planning.digest,
  );

  const otherLoads = new Map(unmatched.map((load) => [`${load.supplierId}|${dayOf(load.at)}`, load]));
  return matches.map((match) => {
    const { row, id, stored } = match;
    const party = partyOf(row.supplierName);
    if (stored) {
      report.duplicate(row, describeRow(row, system));
      if (row.valueCents && stored.valueCents !== row.valueCents && stored.supplierId !== OWN_WOODS_ID) {
        report.leaveOut(
          row,
          `The log has this load at another value than the file’s ${formatCents(row.valueCents)}, and keeps it.`,
        );
      }
      return { ...match, party };
    }

    for (const doubt of row.doubts) report.doubt(row, doubt);
    const other = otherLoads.get(`${party.id}|${dayOf(row.at)}`);
    if (other) {
      const volume = formatMeasure(other.gallons, GALLONS, system);
      report.doubt(
        row,
        `The log has ${volume} from ${party.name} that day, which the file does not. This row is added to it.`,
      );
    }
    const isOwn = party.id === OWN_WOODS_ID;
    if (isOwn && row.valueCents && !planning.decisions.isOpen('supplier')) {
      report.doubt(
        row,
        `Your own sap is owed nothing, so its value of ${formatCents(row.valueCents)} is not kept.`,
      );
    }
    const { at, gallons, brix, note, rate, valueCents } = row;
    const price = isOwn ? { rate: null, valueCents: 0 } : { rate, valueCents };
    const draft: Draft<Load> = {
      kind: 'load',
      id,
      seasonId: seasonIdOf(at),
      supplierId: party.id,
      at,
      gallons,
      brix,
      note,
      ...price,
      importId,
    };
    return { ...match, party, draft };
  });
}
