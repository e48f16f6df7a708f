import { useAppState } from '@sugarhouse/client/state/hooks';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, space, tones } from '@/constants/theme';
import { Text } from './Text';

/** Says that there is no signal. A slow call shows over the header's edge, so that nothing moves under a finger. */
export function ConnectionStrip(): ReactElement | null {
  const isOnline = useAppState(({ network }) => network.isOnline);
  const isSlow = useAppState(({ network }) => network.slowCalls > 0);
  if (!isOnline) {
    return (
      <View role="status" style={[styles.strip, { backgroundColor: colors.primaryDeep }]}>
        <CloudOff size={15} color={colors.onPrimary} />
        <Text variant="chip" color={colors.onPrimary} style={styles.message}>
          No signal. Your work is kept on this device.
        </Text>
      </View>
    );
  }
  if (!isSlow) return null;
  return (
    <View style={styles.anchor}>
      <View style={styles.floating}>
        <ActivityIndicator size={14} color={colors.onPrimary} aria-label="Waiting for the server" />
        <Text variant="chip" color={colors.onPrimary}>
          Waiting for the server…
        </Text>
      </View>
    </View>
  );
}

/** Says whose data a read-only screen shows. */
export function NoticeStrip({ message }: { message: string }): ReactElement {
  return (
    <View style={[styles.strip, { backgroundColor: tones.warning.ground }]}>
      <Eye size={15} color={tones.warning.text} />
      <Text variant="chip" color={tones.warning.text} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const pill = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  paddingHorizontal: space.md,
  paddingVertical: 6,
  borderRadius: radii.control,
} as const;

const styles = StyleSheet.create({
  strip: { ...pill, marginHorizontal: space.gutter, marginBottom: space.sm },
  message: { flex: 1 },
  anchor: { zIndex: 1, alignItems: 'center', pointerEvents: 'none' },
  floating: { ...pill, position: 'absolute', top: -14, backgroundColor: colors.overlay },
});
