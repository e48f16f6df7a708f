import type { Session } from '@sugarhouse/core/accounts/session';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radii, space } from '@/constants/theme';

const DISC = 56;

export function AccountIdentity({
  session,
  producerName,
}: {
  session: Session;
  producerName?: string;
}): ReactElement {
  const [initial = ''] = producerName || session.email;
  return (
    <View style={styles.card}>
      <View style={styles.disc} aria-hidden>
        <Text variant="figure" color={colors.overlay} maxFontSizeMultiplier={1.2}>
          {initial.toUpperCase()}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="heading" color={colors.onPrimary}>
          {producerName || 'Your account'}
        </Text>
        <Text color={colors.onPrimaryMuted}>{session.email}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  words: { flex: 1 },
});
