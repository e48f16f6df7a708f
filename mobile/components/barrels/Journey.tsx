import { STATUS_NAMES } from '@sugarhouse/core/log/barrels/names';
import { BARREL_STATUSES, type Barrel } from '@sugarhouse/core/records/barrel';
import { formatDay } from '@sugarhouse/core/units/dates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { STATUS_LOOKS } from './look';

const DISC = 40;

/** Packed, stored and shipped as three stops, each with its date. */
export function Journey({ barrel }: { barrel: Barrel }): ReactElement {
  const days = { packed: barrel.filledOn, stored: barrel.storedOn, shipped: barrel.shippedOn };
  const reached = BARREL_STATUSES.indexOf(barrel.status);
  return (
    <View style={styles.journey} testID="journey">
      <View style={styles.road}>
        <View style={[styles.travelled, { width: `${reached * 50}%` }]} />
      </View>
      {BARREL_STATUSES.map((status, stop) => {
        const day = days[status];
        const wasThere = stop === reached || day !== null;
        const Glyph = STATUS_LOOKS[status].icon;
        return (
          <View key={status} accessible style={styles.stop}>
            <View style={[styles.disc, wasThere && styles.visited]}>
              <Glyph size={20} color={wasThere ? colors.onPrimary : colors.muted} />
            </View>
            <Text
              variant="strong"
              center
              maxFontSizeMultiplier={1.4}
              color={wasThere ? colors.ink : colors.muted}
            >
              {STATUS_NAMES[status]}
            </Text>
            <Text variant="caption" center maxFontSizeMultiplier={1.4}>
              {day ? formatDay(day) : stop > reached ? 'Not yet' : '–'}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  journey: { flexDirection: 'row' },
  road: {
    position: 'absolute',
    top: DISC / 2 - 2,
    left: '16.6%',
    right: '16.6%',
    height: 4,
    backgroundColor: colors.track,
  },
  travelled: { height: 4, backgroundColor: colors.primary },
  stop: { flex: 1, alignItems: 'center' },
  disc: {
    width: DISC,
    height: DISC,
    marginBottom: space.xs,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.track,
  },
  visited: { backgroundColor: colors.primary },
});
