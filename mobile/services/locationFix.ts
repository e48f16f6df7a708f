import type { Fix } from '@sugarhouse/core/maps/walk';
import type { LocationObjectCoords } from 'expo-location';

export type LocationFailure = 'refused' | 'unavailable';

export interface LocationListener {
  onFix: (fix: Fix) => void;
  onFailure: (failure: LocationFailure) => void;
}

/** Stamped on arrival, so that its age is counted on one clock even if the phone's differs from the satellites'. */
export const fixOf = (coords: LocationObjectCoords): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  at: Date.now(),
  accuracyM: coords.accuracy,
  altitudeM: coords.altitude,
  altitudeErrorM: coords.altitudeAccuracy,
});
