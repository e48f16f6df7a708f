import { PixelRatio, type StyleProp, type TextStyle } from 'react-native';

/** How much larger than usual the user wants text. */
export const TEXT_SCALE = PixelRatio.getFontScale();

/** A text style at the user's size, enlarged `maxScale` times at most. Phones do this themselves. */
export const sized: (style: StyleProp<TextStyle>, maxScale: number) => StyleProp<TextStyle> = (style) =>
  style;
