import { createNoise2D } from 'simplex-noise';
import type { LatLon } from '../records/map';
import { seededRandom } from './random';

/** Metres east and north of the foot of the sample's woods. */
export type Offset = readonly [east: number, north: number];

// The hill is invented. It only needs somewhere in maple country to stand.
const ORIGIN = { lat: 44.46, lon: -72.42 };
const METRES_PER_DEGREE = { lat: 111_121, lon: 79_570 };

export const toLatLon = ([east, north]: Offset): LatLon => [
  Number((ORIGIN.lat + north / METRES_PER_DEGREE.lat).toFixed(7)),
  Number((ORIGIN.lon + east / METRES_PER_DEGREE.lon).toFixed(7)),
];

const [south, west] = toLatLon([-1200, -1100]);
const [north, east] = toLatLon([1200, 1700]);
export const HILLSIDE_BOUNDS = { south, west, north, east };

const noise = createNoise2D(seededRandom(1887));

/** How far east the brook runs, this far north. */
export const brookEastAt = (northM: number): number =>
  -24 + 30 * Math.sin(northM / 125) + 9 * Math.sin(northM / 47 + 4) + 0.04 * northM;

/** The generated ground: a south-facing hollow with a brook down its middle and benches across it. */
export function heightAtOffset(eastM: number, northM: number): number {
  const fromBrook = eastM - brookEastAt(northM);
  const offBrook = Math.sqrt(fromBrook * fromBrook + 36);
  const upslope = northM + 38 * noise(eastM / 520, northM / 520);
  const steepness = 1 / (1 + ((upslope - 330) / 620) ** 2);

  const hill = 112 * Math.atan((upslope - 330) / 620);
  const benches = 2.9 * steepness * Math.sin(upslope / 27);
  const hollow = (26 * offBrook) / (offBrook + 240);
  const gully = -3 / (1 + (fromBrook / 11) ** 2);
  // Knolls fade towards the brook, so that it never has to run uphill.
  const awayFromBrook = offBrook / (offBrook + 90);
  const knolls =
    (2 + offBrook / 70) * noise(eastM / 330 + 40, northM / 330) + 0.9 * noise(eastM / 85, northM / 85 + 40);
  const hummocks = 0.16 * noise(eastM / 19, northM / 19);
  return 410 + hill + benches + hollow + gully + awayFromBrook * (knolls + hummocks);
}

/** Metres above sea level on the sample's hillside, and null off it. */
export function hillsideElevationAt(lat: number, lon: number): number | null {
  if (!(lat >= south && lat <= north && lon >= west && lon <= east)) return null;
  return heightAtOffset(
    (lon - ORIGIN.lon) * METRES_PER_DEGREE.lon,
    (lat - ORIGIN.lat) * METRES_PER_DEGREE.lat,
  );
}
