import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space, tones } from '@/constants/theme';
import { changeOverlays, type ToastContent } from './overlays';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BRIEF_MS = 3000;
const LONG_MS = 8000;

const dismiss = (): void => changeOverlays({ toast: null });

export function Toast({ toast }: { toast: ToastContent }): ReactElement {
  const { message, tone, action } = toast;
  const isError = tone === 'error';
  const Glyph = isError ? CircleAlert : CircleCheck;
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, toast.action || toast.tone === 'error' ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // Taps pass through to the header below.
  return (
    <View
      role={isError ? 'alert' : 'status'}
      testID="toast"
      style={[styles.toast, { top: top + space.sm }, isError && styles.error]}
    >
      <View style={styles.words}>
        <Glyph size={20} color={isError ? colors.onPrimary : colors.accent} />
        <Text variant="strong" color={colors.onPrimary} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            dismiss();
            action.onPress();
          }}
        >
          <Text variant="strong" color={isError ? colors.onPrimary : colors.accent}>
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
