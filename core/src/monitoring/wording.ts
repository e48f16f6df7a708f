import { formatDay, formatTime } from '../units/dates';
import { formatCount, formatNumber } from '../units/format';
import { toShown, type UnitSystem } from '../units/measures';
import { SENSOR_MEASURES, type SensorKind } from './site';
import {
  allStatuses,
  freshValue,
  isNearlyFull,
  PUMP_OFF_BELOW_INHG,
  type LineCondition,
  type SensorStatus,
  type SiteStatus,
} from './siteStatus';
import { formatAge } from './staleness';
import { wallClockAt, type UtcOffset } from './time';
import type { Tick } from './timeline';

export const CONDITION_NAMES: Record<LineCondition, string> = {
  leak: 'Likely leak',
  weak: 'Weak',
  stale: 'Stale',
  noVacuum: 'No vacuum',
  frozen: 'Frozen',
  tight: 'Tight',
  uncompared: 'No pump reading',
};

/** `25.0`: the decimals stay put, so that a changing figure does not jump about. */
export function formatFigure(value: number | null, kind: SensorKind, system: UnitSystem): string {
  const unit = SENSOR_MEASURES[kind][system];
  return value === null ? '–' : formatNumber(toShown(value, unit), unit.decimals, unit.decimals);
}

/** `25.0 inHg` */
export const formatReading = (value: number | null, kind: SensorKind, system: UnitSystem): string =>
  value === null
    ? 'no reading'
    : `${formatFigure(value, kind, system)} ${SENSOR_MEASURES[kind][system].symbol}`;

/** `4 min ago`, or `Stale · 3 h ago` */
export function formatFreshness({ ageMs, stale }: SensorStatus): string {
  if (ageMs === null) return 'No reading yet';
  return stale ? `Stale · ${formatAge(ageMs)}` : formatAge(ageMs);
}

/** `2.1 inHg under the pump` */
export const formatLoss = (lossInHg: number, system: UnitSystem): string =>
  `${formatReading(Math.abs(lossInHg), 'vacuum', system)} ${lossInHg < 0 ? 'over' : 'under'} the pump`;

/** `Fri, Mar 13 · 2:20 PM`, on the site's clock. */
export function formatInstant(at: number, utcOffsetAt: UtcOffset): string {
  const wallClock = wallClockAt(at, utcOffsetAt);
  return `${formatDay(wallClock, 'EEE, MMM d')} · ${formatTime(wallClock)}`;
}

/** `Mar 13`, or `6 PM` */
export function formatTick({ at, startsDay }: Tick, utcOffsetAt: UtcOffset): string {
  const wallClock = wallClockAt(at, utcOffsetAt);
  return startsDay ? formatDay(wallClock, 'MMM d') : formatTime(wallClock).replace(':00', '');
}

export interface Verdict {
  level: 'good' | 'note' | 'warning' | 'danger';
  text: string;
}

/** The one thing about a site that most needs knowing. */
export function verdictOf(status: SiteStatus): Verdict {
  const sensors = allStatuses(status);
  const stale = sensors.filter((each) => each.stale);
  const named = (some: SensorStatus[], noun: string): string =>
    some.length === 1 ? some[0]!.sensor.name : formatCount(some.length, noun);
  const linesThatAre = (condition: LineCondition): SensorStatus[] =>
    status.lines.filter((line) => line.condition === condition);
  const [leaking, weak, full] = [
    linesThatAre('leak'),
    linesThatAre('weak'),
    status.tanks.filter(isNearlyFull),
  ];
  const pumpIsOff = (freshValue(status.pump) ?? Infinity) < PUMP_OFF_BELOW_INHG;

  if (stale.length === sensors.length) return { level: 'warning', text: 'No fresh readings' };
  if (full.length > 0) return { level: 'danger', text: `${named(full, 'tank')} nearly full` };
  if (pumpIsOff && !status.freezing) return { level: 'danger', text: 'No vacuum at the pump' };
  if (leaking.length > 0) return { level: 'danger', text: `Likely leak on ${named(leaking, 'line')}` };
  if (stale.length > 0) return { level: 'warning', text: `No word from ${named(stale, 'sensor')}` };
  if (status.freezing) return { level: 'note', text: 'Below freezing' };
  if (linesThatAre('noVacuum').length > 0)
    return { level: 'danger', text: `No vacuum on ${named(linesThatAre('noVacuum'), 'line')}` };
  if (weak.length > 0) return { level: 'warning', text: `Weak vacuum on ${named(weak, 'line')}` };
  return {
    level: 'good',
    text: linesThatAre('tight').length > 0 ? 'Every line is tight' : 'Every sensor is reporting',
  };
}
