import { tones, type Tone } from '@sugarhouse/client/theme/tokens';
import type { CSSProperties } from 'react';

export const toneStyle = (tone: Tone): CSSProperties => ({
  color: tones[tone].text,
  background: tones[tone].ground,
});
