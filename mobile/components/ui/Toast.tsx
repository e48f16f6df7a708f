import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, space, tones } from '@/constants/theme';
import { dismissToast, type ToastContent } from './overlays';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Taps pass through all of it but its action. */
export function Toast({ toast, place }: { toast: ToastContent; place: ViewStyle }): ReactElement {
  const { message, tone, action } = toast;
  const isError = tone === 'error';
  const Glyph = isError ? CircleAlert : CircleCheck;
  return (
    <View
      role={isError ? 'alert' : 'status'}
      testID="toast"
      style={[styles.toast, place, isError && styles.error]}
    >
      <View style={styles.words}>
        <Glyph size={20} color={isError ? colors.onPrimary : colors.accent} />
        <Text variant="strong" color={colors.onPrimary} maxFontSizeMultiplier={1.4} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        >
          <Text
            variant="strong"
            maxFontSizeMultiplier={1.4}
            color={isError ? colors.onPrimary : colors.accent}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    maxWidth: 520,
    marginHorizontal: 'auto',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.row,
    backgroundColor: colors.overlay,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: tones.danger.text },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14, pointerEvents: 'none' },
  message: { flex: 1 },
  action: { justifyContent: 'center', paddingRight: space.lg, paddingLeft: space.sm },
});
