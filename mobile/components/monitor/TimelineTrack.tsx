import type { LiveSite } from '@sugarhouse/client/monitoring/siteSource';
import type { SiteTimeline } from '@sugarhouse/client/monitoring/useSiteTimeline';
import { seriesOf } from '@sugarhouse/core/monitoring/history';
import { rangeOf, traceOf } from '@sugarhouse/core/monitoring/series';
import { SENSOR_KINDS, type SensorKind } from '@sugarhouse/core/monitoring/site';
import { clampTo, type UtcOffset } from '@sugarhouse/core/monitoring/time';
import { formatInstant, verdictOf } from '@sugarhouse/core/monitoring/wording';
import { useMemo, type KeyboardEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { linearScale } from '@/components/charts/scale';
import { colors, tones } from '@/constants/theme';
import { AtTime, CursorLine } from './Plot';
import { KIND_INKS, MOMENT_LOOKS } from './looks';
import { TimePlot } from './TimePlot';
import { actionForKey } from './useTimelineInput';

const HEIGHT = 56;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Vacuum, unless the site has none. */
export const trackedKind = ({ sensors }: LiveSite): SensorKind =>
  SENSOR_KINDS.find((kind) => sensors.some((sensor) => sensor.kind === kind)) ?? 'vacuum';

interface Props {
  site: LiveSite;
  view: SiteTimeline;
  utcOffsetAt: UtcOffset;
}

/** Every vacuum sensor at once, so that trouble on any line shows as a dip to drag to. */
export function TimelineTrack({ site, view, utcOffsetAt }: Props): ReactElement {
  const { history, window, at, moments, move } = view;
  const kind = trackedKind(site);

  const { traces, yOf } = useMemo(() => {
    const traces = site.sensors
      .filter((sensor) => sensor.kind === kind)
      .map(({ id }) => ({
        trace: traceOf(seriesOf(history, id), window),
        color: KIND_INKS[kind],
        strokeWidth: 1,
      }));
    const { min, max } = rangeOf(traces.map(({ trace }) => trace)) ?? { min: 0, max: 1 };
    return { traces, yOf: linearScale([Math.min(0, min), max], [HEIGHT - 4, 14]) };
  }, [site.sensors, kind, history, window]);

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
    <TimePlot
      view={view}
      utcOffsetAt={utcOffsetAt}
      drawing={{ height: HEIGHT, yOf, traces }}
      draggable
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
      {...keyboard}
    >
      {moments.map(({ id, at: momentAt, topic }) => (
        <AtTime key={id} at={momentAt} window={window}>
          <View style={[styles.moment, { backgroundColor: tones[MOMENT_LOOKS[topic].tone].text }]} />
        </AtTime>
      ))}
      <AtTime at={clampTo(at, window)} window={window}>
        <CursorLine />
        <View style={styles.knob} />
      </AtTime>
    </TimePlot>
  );
}

const minutesInto = ({ season }: LiveSite, at: number): number =>
  Math.round((clampTo(at, season) - season.from) / 60_000);

const styles = StyleSheet.create({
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
