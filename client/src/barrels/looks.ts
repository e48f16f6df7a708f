import type { BarrelGrade, BarrelStatus } from '@sugarhouse/core/records/barrel';
import { colors, type Tone } from '../theme/tokens';

/** Each class's own syrup color. The grade is always written beside it. */
export const GRADE_COLORS: Record<BarrelGrade, string> = {
  golden: '#F0BE4B',
  amber: '#C96F14',
  dark: '#8C3F10',
  veryDark: '#4A2009',
  processing: colors.placeholder,
};

export const STATUS_TONES: Record<BarrelStatus, Tone> = {
  packed: 'info',
  stored: 'neutral',
  shipped: 'success',
};
