import { bandsPath, tracePath } from '@sugarhouse/client/monitoring/chartPaths';
import type { Trace } from '@sugarhouse/core/monitoring/series';
import { fractionOf, isWithin, type Span, type UtcOffset } from '@sugarhouse/core/monitoring/time';
import { ticksOf, type Tick } from '@sugarhouse/core/monitoring/timeline';
import { formatTick } from '@sugarhouse/core/monitoring/wording';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { skiaView } from '@/components/charts/skiaView';
import { Text } from '@/components/ui/Text';
import { colors, tones } from '@/constants/theme';
import type { DragHandlers } from './useTimelineInput';

const PathCanvas = skiaView('PathCanvas');
const DraggableCanvas = skiaView('DraggableCanvas');
const TICK_WIDTH = 52;

export const FREEZE_GROUND = tones.info.ground;

export interface InkedTrace {
  trace: Trace;
  color: string;
  strokeWidth: number;
}

export interface Drawing {
  height: number;
  yOf: (value: number) => number;
  traces: readonly InkedTrace[];
  /** Pixel rows to rule. */
  gridRows?: readonly number[];
}

interface PlotProps extends Drawing {
  window: Span;
  width: number;
  freezes: readonly Span[];
  drag?: DragHandlers;
}

/** Traces over bands of frost. Keep its props stable, and a moving cursor never redraws it. */
export const Plot = memo(function Plot({
  traces,
  freezes,
  gridRows = [],
  drag,
  ...plot
}: PlotProps): ReactElement {
  const layers = [
    { path: bandsPath(freezes, plot), color: FREEZE_GROUND, fillOpacity: 1 },
    {
      path: gridRows.map((y) => `M0 ${y}H${plot.width}`).join(''),
      color: 'rgba(17, 24, 39, 0.1)',
      strokeWidth: 1,
    },
    ...traces.map(({ trace, ...ink }) => ({ ...ink, path: tracePath(trace, plot), fillOpacity: 0.45 })),
  ];
  const canvas = { width: plot.width, height: plot.height, layers };
  return (
    <View aria-hidden style={styles.behind}>
      {drag ? <DraggableCanvas {...canvas} drag={drag} /> : <PathCanvas {...canvas} />}
    </View>
  );
});

/** Centres its children on a time, over the full height of a plot. Nothing shows outside the window. */
export function AtTime({
  at,
  window,
  children,
}: {
  at: number;
  window: Span;
  children: ReactNode;
}): ReactNode {
  if (!isWithin(at, window)) return null;
  return (
    <View aria-hidden style={[styles.atTime, { left: `${100 * fractionOf(at, window)}%` }]}>
      {children}
    </View>
  );
}

export const CursorLine = (): ReactElement => <View style={styles.cursor} />;

interface AxisProps {
  window: Span;
  width: number;
  utcOffsetAt: UtcOffset;
}

export const TimeAxis = memo(function TimeAxis({ window, width, utcOffsetAt }: AxisProps): ReactElement {
  const isClearOfEdges = ({ at }: Tick): boolean =>
    Math.abs(fractionOf(at, window) - 0.5) * width < width / 2 - TICK_WIDTH / 4;
  return (
    <View style={styles.axis}>
      {ticksOf(window, width / TICK_WIDTH, utcOffsetAt)
        .filter(isClearOfEdges)
        .map((tick) => (
          <AtTime key={tick.at} at={tick.at} window={window}>
            <Text variant="chip" color={colors.muted} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {formatTick(tick, utcOffsetAt)}
            </Text>
          </AtTime>
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  behind: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.input,
  },
  atTime: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  cursor: { flex: 1, width: 2, backgroundColor: colors.ink },
  axis: { height: 18, marginTop: 2 },
});
