import { dailySap } from '@sugarhouse/core/log/stats/dailySap';
import {
  compareYears,
  syrupAmounts,
  type DatedGallons,
  type YearComparison,
} from '@sugarhouse/core/log/stats/yearComparison';
import type { Barrel } from '@sugarhouse/core/records/barrel';
import type { Load } from '@sugarhouse/core/records/load';
import { yearOfSeasonId } from '@sugarhouse/core/records/season';

type SeasonRecords = readonly Load[] | readonly Barrel[];

// The store keeps a season's array until that season changes, so a save goes over one season and not all.
const amountsBySeason = new WeakMap<SeasonRecords, readonly DatedGallons[]>();

const isSap = (records: SeasonRecords): records is readonly Load[] => records[0]?.kind === 'load';

function amountsOf(records: SeasonRecords): readonly DatedGallons[] {
  let amounts = amountsBySeason.get(records);
  if (!amounts)
    amountsBySeason.set(records, (amounts = isSap(records) ? dailySap(records) : syrupAmounts(records)));
  return amounts;
}

/** Compares the sap or the syrup of the store's seasons, newest first. */
export function compareSeasons(seasons: readonly SeasonRecords[], today: string): YearComparison {
  const dated = seasons.flatMap((records) =>
    records[0] ? { year: yearOfSeasonId(records[0].seasonId), amounts: amountsOf(records) } : [],
  );
  return compareYears(
    dated.sort((a, b) => b.year - a.year),
    today,
  );
}
