import type { Barrel } from '@sugarhouse/core/records/barrel';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../state/hooks';
import { useRecordGroups, useRecordStore } from '../store/hooks';
import { peekLotCode } from './saveBarrels';

/** The barrels of every season, or undefined while they load. Drums and buyers come back year after year. */
export function useAllBarrels(): readonly Barrel[] | undefined {
  const seasons = useRecordGroups('barrel');
  return useMemo(() => seasons?.flat(), [seasons]);
}

export const useLotLetter = (): string | null => useSession()?.lotLetter ?? null;

/** For showing only: the code is issued at the save, which also reports any failure. */
export function useNextLotCode(seasonId: string): string | undefined {
  const store = useRecordStore();
  const lotLetter = useLotLetter();
  const barrels = useAllBarrels();
  const [lotCode, setLotCode] = useState<string>();
  useEffect(() => {
    peekLotCode(store, seasonId, lotLetter).then(setLotCode, () => setLotCode(undefined));
  }, [store, seasonId, lotLetter, barrels]);
  return lotCode;
}
