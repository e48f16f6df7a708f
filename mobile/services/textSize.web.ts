import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

/** The browser's text size setting, which styles in pixels would otherwise ignore. */
export const TEXT_SCALE = Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);

export function sized(style: StyleProp<TextStyle>, maxScale: number): StyleProp<TextStyle> {
  const scale = Math.min(TEXT_SCALE, maxScale);
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
