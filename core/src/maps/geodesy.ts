import geographiclib from 'geographiclib-geodesic';
import type { LatLon } from '../records/map';

const { WGS84, AZIMUTH, DISTANCE } = geographiclib.Geodesic;
const RADIANS = Math.PI / 180;
const ECCENTRICITY_SQUARED = WGS84.f * (2 - WGS84.f);

/** Anything that starts with a latitude and a longitude: a corner, or a line's point. */
export type Position = readonly [lat: number, lon: number, ...rest: unknown[]];

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** The horizontal distance on the WGS 84 ellipsoid. */
export const distanceM = (from: Position, to: Position): number =>
  WGS84.Inverse(from[0], from[1], to[0], to[1], DISTANCE).s12!;

/** Degrees clockwise from north, from -180 to 180. */
export const bearingOf = (from: Position, to: Position): number =>
  WGS84.Inverse(from[0], from[1], to[0], to[1], AZIMUTH).azi1!;

/** The place reached by going `metres` at `bearing` degrees clockwise from north. */
export function destination(from: Position, bearing: number, metres: number): LatLon {
  const { lat2, lon2 } = WGS84.Direct(from[0], from[1], bearing, metres);
  return [lat2!, lon2!];
}

/** The horizontal distance from the first point to each point. */
export function distancesAlongM(path: readonly Position[]): number[] {
  let total = 0;
  return path.map((point, index) => (total += index === 0 ? 0 : distanceM(path[index - 1]!, point)));
}

export const pathLengthM = (path: readonly Position[]): number => distancesAlongM(path).at(-1) ?? 0;

/** The area inside an open ring that does not cross itself, whichever way it winds. */
export function polygonAreaM2(ring: readonly Position[]): number {
  const polygon = WGS84.Polygon(false);
  for (const [lat, lon] of ring) polygon.AddPoint(lat, lon);
  return Math.abs(polygon.Compute(false, true).area ?? 0);
}

export function boundsOf(points: readonly Position[]): Bounds | null {
  if (points.length === 0) return null;
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const [lat, lon] of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export const centerOf = ({ south, west, north, east }: Bounds): LatLon => [
  (south + north) / 2,
  (west + east) / 2,
];

export const boundsOverlap = (a: Bounds, b: Bounds): boolean =>
  a.south <= b.north && b.south <= a.north && a.west <= b.east && b.west <= a.east;

export const boundsContain = ({ south, west, north, east }: Bounds, [lat, lon]: Position): boolean =>
  lat >= south && lat <= north && lon >= west && lon <= east;

export function ringContains(ring: readonly Position[], [lat, lon]: Position): boolean {
  let inside = false;
  ring.forEach(([fromLat, fromLon], index) => {
    const [toLat, toLon] = ring[(index + 1) % ring.length]!;
    if (fromLat > lat === toLat > lat) return;
    if (lon < fromLon + ((toLon - fromLon) * (lat - fromLat)) / (toLat - fromLat)) inside = !inside;
  });
  return inside;
}

export const midpoint = (from: Position, to: Position): LatLon => [
  (from[0] + to[0]) / 2,
  (from[1] + to[1]) / 2,
];

/** Metres east and north of a plane's origin. */
export type PlanePoint = [x: number, y: number];

export interface LocalPlane {
  toXY(position: Position): PlanePoint;
  toLatLon(point: readonly [x: number, y: number]): LatLon;
}

/**
 * A flat metre grid for nearness, clipping and drawing. Its east-west scale drifts by about
 * 0.016 % per kilometre north or south of the origin, so figures come from the functions above.
 */
export function localPlane([originLat, originLon]: Position): LocalPlane {
  const curvature = 1 - ECCENTRICITY_SQUARED * Math.sin(originLat * RADIANS) ** 2;
  const northPerDegree = (RADIANS * WGS84.a * (1 - ECCENTRICITY_SQUARED)) / curvature ** 1.5;
  const eastPerDegree = (RADIANS * WGS84.a * Math.cos(originLat * RADIANS)) / Math.sqrt(curvature);
  return {
    toXY: ([lat, lon]) => [(lon - originLon) * eastPerDegree, (lat - originLat) * northPerDegree],
    toLatLon: ([x, y]) => [originLat + y / northPerDegree, originLon + x / eastPerDegree],
  };
}

/** `bounds` with a margin on every side. */
export function padBounds(bounds: Bounds, metres: number): Bounds {
  const [south, west] = localPlane([bounds.south, bounds.west]).toLatLon([-metres, -metres]);
  const [north, east] = localPlane([bounds.north, bounds.east]).toLatLon([metres, metres]);
  return { south, west, north, east };
}

export interface PathSpot {
  position: LatLon;
  distanceM: number;
  /** The spot lies between points `segment` and `segment + 1`, `fraction` of the way along. */
  segment: number;
  fraction: number;
}

/** The spot on a path of two or more points that is nearest to `target`. */
export function nearestOnPath(path: readonly Position[], target: Position): PathSpot {
  const plane = localPlane(target);
  let nearest = { x: 0, y: 0, distanceM: Infinity, segment: 0, fraction: 0 };
  for (let segment = 0; segment < path.length - 1; segment++) {
    const [fromX, fromY] = plane.toXY(path[segment]!);
    const [toX, toY] = plane.toXY(path[segment + 1]!);
    const [runX, runY] = [toX - fromX, toY - fromY];
    const fraction = Math.min(1, Math.max(0, -(fromX * runX + fromY * runY) / (runX ** 2 + runY ** 2) || 0));
    const [x, y] = [fromX + runX * fraction, fromY + runY * fraction];
    const distanceM = Math.hypot(x, y);
    if (distanceM < nearest.distanceM) nearest = { x, y, distanceM, segment, fraction };
  }
  const { x, y, ...spot } = nearest;
  return { ...spot, position: plane.toLatLon([x, y]) };
}

export const boundsAround = (center: Position, metres: number): Bounds =>
  padBounds(boundsOf([center])!, metres);
