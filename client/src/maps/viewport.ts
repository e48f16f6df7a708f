import {
  boundsAround,
  localPlane,
  boundsOf,
  centerOf,
  distanceM,
  nearestOnPath,
  padBounds,
  type Bounds,
  type Position,
} from '@sugarhouse/core/maps/geodesy';
import { documentBounds, featuresOf } from '@sugarhouse/core/maps/document';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { formatNumber } from '@sugarhouse/core/units/format';
import { METRES_PER_FOOT, type UnitSystem } from '@sugarhouse/core/units/measures';

export interface Viewport {
  bounds: Bounds;
  /** As web map tiles count it. */
  zoom: number;
  metresPerPixel: number;
  heightPx: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 20;
export const FIT_PADDING: Padding = { top: 36, right: 36, bottom: 44, left: 36 };
/** Where a map with nothing on it opens: the maple country, from Minnesota to Nova Scotia. */
export const MAPLE_COUNTRY: Bounds = { south: 39, west: -93, north: 49, east: -62 };

/** How much shows around a town, or around the place where an empty map was started. */
export const PLACE_RADIUS_M = 400;

const TILE_PIXELS = 256;
const SMALLEST_FIT_M = 240;

export function viewportOf(bounds: Bounds, widthPx: number, heightPx: number): Viewport {
  const degreesPerPixel = (bounds.east - bounds.west) / widthPx;
  const [lat] = centerOf(bounds);
  return {
    bounds,
    heightPx,
    zoom: Math.log2(360 / TILE_PIXELS / degreesPerPixel),
    metresPerPixel: distanceM([lat, 0], [lat, degreesPerPixel]),
  };
}

/** Widens a lone pin or a short line, so that some ground shows around it. */
export function roomyBounds(bounds: Bounds): Bounds {
  const across = distanceM([bounds.south, bounds.west], [bounds.north, bounds.east]);
  return padBounds(bounds, Math.max(0, SMALLEST_FIT_M - across) / 2);
}

/** What an editor shows first. Null for an empty map that has no place yet. */
export function openingBounds(document: MapDocument): Bounds | null {
  const { center } = document.map;
  return center && featuresOf(document).length === 0
    ? boundsAround(center, PLACE_RADIUS_M)
    : documentBounds(document);
}

/** Where to centre the view so that these points show clear of the padding at its present zoom, or null if they do. */
export function centerToReveal(
  points: readonly Position[],
  { bounds, metresPerPixel }: Viewport,
  padding = FIT_PADDING,
): Position | null {
  const plane = localPlane(centerOf(bounds));
  const [halfWidth, halfHeight] = plane.toXY([bounds.north, bounds.east]);
  const clear = boundsOf([
    plane.toLatLon([padding.left * metresPerPixel - halfWidth, padding.bottom * metresPerPixel - halfHeight]),
    plane.toLatLon([halfWidth - padding.right * metresPerPixel, halfHeight - padding.top * metresPerPixel]),
  ])!;
  const extent = boundsOf(points)!;
  const fits =
    extent.north - extent.south <= clear.north - clear.south &&
    extent.east - extent.west <= clear.east - clear.west;
  const { south, west, north, east } = fits
    ? extent
    : boundsOf([nearestOnPath(points, centerOf(clear)).position])!;
  // No further than it takes, so that the map stays where the eye left it.
  const shiftLat = Math.max(0, north - clear.north) + Math.min(0, south - clear.south);
  const shiftLon = Math.max(0, east - clear.east) + Math.min(0, west - clear.west);
  const [lat, lon] = centerOf(bounds);
  return shiftLat === 0 && shiftLon === 0 ? null : [lat + shiftLat, lon + shiftLon];
}

const BAR_STEPS = [1, 2, 5]
  .flatMap((digit) => [1, 10, 100, 1000].map((power) => digit * power))
  .sort((a, b) => b - a);
const BAR_UNITS = {
  us: [
    ['ft', METRES_PER_FOOT],
    ['mi', 5280 * METRES_PER_FOOT],
  ],
  metric: [
    ['m', 1],
    ['km', 1000],
  ],
} as const;
const LONGEST_BAR_PX = 100;

/** A round distance and its width on the screen. */
export function scaleBarOf(
  { metresPerPixel }: Viewport,
  system: UnitSystem,
): { label: string; widthPx: number } {
  const roomM = LONGEST_BAR_PX * metresPerPixel;
  const [short, long] = BAR_UNITS[system];
  const [symbol, unitM] = roomM >= long[1] ? long : short;
  const count = BAR_STEPS.find((step) => step * unitM <= roomM) ?? 1;
  return { label: `${formatNumber(count)} ${symbol}`, widthPx: (count * unitM) / metresPerPixel };
}
