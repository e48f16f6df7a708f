import { usePreference } from '@sugarhouse/client/state/hooks';
import { useEffect, useState } from 'react';
import { hasBarometer, watchBarometer } from '@/services/barometer';

export interface BarometerState {
  isAvailable: boolean;
  /** False when the user would rather type. */
  isChosen: boolean;
  choose: (isChosen: boolean) => void;
  reading?: { hectopascals: number; at: number };
}

/** The sensor runs only while it is needed and chosen. */
export function useBarometer(isNeeded: boolean): BarometerState {
  const [isAvailable, setAvailable] = useState(false);
  const [isChosen, choose] = usePreference('readBarometer', true);
  const [reading, setReading] = useState<BarometerState['reading']>();
  const isRunning = isNeeded && isAvailable && isChosen;

  useEffect(() => {
    if (isNeeded) void hasBarometer().then(setAvailable);
  }, [isNeeded]);

  useEffect(() => {
    if (isRunning) return watchBarometer((hectopascals) => setReading({ hectopascals, at: Date.now() }));
  }, [isRunning]);

  return { isAvailable: isNeeded && isAvailable, isChosen, choose, reading: isRunning ? reading : undefined };
}
