import { CONDITION_TONES, conditionInk } from '@sugarhouse/client/monitoring/vacuumScene';
import type { LineStatus } from '@sugarhouse/core/monitoring/siteStatus';
import {
  CONDITION_NAMES,
  formatFreshness,
  formatLoss,
  formatReading,
} from '@sugarhouse/core/monitoring/wording';
import type { UnitSystem } from '@sugarhouse/core/units/measures';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';

const FULL_VACUUM_INHG = 30;
const shareOfBar = (inHg: number): `${number}%` =>
  `${Math.min(100, Math.max(0, (100 * inHg) / FULL_VACUUM_INHG))}%`;

interface Props {
  line: LineStatus;
  pumpInHg: number | null;
  system: UnitSystem;
  onPress: () => void;
}

/** A line's vacuum as a bar, with a mark where the pump stands. */
export function LineRow({ line, pumpInHg, system, onPress }: Props): ReactElement {
  const { sensor, value, lossInHg, condition, stale } = line;
  return (
    <Touchable onPress={onPress} style={styles.row} testID="line-row">
      <View style={styles.top}>
        <View style={styles.name}>
          <Text variant="strong" style={styles.shrink}>
            {sensor.name}
          </Text>
          {condition !== 'tight' && (
            <Chip label={CONDITION_NAMES[condition]} tone={CONDITION_TONES[condition]} />
          )}
        </View>
        <Text variant="strong" color={stale ? colors.muted : colors.ink}>
          {formatReading(value, 'vacuum', system)}
        </Text>
      </View>
      <View style={styles.bar}>
        <View
          style={[
            styles.fill,
            {
              width: shareOfBar(value ?? 0),
              backgroundColor: stale ? colors.inputBorder : conditionInk(condition),
            },
          ]}
        />
        {pumpInHg !== null && <View style={[styles.pumpMark, { left: shareOfBar(pumpInHg) }]} />}
      </View>
      <View style={[styles.top, styles.wraps]}>
        <Text variant="caption">
          {lossInHg === null || condition === 'noVacuum' ? '' : formatLoss(lossInHg, system)}
        </Text>
        <Text variant="caption">{formatFreshness(line)}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  name: {
    flex: 1,
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  wraps: { flexWrap: 'wrap', rowGap: 0 },
  shrink: { flexShrink: 1 },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.track },
  fill: { height: 6, borderRadius: 3 },
  pumpMark: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    borderRadius: 1,
    backgroundColor: colors.ink,
  },
});
