import { SYRUP_INKS } from '@sugarhouse/client/calculators/inks';
import type { ScalePicture } from '@sugarhouse/core/calculators/pictures';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radii, tones } from '@/constants/theme';

const FILLS = {
  good: tones.success,
  caution: tones.warning,
  bad: tones.danger,
  ...SYRUP_INKS,
};

const LABEL_WIDTH = 96;
/** Keeps the value's label inside the card when its pointer is at either end. */
const LABEL_MARGIN_PCT = 14;
const clamp = (value: number, margin: number): number => Math.min(Math.max(value, margin), 100 - margin);

export function ScaleView({ title, bands, end, value, valueText }: ScalePicture): ReactElement {
  const start = bands[0]?.from ?? 0;
  const percentAt = (point: number): number => (100 * (point - start)) / (end - start);
  const legend = bands.map(({ label, tick }) => (tick ? `${label} from ${tick}` : label)).join(', ');
  return (
    <View accessible role="img" aria-label={`${title}: ${valueText}. ${legend}.`} style={styles.scale}>
      <View
        style={[styles.centered, styles.value, { left: `${clamp(percentAt(value), LABEL_MARGIN_PCT)}%` }]}
      >
        <Text variant="strong" center maxFontSizeMultiplier={1.2}>
          {valueText}
        </Text>
      </View>
      <View style={styles.bands}>
        {bands.map(({ from, label, fill }, index) => (
          <View
            key={from}
            style={[
              styles.band,
              { flex: (bands[index + 1]?.from ?? end) - from, backgroundColor: FILLS[fill].ground },
            ]}
          >
            <Text variant="chip" center color={FILLS[fill].text} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      <View style={[styles.pointer, { left: `${clamp(percentAt(value), 1)}%` }]} />
      {bands.slice(1).map(({ from, tick }) => (
        <View key={from} style={[styles.centered, styles.tick, { left: `${percentAt(from)}%` }]}>
          <Text variant="chip" center color={colors.muted} maxFontSizeMultiplier={1.2}>
            {tick}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { paddingTop: 32, paddingBottom: 22 },
  bands: { flexDirection: 'row', height: 40, borderRadius: radii.chip, overflow: 'hidden' },
  band: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderColor: colors.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  centered: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
  value: { top: 0 },
  tick: { bottom: 0 },
  pointer: {
    position: 'absolute',
    top: 23,
    marginLeft: -8,
    borderWidth: 8,
    borderTopWidth: 13,
    borderBottomWidth: 0,
    borderColor: 'transparent',
    borderTopColor: colors.ink,
  },
});
