import {
  boundsContain,
  boundsOf,
  boundsOverlap,
  centerOf,
  localPlane,
  padBounds,
  type Position,
} from '@sugarhouse/core/maps/geodesy';
import { arrowGlyph, markGlyph, pinGlyph, type Glyph } from './glyphs';
import type { MapScene, SceneLine } from './scene';
import type { Viewport } from './viewport';

export interface GlyphMarker extends Glyph {
  id: string;
  position: Position;
  layer: number;
  handleName?: string;
}

export interface LabelMarker {
  id: string;
  position: Position;
  text: string;
  color: string;
  /** Pixels from the position down to the label's middle. */
  below: number;
}

export interface Markers {
  glyphs: GlyphMarker[];
  labels: LabelMarker[];
}

export const LABEL_HEIGHT = 22;
export const LAYERS = { arrow: 1, label: 2, pin: 3, mark: 4, handle: 5 };

// Markers are real views on both platforms, so their number follows the screen and not the map.
const MAX_ARROWS = 60;
const MAX_LABELS = 60;
const MAX_MARKS = 150;
const CROWDED_PINS = 8;
const CLOSE_ZOOM = 17;
const MAX_LABEL_LENGTH = 24;
const SPOT_SPACING = 26;
const SPOTS_PER_ARROW = 5;
const SHORTEST_ARROWED = 36;

interface Spot {
  position: Position;
  degrees: number;
}

/** Evenly spaced places on the visible part of a line, with the line's heading at each. */
function spotsAlong({ points }: SceneLine, { bounds, metresPerPixel }: Viewport): Spot[] {
  if (!boundsOverlap(boundsOf(points)!, bounds)) return [];
  const plane = localPlane(points[0]!);
  const corners = points.map(plane.toXY);
  const runs = corners.slice(1).map(([x, y], at) => [x - corners[at]![0], y - corners[at]![1]] as const);
  const total = runs.reduce((sum, run) => sum + Math.hypot(...run), 0);
  const step = total / Math.min(2001, 2 * Math.floor(total / metresPerPixel / SPOT_SPACING / 2) + 1);
  const spots: Spot[] = [];
  let ahead = step / 2;
  runs.forEach(([runX, runY], at) => {
    const length = Math.hypot(runX, runY);
    const [x, y] = corners[at]!;
    for (; ahead < length; ahead += step) {
      const position = plane.toLatLon([x + (runX * ahead) / length, y + (runY * ahead) / length]);
      if (boundsContain(bounds, position))
        spots.push({ position, degrees: (Math.atan2(runX, runY) * 180) / Math.PI });
    }
    ahead -= length;
  });
  return spots;
}

function middleFirst<Item>(items: Item[]): Item[] {
  const offCentre = (index: number): number => Math.abs(index - (items.length - 1) / 2);
  return [...items.keys()].sort((a, b) => offCentre(a) - offCentre(b)).map((index) => items[index]!);
}

/** Hands out boxes that lie wholly on the screen, first come first served. */
function screenSpace({ bounds, metresPerPixel }: Viewport) {
  const plane = localPlane(centerOf(bounds));
  const [halfWidth, halfHeight] = plane
    .toXY([bounds.north, bounds.east])
    .map((metres) => metres / metresPerPixel);
  const taken: { x: number; y: number; width: number; height: number }[] = [];
  return (position: Position, width: number, height: number, below = 0): boolean => {
    const [east, north] = plane.toXY(position);
    const [x, y] = [east / metresPerPixel, below - north / metresPerPixel];
    const isWhole = Math.abs(x) + width / 2 <= halfWidth! && Math.abs(y) + height / 2 <= halfHeight!;
    const free =
      isWhole &&
      taken.every(
        (box) =>
          Math.abs(box.x - x) * 2 >= box.width + width || Math.abs(box.y - y) * 2 >= box.height + height,
      );
    if (free) taken.push({ x, y, width, height });
    return free;
  };
}

const shorten = (text: string): string =>
  text.length > MAX_LABEL_LENGTH ? `${[...text].slice(0, MAX_LABEL_LENGTH - 1).join('')}…` : text;

function pixelsAcross(points: readonly Position[], { metresPerPixel }: Viewport): number {
  const { south, west, north, east } = boundsOf(points)!;
  return Math.hypot(...localPlane([south, west]).toXY([north, east])) / metresPerPixel;
}

/** The pins, marks, flow arrows and labels of a scene that are in view and have room. */
export function placeMarkers(scene: MapScene, viewport: Viewport): Markers {
  const nearby = padBounds(viewport.bounds, 60 * viewport.metresPerPixel);
  const inView = ({ position }: { position: Position }): boolean => boundsContain(nearby, position);
  const claim = screenSpace(viewport);
  const glyphs: GlyphMarker[] = [];
  const labels: LabelMarker[] = [];
  const label = (
    of: { id: string; label?: string; color: string },
    position: Position,
    below = 0,
  ): boolean => {
    if (!of.label || labels.length >= MAX_LABELS) return false;
    const text = shorten(of.label);
    const fits = claim(position, text.length * 7 + 14, LABEL_HEIGHT, below);
    if (fits) labels.push({ id: of.id, position, text, color: of.color, below });
    return fits;
  };

  const pins = scene.pins.filter(inView);
  for (const { id, position, type, color } of pins) {
    const glyph = pinGlyph(type, color, pins.length > CROWDED_PINS && viewport.zoom < CLOSE_ZOOM ? 22 : 30);
    claim(position, glyph.size, glyph.size);
    glyphs.push({ ...glyph, id, position, layer: LAYERS.pin });
  }
  const marks = scene.marks.filter((mark) => mark.handleName || inView(mark)).slice(0, MAX_MARKS);
  for (const { id, position, shape, color, handleName } of marks) {
    const hasRoom = claim(position, 20, 20);
    if (!hasRoom && shape === 'uphill') continue;
    const layer = handleName ? LAYERS.handle : LAYERS.mark;
    glyphs.push({ ...markGlyph(shape, color), id, position, layer, handleName });
  }
  for (const mark of marks) label(mark, mark.position, 24);

  const lines = scene.lines
    .map((line) => ({ line, arrowed: line.flow && line.flow !== 'level' }))
    .filter(
      ({ line, arrowed }) =>
        (arrowed || line.label) && pixelsAcross(line.points, viewport) >= SHORTEST_ARROWED,
    )
    .map((entry) => ({ ...entry, spots: spotsAlong(entry.line, viewport) }));
  for (const { line, spots } of lines) middleFirst(spots).some(({ position }) => label(line, position));
  for (const pin of pins) label(pin, pin.position, 28);
  for (const area of scene.areas) {
    const position = centerOf(boundsOf(area.polygon)!);
    if (inView({ position }) && pixelsAcross(area.polygon, viewport) > 100) label(area, position);
  }

  let arrows = 0;
  for (const { line, spots } of lines.filter(({ arrowed }) => arrowed)) {
    let next = spots.length > 2 ? 1 : 0;
    spots.forEach(({ position, degrees }, at) => {
      if (at < next || arrows >= MAX_ARROWS || !claim(position, 16, 16)) return;
      const heading = Math.round(degrees + (line.flow === 'backward' ? 540 : 360)) % 360;
      glyphs.push({
        ...arrowGlyph(line.color, heading),
        id: `${line.id}:${at}`,
        position,
        layer: LAYERS.arrow,
      });
      next = at + SPOTS_PER_ARROW;
      arrows++;
    });
  }
  return { glyphs, labels };
}
