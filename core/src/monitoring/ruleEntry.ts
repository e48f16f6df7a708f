import { formatMeasure } from '../units/format';
import type { UnitSystem } from '../units/measures';
import type { AlertRule } from './alerts';
import { SENSOR_MEASURES, type SensorKind } from './site';

const THRESHOLD_RANGES: Record<SensorKind, [number, number]> = {
  vacuum: [0, 30],
  tankLevel: [0, 100],
  temperature: [-58, 248],
};

/** Where a new rule starts: lost vacuum, a tank about to overflow, and frost. */
export const USUAL_CONDITIONS: Record<SensorKind, Pick<AlertRule, 'comparator' | 'threshold'>> = {
  vacuum: { comparator: 'lt', threshold: 20 },
  tankLevel: { comparator: 'gt', threshold: 90 },
  temperature: { comparator: 'lt', threshold: 32 },
};

/** Why a threshold, in its stored unit, cannot be used. The form and the server both ask. */
export function thresholdProblem(
  threshold: number,
  kind: SensorKind,
  system: UnitSystem,
): string | undefined {
  const [min, max] = THRESHOLD_RANGES[kind];
  // A typed metric limit converts to a hair outside the range.
  if (threshold >= min - 0.01 && threshold <= max + 0.01) return undefined;
  const [from, to] = [min, max].map((limit) => formatMeasure(limit, SENSOR_MEASURES[kind], system));
  return `Enter ${from} to ${to}.`;
}
