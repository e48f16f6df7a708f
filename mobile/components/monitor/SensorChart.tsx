import type { SiteTimeline } from '@sugarhouse/client/monitoring/useSiteTimeline';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { seriesOf } from '@sugarhouse/core/monitoring/history';
import { rangeOf, traceOf } from '@sugarhouse/core/monitoring/series';
import { SENSOR_MEASURES, type Sensor, type SensorKind } from '@sugarhouse/core/monitoring/site';
import { FREEZING_F } from '@sugarhouse/core/monitoring/siteStatus';
import { isWithin, type UtcOffset } from '@sugarhouse/core/monitoring/time';
import { formatReading } from '@sugarhouse/core/monitoring/wording';
import { formatNumber } from '@sugarhouse/core/units/format';
import { toShown } from '@sugarhouse/core/units/measures';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { linearScale, roundAxis } from '@/components/charts/scale';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { KIND_INKS, REFERENCE_INK } from './looks';
import { AtTime, CursorLine } from './Plot';
import { TimePlot } from './TimePlot';

const HEIGHT = 112;
const MARGIN = 8;

/** What an axis shows at least, so that a steady sensor does not look restless. */
const LEAST_RANGES: Record<SensorKind, [number, number]> = {
  vacuum: [20, 26],
  tankLevel: [0, 100],
  temperature: [FREEZING_F, FREEZING_F + 10],
};

interface Props {
  sensor: Sensor;
  /** Drawn behind it, such as the pump behind a line. */
  reference?: Sensor;
  /** Its fresh reading at the cursor. */
  value: number | null;
  view: SiteTimeline;
  utcOffsetAt: UtcOffset;
}

export function SensorChart({ sensor, reference, value, view, utcOffsetAt }: Props): ReactElement {
  const { history, window, at, error } = view;
  const { id, kind } = sensor;
  const referenceId = reference?.id;
  const system = useUnits();

  const { traces, yOf, ticks, gridRows, range } = useMemo(() => {
    const unit = SENSOR_MEASURES[kind][system];
    const own = traceOf(seriesOf(history, id), window);
    const behind = traceOf(seriesOf(history, referenceId), window);
    const [low, high] = LEAST_RANGES[kind];
    const { min, max } = rangeOf([own, behind]) ?? { min: low, max: high };
    const axis = roundAxis([toShown(Math.min(min, low), unit), toShown(Math.max(max, high), unit)]);
    const rowOf = linearScale(axis.domain, [HEIGHT - MARGIN, MARGIN]);
    return {
      traces: [
        { trace: behind, color: REFERENCE_INK, strokeWidth: 1.25 },
        { trace: own, color: KIND_INKS[kind], strokeWidth: 1.75 },
      ],
      yOf: (stored: number) => rowOf(toShown(stored, unit)),
      ticks: axis.ticks,
      gridRows: axis.ticks.map(rowOf),
      // A trace also holds a point beyond each edge.
      range: rangeOf([own.map((stretch) => stretch.filter((point) => isWithin(point.at, window)))]),
    };
  }, [history, window, id, referenceId, kind, system]);

  const emptyNote = history ? 'No readings in this stretch' : error ? 'Not loaded' : 'Loading…';
  const summary = range
    ? `from ${formatReading(range.min, kind, system)} to ${formatReading(range.max, kind, system)}`
    : emptyNote;
  return (
    <View accessible role="img" aria-label={`Chart of ${sensor.name}: ${summary}`} style={styles.chart}>
      <View style={styles.labels}>
        {ticks.map((tick, index) => (
          <Text
            key={tick}
            variant="chip"
            color={colors.muted}
            maxFontSizeMultiplier={1.2}
            style={[styles.label, { top: gridRows[index]! - 8 }]}
          >
            {formatNumber(tick)}
          </Text>
        ))}
      </View>
      <TimePlot
        view={view}
        utcOffsetAt={utcOffsetAt}
        drawing={{ height: HEIGHT, yOf, traces, gridRows }}
        style={styles.plot}
      >
        {!range && (
          <Text variant="caption" center>
            {emptyNote}
          </Text>
        )}
        <AtTime at={at} window={window}>
          <CursorLine />
          {value !== null && (
            <View style={[styles.dot, { top: yOf(value) - 6, backgroundColor: KIND_INKS[kind] }]} />
          )}
        </AtTime>
      </TimePlot>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  labels: { width: 30 },
  label: { position: 'absolute', right: 6 },
  plot: { flex: 1 },
  dot: {
    position: 'absolute',
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.card,
  },
});
