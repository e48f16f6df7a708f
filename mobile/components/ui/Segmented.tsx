import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardShadow, colors, IS_TEXT_LARGE, radii, space } from '@/constants/theme';
import { tapFeedback } from '@/services/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** Names the group for screen readers. Wrap it in a `Field` to show a label too. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `track` shares the width among two to four options; `pills` wrap, for filters and longer lists. */
  look?: 'track' | 'pills';
  disabled?: boolean;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  look = 'track',
  disabled,
}: Props<Value>): ReactElement {
  const isTrack = look === 'track';
  const chosenColor = isTrack ? colors.primary : colors.onPrimary;
  return (
    <View role="radiogroup" aria-label={label} style={isTrack ? styles.track : styles.pills}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => {
              tapFeedback();
              onChange(option.value);
            }}
            style={[
              styles.option,
              isTrack ? styles.segment : styles.pill,
              isChosen && (isTrack ? styles.thumb : styles.chosenPill),
            ]}
          >
            <Text variant="label" center color={isChosen ? chosenColor : colors.muted}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: IS_TEXT_LARGE ? 'wrap' : 'nowrap',
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, borderColor: 'transparent' },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm, borderRadius: 10 },
  thumb: { backgroundColor: colors.card, borderColor: colors.primary, ...cardShadow },
  pill: {
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    borderColor: colors.border,
  },
  chosenPill: { backgroundColor: colors.primary, borderColor: colors.primary },
});
