import type { Fix } from '@sugarhouse/core/maps/walk';
import { useEffect, useEffectEvent, useState } from 'react';
import { watchLocation } from '@/services/location';
import type { LocationFailure, LocationListener } from '@/services/locationFix';

export const LOCATION_PROBLEMS: Record<LocationFailure, string> = {
  refused: 'Location is not allowed for Sugarhouse. Allow it in your settings, or draw by hand.',
  unavailable: 'This device’s location is turned off. Turn it on, or draw by hand.',
};

/** The latest fix, good or bad, while `isOn`. */
export function useGps(isOn: boolean, listener: LocationListener): Fix | null {
  const [fix, setFix] = useState<Fix | null>(null);
  const onFailure = useEffectEvent(listener.onFailure);
  const onFix = useEffectEvent((next: Fix) => {
    setFix(next);
    listener.onFix(next);
  });
  useEffect(() => {
    if (!isOn) return;
    const stop = watchLocation({ onFix: (next) => onFix(next), onFailure: (failure) => onFailure(failure) });
    return () => {
      stop();
      setFix(null);
    };
  }, [isOn]);
  return fix;
}
