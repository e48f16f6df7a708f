import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** A small line above the title. */
  eyebrow?: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

export const HEADER_HEIGHT = 72;

export function ScreenHeader({
  title,
  eyebrow,
  actions,
  onBack,
}: HeaderProps & { onBack?: () => void }): ReactElement {
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton icon={ArrowLeft} label="Back" look="quiet" onPress={onBack} />}
      <View style={styles.words}>
        {eyebrow ? (
          <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {eyebrow}
          </Text>
        ) : null}
        <Text variant={onBack ? 'heading' : 'title'} numberOfLines={3} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  withBack: { minHeight: 64, paddingLeft: space.sm, gap: space.xs },
  words: { flex: 1 },
});
