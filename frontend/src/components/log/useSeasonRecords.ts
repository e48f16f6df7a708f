import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useRecordGroups } from '@sugarhouse/client/store/hooks';
import type { RecordOf } from '@sugarhouse/core/records/record';
import { useMemo, useState } from 'react';

type Seasonal = 'load' | 'payment' | 'barrel';

interface SeasonRecords<Kind extends Seasonal> {
  /** In no order. Undefined while they load. */
  records: RecordOf<Kind>[] | undefined;
  /** For `SeasonSelect`. */
  all: { isOn: boolean; set: (isOn: boolean) => void };
  /** The year, or `all`. */
  scope: string;
}

/** The chosen season's records, or every season's. */
export function useSeasonRecords<Kind extends Seasonal>(kind: Kind): SeasonRecords<Kind> {
  const { year, seasonId } = useSeason();
  const [isOn, set] = useState(false);
  const seasons = useRecordGroups(kind);
  const records = useMemo(
    () =>
      seasons?.flatMap((season) =>
        isOn || (season[0] as RecordOf<Seasonal> | undefined)?.seasonId === seasonId ? season : [],
      ),
    [seasons, isOn, seasonId],
  );
  return { records, all: { isOn, set }, scope: isOn ? 'all' : String(year) };
}
