import { leastOf } from '../../arithmetic';
import type { PlanePoint } from '../../maps/geodesy';
import { Nearby } from '../../maps/nearby';
import { type NearbyTracks } from './nearbyTracks';
import type { Outlet } from './outlets';
import { pointAt, type Track } from './track';

/** A place where mainlines end or meet. */
export interface Joint {
  point: PlanePoint;
  outlet: Outlet | null;
  /** A line that runs through is here twice, once for each side. */
  reaches: Reach[];
  /** The reach that carries this joint's sap away; null where sap goes no further. */
  drain: Reach | null;
}

export interface ReachEnd {
  joint: Joint;
  atM: number;
}

/** The part of a mainline between two joints. Its ends are in drawing order until the sap is routed. */
export interface Reach {
  track: Track;
  upper: ReachEnd;
  lower: ReachEnd;
  /** Taps whose laterals enter along this reach. */
  ownTaps: number;
  /** Its own taps and all those above it. */
  taps: number;
  /** Where its sap ends up. */
  terminus: Joint;
}

export interface Mainline {
  track: Track;
  reaches: Reach[];
  /** Where each reach starts, then where the last one ends. */
  cutsM: number[];
}

interface LineEnd {
  track: Track;
  atM: number;
  point: PlanePoint;
}

/** A line must run this many join distances before coming back to itself counts as a loop. */
export const LOOP_JOINS = 4;

const newJoint = (point: PlanePoint, outlet: Outlet | null): Joint => ({
  point,
  outlet,
  reaches: [],
  drain: null,
});

function gatherEnds(tracks: Track[], joinM: number): LineEnd[][] {
  const ends = tracks.flatMap((track) =>
    [0, track.lengthM].map((atM) => ({ track, atM, point: pointAt(track, atM) })),
  );
  const nearby = new Nearby(ends, (end) => [end.point]);
  const gathered = new Set<LineEnd>();
  return ends.flatMap((first) => {
    if (gathered.has(first)) return [];
    const group = [first];
    gathered.add(first);
    for (const end of group) {
      const neighbours = nearby.within(end.point, joinM).filter((other) => !gathered.has(other));
      for (const other of neighbours) {
        gathered.add(other);
        group.push(other);
      }
    }
    return [group];
  });
}

/** Joins line ends to each other, to outlets and to the middles of lines. Lines that merely cross do not join. */
export function joinMainlines(
  tracks: Track[],
  nearbyTracks: NearbyTracks,
  outlets: Outlet[],
  joinM: number,
): { mainlines: Mainline[]; joints: Joint[] } {
  const joints = outlets.map((outlet) => newJoint(outlet.point, outlet));
  const outletJoints = new Nearby([...joints], (joint) => [joint.point]);
  const cuts = new Map(tracks.map((track): [Track, ReachEnd[]] => [track, []]));
  const reached = new Set<Joint>();

  for (const ends of gatherEnds(tracks, joinM)) {
    const atOutlets = ends.map((end) => outletJoints.within(end.point, joinM, 1)[0]);
    const shared = atOutlets.find(Boolean) ?? newJoint(ends[0]!.point, null);
    ends.forEach(({ track, atM }, index) => {
      const joint = atOutlets[index] ?? shared;
      reached.add(joint);
      cuts.get(track)!.push({ joint, atM });
    });
    if (shared.outlet) continue;
    joints.push(shared);
    const passing = ends
      .flatMap((end) => nearbyTracks.within(end.point, joinM))
      .filter((spot) =>
        ends.every((end) => end.track !== spot.track || Math.abs(end.atM - spot.atM) > LOOP_JOINS * joinM),
      );
    const spot = leastOf(passing, ({ gapM }) => gapM);
    if (spot) cuts.get(spot.track)!.push({ joint: shared, atM: spot.atM });
  }

  // A tank beside the middle of a line takes its sap, unless the line ends at a tank or pump house anyway.
  for (const joint of joints.filter((each) => each.outlet && !reached.has(each))) {
    const spot = nearbyTracks
      .within(joint.point, joinM)
      .find(({ track }) => !cuts.get(track)!.some((cut) => reached.has(cut.joint) && cut.joint.outlet));
    if (spot) cuts.get(spot.track)!.push({ joint, atM: spot.atM });
  }

  const mainlines = tracks.map((track) => {
    const ends = cuts.get(track)!.sort((one, other) => one.atM - other.atM);
    const reaches = ends.slice(1).map((lower, index) => {
      const reach = { track, upper: ends[index]!, lower, ownTaps: 0, taps: 0, terminus: lower.joint };
      reach.upper.joint.reaches.push(reach);
      lower.joint.reaches.push(reach);
      return reach;
    });
    return { track, reaches, cutsM: ends.map(({ atM }) => atM) };
  });
  return { mainlines, joints };
}
