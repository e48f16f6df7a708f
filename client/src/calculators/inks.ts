import type { ColorClass } from '@sugarhouse/core/calculators/colorClass';
import { colors, tones } from '../theme/tokens';

/** Each color class as a ground, with text that reads on it. */
export const SYRUP_INKS: Record<ColorClass, { ground: string; text: string }> = {
  golden: { ground: '#F2C75C', text: colors.ink },
  amber: { ground: '#DE9332', text: colors.ink },
  dark: { ground: '#964B12', text: colors.onPrimary },
  veryDark: { ground: '#4A2009', text: colors.onPrimary },
};

/** For the drawings of tanks, trees and tubing. */
export const INKS = {
  sap: tones.info.ground,
  sapEdge: tones.info.text,
  syrup: '#F6D795',
  bark: '#8A6A4A',
  ground: colors.tint,
};
