import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CRAMPED_TEXT_SCALE,
  IS_TEXT_LARGE,
  radii,
  space,
  tones,
  type Icon,
  type Tone,
} from '@/constants/theme';
import { Text, TextLimit } from './Text';
import { Touchable } from './Touchable';

const USUAL_ICONS: Partial<Record<Tone, Icon>> = {
  warning: CircleAlert,
  danger: CircleAlert,
  success: CircleCheck,
};

interface Props {
  message: string;
  tone?: Tone;
  icon?: Icon;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

/** A note, warning or error that stays in place. */
export function Banner({ message, tone = 'info', icon, action, testID }: Props): ReactElement {
  const { text, ground } = tones[tone];
  const Glyph = icon ?? USUAL_ICONS[tone] ?? Info;
  const isStacked = useContext(TextLimit) > CRAMPED_TEXT_SCALE && IS_TEXT_LARGE;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, isStacked && styles.stacked, { backgroundColor: ground }]}
      testID={testID}
    >
      <Glyph size={18} color={text} />
      <Text variant="label" color={text} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={[styles.action, isStacked ? styles.under : styles.beside]}>
          <Text variant="strong" center color={text} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 10,
    paddingHorizontal: space.md,
    borderRadius: radii.control,
  },
  stacked: { flexWrap: 'wrap' },
  message: { flex: 1, paddingVertical: 10 },
  action: { justifyContent: 'center' },
  beside: { maxWidth: '40%' },
  under: { width: '100%' },
  actionLabel: { textDecorationLine: 'underline' },
});
