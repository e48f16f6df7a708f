import { useAppState } from '@sugarhouse/client/state/hooks';
import { useIsReadOnly } from '@sugarhouse/client/store/hooks';
import { useSyncSummary } from '@sugarhouse/client/sync/useSyncSummary';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cardShadow, colors, space, tones, TOUCH_TARGET } from '@/constants/theme';
import { useNav } from '@/navigation/hooks';

const ICONS = { warning: CloudUpload, danger: CircleAlert, primary: CloudCheck, neutral: Cloud };

/** The pending count, for a header. It opens the Sync screen. Guests and read-only screens show none. */
export function SyncBadge(): ReactElement | null {
  const navigation = useNav();
  const isSignedIn = useAppState(({ session }) => session.current !== null);
  const isReadOnly = useIsReadOnly();
  const { spoken, tone, count } = useSyncSummary();
  const Glyph = ICONS[tone];
  if (!isSignedIn || isReadOnly) return null;
  const { text, ground } = tones[tone];
  return (
    <Touchable
      aria-label={`Sync: ${spoken}`}
      onPress={() => navigation.navigate('Sync')}
      style={[styles.badge, count !== undefined && { backgroundColor: ground }]}
    >
      <Glyph size={22} color={text} />
      {count !== undefined && (
        <Text variant="strong" color={text} testID="pending-count">
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.card,
    ...cardShadow,
  },
});
