import { formatDay } from '@sugarhouse/core/units/dates';
import { formatNumber } from '@sugarhouse/core/units/format';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { tapFeedback } from '@/services/haptics';
import { linearScale, roundAxis, spreadIndexes, type Scale } from './scale';

/** The area that marks are drawn in. `x` takes a day's index. */
export interface Plot {
  width: number;
  height: number;
  x: Scale;
  y: Scale;
  chosen: number;
}

interface Props {
  /** What a screen reader says of the picture. */
  label: string;
  days: readonly string[];
  maxValue: number;
  chosen: number;
  onChoose: (index: number) => void;
  testID?: string;
  children: (plot: Plot) => ReactNode;
}

const HEIGHT = 180;
const HEADROOM = 8;
const SIDE_ROOM = 5;
const DAY_LABEL_WIDTH = 60;

function shortNumber(value: number): string {
  if (value >= 1e6) return `${formatNumber(value / 1e6, 2)}M`;
  return value >= 1000 ? `${formatNumber(value / 1000, 2)}k` : formatNumber(value, 2);
}

/** Axes, grid and touch for values by day. The words are ordinary text, so Skia has only the marks to draw. */
export function DayChart({ label, days, maxValue, chosen, onChoose, testID, children }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const plotLeftOnPage = useRef(0);
  const { domain, ticks } = roundAxis([0, maxValue]);
  const indexes = [-0.5, days.length - 0.5] as const;
  const pixels = [SIDE_ROOM, width - SIDE_ROOM] as const;
  const x = linearScale(indexes, pixels);
  const y = linearScale(domain, [HEIGHT - 1, HEADROOM]);

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const touched = linearScale(pixels, indexes)(nativeEvent.pageX - plotLeftOnPage.current);
    const index = Math.min(days.length - 1, Math.max(0, Math.round(touched)));
    if (index === chosen) return;
    tapFeedback();
    onChoose(index);
  }

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.valueAxis}>
        {ticks.map((tick) => (
          <AxisLabel key={tick} text={shortNumber(tick)} place={{ top: y(tick) - 8, right: 6 }} />
        ))}
      </View>
      <View
        testID={testID}
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={(event) => {
          plotLeftOnPage.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
          follow(event);
        }}
        onResponderMove={follow}
      >
        {width > 0 && (
          <View style={styles.marks}>
            {ticks.map((tick) => (
              <View key={tick} style={[styles.gridLine, { top: y(tick) }]} />
            ))}
            <View style={[styles.cursor, { left: x(chosen) - 0.5 }]} />
            {children({ width, height: HEIGHT, x, y, chosen })}
            {spreadIndexes(days.length, Math.floor(width / DAY_LABEL_WIDTH)).map((index) => (
              <AxisLabel
                key={index}
                text={formatDay(days[index]!, 'MMM d')}
                place={{ top: HEIGHT + 4, left: x(index) - DAY_LABEL_WIDTH / 2, width: DAY_LABEL_WIDTH }}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const AxisLabel = ({
  text,
  place,
}: {
  text: string;
  place: Pick<ViewStyle, 'top' | 'left' | 'right' | 'width'>;
}): ReactElement => (
  <Text
    variant="chip"
    color={colors.muted}
    center
    maxFontSizeMultiplier={1.2}
    selectable={false}
    style={[styles.label, place]}
  >
    {text}
  </Text>
);

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', height: HEIGHT + 22 },
  valueAxis: { width: 38 },
  label: { position: 'absolute' },
  // A sideways drag reads the chart; an upward one still scrolls the page.
  plot: { flex: 1, ...(Platform.OS === 'web' && { touchAction: 'pan-y', cursor: 'pointer' }) },
  marks: { height: HEIGHT, pointerEvents: 'none' },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.inputBorder },
});
