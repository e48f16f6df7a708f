import { useUnits } from '@sugarhouse/client/state/hooks';
import type { Moment } from '@sugarhouse/core/monitoring/moment';
import type { UtcOffset } from '@sugarhouse/core/monitoring/time';
import { formatInstant } from '@sugarhouse/core/monitoring/wording';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, radii, space, type Icon } from '@/constants/theme';
import { MOMENT_LOOKS } from './looks';

interface ListProps {
  moments: readonly Moment[];
  utcOffsetAt: UtcOffset;
  onChoose: (moment: Moment) => void;
}

export function MomentList({ moments, utcOffsetAt, onChoose }: ListProps): ReactNode {
  if (moments.length === 0)
    return <Text variant="caption">Nothing stands out in this season’s readings yet.</Text>;
  return moments.map((moment) => (
    <Row
      key={moment.id}
      {...MOMENT_LOOKS[moment.topic]}
      title={moment.title}
      subtitle={formatInstant(moment.at, utcOffsetAt)}
      onPress={() => onChoose(moment)}
    />
  ));
}

interface NoteProps {
  icon: Icon;
  title: string;
  text: string;
  next?: { label: string; onPress: () => void };
  onClose: () => void;
}

/** What to notice, over the view that shows it. */
export function GuideNote({ icon: Glyph, title, text, next, onClose }: NoteProps): ReactElement {
  return (
    <View style={styles.note} testID="guide-note">
      <View style={styles.top}>
        <Glyph size={20} color={colors.accent} />
        <Text variant="strong" color={colors.onPrimary} style={styles.title}>
          {title}
        </Text>
        {next && <IconButton icon={ArrowRight} look="quiet" color={colors.accent} {...next} />}
        <IconButton
          icon={X}
          look="quiet"
          color={colors.onPrimaryMuted}
          label="Close this note"
          onPress={onClose}
        />
      </View>
      <Text variant="caption" color={colors.onPrimary} aria-live="polite" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

interface MomentProps extends Omit<ListProps, 'utcOffsetAt'> {
  moment: Moment;
  /** Replaces the moment's own. */
  title?: string;
  onClose: () => void;
}

export function MomentNote({ moment, moments, title, onChoose, onClose }: MomentProps): ReactElement {
  const system = useUnits();
  const next = moments[moments.findIndex(({ id }) => id === moment.id) + 1];
  return (
    <GuideNote
      icon={MOMENT_LOOKS[moment.topic].icon}
      title={title ?? moment.title}
      text={moment.explain(system)}
      next={next && { label: `Next: ${next.title}`, onPress: () => onChoose(next) }}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  note: {
    paddingLeft: space.lg,
    paddingBottom: space.md,
    borderRadius: radii.row,
    backgroundColor: colors.overlay,
  },
  top: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: space.sm },
  words: { marginTop: -space.xs, paddingRight: space.lg },
});
