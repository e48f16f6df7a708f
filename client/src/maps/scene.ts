import { documentBounds, featuresOf, type Feature } from '@sugarhouse/core/maps/document';
import { midpoint, type Bounds, type Position } from '@sugarhouse/core/maps/geodesy';
import { lineFigures, type Flow } from '@sugarhouse/core/maps/lineFigures';
import { featureName } from '@sugarhouse/core/maps/names';
import type { Area, Line, MapDocument, Pin } from '@sugarhouse/core/records/map';
import { CASING_WIDTH, DASHES, INK } from './inks';

export interface SceneLine {
  id: string;
  points: readonly Position[];
  color: string;
  width: number;
  dashed?: boolean;
  /** Segments to draw dashed, each by the index of its first point. */
  gaps?: readonly number[];
  label?: string;
  /** Arrows are drawn for `forward` and `backward`. */
  flow?: Flow;
}

export interface ScenePin {
  id: string;
  position: Position;
  type: Pin['type'];
  color: string;
  label?: string;
}

export interface SceneArea {
  id: string;
  polygon: readonly Position[];
  color: string;
  label?: string;
}

export interface SceneMark {
  id: string;
  position: Position;
  shape: 'dot' | 'uphill' | 'warning' | 'here' | 'handle' | 'activeHandle' | 'addHandle' | 'ring';
  color: string;
  label?: string;
  /** Makes the mark draggable, under this name for a screen reader. */
  handleName?: string;
}

/** Everything that a map view draws, with no trace of which view it is. Earlier labels win a crowded spot. */
export interface MapScene {
  lines: readonly SceneLine[];
  pins: readonly ScenePin[];
  areas: readonly SceneArea[];
  marks: readonly SceneMark[];
  /** The view goes here at first, and again whenever these values change. */
  fit: Bounds | null;
}

export const EMPTY_SCENE: MapScene = { lines: [], pins: [], areas: [], marks: [], fit: null };

export const sceneLine = (line: Line): SceneLine => ({
  id: line.id,
  points: line.points,
  gaps: line.gaps,
  color: INK[line.status === 'planned' ? line.lineKind : line.status],
  width: line.lineKind === 'lateral' || line.status === 'notTubing' ? 2 : line.wetDry ? 6 : 4,
  dashed: line.status === 'notTubing',
  flow: line.status === 'notTubing' ? undefined : lineFigures(line).fall?.flow,
});

export const scenePin = (pin: Pin): ScenePin => ({
  id: pin.id,
  position: [pin.lat, pin.lon],
  type: pin.type,
  color: INK.pin,
  label: featureName(pin),
});

export const sceneArea = ({ id, polygon }: Area): SceneArea => ({ id, polygon, color: INK.area });

/** A mark in the middle of each stretch of tubing that climbs against the flow. */
export function uphillMarks(line: Line): SceneMark[] {
  const stretches = line.status === 'notTubing' ? [] : (lineFigures(line).fall?.uphill ?? []);
  return stretches.map(({ from, to }) => {
    const middle = Math.floor((from + to - 1) / 2);
    return {
      id: `${line.id}:uphill:${from}`,
      position: midpoint(line.points[middle]!, line.points[middle + 1]!),
      shape: 'uphill',
      color: INK.warning,
    };
  });
}

/** Changes to the usual look, such as a colour and a label for each line's vacuum. */
export interface SceneStyle {
  line?(line: Line): Partial<SceneLine> | undefined;
  pin?(pin: Pin): Partial<ScenePin> | undefined;
  area?(area: Area): Partial<SceneArea> | undefined;
}

export function sceneOfFeatures(features: readonly Feature[], style: SceneStyle = {}): MapScene {
  const [lines, pins, areas]: [SceneLine[], ScenePin[], SceneArea[]] = [[], [], []];
  for (const feature of features) {
    if (feature.kind === 'line') lines.push({ ...sceneLine(feature), ...style.line?.(feature) });
    else if (feature.kind === 'pin') pins.push({ ...scenePin(feature), ...style.pin?.(feature) });
    else areas.push({ ...sceneArea(feature), ...style.area?.(feature) });
  }
  return { ...EMPTY_SCENE, lines, pins, areas };
}

export const sceneOf = (document: MapDocument, style?: SceneStyle): MapScene => ({
  ...sceneOfFeatures(featuresOf(document), style),
  fit: documentBounds(document),
});

export interface Stroke {
  points: readonly Position[];
  color: string;
  width: number;
  dashes?: number[];
}

export type LineLook = Pick<SceneLine, 'points' | 'gaps' | 'dashed' | 'color' | 'width'>;

/** What to paint for a line, from the bottom up: a pale casing, then its stretches, with each gap dashed. */
export function strokesOf({ points, gaps = [], dashed, color, width }: LineLook): Stroke[] {
  const stretch = (from: number, to: number, isDashed = dashed): Stroke => ({
    points: points.slice(from, to + 1),
    color,
    width,
    dashes: isDashed ? DASHES : undefined,
  });
  const strokes: Stroke[] = [{ points, color: INK.paper, width: width + CASING_WIDTH }];
  let from = 0;
  for (const gap of gaps) {
    strokes.push(stretch(from, gap), stretch(gap, gap + 1, true));
    from = gap + 1;
  }
  return [...strokes, stretch(from, points.length - 1)].filter((stroke) => stroke.points.length > 1);
}
