import { diameterName } from '../maps/names';
import { formatCount, formatMeasure } from '../units/format';
import { FEET, GALLONS, type UnitSystem } from '../units/measures';
import { SETTING_RULES, type SettingKey, type Settings } from './settings';

/** Puts a map's numbers into words, in the producer's units. */
export interface Wording {
  settings: Settings;
  length(feet: number): string;
  volume(gallons: number): string;
  setting(key: SettingKey): string;
}

export const formatSetting = (key: SettingKey, value: number, system: UnitSystem): string =>
  key === 'lateralSizeIn' ? diameterName(value) : formatMeasure(value, SETTING_RULES[key].measure, system);

export const wordingFor = (settings: Settings, system: UnitSystem): Wording => ({
  settings,
  length: (feet) => formatMeasure(feet, FEET, system),
  volume: (gallons) => formatMeasure(gallons, GALLONS, system, 0),
  setting: (key) => formatSetting(key, settings[key], system),
});

export const tapsText = (taps: number): string => formatCount(taps, 'tap');

/** Puts Line 9 before Line 10. */
export const compareNames = new Intl.Collator('en', { numeric: true }).compare;
