import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Icon, type Tone } from '@/constants/theme';

/** An icon on a tinted square. */
export function IconTile({
  icon: Glyph,
  tone = 'primary',
  size = 38,
}: {
  icon: Icon;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const { text, ground } = tones[tone];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor: ground,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Glyph size={size * 0.52} color={text} />
    </View>
  );
}
