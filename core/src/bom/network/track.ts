import { compareNumbers, intervalAt, roundTo } from '../../arithmetic';
import type { LocalPlane, PlanePoint } from '../../maps/geodesy';
import { lineFigures } from '../../maps/lineFigures';
import type { Line } from '../../records/map';
import { METRES_PER_FOOT } from '../../units/measures';

/** A line laid on the map's flat grid. Places on it are metres from its first point. */
export interface Track {
  line: Line;
  points: PlanePoint[];
  alongM: number[];
  lengthM: number;
  /** The pipe's length along the slope, to a tenth of a foot so that 1,200 ft makes exactly 24 side ties. */
  lengthFt: number;
  /** Null where the line has no usable elevation. */
  heights: { alongM: number[]; elevM: number[] } | null;
}

export const gapM = (from: PlanePoint, to: PlanePoint): number =>
  Math.hypot(to[0] - from[0], to[1] - from[1]);

const coordinates = (points: Line['points']) => points.flatMap(([lat, lon]) => [lat, lon]);

function layTrack(line: Line, plane: LocalPlane): Track {
  const reversed = [...line.points].reverse();
  const drawn = compareNumbers(coordinates(line.points), coordinates(reversed)) <= 0 ? line.points : reversed;
  const points = drawn.map(plane.toXY);
  let lengthM = 0;
  const alongM = points.map((point, index) => (lengthM += gapM(points[index - 1] ?? point, point)));
  const { fall, slopeLengthM } = lineFigures(line);
  // Between its ends, a walked line's altitudes are mostly jitter.
  const trusted = (index: number) =>
    drawn[index]![2] !== null && (!fall?.rough || index === 0 || index === drawn.length - 1);
  const known = drawn.map((_, index) => index).filter(trusted);
  return {
    line,
    points,
    alongM,
    lengthM,
    lengthFt: roundTo(slopeLengthM / METRES_PER_FOOT, 1),
    heights: fall && { alongM: known.map((at) => alongM[at]!), elevM: known.map((at) => drawn[at]![2]!) },
  };
}

/** Each track starts at its southern end and they are sorted by place, so how they were drawn decides nothing. */
export function layTracks(lines: readonly Line[], plane: LocalPlane): Track[] {
  return lines
    .map((line) => layTrack(line, plane))
    .map((track) => ({ track, place: track.points.flat() }))
    .sort(
      (one, other) =>
        compareNumbers(one.place, other.place) || (one.track.line.id < other.track.line.id ? -1 : 1),
    )
    .map(({ track }) => track);
}

function locate(alongM: number[], atM: number): [index: number, fraction: number] {
  const index = intervalAt(alongM, atM);
  const spanM = alongM[index + 1]! - alongM[index]!;
  return [index, spanM > 0 ? (atM - alongM[index]!) / spanM : 0];
}

const between = (from: number, to: number, fraction: number) => from + (to - from) * fraction;

export function pointAt({ points, alongM }: Track, atM: number): PlanePoint {
  const [index, fraction] = locate(alongM, atM);
  const [from, to] = [points[index]!, points[index + 1]!];
  return [between(from[0], to[0], fraction), between(from[1], to[1], fraction)];
}

export function heightAt({ heights }: Track, atM: number): number | null {
  if (!heights) return null;
  const [index, fraction] = locate(heights.alongM, atM);
  return between(heights.elevM[index]!, heights.elevM[index + 1]!, fraction);
}

/** How far the line falls from one place to another; negative where it climbs, 0 where that is unknown. */
export const dropM = (track: Track, fromM: number, toM: number): number =>
  (heightAt(track, fromM) ?? 0) - (heightAt(track, toM) ?? 0);
