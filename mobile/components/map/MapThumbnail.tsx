import { AREA_FILL_OPACITY, INK } from '@sugarhouse/client/maps/inks';
import { documentBounds } from '@sugarhouse/core/maps/document';
import { centerOf, localPlane, type Position } from '@sugarhouse/core/maps/geodesy';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { useMemo, type ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { radii } from '@/constants/theme';

const SIZE = 64;
const DRAWN = 48;
const MOST_SHAPES = 300;
const MOST_POINTS = 24;

function pathsOf(document: MapDocument): Record<'areas' | 'lines' | 'pins', string> {
  const bounds = documentBounds(document);
  if (!bounds) return { areas: '', lines: '', pins: '' };
  const plane = localPlane(centerOf(bounds));
  const scale = DRAWN / 2 / Math.max(1, ...plane.toXY([bounds.north, bounds.east]));
  const spot = (position: Position): string => {
    const [x, y] = plane.toXY(position);
    return `${(SIZE / 2 + x * scale).toFixed(1)} ${(SIZE / 2 - y * scale).toFixed(1)}`;
  };
  const trace = (points: readonly Position[]): string => {
    const step = Math.ceil(points.length / MOST_POINTS);
    return `M${points
      .filter((_, at) => at % step === 0 || at === points.length - 1)
      .map(spot)
      .join('L')}`;
  };
  const joined = <Shape,>(shapes: readonly Shape[], draw: (shape: Shape) => string): string =>
    shapes.slice(0, MOST_SHAPES).map(draw).join('');
  return {
    areas: joined(document.areas, ({ polygon }) => `${trace(polygon)}Z`),
    lines: joined(document.lines, ({ points }) => trace(points)),
    pins: joined(document.pins, ({ lat, lon }) => `M${spot([lat, lon])}h0.1`),
  };
}

/** A map's shape at a glance, for a list. */
export function MapThumbnail({ document }: { document: MapDocument }): ReactElement {
  const { areas, lines, pins } = useMemo(() => pathsOf(document), [document]);
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Rect width={SIZE} height={SIZE} rx={radii.control} fill={INK.ground} />
      <Path d={areas} stroke={INK.area} fill={INK.area} fillOpacity={AREA_FILL_OPACITY} />
      <Path d={lines} stroke={INK.mainline} strokeWidth={1.5} />
      <Path d={pins} stroke={INK.pin} strokeWidth={4} />
    </Svg>
  );
}
