import { sumOf } from '../../arithmetic';
import { findStands, type Stand } from '../../maps/areas/stands';
import { positionsOf } from '../../maps/document';
import { boundsOf, centerOf, localPlane, type LocalPlane } from '../../maps/geodesy';
import type { Line, MapDocument, Pin } from '../../records/map';
import { METRES_PER_FOOT } from '../../units/measures';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import { withoutDuplicates, type Duplicate } from './duplicates';
import { addTapsDownstream, routeSap } from './flow';
import { joinMainlines, type Joint, type Mainline, type Reach } from './joints';
import { joinLaterals, type Lateral } from './laterals';
import { NearbyTracks } from './nearbyTracks';
import { findOutlets, pairOutlets, type Outlet } from './outlets';
import { shareTaps, type TapShare } from './taps';
import { layTracks } from './track';

/** A map read as plumbing. Existing lines and pins are in it, since they carry sap; the list leaves them out. */
export interface Network {
  settings: Settings;
  plane: LocalPlane;
  mainlines: Mainline[];
  laterals: Lateral[];
  joints: Joint[];
  outlets: Outlet[];
  pins: Pin[];
  stands: Stand[];
  shares: TapShare[];
  loops: Reach[];
  duplicates: Duplicate[];
  /** Every tap on the map, whether or not its sap gets anywhere. */
  taps: number;
}

/** Works out which lines join, which way sap runs, and how many taps each part carries. */
export function readNetwork(
  drawing: Omit<MapDocument, 'map'>,
  settings: Settings = DEFAULT_SETTINGS,
): Network {
  const lines = drawing.lines.filter(({ status }) => status !== 'notTubing');
  const pins = drawing.pins.filter(({ status }) => status !== 'notTubing');
  const bounds = boundsOf([...lines, ...pins, ...drawing.areas].flatMap(positionsOf));
  const plane = localPlane(bounds ? centerOf(bounds) : [0, 0]);
  const joinM = settings.joinFt * METRES_PER_FOOT;
  const lay = (kind: Line['lineKind']) => {
    const tracks = layTracks(
      lines.filter(({ lineKind }) => lineKind === kind),
      plane,
    );
    return withoutDuplicates(
      tracks.filter(({ lengthFt }) => lengthFt > 0),
      joinM,
    );
  };
  const [main, side] = [lay('mainline'), lay('lateral')];

  const outlets = findOutlets(pins, plane);
  const nearby = new NearbyTracks(main.tracks);
  const { mainlines, joints } = joinMainlines(main.tracks, nearby, outlets, joinM);
  const { downstream, loops } = routeSap(joints, joinM);

  const mainlineOf = new Map(mainlines.map((mainline) => [mainline.track, mainline]));
  const laterals = joinLaterals(side.tracks, mainlineOf, nearby, outlets, joinM);
  const stands = findStands(drawing.areas, plane);
  const shares = shareTaps(stands, mainlineOf, nearby, laterals, settings);
  const sources = [...shares, ...laterals];
  for (const { reach, taps } of sources) if (reach) reach.ownTaps += taps;
  for (const { outlet, taps } of laterals) if (outlet) outlet.taps += taps;
  addTapsDownstream(downstream);
  pairOutlets(outlets);

  return {
    settings,
    plane,
    mainlines,
    laterals,
    joints,
    outlets,
    pins,
    stands,
    shares,
    loops,
    duplicates: [...main.duplicates, ...side.duplicates],
    taps: sumOf(sources, ({ taps }) => taps),
  };
}

/** The most taps that any part of a mainline carries. */
export const tapsCarried = ({ reaches }: Mainline): number =>
  reaches.reduce((most, { taps }) => Math.max(most, taps), 0);
