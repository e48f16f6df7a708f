import { CFM_PER_100_TAPS } from '../calculators/pumpRule';
import { ADVISED_GRADE_PCT } from '../maps/lineFigures';
import type { BomSetting } from '../records/bom';
import {
  COUNT,
  GALLONS,
  INCHES,
  METRES_PER_FOOT,
  PERCENT,
  unit,
  unitless,
  type Measure,
} from '../units/measures';

export const NARROW_LATERAL_IN = 3 / 16;
const WIDE_LATERAL_IN = 5 / 16;

/** Feet, with the decimals that a short length needs in metres. */
const SHORT_FEET: Measure = { us: unit('ft', 1), metric: unit('m', 2, METRES_PER_FOOT) };
const GALLONS_FINE: Measure = {
  us: { ...GALLONS.us, decimals: 2 },
  metric: { ...GALLONS.metric, decimals: 2 },
};

export interface SettingRule {
  label: string;
  measure: Measure;
  standard: number;
  min: number;
  max: number;
  /** Whether the default comes from a published source, or is unverified trade practice. */
  basis: 'published' | 'assumed';
}

const rule =
  (basis: SettingRule['basis']) =>
  (label: string, measure: Measure, standard: number, min: number, max: number): SettingRule => ({
    label,
    measure,
    standard,
    min,
    max,
    basis,
  });
const published = rule('published');
const assumed = rule('assumed');

const LATERALS = {
  lateralSizeIn: assumed(
    'Size of laterals not drawn',
    INCHES,
    WIDE_LATERAL_IN,
    NARROW_LATERAL_IN,
    WIDE_LATERAL_IN,
  ),
  tapsPerWideLateral: published('Taps per 5/16 lateral', COUNT, 5, 1, 50),
  wideLateralFtPerTap: assumed('5/16 lateral per tap', SHORT_FEET, 25, 1, 200),
  tapsPerNarrowLateral: published('Taps per 3/16 lateral', COUNT, 25, 1, 60),
  narrowLateralFtPerTap: published('3/16 lateral per tap', SHORT_FEET, 30, 1, 200),
  dropIn: assumed('Dropline length', INCHES, 36, 6, 120),
  yearlyDropsPct: published('Drops replaced each year', PERCENT, 100 / 3, 0, 100),
};

const ALLOWANCES = {
  pipeAllowancePct: assumed('Extra mainline pipe', PERCENT, 5, 0, 100),
  wireAllowancePct: assumed('Extra support wire', PERCENT, 5, 0, 100),
  wirePerEndFt: assumed('Extra wire at each end', SHORT_FEET, 10, 0, 100),
  tubingAllowancePct: assumed('Extra lateral and drop tubing', PERCENT, 10, 0, 100),
  spareSpoutsPct: assumed('Spare spouts', PERCENT, 5, 0, 100),
};

const SUPPORT = {
  wireTieSpacingIn: published('Wire tie spacing', INCHES, 18, 3, 120),
  sideTieSpacingFt: assumed('Side tie spacing', SHORT_FEET, 50, 5, 1000),
  sideTieWireFt: assumed('Wire per side tie', SHORT_FEET, 15, 0, 100),
  tensionerSpacingFt: assumed('Wire per tensioner', SHORT_FEET, 1500, 50, 10_000),
  postSpacingFt: assumed('Post spacing (0 for no posts)', SHORT_FEET, 0, 0, 1000),
  anchorsPerLine: assumed('End anchors per line', COUNT, 2, 0, 10),
  gripsPerLine: assumed('Wire grips per line', COUNT, 2, 0, 10),
};

const FITTINGS = {
  valvesPerLine: assumed('Valves per line', COUNT, 1, 0, 10),
  gaugesPerEnd: assumed('Gauges per upper end', COUNT, 1, 0, 10),
  clampsPerBarb: assumed('Clamps per pipe end on a fitting', COUNT, 1, 0, 4),
  hooksPerLateral: assumed('Hook connectors per lateral', COUNT, 1, 0, 4),
  sensorTubingFt: assumed('Tubing per vacuum sensor', SHORT_FEET, 6, 0, 100),
};

const DESIGN = {
  joinFt: assumed('Lines join within', SHORT_FEET, 15, 1, 100),
  serveFt: assumed('A mainline serves an area within', SHORT_FEET, 150, 10, 3000),
  minGradePct: published('Least mainline grade', PERCENT, 1, 0, 10),
  unknownGradePct: assumed('Grade for sizing a line with no elevation', PERCENT, ADVISED_GRADE_PCT, 0.5, 30),
  peakGalPerTapHour: assumed('Peak sap per tap in an hour', GALLONS_FINE, 0.2, 0.05, 1),
  cfmPer100Taps: published('Pump capacity per 100 taps', unitless('CFM', 2), CFM_PER_100_TAPS.low, 0.5, 3),
  tankGalPerTap: assumed('Tank storage per tap', GALLONS_FINE, 2, 0.5, 10),
};

export const SETTING_RULES = { ...LATERALS, ...ALLOWANCES, ...SUPPORT, ...FITTINGS, ...DESIGN };
export type SettingKey = keyof typeof SETTING_RULES;
export type Settings = Record<SettingKey, number>;

const keysOf = (rules: Partial<typeof SETTING_RULES>) => Object.keys(rules) as SettingKey[];

export const SETTING_GROUPS = [
  { title: 'Laterals and drops', keys: keysOf(LATERALS) },
  { title: 'Allowances', keys: keysOf(ALLOWANCES) },
  { title: 'Wire and support', keys: keysOf(SUPPORT) },
  { title: 'Fittings', keys: keysOf(FITTINGS) },
  { title: 'Reading the map and checking the design', keys: keysOf(DESIGN) },
];

/** The defaults under the producer's own numbers. One out of range, as another version might sync, is ignored. */
export function settingsFrom(own: readonly Pick<BomSetting, 'key' | 'value'>[]): Settings {
  const values = new Map(own.map(({ key, value }) => [key, value]));
  const entries = keysOf(SETTING_RULES).map((key) => {
    const { standard, min, max, measure } = SETTING_RULES[key];
    const value = values.get(key) ?? standard;
    const usable = value >= min && value <= max && (measure !== COUNT || Number.isInteger(value));
    return [key, usable ? value : standard];
  });
  return Object.fromEntries(entries) as Settings;
}

export const DEFAULT_SETTINGS = settingsFrom([]);

/** Lateral tubing and its fittings come in two sizes. */
export const lateralSize = (diameterIn: number): number =>
  diameterIn < 0.25 ? NARROW_LATERAL_IN : WIDE_LATERAL_IN;

export const tapsPerLateral = (diameterIn: number, settings: Settings): number =>
  lateralSize(diameterIn) === NARROW_LATERAL_IN ? settings.tapsPerNarrowLateral : settings.tapsPerWideLateral;

export const lateralFtPerTap = (diameterIn: number, settings: Settings): number =>
  lateralSize(diameterIn) === NARROW_LATERAL_IN
    ? settings.narrowLateralFtPerTap
    : settings.wideLateralFtPerTap;
