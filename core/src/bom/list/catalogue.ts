import { diameterName } from '../../maps/names';
import { formatCount, formatNumber } from '../../units/format';
import { lateralFtPerTap, NARROW_LATERAL_IN, tapsPerLateral, type SettingKey } from '../settings';
import { tapsText, type Wording } from '../wording';

export const GROUP_NAMES = {
  mainline: 'Mainline and wire',
  fittings: 'Mainline fittings',
  taps: 'Laterals and taps',
  other: 'Your own items',
  equipment: 'Equipment',
};
export type ItemGroup = keyof typeof GROUP_NAMES;

/** The map's numbers behind an item, added up over everything that calls for it. */
export const NO_BASIS = {
  amount: 0,
  /** Pipes hung: a wet/dry line is two. */
  pipes: 0,
  feet: 0,
  levelFeet: 0,
  dryFeet: 0,
  taps: 0,
  estimatedTaps: 0,
  laterals: 0,
  drawnLaterals: 0,
  places: 0,
};
export type Basis = typeof NO_BASIS;

export interface ItemRule {
  group: ItemGroup;
  name(words: Wording, ...sizes: number[]): string;
  /** Sold by length; anything else is counted. */
  byLength?: true;
  pack?: { name: string; size(size: number): number };
  allowancePct?: SettingKey;
  rule(basis: Basis, words: Wording, size: number): string;
}

const named = (name: string) => () => name;
const sized =
  (name: string) =>
  (_: Wording, ...sizes: number[]) =>
    `${name}, ${sizes.map((size) => (size > 0 ? diameterName(size) : 'mainline to be drawn')).join(' to ')}`;
const packOf = (name: string, size: number) => ({ name, size: () => size });
const TUBING_ROLL = { name: 'roll', size: (size: number) => (size === NARROW_LATERAL_IN ? 800 : 500) };

const pipes = ({ pipes }: Basis) => formatCount(pipes, 'line');
const sentences = (...parts: (string | false)[]) => parts.filter(Boolean).join(' ');
const perLine = (key: SettingKey, where: string) => (basis: Basis, words: Wording) =>
  `${words.setting(key)} ${where} each line × ${pipes(basis)}.`;
const onePer =
  (what: string, plural?: string) =>
  ({ amount }: Basis) =>
    `1 for each ${what} × ${formatCount(amount, what, plural)}.`;
const levelNote = ({ levelFeet }: Basis, words: Wording) =>
  levelFeet > 0 && `${words.length(levelFeet)} has no elevation and counts at its level length.`;
const equipment = (name: string, perWhat: string): ItemRule => ({
  group: 'equipment',
  name: named(name),
  rule: onePer(perWhat),
});

function lateralCount(
  { laterals, drawnLaterals, estimatedTaps }: Basis,
  words: Wording,
  size: number,
): string {
  const each = tapsPerLateral(size, words.settings);
  const sources = [
    estimatedTaps > 0 &&
      `${formatNumber(laterals - drawnLaterals)} estimated (${tapsText(estimatedTaps)} at ${each} to a lateral)`,
    drawnLaterals > 0 && `${formatNumber(drawnLaterals)} drawn`,
  ];
  return sources.filter(Boolean).join(' and ');
}

