import { groupBy, sumOf } from '../../arithmetic';
import type { Feature } from '../../maps/document';
import { diameterName, featureName, PIN_TYPE_NAMES, STATUS_NAMES } from '../../maps/names';
import type { UnitSystem } from '../../units/measures';
import { tapsCarried, type Network } from '../network/network';
import type { Place } from '../place';
import { compareNames, tapsText, wordingFor } from '../wording';
import { GROUP_NAMES } from './catalogue';
import { amountText } from './itemText';
import type { Item, Materials } from './materials';
import type { Part } from './tally';

export interface ItemSection {
  title: string;
  items: Item[];
}

export const byItem = ({ items }: Materials): ItemSection[] =>
  [...groupBy(items, ({ group }) => group)].map(([group, its]) => ({
    title: GROUP_NAMES[group],
    items: its,
  }));

/** One line's or pin's part of an item, before allowances and rounding up to packs. */
export interface ItemShare {
  item: Item;
  feature: Feature;
  amount: number;
  parts: Part[];
}

export const sharesOf = (item: Item): ItemShare[] =>
  [...groupBy(item.parts, ({ source }) => source.under ?? source.feature)].map(([feature, parts]) => ({
    item,
    feature,
    amount: sumOf(parts, ({ amount }) => amount),
    parts,
  }));

export const shareText = ({ item, amount }: ItemShare, system: UnitSystem): string =>
  amountText(item, amount, system);

export interface LineSection {
  feature: Feature;
  title: string;
  summary: string;
  shares: ItemShare[];
}

const KIND_ORDER = ['line', 'area', 'pin'];

/** The list split by mainline, with its laterals, and then by pin: what to carry to each. */
export function byLine(materials: Materials, network: Network): LineSection[] {
  const words = wordingFor(network.settings, materials.system);
  const mainlines = new Map(network.mainlines.map((mainline) => [mainline.track.line.id, mainline]));
  const summarise = (feature: Feature): string => {
    if (feature.kind === 'pin') return PIN_TYPE_NAMES[feature.type];
    if (feature.kind === 'area') return 'Taps with no mainline yet';
    const mainline = mainlines.get(feature.id);
    if (!mainline) return 'Lateral joined to no mainline';
    const { track, reaches } = mainline;
    const outlet = reaches[0]!.terminus.outlet;
    return [
      ...(feature.status === 'existing' ? [STATUS_NAMES.existing] : []),
      `${diameterName(feature.diameterIn)}${feature.wetDry ? ' wet/dry' : ''}`,
      `${words.length(track.lengthFt)}${track.heights ? '' : ' level, no elevation'}`,
      `carries ${tapsText(tapsCarried(mainline))}${outlet ? ` to ${featureName(outlet.pin)}` : ''}`,
    ].join(' · ');
  };
  return [...groupBy(materials.items.flatMap(sharesOf), ({ feature }) => feature)]
    .map(([feature, shares]) => ({
      feature,
      title: featureName(feature),
      summary: summarise(feature),
      shares,
    }))
    .sort(
      (one, other) =>
        KIND_ORDER.indexOf(one.feature.kind) - KIND_ORDER.indexOf(other.feature.kind) ||
        compareNames(one.title, other.title),
    );
}

export function placeOf(parts: readonly Part[], { plane }: Network): Place {
  const spots = new Set(parts.flatMap(({ source }) => (source.spot ? [source.spot] : [])));
  return {
    featureIds: [...new Set(parts.map(({ source }) => source.feature.id))],
    spots: [...spots].map(plane.toLatLon),
  };
}

/** The next item from the map that still needs a price, going round to the top of the list. */
export function nextUnpriced({ items }: Materials, after: Item): Item | undefined {
  const at = items.indexOf(after);
  return [...items.slice(at + 1), ...items.slice(0, at)].find(
    ({ kind, costCents }) => kind !== 'custom' && costCents === null,
  );
}
