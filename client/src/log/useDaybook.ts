import { EMPTY_DAYBOOK, updateDaybook, type Daybook } from '@sugarhouse/core/log/daybook';
import { useMemo, useRef } from 'react';
import { useRecords } from '../store/hooks';

/** One season's loads by day, with totals. It reads no other season. Undefined while loading. */
export function useDaybook(seasonId: string): Daybook | undefined {
  const loads = useRecords('load', seasonId);
  const last = useRef(EMPTY_DAYBOOK);
  return useMemo(() => loads && (last.current = updateDaybook(last.current, loads)), [loads]);
}
