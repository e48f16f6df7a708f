import type { BarrelGrade, BarrelStatus } from '@sugarhouse/core/records/barrel';
import { SYRUP_INKS } from '../calculators/inks';
import { colors, type Tone } from '../theme/tokens';

/** Each class's own syrup color. The grade is always written beside it. */
export const GRADE_COLORS: Record<BarrelGrade, string> = {
  golden: SYRUP_INKS.golden.ground,
  amber: SYRUP_INKS.amber.ground,
  dark: SYRUP_INKS.dark.ground,
  veryDark: SYRUP_INKS.veryDark.ground,
  processing: colors.placeholder,
};

export const STATUS_TONES: Record<BarrelStatus, Tone> = {
  packed: 'info',
  stored: 'neutral',
  shipped: 'success',
};
