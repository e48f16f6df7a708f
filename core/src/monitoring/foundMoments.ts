import { formatCount } from '../units/format';
import type { Moment } from './moment';
import type { SiteHistory } from './protocol';
import { frameAt, seriesOf, type SiteFrame } from './history';
import { spansAtOrUnder } from './series';
import type { Sensor, Site } from './site';
import { FREEZING_F, freshValue, PUMP_OFF_BELOW_INHG } from './siteStatus';
import { ceilTo, DAY_MS, HOUR_MS, isWithin, type Span } from './time';
import { formatLoss, formatReading } from './wording';

const MAX_TANKS = 3;
const RUN_MS = 6 * HOUR_MS;
/** In points of a full tank. Less is a sensor's noise. */
const LEAST_RUN_PCT = 10;

/** The first item with the highest score, if that reaches `least`. */
function highest<Item>(
  items: readonly Item[],
  scoreOf: (item: Item) => number,
  least: number,
): Item | undefined {
  let best: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score >= least && score > bestScore) [best, bestScore] = [item, score];
  }
  return best;
}

const lengthOf = ({ from, to }: Span): number => to - from;

const formatLength = (span: Span): string =>
  lengthOf(span) < 2 * DAY_MS
    ? formatCount(Math.round(lengthOf(span) / HOUR_MS), 'hour')
    : formatCount(Math.round(lengthOf(span) / DAY_MS), 'day');

type Found = Omit<Moment, 'id' | 'span' | 'zoom' | 'view'> & Partial<Moment>;

function worstLeak(frames: readonly SiteFrame[]): Found | undefined {
  const leaks = frames.flatMap(({ at, status }) =>
    status.lines.filter(({ condition }) => condition === 'leak').map((line) => ({ ...line, at })),
  );
  const leak = highest(leaks, ({ lossInHg }) => lossInHg!, 0);
  return (
    leak && {
      topic: 'leak',
      title: `Likely leak on ${leak.sensor.name}`,
      at: leak.at,
      sensorId: leak.sensor.id,
      explain: (system) =>
        `${leak.sensor.name} read ${formatLoss(leak.lossInHg!, system)}. When one line falls while the pump holds, air is getting into that line.`,
    }
  );
}

/** Without a thermometer, a pump that is off for the frost could not be told from one that failed. */
function firstOutage(frames: readonly SiteFrame[]): Found | undefined {
  const pumpOf = (frame?: SiteFrame): number => freshValue(frame?.status.pump ?? null) ?? NaN;
  const outage = frames.find(
    (frame, index) =>
      pumpOf(frame) < PUMP_OFF_BELOW_INHG &&
      pumpOf(frames[index - 1]) >= PUMP_OFF_BELOW_INHG &&
      !frame.status.freezing &&
      frame.status.temperatures.some(({ stale }) => !stale),
  );
  return (
    outage && {
      topic: 'outage',
      title: 'No vacuum in a thaw',
      at: outage.at,
      sensorId: outage.status.pump!.sensor.id,
      explain: (system) =>
        `The pump fell to ${formatReading(pumpOf(outage), 'vacuum', system)} with the air above freezing. When the pump itself is down, look in the pump house first.`,
    }
  );
}

function tankMoments(sensor: Sensor, frames: readonly SiteFrame[], stepMs: number): (Found | undefined)[] {
  const levels = frames.map(({ at, status }) => ({
    at,
    level: freshValue(status.tanks.find((tank) => tank.sensor === sensor) ?? null) ?? NaN,
  }));
  const steps = Math.round(RUN_MS / stepMs);
  const rises = levels.slice(steps).map((end, index) => ({ ...end, before: levels[index]!.level }));
  const run = highest(rises, ({ level, before }) => level - before, LEAST_RUN_PCT);
  const peak = highest(levels, ({ level }) => level, 50);
  const percent = (level: number): string => formatReading(level, 'tankLevel', 'us');
  return [
    run && {
      topic: 'run',
      title: `${sensor.name} fills fast`,
      at: run.at,
      sensorId: sensor.id,
      explain: () =>
        `In six hours ${sensor.name} rose from ${percent(run.before)} to ${percent(run.level)}. The steeper the climb, the harder the sap is running.`,
    },
    peak && {
      topic: 'tank',
      title: `${sensor.name} reaches ${percent(peak.level)}`,
      at: peak.at,
      sensorId: sensor.id,
      explain: () =>
        `One of the season’s high marks for ${sensor.name}. A sharp fall after one is the tank being emptied.`,
    },
  ];
}

function longestFreeze(site: Site, history: SiteHistory): Found | undefined {
  const air = site.sensors.find(({ kind }) => kind === 'temperature');
  const series = seriesOf(history, air?.id);
  const span = highest(spansAtOrUnder(series, FREEZING_F), lengthOf, 6 * HOUR_MS);
  if (!air || !span) return undefined;
  const min = Math.min(...series.min.filter((_, index) => isWithin(series.firstAt[index]!, span)));
  return {
    topic: 'freeze',
    title: 'The longest freeze',
    at: (span.from + span.to) / 2,
    span,
    zoom: 'week',
    sensorId: air.id,
    explain: (system) =>
      `About ${formatLength(span)} of frost, down to ${formatReading(min, 'temperature', system)}. Sap runs again with the thaw that follows.`,
  };
}

function longestSilence(site: Site, history: SiteHistory): Found | undefined {
  const gaps = site.sensors.flatMap((sensor) => {
    const { firstAt, lastAt } = seriesOf(history, sensor.id);
    const spans = firstAt.slice(1).map((to, index) => ({ sensor, from: lastAt[index]!, to }));
    return spans.filter(({ from }) => from >= history.span.from);
  });
  const gap = highest(gaps, lengthOf, 2 * HOUR_MS);
  return (
    gap && {
      topic: 'sensor',
      title: `${gap.sensor.name} goes silent`,
      at: ceilTo(gap.from + HOUR_MS / 2, HOUR_MS),
      span: { from: gap.from, to: gap.to },
      sensorId: gap.sensor.id,
      explain: () =>
        `Nothing came from it for ${formatLength(gap)}. It reads stale after 15 minutes, and its chart leaves the gap open.`,
    }
  );
}

/** What stands out in a real site's season, in time order. Each says what was read, and guesses no further. */
export function findMoments(site: Site, history: SiteHistory): Moment[] {
  const { span, stepMs } = history;
  const frames: SiteFrame[] = [];
  for (let at = ceilTo(span.from, stepMs); at <= span.to; at += stepMs)
    frames.push(frameAt(site, history, at));
  const tanks = site.sensors.filter(({ kind }) => kind === 'tankLevel').slice(0, MAX_TANKS);
  return [
    worstLeak(frames),
    firstOutage(frames),
    ...tanks.flatMap((tank) => tankMoments(tank, frames, stepMs)),
    longestFreeze(site, history),
    longestSilence(site, history),
  ]
    .filter((found) => found !== undefined)
    .map((found): Moment => ({
      id: `${found.topic}/${found.sensorId}`,
      span: { from: found.at, to: found.at },
      view: 'charts',
      zoom: 'day',
      ...found,
    }))
    .sort((one, other) => one.at - other.at);
}
