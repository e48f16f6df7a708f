import { compareNumbers, roundTo, roundUp, sumOf } from '../../arithmetic';
import type { BomCustomItem } from '../../records/bom';
import type { UnitSystem } from '../../units/measures';
import type { Network } from '../network/network';
import { wordingFor, type Wording } from '../wording';
import { CATALOGUE, GROUP_NAMES, itemKey, type ItemGroup, type ItemKind, type ItemSpec } from './catalogue';
import { tallyMainlines } from './mainlineItems';
import { tallyPins } from './pinItems';
import { Tally, type Part, type TallyRow } from './tally';
import { tallyReorder, tallyTaps, tapGroups } from './tapItems';

/** The producer's side of an order. The maps are by item key. */
export interface Purchasing {
  packSizes: ReadonlyMap<string, number>;
  pricesCents: ReadonlyMap<string, number>;
  onHand: ReadonlyMap<string, number>;
  customItems: readonly BomCustomItem[];
}

export const NO_PURCHASING: Purchasing = {
  packSizes: new Map(),
  pricesCents: new Map(),
  onHand: new Map(),
  customItems: [],
};

/** One row of the list. Amounts are feet when `byLength`, and counts otherwise. */
export interface Item {
  key: string;
  kind: ItemKind | 'custom';
  sizes: number[];
  group: ItemGroup;
  name: string;
  byLength: boolean;
  /** What the map calls for. */
  amount: number;
  allowance: number;
  /** The amount and its allowance. */
  needed: number;
  onHand: number;
  pack: { name: string; size: number; standardSize: number };
  /** Whole packs to buy. */
  packs: number;
  priceCents: number | null;
  /** Null while there is something to buy and no price for it. */
  costCents: number | null;
  rule: string;
  parts: Part[];
}

export interface Subtotal {
  cents: number;
  priced: number;
  /** Items to buy that have no price. While there are any, the sum is incomplete. */
  unpriced: number;
}

export interface Materials {
  /** `build` is all that the planned lines need; `reorder` is one year's spouts and drops. */
  purpose: 'build' | 'reorder';
  system: UnitSystem;
  items: Item[];
  /** The taps that this list buys for, and the ground that they stand on. */
  taps: number;
  acres: number;
  /** Taps on existing lines, which a build leaves out. */
  existingTaps: number;
  tubing: Subtotal;
  equipment: Subtotal;
  total: Subtotal;
  /** Tubing alone, so that one woods compares with another. */
  centsPerTap: number | null;
  centsPerAcre: number | null;
}

const standardPackSize = ([kind, size = 0]: ItemSpec) => CATALOGUE[kind].pack?.size(size) ?? 1;
const packSize = (spec: ItemSpec, { packSizes }: Purchasing) =>
  packSizes.get(itemKey(spec)) ?? standardPackSize(spec);

type Need = Omit<Item, 'onHand' | 'pack' | 'packs' | 'priceCents' | 'costCents'> & {
  pack: Omit<Item['pack'], 'size'>;
};

/** Meets a need in whole packs. */
export function withPurchase(need: Need, size: number, onHand: number, priceCents: number | null): Item {
  const packs = roundUp((need.needed - onHand) / size);
  const costCents = priceCents === null && packs > 0 ? null : packs * (priceCents ?? 0);
  return { ...need, pack: { ...need.pack, size }, onHand, packs, priceCents, costCents };
}

function toItem({ key, spec, basis, parts }: TallyRow, purchasing: Purchasing, words: Wording): Item {
  const [kind, ...sizes] = spec;
  const { group, byLength = false, allowancePct, pack, name, rule } = CATALOGUE[kind];
  const whole = (value: number) => (byLength ? roundTo(value, 3) : roundUp(value));
  const amount = whole(basis.amount);
  const wireEndsFt = kind === 'wire' ? 2 * basis.pipes * words.settings.wirePerEndFt : 0;
  const allowance = whole((amount * (allowancePct ? words.settings[allowancePct] : 0)) / 100 + wireEndsFt);
  const needed = whole(amount + allowance);
  const need = {
    key,
    kind,
    sizes,
    group,
    name: name(words, ...sizes),
    byLength,
    amount,
    allowance,
    needed,
    pack: { name: pack?.name ?? 'bag', standardSize: standardPackSize(spec) },
    rule: rule(basis, words, sizes[0] ?? 0),
    parts,
  };
  const { onHand, pricesCents } = purchasing;
  return withPurchase(need, packSize(spec, purchasing), onHand.get(key) ?? 0, pricesCents.get(key) ?? null);
}

const fromCustom = ({ id, name, quantity, priceCents, equipment }: BomCustomItem): Item => ({
  key: id,
  kind: 'custom',
  sizes: [],
  group: equipment ? 'equipment' : 'other',
  name,
  byLength: false,
  amount: quantity,
  allowance: 0,
  needed: quantity,
  onHand: 0,
  pack: { name: 'bag', size: 1, standardSize: 1 },
  packs: quantity,
  priceCents,
  costCents: priceCents === null ? null : quantity * priceCents,
  rule: 'Added by you.',
  parts: [],
});

const ORDER = [...Object.keys(CATALOGUE), 'custom'];
const rank = ({ group, kind, sizes }: Item) => [
  Object.keys(GROUP_NAMES).indexOf(group),
  ORDER.indexOf(kind),
  ...sizes,
];

const subtotal = (items: Item[]): Subtotal => ({
  cents: sumOf(items, ({ costCents }) => costCents ?? 0),
  priced: items.filter(({ priceCents }) => priceCents !== null).length,
  unpriced: items.filter(({ costCents }) => costCents === null).length,
});

/** What to buy for a network, in whole packs and at the producer's prices. */
export function listMaterials(
  network: Network,
  purchasing: Purchasing = NO_PURCHASING,
  system: UnitSystem = 'us',
  purpose: Materials['purpose'] = 'build',
): Materials {
  const tally = new Tally();
  const groups = tapGroups(network).filter(({ planned }) => planned || purpose === 'reorder');
  if (purpose === 'reorder') tallyReorder(tally, groups, network);
  else {
    tallyMainlines(tally, network, (spec) => packSize(spec, purchasing));
    tallyTaps(tally, groups, network);
    tallyPins(tally, network);
  }
  const words = wordingFor(network.settings, system);
  const items = [
    ...tally.rows().map((row) => toItem(row, purchasing, words)),
    ...(purpose === 'build' ? purchasing.customItems.map(fromCustom) : []),
  ].sort((one, other) => compareNumbers(rank(one), rank(other)) || one.name.localeCompare(other.name));

  const taps = sumOf(groups, (group) => group.taps);
  const acres =
    taps > 0 ? roundTo((sumOf(network.stands, (stand) => stand.acres) * taps) / network.taps, 2) : 0;
  const tubing = subtotal(items.filter(({ group }) => group !== 'equipment'));
  const costPer = (divisor: number) => (divisor > 0 && tubing.priced > 0 ? tubing.cents / divisor : null);
  return {
    purpose,
    system,
    items,
    taps,
    acres,
    existingTaps: network.taps - taps,
    tubing,
    equipment: subtotal(items.filter(({ group }) => group === 'equipment')),
    total: subtotal(items),
    centsPerTap: costPer(taps),
    centsPerAcre: costPer(acres),
  };
}
