import type { LiveSite } from '@sugarhouse/client/monitoring/siteSource';
import { seriesOf, type SiteTimeline } from '@sugarhouse/client/monitoring/useSiteTimeline';
import { rangeOf, traceOf } from '@sugarhouse/core/monitoring/series';
import { SENSOR_KINDS } from '@sugarhouse/core/monitoring/site';
import { clampTo, type UtcOffset } from '@sugarhouse/core/monitoring/time';
import { formatInstant, verdictOf } from '@sugarhouse/core/monitoring/wording';
import { useMemo, type KeyboardEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { linearScale } from '@/components/charts/scale';
import { colors, tones } from '@/constants/theme';
import { MOMENT_LOOKS } from './looks';
import { AtTime, CursorLine, Plot, TimeAxis } from './Plot';
import { actionForKey, useDragHandlers } from './useTimelineInput';
import { useWidth } from './useWidth';

const HEIGHT = 56;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  site: LiveSite;
  view: SiteTimeline;
  utcOffsetAt: UtcOffset;
}

/** Every vacuum sensor at once, so that trouble on any line shows as a dip to drag to. */
export function TimelineTrack({ site, view, utcOffsetAt }: Props): ReactElement {
  const { history, window, at, freezes, move } = view;
  const [width, onLayout] = useWidth();
  const dragHandlers = useDragHandlers(view, width);

  const { traces, yOf } = useMemo(() => {
    const kind = SENSOR_KINDS.find((each) => site.sensors.some((sensor) => sensor.kind === each));
    const traces = site.sensors
      .filter((sensor) => sensor.kind === kind)
      .map(({ id }) => ({
        trace: traceOf(seriesOf(history, id), window),
        color: tones.success.text,
        strokeWidth: 1,
      }));
    const { min, max } = rangeOf(traces.map(({ trace }) => trace)) ?? { min: 0, max: 1 };
    return { traces, yOf: linearScale([Math.min(0, min), max], [HEIGHT - 4, 14]) };
  }, [site.sensors, history, window]);

  // Only browsers send keys to a view, so React Native's types leave this out.
  const keyboard = {
    onKeyDown(event: KeyboardEvent): void {
      const action = actionForKey(event.key, site.season, view.timeline.playing);
      if (!action || event.altKey || event.ctrlKey || event.metaKey) return;
      event.preventDefault();
      move(action);
    },
  };

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label="Season timeline"
      aria-valuemin={0}
      aria-valuemax={minutesInto(site, site.season.to)}
      aria-valuenow={minutesInto(site, at)}
      aria-valuetext={`${formatInstant(at, utcOffsetAt)}. ${verdictOf(view.status).text}`}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        move({ type: 'step', steps: nativeEvent.actionName === 'increment' ? 1 : -1 })
      }
      onLayout={onLayout}
      {...keyboard}
    >
      <View style={styles.track}>
        {width > 0 && (
          <Plot
            window={window}
            width={width}
            height={HEIGHT}
            yOf={yOf}
            traces={traces}
            freezes={freezes}
            drag={dragHandlers}
          />
        )}
        {site.moments?.map(({ id, at: momentAt, topic }) => (
          <AtTime key={id} at={momentAt} window={window}>
            <View style={[styles.moment, { backgroundColor: tones[MOMENT_LOOKS[topic].tone].text }]} />
          </AtTime>
        ))}
        <AtTime at={clampTo(at, window)} window={window}>
          <CursorLine />
          <View style={styles.knob} />
        </AtTime>
      </View>
      <TimeAxis window={window} width={width} utcOffsetAt={utcOffsetAt} />
    </View>
  );
}

const minutesInto = ({ season }: LiveSite, at: number): number =>
  Math.round((clampTo(at, season) - season.from) / 60_000);

const styles = StyleSheet.create({
  track: { height: HEIGHT },
  moment: { width: 7, height: 7, marginTop: 3, borderRadius: 4 },
  knob: {
    position: 'absolute',
    bottom: -2,
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.ink,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)',
  },
});
