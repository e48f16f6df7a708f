import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, MAX_TEXT_SCALE, typeStyles } from '@/constants/theme';
import { sized } from '@/services/textSize';

interface Props extends TextProps {
  variant?: keyof typeof typeStyles;
  /** Captions and labels are muted, and the rest ink, unless this is set. */
  color?: string;
  center?: boolean;
}

const HEADINGS = new Set(['title', 'heading', 'section']);
/** Text that is large already grows less, so that a figure or a word is not broken across lines. */
const MAX_SCALES: Partial<Record<keyof typeof typeStyles, number>> = {
  title: 1.3,
  heading: 1.5,
  section: 1.7,
  heroFigure: 1.3,
  figure: 1.5,
};

/** How far the text below it may grow. For what cannot scroll: a pinned footer, a map's panels. */
export const TextLimit = createContext(MAX_TEXT_SCALE);

export function Text({
  variant = 'body',
  color,
  center,
  style,
  maxFontSizeMultiplier,
  ...props
}: Props): ReactElement {
  const usualColor = variant === 'caption' || variant === 'label' ? colors.muted : colors.ink;
  const maxScale = Math.min(useContext(TextLimit), maxFontSizeMultiplier ?? MAX_SCALES[variant] ?? Infinity);
  return (
    <NativeText
      role={HEADINGS.has(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={maxScale}
      style={sized(
        [typeStyles[variant], { color: color ?? usualColor }, center && { textAlign: 'center' }, style],
        maxScale,
      )}
      {...props}
    />
  );
}
