import type { Finding, Severity } from '@sugarhouse/core/bom/check/finding';
import { SETTING_RULES, type SettingKey } from '@sugarhouse/core/bom/settings';
import { formatSetting } from '@sugarhouse/core/bom/wording';
import { diameterName, featureName } from '@sugarhouse/core/maps/names';
import type { UnitSystem } from '@sugarhouse/core/units/measures';
import type { Tone } from '../theme/tokens';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  problem: 'danger',
  caution: 'warning',
  need: 'primary',
};

/** Asked before a finding's size is applied to an existing line. */
export const replaceQuestion = ({
  line,
  diameterIn,
}: NonNullable<Finding['resize']>): Record<'title' | 'message' | 'confirmLabel', string> => ({
  title: `Replace ${featureName(line)}?`,
  message: `It is an existing line. At ${diameterName(diameterIn)} it becomes a planned one, and goes on the list with its fittings and its own taps.`,
  confirmLabel: 'Replace it',
});

const BASES = {
  published: 'from published guidance or practice',
  assumed: 'an assumption: ask your dealer',
};

export function describeDefault(key: SettingKey, system: UnitSystem): string {
  const { standard, basis } = SETTING_RULES[key];
  return `The default is ${formatSetting(key, standard, system)}, ${BASES[basis]}.`;
}

export const RESETS = [
  {
    label: 'Reset all numbers',
    kinds: ['bomSetting'],
    message: 'Every number here goes back to its default. Prices stay.',
  },
  {
    label: 'Clear prices and pack sizes',
    kinds: ['bomPrice', 'bomPack'],
    message: 'They are removed from all your maps. Your own items keep their prices.',
  },
] as const;
