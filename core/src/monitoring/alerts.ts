import { formatMeasure } from '../units/format';
import type { UnitSystem } from '../units/measures';
import { METRIC_NAMES, SENSOR_MEASURES, type Reading, type SensorKind } from './site';
import { isStale } from './staleness';
import { MINUTE_MS } from './time';

export const ALERT_REPEAT_MS = 30 * MINUTE_MS;
export const COMPARATORS = ['lt', 'gt'] as const;
export type Comparator = (typeof COMPARATORS)[number];

export const COMPARATOR_WORDS: Record<Comparator, string> = { lt: 'below', gt: 'above' };

export interface AlertRule {
  id: string;
  sensorId: string;
  comparator: Comparator;
  /** In the sensor's stored unit. */
  threshold: number;
  enabled: boolean;
  lastFiredAt: number | null;
}

/** The reading that fired a rule. */
export interface FiredAlert extends Reading {
  ruleId: string;
}

type Condition = Pick<AlertRule, 'comparator' | 'threshold'>;

export const isPastThreshold = ({ comparator, threshold }: Condition, value: number): boolean =>
  comparator === 'lt' ? value < threshold : value > threshold;

/** A rule fires on a reading past its threshold, at most once in 30 minutes. */
export const shouldFire = (rule: AlertRule, reading: Reading): boolean =>
  rule.enabled &&
  rule.sensorId === reading.sensorId &&
  isPastThreshold(rule, reading.value) &&
  (rule.lastFiredAt === null || reading.at - rule.lastFiredAt >= ALERT_REPEAT_MS);

/**
 * The reading that fires a rule, of those that arrive together at `now`: the newest that is fresh and past the
 * threshold. The 30 minutes are counted by arrival, so that no gateway's clock can shorten them.
 */
export function firingReading(
  rule: AlertRule,
  arrived: readonly Reading[],
  now: number,
): Reading | undefined {
  return arrived
    .filter((reading) => !isStale(reading.at, now) && shouldFire(rule, { ...reading, at: now }))
    .sort((one, other) => other.at - one.at)[0];
}

/** What a rule fires over readings that arrive in this order. */
export function replayAlerts(rule: AlertRule, readings: Iterable<Reading>): FiredAlert[] {
  const running = { ...rule };
  const fired: FiredAlert[] = [];
  for (const reading of readings) {
    if (!shouldFire(running, reading)) continue;
    running.lastFiredAt = reading.at;
    fired.push({ ...reading, ruleId: rule.id });
  }
  return fired;
}

/** An alert with the repeats that followed while the trouble lasted. */
export interface AlertEpisode {
  first: FiredAlert;
  lastAt: number;
  count: number;
}

/** Newest first. A rule that stays quiet for two of its repeat periods starts a new episode. */
export function groupIntoEpisodes(fired: readonly FiredAlert[]): AlertEpisode[] {
  const episodes: AlertEpisode[] = [];
  const latestByRule = new Map<string, AlertEpisode>();
  for (const alert of [...fired].sort((a, b) => a.at - b.at)) {
    let episode = latestByRule.get(alert.ruleId);
    if (!episode || alert.at - episode.lastAt > 2 * ALERT_REPEAT_MS) {
      episode = { first: alert, lastAt: alert.at, count: 0 };
      latestByRule.set(alert.ruleId, episode);
      episodes.push(episode);
    }
    episode.lastAt = alert.at;
    episode.count += 1;
  }
  return episodes.reverse();
}

/** `below 20 inHg`. A threshold keeps the decimals that it was typed with. */
export function describeCondition(rule: Condition, kind: SensorKind, system: UnitSystem): string {
  const measure = SENSOR_MEASURES[kind];
  const decimals = measure[system].factor === 1 ? 2 : undefined;
  return `${COMPARATOR_WORDS[rule.comparator]} ${formatMeasure(rule.threshold, measure, system, decimals)}`;
}

/** `Vacuum below 20 inHg` */
export const describeRule = (rule: Condition, kind: SensorKind, system: UnitSystem): string =>
  `${METRIC_NAMES[kind]} ${describeCondition(rule, kind, system)}`;
