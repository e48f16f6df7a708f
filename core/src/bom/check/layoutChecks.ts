import { groupBy, sumOf } from '../../arithmetic';
import { featureName } from '../../maps/names';
import { Nearby } from '../../maps/nearby';
import { formatCount, formatNumber } from '../../units/format';
import { METRES_PER_FOOT } from '../../units/measures';
import type { Network } from '../network/network';
import { pumpCfmNeeded, tankGallonsNeeded } from '../network/outlets';
import { gapM, pointAt, type Track } from '../network/track';
import { tapsText, type Wording } from '../wording';
import type { Finding } from './finding';

export type LayoutCheck = (network: Network, words: Wording) => Finding[];

const idsOf = (things: { track: Track }[]) => [...new Set(things.map(({ track }) => track.line.id))];
const nameOf = ({ line }: Track) => featureName(line);

const deadEnds: LayoutCheck = ({ mainlines, outlets, plane }, words) => {
  const adrift = mainlines.flatMap(({ reaches }) => reaches).filter(({ terminus }) => !terminus.outlet);
  const nearby = new Nearby(outlets, ({ point }) => [point]);
  return [...groupBy(adrift, ({ terminus }) => terminus)].map(
    ([
      {
        point,
        reaches: [last],
      },
      reaches,
    ]) => {
      const featureIds = idsOf(reaches);
      const taps = sumOf(reaches, ({ ownTaps }) => ownTaps);
      const [nearest] = nearby.within(point, Infinity, 1);
      const above =
        featureIds.length > 1
          ? ` ${formatCount(featureIds.length - 1, 'other line')} joined to it cannot drain either.`
          : '';
      const cure = nearest
        ? `It ends ${words.length(gapM(point, nearest.point) / METRES_PER_FOOT)} from ${featureName(nearest.pin)}. Bring its end within ${words.setting('joinFt')} of a pin or another mainline.`
        : 'Put a tank or pump house pin on its lower end.';
      return {
        kind: 'noOutlet',
        title: `${nameOf(last!.track)} reaches no tank or pump house`,
        detail: `${taps > 0 ? `Sap from ${tapsText(taps)} has nowhere to go. ` : ''}${cure}${above}`,
        place: { featureIds, spots: [plane.toLatLon(point)] },
      };
    },
  );
};

const looseLaterals: LayoutCheck = ({ laterals, plane }, words) => {
  const loose = laterals.filter(({ reach, outlet }) => !reach && !outlet);
  if (loose.length === 0) return [];
  return [
    {
      kind: 'noOutlet',
      title: `${loose.length === 1 ? `${nameOf(loose[0]!.track)} reaches` : `${formatNumber(loose.length)} laterals reach`} no mainline or tank`,
      detail: `Sap from ${tapsText(sumOf(loose, ({ taps }) => taps))} has nowhere to go. End each lateral within ${words.setting('joinFt')} of a mainline.`,
      place: {
        featureIds: idsOf(loose),
        spots: loose.map(({ track, footM }) => plane.toLatLon(pointAt(track, footM))),
      },
    },
  ];
};

const levelLaterals: LayoutCheck = ({ laterals }, words) => {
  const level = laterals.filter(({ track }) => !track.heights);
  if (level.length === 0) return [];
  return [
    {
      kind: 'noElevation',
      title: `${formatCount(level.length, 'lateral has', 'laterals have')} no elevation`,
      detail: `${words.length(sumOf(level, ({ track }) => track.lengthFt))} of tubing counts at its level length.`,
      place: { featureIds: idsOf(level), spots: [] },
    },
  ];
};

const unservedAreas: LayoutCheck = ({ shares }, words) =>
  shares
    .filter(({ reach }) => !reach)
    .map(({ stand, taps }) => ({
      kind: 'unserved',
      title: `No mainline serves ${featureName(stand!.area)}`,
      detail: `The list has laterals for its ${tapsText(taps)}, but no mainline runs within ${words.setting('serveFt')} of it. Draw one through it.`,
      place: { featureIds: [stand!.area.id], spots: [] },
    }));

const crossedAreas: LayoutCheck = ({ stands }) =>
  stands
    .filter(({ crossesItself }) => crossesItself)
    .map(({ area, taps }) => ({
      kind: 'crossedArea',
      title: `The outline of ${featureName(area)} crosses itself`,
      detail: `All the ground inside its loops counts once, for ${tapsText(taps)}. Move its corners if that is not the shape you meant.`,
      place: { featureIds: [area.id], spots: [] },
    }));

const loops: LayoutCheck = (network, words) =>
  network.loops.map(({ track, upper }) => ({
    kind: 'loop',
    title: `${nameOf(track)} closes a loop`,
    detail: `Sap has two ways down from here, and its taps are counted along one. If the lines should not meet, keep their ends more than ${words.setting('joinFt')} apart.`,
    place: { featureIds: [track.line.id], spots: [network.plane.toLatLon(upper.joint.point)] },
  }));

const duplicates: LayoutCheck = (network) =>
  network.duplicates.map(({ copy, kept }) => ({
    kind: 'duplicate',
    title: `${nameOf(copy)} duplicates ${nameOf(kept)}`,
    detail: `They follow the same route, so only ${nameOf(kept)} is counted. Delete one${kept.line.lineKind === 'mainline' ? ', and mark the other wet/dry if you do run two pipes' : ''}.`,
    place: { featureIds: [copy.line.id, kept.line.id], spots: [] },
  }));

const noTaps: LayoutCheck = ({ taps, mainlines }) =>
  taps > 0 || mainlines.length === 0
    ? []
    : [
        {
          kind: 'noTaps',
          title: 'No taps yet',
          detail:
            'Draw an area around the trees, or type a tap count on each mainline, to list laterals, drops and spouts.',
          place: { featureIds: idsOf(mainlines), spots: [] },
        },
      ];

const equipmentSizes: LayoutCheck = ({ outlets, settings }, words) =>
  outlets
    .filter(({ servedTaps }) => servedTaps > 0)
    .flatMap(({ pin, servedTaps, paired }): Finding[] => {
      const place = { featureIds: [pin.id], spots: [] };
      const tank: Finding = {
        kind: 'tank',
        title: `${featureName(pin)} needs ${words.volume(tankGallonsNeeded(servedTaps, settings))} of storage`,
        detail: `${tapsText(servedTaps)} at ${words.setting('tankGalPerTap')} each.`,
        place,
      };
      if (pin.type === 'tank') return [tank];
      const pump: Finding = {
        kind: 'pump',
        title: `${featureName(pin)} needs a ${formatNumber(pumpCfmNeeded(servedTaps, settings), 1)} CFM pump`,
        detail: `${tapsText(servedTaps)} at ${words.setting('cfmPer100Taps')} per 100, measured at your working vacuum.`,
        place,
      };
      return paired
        ? [pump]
        : [pump, { ...tank, detail: `${tank.detail} Add a tank pin beside it to put a tank on the list.` }];
    });

export const LAYOUT_CHECKS = [
  deadEnds,
  looseLaterals,
  unservedAreas,
  loops,
  duplicates,
  crossedAreas,
  levelLaterals,
  noTaps,
  equipmentSizes,
];
