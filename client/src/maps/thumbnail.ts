import { documentBounds } from '@sugarhouse/core/maps/document';
import { centerOf, localPlane, type Position } from '@sugarhouse/core/maps/geodesy';
import type { MapDocument } from '@sugarhouse/core/records/map';

export const THUMBNAIL_SIZE = 64;
const DRAWN = 48;
const MOST_SHAPES = 300;
const MOST_POINTS = 24;

/** SVG paths that show a map at a glance. */
export function thumbnailPaths(document: MapDocument): Record<'areas' | 'lines' | 'pins', string> {
  const bounds = documentBounds(document);
  if (!bounds) return { areas: '', lines: '', pins: '' };
  const plane = localPlane(centerOf(bounds));
  const scale = DRAWN / 2 / Math.max(1, ...plane.toXY([bounds.north, bounds.east]));
  const spot = (position: Position): string => {
    const [x, y] = plane.toXY(position);
    return `${(THUMBNAIL_SIZE / 2 + x * scale).toFixed(1)} ${(THUMBNAIL_SIZE / 2 - y * scale).toFixed(1)}`;
  };
  const trace = (points: readonly Position[]): string => {
    const step = Math.ceil(points.length / MOST_POINTS);
    return `M${points
      .filter((_, at) => at % step === 0 || at === points.length - 1)
      .map(spot)
      .join('L')}`;
  };
  const joined = <Shape>(shapes: readonly Shape[], draw: (shape: Shape) => string): string =>
    shapes.slice(0, MOST_SHAPES).map(draw).join('');
  return {
    areas: joined(document.areas, ({ polygon }) => `${trace(polygon)}Z`),
    lines: joined(document.lines, ({ points }) => trace(points)),
    pins: joined(document.pins, ({ lat, lon }) => `M${spot([lat, lon])}h0.1`),
  };
}
