import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typeStyles } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeStyles;
  /** Captions and labels are muted, and the rest ink, unless this is set. */
  color?: string;
  center?: boolean;
}

const HEADINGS = new Set(['title', 'heading', 'section']);

export function Text({ variant = 'body', color, center, style, ...props }: Props): ReactElement {
  const usualColor = variant === 'caption' || variant === 'label' ? colors.muted : colors.ink;
  return (
    <NativeText
      role={HEADINGS.has(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[typeStyles[variant], { color: color ?? usualColor }, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
