import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardShadow, colors, IS_TEXT_LARGE, radii, space, type Icon, type Tone } from '@/constants/theme';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** Cuts a long title short, for a name that the next screen shows again. */
  titleLines?: number;
  subtitle?: string;
  icon?: Icon;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** A figure at the right. */
  value?: string;
  /** Under the value, such as a chip. Nothing that is tapped. */
  trailing?: ReactNode;
  /** Chips under the words, where the row has no room at its end. */
  chips?: ReactNode;
  /** A button of its own, beside the row. */
  action?: ReactNode;
  onPress?: () => void;
  /** In place of the arrow that says the row opens. */
  arrow?: Icon;
  /** With no card of its own, for rows inside a card or sheet. */
  flat?: boolean;
  testID?: string;
}

export function Row({
  title,
  titleLines,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  chips,
  action,
  onPress,
  arrow: Arrow = ChevronRight,
  flat,
  testID,
}: Props): ReactElement {
  const Body = onPress ? Touchable : View;
  const hasEnd = value !== undefined || Boolean(trailing);
  const end = hasEnd && (
    <View style={IS_TEXT_LARGE ? styles.under : styles.end}>
      {value !== undefined && (
        <Text variant="strong" style={!IS_TEXT_LARGE && styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </View>
  );
  return (
    <View style={[styles.row, !flat && styles.card]} testID={testID}>
      <Body accessible style={[styles.body, flat && styles.flatBody]} {...(onPress && { onPress })}>
        {leading ?? (icon && !IS_TEXT_LARGE && <IconTile icon={icon} tone={tone} />)}
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={titleLines}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          {chips && <View style={styles.under}>{chips}</View>}
          {IS_TEXT_LARGE && end}
        </View>
        {!IS_TEXT_LARGE && end}
        {onPress && !hasEnd && !action && <Arrow size={20} color={colors.muted} />}
      </Body>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { backgroundColor: colors.card, borderRadius: radii.row, paddingRight: space.xs, ...cardShadow },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: 14, paddingRight: 10 },
  flatBody: { paddingLeft: 0, paddingRight: 0, paddingTop: 6, paddingBottom: 6 },
  words: { flex: 1, gap: 2 },
  end: { alignItems: 'flex-end', gap: space.xs, maxWidth: '50%' },
  under: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  value: { textAlign: 'right' },
});
