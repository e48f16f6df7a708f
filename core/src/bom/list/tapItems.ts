import { apportion, groupBy, roundUp, sumOf } from '../../arithmetic';
import type { Lateral } from '../network/laterals';
import type { Network } from '../network/network';
import { pointAt } from '../network/track';
import { lateralFtPerTap, lateralSize, tapsPerLateral } from '../settings';
import { isPlanned, type Source, type Tally } from './tally';

/** Taps that share one source on the map and one size of tubing. */
export interface TapGroup {
  source: Source;
  size: number;
  taps: number;
  planned: boolean;
  /** The mainline that they enter; 0 where there is none yet. */
  mainlineIn: number;
  drawn: Lateral | null;
}

export function tapGroups({ shares, laterals, settings }: Network): TapGroup[] {
  const estimated = [...groupBy(shares, ({ reach, stand }) => reach?.track.line ?? stand!.area)].map(
    ([feature, its]) => ({
      source: { feature },
      size: lateralSize(settings.lateralSizeIn),
      taps: sumOf(its, ({ taps }) => taps),
      planned: feature.kind === 'area' || isPlanned(feature),
      mainlineIn: feature.kind === 'line' ? feature.diameterIn : 0,
      drawn: null,
    }),
  );
  const drawn = laterals.map((lateral) => ({
    source: { feature: lateral.track.line, under: lateral.reach?.track.line ?? lateral.outlet?.pin },
    size: lateralSize(lateral.track.line.diameterIn),
    taps: lateral.taps,
    planned: isPlanned(lateral.track.line),
    mainlineIn: lateral.reach?.track.line.diameterIn ?? 0,
    drawn: lateral,
  }));
  return [...estimated, ...drawn];
}

function tallyDrops(tally: Tally, { size, taps, source }: TapGroup, drops: number, dropIn: number): void {
  tally.add(['drop', size], (drops * dropIn) / 12, source, { taps, places: drops });
  tally.add(['spout', size], taps, source);
}

/** Laterals, drops, spouts and their fittings for the taps on planned lines. */
export function tallyTaps(tally: Tally, groups: TapGroup[], { settings }: Network): void {
  const estimated = groups.filter(({ drawn }) => !drawn);
  // Estimated laterals are rounded up once for the whole woods, then dealt to the lines.
  const estimatedLaterals = apportion(
    roundUp(sumOf(estimated, ({ taps }) => taps) / tapsPerLateral(settings.lateralSizeIn, settings)),
    estimated.map(({ taps }) => taps),
  );
  [...estimated, ...groups.filter(({ drawn }) => drawn)].forEach((group, index) => {
    const { source, size, taps, drawn } = group;
    const laterals = estimatedLaterals[index] ?? 1;
    const feet = drawn?.track.lengthFt ?? 0;
    const basis = drawn
      ? { laterals, drawnLaterals: 1, feet, levelFeet: drawn.track.heights ? 0 : feet }
      : { laterals, estimatedTaps: taps };
    const branches = drawn?.branches ? 1 : 0;
    const lastTaps = Math.min(taps, laterals);
    const foot = drawn ? { ...source, spot: pointAt(drawn.track, drawn.footM) } : source;

    tally.add(['lateral', size], drawn ? feet : taps * lateralFtPerTap(size, settings), source, basis);
    tallyDrops(tally, group, taps, settings.dropIn);
    tally.add(['tee', size], taps - lastTaps + branches, source, {
      taps,
      laterals: lastTaps,
      places: branches,
    });
    tally.add(['hook', size], laterals * settings.hooksPerLateral, foot, basis);
    tally.add(['endFitting', size], laterals, source, basis);
    if (!branches && !drawn?.outlet) tally.add(['saddle', size, group.mainlineIn], laterals, foot);
  });
}

/** Each year every spout is new, and some of the drops, on existing lines as well as planned ones. */
export function tallyReorder(tally: Tally, groups: TapGroup[], { settings }: Network): void {
  for (const sameSize of groupBy(groups, ({ size }) => size).values()) {
    const taps = sameSize.map((group) => group.taps);
    const drops = apportion(roundUp((sumOf(taps, (count) => count) * settings.yearlyDropsPct) / 100), taps);
    sameSize.forEach((group, index) => tallyDrops(tally, group, drops[index]!, settings.dropIn));
  }
}
