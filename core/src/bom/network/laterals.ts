import { intervalAt, leastOf } from '../../arithmetic';
import { Nearby } from '../../maps/nearby';
import type { Mainline, Reach } from './joints';
import { NearbyTracks } from './nearbyTracks';
import type { Outlet } from './outlets';
import { dropM, gapM, pointAt, type Track } from './track';

/** A lateral that the producer drew. It drains to a reach, straight to an outlet, or nowhere. */
export interface Lateral {
  track: Track;
  reach: Reach | null;
  outlet: Outlet | null;
  /** It ends on another lateral, so it takes a tee in place of a saddle. */
  branches: boolean;
  /** Where its sap leaves it. */
  footM: number;
  taps: number;
}

export const reachAt = ({ reaches, cutsM }: Mainline, atM: number): Reach => reaches[intervalAt(cutsM, atM)]!;

const isJoined = ({ reach, outlet }: Lateral) => reach !== null || outlet !== null;

/** Lower end first: a lateral strung between two mainlines feeds the one below. */
const endsOf = (track: Track) =>
  dropM(track, 0, track.lengthM) > 0 ? [track.lengthM, 0] : [0, track.lengthM];

function joinToLaterals(laterals: Lateral[], joinM: number): void {
  const loose = laterals.filter((lateral) => !isJoined(lateral));
  if (loose.length === 0) return;
  const nearby = new NearbyTracks(laterals.map(({ track }) => track));
  const touching = new Map(laterals.map(({ track }): [Track, [Lateral, number][]] => [track, []]));
  for (const lateral of loose) {
    for (const endM of endsOf(lateral.track)) {
      for (const spot of nearby.within(pointAt(lateral.track, endM), joinM))
        touching.get(spot.track)!.push([lateral, endM]);
    }
  }
  const joined = laterals.filter(isJoined);
  for (const { track, reach, outlet } of joined) {
    for (const [branch, footM] of touching.get(track)!) {
      if (!isJoined(branch)) joined.push(Object.assign(branch, { reach, outlet, footM, branches: true }));
    }
  }
}

export function joinLaterals(
  tracks: Track[],
  mainlineOf: Map<Track, Mainline>,
  nearbyMainlines: NearbyTracks,
  outlets: Outlet[],
  joinM: number,
): Lateral[] {
  const nearbyOutlets = new Nearby(outlets, ({ point }) => [point]);
  const laterals = tracks.map((track): Lateral => {
    const ends = endsOf(track);
    const loose = { track, reach: null, outlet: null, branches: false, footM: ends[0]!, taps: 0 };
    const joins = ends.flatMap((footM) => {
      const foot = pointAt(track, footM);
      const [spot] = nearbyMainlines.within(foot, joinM);
      if (spot)
        return [
          { gap: spot.gapM, footM, reach: reachAt(mainlineOf.get(spot.track)!, spot.atM), outlet: null },
        ];
      const [outlet] = nearbyOutlets.within(foot, joinM, 1);
      return outlet
        ? [
            {
              gap: gapM(foot, outlet.point),
              footM,
              reach: null as Reach | null,
              outlet: outlet as Outlet | null,
            },
          ]
        : [];
    });
    const join = track.heights ? joins[0] : leastOf(joins, ({ gap }) => gap);
    return join ? { ...loose, footM: join.footM, reach: join.reach, outlet: join.outlet } : loose;
  });
  joinToLaterals(laterals, joinM);
  return laterals;
}
