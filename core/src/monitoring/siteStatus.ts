import type { Sensor, Site } from './site';
import { isStale } from './staleness';

export const FREEZING_F = 32;
/** Vacuum lost between pump and line end, in inHg. Distance alone costs a tight line less than the first. */
export const WEAK_LOSS_INHG = 3;
export const LEAK_LOSS_INHG = 6;
export const PUMP_OFF_BELOW_INHG = 8;
export const TANK_NEARLY_FULL_PCT = 90;

export interface SensorStatus {
  sensor: Sensor;
  /** The last known value, which may be stale. Null before the sensor's first reading. */
  value: number | null;
  ageMs: number | null;
  stale: boolean;
}

/** Worst first. */
export const LINE_CONDITIONS = [
  'leak',
  'weak',
  'stale',
  'noVacuum',
  'frozen',
  'tight',
  'uncompared',
] as const;
export type LineCondition = (typeof LINE_CONDITIONS)[number];

export interface LineStatus extends SensorStatus {
  /** How far under the pump it reads, when both are fresh. */
  lossInHg: number | null;
  condition: LineCondition;
}

export interface SiteStatus {
  pump: SensorStatus | null;
  /** Worst first. */
  lines: LineStatus[];
  tanks: SensorStatus[];
  temperatures: SensorStatus[];
  freezing: boolean;
}

export type LastReading = (sensorId: string) => { at: number; value: number } | null | undefined;

export const freshValue = (status: SensorStatus | null): number | null =>
  status && !status.stale ? status.value : null;

function conditionOf(value: number | null, reference: number | null, freezing: boolean): LineCondition {
  if (value === null) return 'stale';
  if (freezing) return 'frozen';
  if ((reference ?? value) < PUMP_OFF_BELOW_INHG) return 'noVacuum';
  if (reference === null) return 'uncompared';
  if (reference - value >= LEAK_LOSS_INHG) return 'leak';
  return reference - value >= WEAK_LOSS_INHG ? 'weak' : 'tight';
}

const worstFirst = (a: LineStatus, b: LineStatus): number =>
  LINE_CONDITIONS.indexOf(a.condition) - LINE_CONDITIONS.indexOf(b.condition) ||
  (a.value ?? 0) - (b.value ?? 0);

/** How a site stands at `now`, from the last reading that each sensor had sent by then. */
export function siteStatusAt(site: Site, lastReading: LastReading, now: number): SiteStatus {
  const statuses = site.sensors.map((sensor): SensorStatus => {
    const reading = lastReading(sensor.id);
    if (!reading) return { sensor, value: null, ageMs: null, stale: true };
    return {
      sensor,
      value: reading.value,
      ageMs: Math.max(0, now - reading.at),
      stale: isStale(reading.at, now),
    };
  });
  const ofKind = (kind: Sensor['kind']): SensorStatus[] =>
    statuses.filter(({ sensor }) => sensor.kind === kind);

  const vacuums = ofKind('vacuum');
  const temperatures = ofKind('temperature');
  const pump = vacuums.find(({ sensor }) => sensor.atPump) ?? null;
  const pumpInHg = freshValue(pump);
  const freezing = temperatures.some((status) => (freshValue(status) ?? Infinity) <= FREEZING_F);

  const lines = vacuums
    .filter((status) => status !== pump)
    .map((status): LineStatus => {
      const value = freshValue(status);
      const lossInHg = value === null || pumpInHg === null ? null : pumpInHg - value;
      return { ...status, lossInHg, condition: conditionOf(value, pumpInHg, freezing) };
    });
  return { pump, lines: lines.sort(worstFirst), tanks: ofKind('tankLevel'), temperatures, freezing };
}

export const allStatuses = ({ pump, lines, tanks, temperatures }: SiteStatus): SensorStatus[] => [
  ...(pump ? [pump] : []),
  ...lines,
  ...tanks,
  ...temperatures,
];

export const isNearlyFull = (tank: SensorStatus): boolean => (freshValue(tank) ?? 0) >= TANK_NEARLY_FULL_PCT;
