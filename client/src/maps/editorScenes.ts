import { areaFigures } from '@sugarhouse/core/maps/areaFigures';
import { positionsOf, type Feature } from '@sugarhouse/core/maps/document';
import { boundsContain, localPlane, midpoint, type Position } from '@sugarhouse/core/maps/geodesy';
import { lineFigures, type MeasuredLine } from '@sugarhouse/core/maps/lineFigures';
import { canInsertPoint } from '@sugarhouse/core/maps/reshape';
import { positionOfFix, walkedLine, type Fix, type Walk } from '@sugarhouse/core/maps/walk';
import { formatAcres, formatGrade, formatHeight, formatLength } from '@sugarhouse/core/maps/wording';
import type { Line } from '@sugarhouse/core/records/map';
import type { UnitSystem } from '@sugarhouse/core/units/measures';
import { INK } from './inks';
import type { EditorState, Handle } from './mapEditor';
import {
  EMPTY_SCENE,
  sceneOfFeatures,
  uphillMarks,
  type MapScene,
  type SceneLine,
  type SceneMark,
  type SceneStyle,
} from './scene';
import type { Viewport } from './viewport';

const HANDLE_SPACING_PX = 36;
const ADD_HANDLE_SPACING_PX = 96;

export const handleId = ({ at, isNew }: Handle): string => `${isNew ? 'new' : 'point'}:${at}`;
export const handleOf = (id: string): Handle => ({
  at: Number(id.split(':')[1]),
  isNew: id.startsWith('new'),
});

function gradeLabel(line: Line): string | undefined {
  const fall = line.status === 'notTubing' ? null : lineFigures(line).fall;
  return fall ? `${fall.rough ? '~' : ''}${formatGrade(fall.gradePct)}` : undefined;
}

const labelled = (units: UnitSystem): SceneStyle => ({
  line: (line) => ({ label: line.lineKind === 'mainline' ? gradeLabel(line) : undefined }),
  area: (area) => ({ label: formatAcres(areaFigures(area).acres, units) }),
});

const marksOn = (features: readonly Feature[]): SceneMark[] =>
  features.flatMap((feature) => (feature.kind === 'line' ? uphillMarks(feature) : []));

export const backgroundScene = (features: readonly Feature[], units: UnitSystem): MapScene => ({
  ...sceneOfFeatures(features, labelled(units)),
  marks: marksOn(features),
});

const handleMark = (handle: Handle, position: Position, shape: SceneMark['shape']): SceneMark => ({
  id: handleId(handle),
  position,
  shape,
  color: INK.selected,
  handleName: handle.isNew ? `Add a point after point ${handle.at}` : `Point ${handle.at + 1}`,
});

/** A handle for each point in view that has room for a thumb; zooming in brings out the rest. */
function handlesOf(
  feature: Feature,
  activePoint: number | null,
  { bounds, metresPerPixel }: Viewport,
): SceneMark[] {
  const points = positionsOf(feature);
  const pixelsApart = (from: Position, to: Position): number =>
    Math.hypot(...localPlane(from).toXY(to)) / metresPerPixel;
  const marks: SceneMark[] = [];
  let previous: Position | undefined;
  points.forEach((point, at) => {
    const isLast = at === points.length - 1;
    const isCrowded =
      previous && [previous, points.at(-1)!].some((other) => pixelsApart(other, point) < HANDLE_SPACING_PX);
    if (at === activePoint || isLast || !isCrowded) {
      const shape = feature.kind === 'pin' ? 'ring' : at === activePoint ? 'activeHandle' : 'handle';
      marks.push(handleMark({ at, isNew: false }, point, shape));
      previous = point;
    }
    const next = isLast && feature.kind === 'area' ? points[0] : points[at + 1];
    if (next && canInsertPoint(feature) && pixelsApart(point, next) >= ADD_HANDLE_SPACING_PX) {
      marks.push(handleMark({ at: at + 1, isNew: true }, midpoint(point, next), 'addHandle'));
    }
  });
  return marks.filter(({ position }) => boundsContain(bounds, position));
}

function selectionScene(
  { selected, held, activePoint, viewport }: EditorState,
  canEdit: boolean,
  units: UnitSystem,
): MapScene {
  const feature = held?.feature ?? selected;
  if (!feature || !viewport) return EMPTY_SCENE;
  const color = INK.selected;
  const scene = sceneOfFeatures([feature], {
    line: (line) => ({ color, label: held ? formatLength(lineFigures(line).lengthM, units) : undefined }),
    pin: () => ({ color }),
    area: (area) => ({ color, ...labelled(units).area?.(area) }),
  });
  if (held) {
    const position = positionsOf(feature)[held.handle.at];
    return { ...scene, marks: position ? [handleMark(held.handle, position, 'handle')] : [] };
  }
  // A mark shares the middle of its segment with the handle that adds a point, and matters more.
  const uphill = marksOn([feature]);
  const isClear = (handle: SceneMark): boolean =>
    uphill.every(({ position }) => `${position}` !== `${handle.position}`);
  return {
    ...scene,
    marks: [...uphill, ...(canEdit ? handlesOf(feature, activePoint, viewport).filter(isClear) : [])],
  };
}

/** A line that is not saved yet: one being drawn, measured or walked. */
const unsavedLine = (line: MeasuredLine & Pick<Line, 'gaps'>): SceneLine => ({
  id: 'unsaved',
  points: line.points,
  gaps: line.gaps,
  color: INK.selected,
  width: 4,
  flow: lineFigures(line).fall?.flow,
});

function sketchScene({ tool, sketch }: EditorState, units: UnitSystem): MapScene {
  const isMeasuring = tool === 'measure';
  const isArea = tool === 'area' && sketch.length > 2;
  const line = unsavedLine({ points: sketch, heightSource: tool === 'line' ? 'terrain' : 'none' });
  return {
    ...EMPTY_SCENE,
    lines: sketch.length > 1 && !isArea ? [{ ...line, dashed: isMeasuring }] : [],
    areas: isArea ? [{ id: line.id, polygon: sketch, color: line.color }] : [],
    marks: sketch.map((position, at) => ({
      id: `sketch:${at}`,
      position,
      shape: 'dot',
      color: line.color,
      label: isMeasuring && position[2] !== null ? formatHeight(position[2], units) : undefined,
    })),
  };
}

/** What is being drawn or is selected. */
export const overlayScene = (state: EditorState, canEdit: boolean, units: UnitSystem): MapScene =>
  state.tool === 'select' ? selectionScene(state, canEdit, units) : sketchScene(state, units);

/** Adds the line being walked, and the producer's own place. */
export function withFieldwork(overlay: MapScene, walk: Walk | null, fix: Fix | null): MapScene {
  const walked = walk && walkedLine(walk);
  return {
    ...overlay,
    lines: walked && walked.points.length > 1 ? [unsavedLine(walked)] : overlay.lines,
    marks: fix
      ? [{ id: 'here', position: positionOfFix(fix), shape: 'here', color: INK.here }, ...overlay.marks]
      : overlay.marks,
  };
}
