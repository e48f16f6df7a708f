import type { ComponentType } from 'react';
import type { TextStyle, ViewStyle } from 'react-native';
import { TEXT_SCALE } from '@/services/textSize';

export { colors, radii, space, tones, TOUCH_TARGET, type Tone } from '@sugarhouse/client/theme/tokens';

export const FONT_FILES = {
  DMSans: require('@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf'),
  DMSansSemiBold: require('@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf'),
  DMSansExtraBold: require('@expo-google-fonts/dm-sans/800ExtraBold/DMSans_800ExtraBold.ttf'),
  BarlowCondensedBold: require('@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf'),
};

const font = (
  fontFamily: keyof typeof FONT_FILES,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const typeStyles = {
  title: font('DMSansExtraBold', 30, 36, -0.5),
  heading: font('DMSansExtraBold', 20, 26, -0.3),
  section: font('DMSansExtraBold', 17, 22, -0.2),
  strong: font('DMSansSemiBold', 15, 20),
  body: font('DMSans', 15, 21),
  label: font('DMSansSemiBold', 13, 18),
  caption: font('DMSans', 13, 18),
  chip: font('DMSansSemiBold', 12, 16),
  heroFigure: font('BarlowCondensedBold', 44, 50),
  figure: font('BarlowCondensedBold', 26, 30),
} satisfies Record<string, TextStyle>;

export const MAX_TEXT_SCALE = 2;
/** For `TextLimit`, where room is short. */
export const CRAMPED_TEXT_SCALE = 1.3;
/** Past that size, what stands side by side is stacked, and rows give their icon's room to the words. */
export const IS_TEXT_LARGE = TEXT_SCALE > CRAMPED_TEXT_SCALE;

/** A width that must hold text, grown with it. */
export const textWidth = (usual: number): number => usual * Math.min(TEXT_SCALE, MAX_TEXT_SCALE);

export const cardShadow: ViewStyle = { boxShadow: '0 1px 8px rgba(15, 23, 42, 0.05)' };

/** Screens stay a phone's width on tablets and in desktop browsers. */
export const CONTENT_WIDTH = 680;

/** A Lucide icon, imported singly: `lucide-react-native/icons/droplet`. */
export type Icon = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;