/** Everything that a map can call for, in the order of the list. */
const RULES = {
  pipe: {
    group: 'mainline',
    name: sized('Mainline pipe'),
    byLength: true,
    pack: { name: 'roll', size: (size) => (size <= 1 ? 500 : size <= 1.5 ? 300 : 200) },
    allowancePct: 'pipeAllowancePct',
    rule: (basis, words) =>
      sentences(
        `${words.length(basis.amount)} along the slope in ${pipes(basis)}, plus ${words.setting('pipeAllowancePct')}.`,
        basis.dryFeet > 0 && `Wet/dry lines count twice, which adds ${words.length(basis.dryFeet)}.`,
        levelNote(basis, words),
      ),
  },
  wire: {
    group: 'mainline',
    name: named('Support wire, 12.5 gauge'),
    byLength: true,
    pack: packOf('coil', 2000),
    allowancePct: 'wireAllowancePct',
    rule: (basis, words) =>
      `${words.length(basis.amount)} of mainline, plus ${words.setting('wireAllowancePct')}, plus ${words.setting('wirePerEndFt')} at each of ${formatNumber(2 * basis.pipes)} ends.`,
  },
  wireTie: {
    group: 'mainline',
    name: named('Wire ties'),
    pack: packOf('bag', 1000),
    rule: ({ feet }, words) =>
      `1 every ${words.setting('wireTieSpacingIn')} along ${words.length(feet)} of mainline.`,
  },
  sideTieWire: {
    group: 'mainline',
    name: named('Side-tie wire'),
    byLength: true,
    pack: packOf('coil', 1000),
    rule: ({ places }, words) =>
      `${formatCount(places, 'side tie')} × ${words.setting('sideTieWireFt')}: 1 every ${words.setting('sideTieSpacingFt')}, rounded up on each line.`,
  },
  post: {
    group: 'mainline',
    name: named('Posts'),
    rule: ({ feet }, words) =>
      `1 every ${words.setting('postSpacingFt')} along ${words.length(feet)}, rounded up on each line.`,
  },
  anchor: { group: 'mainline', name: named('End anchors'), rule: perLine('anchorsPerLine', 'for') },
  grip: { group: 'mainline', name: named('Wire grips'), rule: perLine('gripsPerLine', 'for') },
  tensioner: {
    group: 'mainline',
    name: named('Tensioners'),
    rule: (basis, words) =>
      `1 for every started ${words.setting('tensionerSpacingFt')} on each of ${pipes(basis)}.`,
  },
  coupler: {
    group: 'fittings',
    name: sized('Couplers'),
    rule: ({ amount, places }) =>
      sentences(
        amount > places &&
          `${formatNumber(amount - places)} between rolls: each line takes one fewer than its rolls.`,
        places > 0 && `${formatNumber(places)} where two lines meet end to end.`,
      ),
  },
  wye: {
    group: 'fittings',
    name: sized('Y fittings'),
    rule: ({ places }) =>
      `The pipes that meet, less 2, at ${formatCount(places, 'junction')}, in the largest size there. A line that runs through is two pipes.`,
  },
  reducer: {
    group: 'fittings',
    name: sized('Reducers'),
    rule: ({ amount }) => `1 for each smaller pipe at a junction × ${formatCount(amount, 'pipe')}.`,
  },
  valve: { group: 'fittings', name: sized('Valves'), rule: perLine('valvesPerLine', 'at the lower end of') },
  plug: { group: 'fittings', name: sized('End plugs'), rule: onePer('free upper end') },
  gauge: {
    group: 'fittings',
    name: named('Vacuum gauges'),
    rule: ({ pipes, places }, words) =>
      sentences(
        pipes > 0 &&
          `${words.setting('gaugesPerEnd')} for each free upper end × ${formatCount(pipes, 'end')}.`,
        places > 0 && `1 for each pump house × ${formatCount(places, 'pump house')}.`,
      ),
  },
  inlet: { group: 'fittings', name: sized('Inlet adapters'), rule: onePer('arriving line') },
  clamp: {
    group: 'fittings',
    name: sized('Clamps'),
    rule: ({ places }, words) =>
      `${words.setting('clampsPerBarb')} on each of ${formatCount(places, 'barb')} of this size. A Y has 3; a coupler, valve or reducer 2; a plug or inlet adapter 1.`,
  },
  lateral: {
    group: 'taps',
    name: sized('Lateral tubing'),
    byLength: true,
    pack: TUBING_ROLL,
    allowancePct: 'tubingAllowancePct',
    rule: (basis, words, size) => {
      const perTap = words.setting(
        size === NARROW_LATERAL_IN ? 'narrowLateralFtPerTap' : 'wideLateralFtPerTap',
      );
      const estimatedFt = basis.estimatedTaps * lateralFtPerTap(size, words.settings);
      const sources = [
        estimatedFt > 0 && `${tapsText(basis.estimatedTaps)} × ${perTap}`,
        basis.drawnLaterals > 0 &&
          `${words.length(basis.feet)} in ${formatCount(basis.drawnLaterals, 'drawn lateral')}`,
      ];
      return sentences(
        `${sources.filter(Boolean).join(' and ')}, plus ${words.setting('tubingAllowancePct')}.`,
        levelNote(basis, words),
      );
    },
  },
  drop: {
    group: 'taps',
    name: sized('Drop tubing'),
    byLength: true,
    pack: TUBING_ROLL,
    allowancePct: 'tubingAllowancePct',
    rule: ({ taps, places }, words) =>
      sentences(
        `${formatCount(places, 'drop')} × ${words.setting('dropIn')}, plus ${words.setting('tubingAllowancePct')}.`,
        places < taps && `That renews ${words.setting('yearlyDropsPct')} of ${tapsText(taps)}.`,
      ),
  },
  spout: {
    group: 'taps',
    name: sized('Spouts'),
    pack: packOf('bag', 100),
    allowancePct: 'spareSpoutsPct',
    rule: ({ amount }, words) =>
      `1 for each of ${tapsText(amount)}, plus ${words.setting('spareSpoutsPct')} spare.`,
  },
  tee: {
    group: 'taps',
    name: sized('Tees'),
    rule: ({ taps, laterals, places }) =>
      sentences(
        `${tapsText(taps)} less ${formatCount(laterals, 'lateral')}: the last tap on each takes an end fitting.`,
        places > 0 && `${formatNumber(places)} more where laterals branch.`,
      ),
  },
  saddle: {
    group: 'taps',
    name: sized('Saddles'),
    rule: ({ amount }) => `1 for each of ${formatCount(amount, 'lateral')} entering this size of mainline.`,
  },
  hook: {
    group: 'taps',
    name: sized('Hook connectors'),
    rule: (basis, words, size) =>
      `${words.setting('hooksPerLateral')} for each lateral: ${lateralCount(basis, words, size)}.`,
  },
  endFitting: {
    group: 'taps',
    name: sized('End-of-line fittings'),
    rule: (basis, words, size) => `1 for each lateral: ${lateralCount(basis, words, size)}.`,
  },
  pump: {
    group: 'equipment',
    name: (_, cfm) => `Vacuum pump, ${cfm ? `${formatNumber(cfm)} CFM or more` : 'not sized yet'}`,
    rule: ({ taps }, words) =>
      taps > 0
        ? `${words.setting('cfmPer100Taps')} for every 100 of ${tapsText(taps)}, rounded up.`
        : '1 for each pump house. No taps reach it yet.',
  },
  releaser: equipment('Releaser', 'pump house'),
  moistureTrap: equipment('Moisture trap', 'pump house'),
  checkValve: equipment('Check valve', 'pump house'),
  tank: {
    group: 'equipment',
    name: (words, gallons) => `Tank, ${gallons ? `${words.volume(gallons)} or more` : 'not sized yet'}`,
    rule: ({ taps }, words) =>
      taps > 0
        ? `${words.setting('tankGalPerTap')} for each of ${tapsText(taps)}.`
        : '1 for each tank pin. No taps reach it yet.',
  },
  tankValve: equipment('Tank outlet valve', 'tank'),
  vacuumSensor: {
    ...equipment('Vacuum sensor', 'sensor'),
    rule: ({ amount }) => `1 for each of ${formatCount(amount, 'sensor pin')} away from a tank.`,
  },
  sensorSaddle: { ...equipment('', 'vacuum sensor'), name: sized('Sensor saddle') },
  sensorShutOff: equipment('Sensor shut-off', 'vacuum sensor'),
  sensorTubing: {
    group: 'equipment',
    name: named('Sensor tubing, 5/16 in'),
    byLength: true,
    pack: packOf('length', 6),
    rule: ({ places }, words) =>
      `${words.setting('sensorTubingFt')} × ${formatCount(places, 'vacuum sensor')}.`,
  },
  levelSensor: {
    ...equipment('Tank level sensor', 'sensor'),
    rule: ({ amount }) => `1 for each of ${formatCount(amount, 'sensor pin')} at a tank.`,
  },
  sensorBracket: equipment('Level sensor bracket', 'level sensor'),
  node: equipment('Node', 'node pin'),
  treeMount: equipment('Node tree mount', 'node'),
  battery: equipment('Node battery', 'node'),
  gateway: equipment('Gateway', 'gateway pin'),
  antennaMount: equipment('Antenna mount', 'gateway'),
  powerSupply: equipment('Gateway power supply', 'gateway'),
} satisfies Record<string, ItemRule>;

export type ItemKind = keyof typeof RULES;
export const CATALOGUE: Record<ItemKind, ItemRule> = RULES;

/** A kind of item in one size: `['reducer', 1.25, 1]`. */
export type ItemSpec = readonly [kind: ItemKind, ...sizes: number[]];

/** What a price, pack size or amount on hand is filed under: `reducer-1_25-1`. */
export const itemKey = ([kind, ...sizes]: ItemSpec): string =>
  [kind, ...sizes.map((size) => String(Math.round(size * 1e4) / 1e4).replace('.', '_'))].join('-');
