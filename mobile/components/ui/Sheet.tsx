import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, CONTENT_WIDTH, MAX_TEXT_SCALE, radii, space } from '@/constants/theme';
import { confirmDiscard } from '@/hooks/useLeaveGuard';
import { IconButton } from './IconButton';
import { OverlayHost } from './OverlayHost';
import { Text, TextLimit } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** Asks before closing would lose what was typed. */
  isDirty?: boolean;
  /** Pinned under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. Mount it to open it. */
export function Sheet({ title, onClose, isDirty, footer, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const close = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[styles.outside, { minHeight: top + 56 }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={close}
        />
        <View style={[styles.sheet, { paddingBottom: bottom + space.lg }]}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" look="quiet" onPress={close} />
          </View>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {/* It scrolls, whatever limit holds where it was opened. */}
            <TextLimit value={MAX_TEXT_SCALE}>{children}</TextLimit>
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <OverlayHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.gutter, paddingRight: space.sm },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.xs },
  footer: { gap: 10, paddingHorizontal: space.gutter, paddingTop: space.md },
});
