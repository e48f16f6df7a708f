import Flatbush from 'flatbush';
import type { PlanePoint } from '../../maps/geodesy';
import { gapM, pointAt, type Track } from './track';

export type Box = [minX: number, minY: number, maxX: number, maxY: number];

export const boxAround = (points: readonly PlanePoint[]): Box =>
  points.reduce<Box>(
    (box, [x, y]) => [Math.min(box[0], x), Math.min(box[1], y), Math.max(box[2], x), Math.max(box[3], y)],
    [Infinity, Infinity, -Infinity, -Infinity],
  );

/** Finds things by place, so that no step compares every line with every other. */
export class Nearby<Thing> {
  private readonly index: Flatbush | null;

  constructor(
    private readonly things: readonly Thing[],
    pointsOf: (thing: Thing) => readonly PlanePoint[],
  ) {
    this.index = things.length > 0 ? new Flatbush(things.length) : null;
    for (const thing of things) this.index?.add(...boxAround(pointsOf(thing)));
    this.index?.finish();
  }

  /** Nearest first, measured to each thing's box. */
  within([x, y]: PlanePoint, radiusM: number, limit = Infinity): Thing[] {
    return this.index?.neighbors(x, y, limit, radiusM).map((at) => this.things[at]!) ?? [];
  }

  touching(box: Box): Thing[] {
    return this.index?.search(...box).map((at) => this.things[at]!) ?? [];
  }
}

export interface TrackSpot {
  track: Track;
  atM: number;
  gapM: number;
}

interface Piece {
  track: Track;
  fromM: number;
  toM: number;
  from: PlanePoint;
  to: PlanePoint;
}

// A long diagonal's box covers ground far from the line, so segments are indexed in short pieces.
const PIECE_M = 40;
const MAX_PIECES_PER_SEGMENT = 32;

function piecesOf(track: Track): Piece[] {
  return track.alongM.slice(1).flatMap((endM, index) => {
    const startM = track.alongM[index]!;
    const count = Math.min(MAX_PIECES_PER_SEGMENT, Math.ceil((endM - startM) / PIECE_M));
    const stepM = (endM - startM) / count;
    return Array.from({ length: count }, (_, piece) => {
      const [fromM, toM] = [startM + piece * stepM, startM + (piece + 1) * stepM];
      return { track, fromM, toM, from: pointAt(track, fromM), to: pointAt(track, toM) };
    });
  });
}

function spotOn({ track, from, to, fromM, toM }: Piece, point: PlanePoint): TrackSpot {
  const [runX, runY] = [to[0] - from[0], to[1] - from[1]];
  const projected = ((point[0] - from[0]) * runX + (point[1] - from[1]) * runY) / (runX ** 2 + runY ** 2);
  const fraction = Math.min(1, Math.max(0, projected || 0));
  return {
    track,
    atM: fromM + (toM - fromM) * fraction,
    gapM: gapM(point, [from[0] + runX * fraction, from[1] + runY * fraction]),
  };
}

export class NearbyTracks {
  private readonly pieces: Nearby<Piece>;

  constructor(tracks: readonly Track[]) {
    this.pieces = new Nearby(tracks.flatMap(piecesOf), ({ from, to }) => [from, to]);
  }

  /** Where tracks pass within the radius, nearest first. */
  within(point: PlanePoint, radiusM: number): TrackSpot[] {
    return this.pieces
      .within(point, radiusM)
      .map((piece) => spotOn(piece, point))
      .filter((spot) => spot.gapM <= radiusM)
      .sort((one, other) => one.gapM - other.gapM);
  }

  nearest(point: PlanePoint): TrackSpot | undefined {
    const [piece] = this.pieces.within(point, Infinity, 1);
    const candidate = piece && spotOn(piece, point);
    return candidate && (this.within(point, candidate.gapM)[0] ?? candidate);
  }
}
