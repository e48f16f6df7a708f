import { FINEST_STEP_MS } from '../monitoring/series';
import { DAY_MS, type Span } from '../monitoring/time';
import { sampleTime, seasonSpan } from './calendar';
import { BRANCHES } from './plan';
import { seededRandom } from './random';
import { sapFlowPerTap, STEP_HOURS, vacuumGain } from './sapFlow';
import type { SeasonScript } from './script';
import { simulateTanks, type TankSeason } from './tanks';
import { simulateVacuum, type Conditions, type Vacuum } from './vacuum';
import { airTemperatureC, springDays } from './weather';

/** Tapholes dry up over a season's last days, as the buds swell. */
const DRYING_MS = 10 * DAY_MS;

/** One season in ten-minute steps. Every list has a value for each of `times`. */
export interface SimulatedSeason extends Conditions {
  script: SeasonScript;
  span: Span;
  taps: number;
  vacuum: Vacuum;
  /** What the trees gave. */
  sapGal: number[];
  tanks: TankSeason;
}

function conditionsOf({ year, seed, spells }: SeasonScript, span: Span): Conditions {
  const days = springDays(year, seed, spells);
  const firstDayAt = sampleTime('02-01', '00:00', year);
  const random = seededRandom(seed + 200);
  const times: number[] = [];
  for (let at = span.from; at <= span.to; at += FINEST_STEP_MS) times.push(at);

  let clouds = 0;
  const airC = times.map((at) => {
    clouds = 0.95 * clouds + 0.25 * (random() - 0.5);
    return airTemperatureC(days, at - firstDayAt) + clouds;
  });
  const flowPerTap = sapFlowPerTap(airC).map(
    (flow, step) => flow * Math.min(1, Math.max(0, (span.to - DAY_MS - times[step]!) / DRYING_MS)),
  );
  return { times, airC, flowPerTap };
}

/** Temperature drives sap, vacuum draws it, and it fills the tanks. */
export function simulateSeason(script: SeasonScript, taps: number): SimulatedSeason {
  const span = seasonSpan(script.year);
  const conditions = conditionsOf(script, span);
  const vacuum = simulateVacuum(conditions, script);

  const tapsPerMetre = taps / BRANCHES.reduce((sum, { lengthM }) => sum + lengthM, 0);
  const sapGal = conditions.flowPerTap.map((flow, step) => {
    if (flow === 0) return 0;
    let drawingTaps = 0;
    for (let index = 0; index < BRANCHES.length; index++)
      drawingTaps += BRANCHES[index]!.lengthM * tapsPerMetre * vacuumGain(vacuum.branches[index]![step]!);
    return drawingTaps * flow * STEP_HOURS;
  });
  const tanks = simulateTanks(conditions.times, sapGal, script.truckStuckAt);
  return { ...conditions, script, span, taps, vacuum, sapGal, tanks };
}
