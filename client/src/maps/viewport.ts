import { centerOf, distanceM, padBounds, type Bounds } from '@sugarhouse/core/maps/geodesy';

export interface Viewport {
  bounds: Bounds;
  /** As web map tiles count it. */
  zoom: number;
  metresPerPixel: number;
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

const TILE_PIXELS = 256;
const SMALLEST_FIT_M = 240;

export function viewportOf(bounds: Bounds, widthPx: number): Viewport {
  const degreesPerPixel = (bounds.east - bounds.west) / widthPx;
  const [lat] = centerOf(bounds);
  return {
    bounds,
    zoom: Math.log2(360 / TILE_PIXELS / degreesPerPixel),
    metresPerPixel: distanceM([lat, 0], [lat, degreesPerPixel]),
  };
}

/** Widens a lone pin or a short line, so that some ground shows around it. */
export function roomyBounds(bounds: Bounds): Bounds {
  const across = distanceM([bounds.south, bounds.west], [bounds.north, bounds.east]);
  return padBounds(bounds, Math.max(0, SMALLEST_FIT_M - across) / 2);
}
