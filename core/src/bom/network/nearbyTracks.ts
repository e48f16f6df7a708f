import type { PlanePoint } from '../../maps/geodesy';
import { Nearby } from '../../maps/nearby';
import { gapM, pointAt, type Track } from './track';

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
