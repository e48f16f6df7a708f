import { apportion, groupBy, leastOf, sumOf } from '../../arithmetic';
import { plotsOf, standHolds, type Stand } from '../../maps/areas/stands';
import { Nearby } from '../../maps/nearby';
import { METRES_PER_FOOT } from '../../units/measures';
import { tapsPerLateral, type Settings } from '../settings';
import { reachLengthM } from './flow';
import type { Mainline, Reach } from './joints';
import { reachAt, type Lateral } from './laterals';
import { type NearbyTracks } from './nearbyTracks';
import { pointAt, type Track } from './track';

/** Taps whose laterals are not drawn. They come from a stand or a typed count; no reach means no mainline near. */
export interface TapShare {
  stand: Stand | null;
  reach: Reach | null;
  taps: number;
}

function shareStand(
  stand: Stand,
  mainlineOf: Map<Track, Mainline>,
  nearby: NearbyTracks,
  serveM: number,
): TapShare[] {
  const weights = new Map<Reach, number>();
  let served = false;
  for (const { point, weight } of plotsOf(stand)) {
    const spot = nearby.nearest(point);
    if (!spot) break;
    served ||= spot.gapM <= serveM;
    const reach = reachAt(mainlineOf.get(spot.track)!, spot.atM);
    weights.set(reach, (weights.get(reach) ?? 0) + weight);
  }
  if (!served) return [{ stand, reach: null, taps: stand.taps }];
  const taps = apportion(stand.taps, [...weights.values()]);
  return [...weights.keys()].map((reach, index) => ({ stand, reach, taps: taps[index]! }));
}

/** Takes taps evenly from the shares, and returns how many they could not supply. */
function take(taps: number, shares: TapShare[]): number {
  const taken = Math.min(
    taps,
    sumOf(shares, (share) => share.taps),
  );
  apportion(
    taken,
    shares.map((share) => share.taps),
  ).forEach((part, index) => (shares[index]!.taps -= part));
  return taps - taken;
}

/** A typed count holds for the whole line: laterals with no count of their own make do with what is left of it. */
function shareTypedCount(typed: number, { reaches }: Mainline, laterals: Lateral[]): TapShare[] {
  const guessed = laterals.filter(({ track }) => track.line.taps === null);
  const room = Math.max(0, typed - sumOf(laterals, ({ track }) => track.line.taps ?? 0));
  const onGuessed = Math.min(
    room,
    sumOf(guessed, ({ taps }) => taps),
  );
  apportion(
    onGuessed,
    guessed.map(({ taps }) => taps),
  ).forEach((taps, index) => (guessed[index]!.taps = taps));
  const taps = apportion(room - onGuessed, reaches.map(reachLengthM));
  return reaches.map((reach, index) => ({ stand: null, reach, taps: taps[index]! }));
}

/**
 * Gives every tap to a reach. A drawn lateral takes its taps out of the estimate: first from its own mainline's
 * share, then from the rest of the stand. Only when the stand runs out does it add taps to the map.
 */
export function shareTaps(
  stands: Stand[],
  mainlineOf: Map<Track, Mainline>,
  nearby: NearbyTracks,
  laterals: Lateral[],
  settings: Settings,
): TapShare[] {
  for (const lateral of laterals) {
    const { taps, diameterIn } = lateral.track.line;
    lateral.taps = taps ?? tapsPerLateral(diameterIn, settings);
  }
  const tapped = stands.filter(({ taps }) => taps > 0);
  const estimated = tapped
    .flatMap((stand) => shareStand(stand, mainlineOf, nearby, settings.serveFt * METRES_PER_FOOT))
    .filter(({ reach }) => reach?.track.line.taps == null);
  const sharesOn = groupBy(estimated, ({ reach }) => reach?.track);
  const lateralsOn = groupBy(laterals, ({ reach }) => reach?.track);

  const nearbyStands = new Nearby(tapped, ({ outline }) => outline);
  const standUnder = ({ track }: Lateral) => {
    const middle = pointAt(track, track.lengthM / 2);
    return nearbyStands.within(middle, 0).find((stand) => standHolds(stand, middle));
  };
  const owed = new Map<Stand | null | undefined, number>();
  const owe = (stand: Stand | null | undefined, taps: number) =>
    owed.set(stand, (owed.get(stand) ?? 0) + taps);

  const typed = [...mainlineOf.values()].flatMap((mainline) => {
    const drawn = lateralsOn.get(mainline.track) ?? [];
    if (mainline.track.line.taps !== null) return shareTypedCount(mainline.track.line.taps, mainline, drawn);
    const shares = sharesOn.get(mainline.track) ?? [];
    const mainStand = leastOf(shares, ({ taps }) => -taps)?.stand;
    if (mainStand)
      owe(
        mainStand,
        take(
          sumOf(drawn, ({ taps }) => taps),
          shares,
        ),
      );
    else for (const lateral of drawn) owe(standUnder(lateral), lateral.taps);
    return [];
  });
  for (const lateral of lateralsOn.get(undefined) ?? []) owe(standUnder(lateral), lateral.taps);
  for (const [stand, shares] of groupBy(estimated, (share) => share.stand))
    take(owed.get(stand) ?? 0, shares);

  return [...estimated, ...typed].filter(({ taps }) => taps > 0);
}
