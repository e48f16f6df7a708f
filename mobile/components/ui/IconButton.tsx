import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { cardShadow, colors, TOUCH_TARGET, type Icon } from '@/constants/theme';
import { Touchable } from './Touchable';

interface Props {
  icon: Icon;
  /** Read aloud; never shown. */
  label: string;
  onPress: () => void;
  look?: 'card' | 'primary' | 'quiet';
  color?: string;
  disabled?: boolean;
}

export function IconButton({
  icon: Glyph,
  label,
  onPress,
  look = 'card',
  color,
  disabled,
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={[styles.circle, styles[look]]}>
      <Glyph size={22} color={color ?? (look === 'primary' ? colors.onPrimary : colors.ink)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: { backgroundColor: colors.card, ...cardShadow },
  primary: { backgroundColor: colors.primary, ...cardShadow },
  quiet: {},
});
