import { compareNumbers } from '../../arithmetic';
import { Nearby } from '../../maps/nearby';
import { gapM, pointAt, type Track } from './track';

export interface Duplicate {
  copy: Track;
  kept: Track;
}

const SAMPLES = Array.from({ length: 17 }, (_, index) => index / 16);

/** Short laterals really do run a few feet apart, so the tolerance shrinks with the line. */
const toleranceM = (track: Track, joinM: number) => Math.min(joinM, track.lengthM / 20);

function sameRoute(one: Track, other: Track, withinM: number): boolean {
  const follows = (place: (fraction: number) => number) =>
    SAMPLES.every(
      (fraction) =>
        gapM(pointAt(one, fraction * one.lengthM), pointAt(other, place(fraction) * other.lengthM)) <=
        withinM,
    );
  return follows((fraction) => fraction) || follows((fraction) => 1 - fraction);
}

/** A planned line over an existing one replaces it. Otherwise the copy that says the most is kept. */
const worth = ({ line, heights }: Track) =>
  [line.status === 'planned', line.taps ?? -1, line.wetDry, line.diameterIn, heights !== null].map(Number);

/** Sets aside each line that follows another from end to end. */
export function withoutDuplicates(
  tracks: Track[],
  joinM: number,
): { tracks: Track[]; duplicates: Duplicate[] } {
  const middleOf = (track: Track) => pointAt(track, track.lengthM / 2);
  const middles = new Nearby(tracks, (track) => [middleOf(track)]);
  const copies = new Map<Track, Duplicate>();
  const settled = new Set<Track>();
  for (const kept of [...tracks].sort((one, other) => compareNumbers(worth(other), worth(one)))) {
    if (copies.has(kept)) continue;
    settled.add(kept);
    const withinM = toleranceM(kept, joinM);
    for (const copy of middles.within(middleOf(kept), withinM)) {
      if (!settled.has(copy) && !copies.has(copy) && sameRoute(kept, copy, withinM))
        copies.set(copy, { copy, kept });
    }
  }
  return { tracks: tracks.filter((track) => !copies.has(track)), duplicates: [...copies.values()] };
}
