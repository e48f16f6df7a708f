import { FINEST_STEP_MS } from '../monitoring/series';
import { HOUR_MS } from '../monitoring/time';

export const STEP_HOURS = FINEST_STEP_MS / HOUR_MS;

const PEAK_GAL_PER_TAP_HOUR = 0.08;
const WOOD_LAG_HOURS = 1;
/** Degree-hours of frost that a trunk can hold, and must lose before it runs freely. */
const DEEPEST_FROST = 30;
const RECHARGE_HOURS = 6;
const RUN_DOWN_HOURS = 26;

/**
 * Gallons an hour from one tap under full vacuum, for air temperatures ten minutes apart. A freeze draws water
 * up into the tree; the thaw that follows pushes it out, ever more slowly until the next freeze.
 * It is a plausible picture of a run, not a forecast.
 */
export function sapFlowPerTap(airC: readonly number[]): number[] {
  let woodC = airC[0] ?? 0;
  let frost = DEEPEST_FROST;
  let charge = 1;
  return airC.map((air) => {
    woodC += ((air - woodC) * STEP_HOURS) / WOOD_LAG_HOURS;
    // An ordinary night leaves little frost in the wood; days of deep cold leave a lot.
    frost = Math.min(DEEPEST_FROST, Math.max(0, frost - woodC * STEP_HOURS * (woodC < 0 ? 0.1 : 1)));
    if (woodC < 0) charge += ((1 - charge) * STEP_HOURS) / RECHARGE_HOURS;
    if (woodC <= 0 || air <= 0) return 0;

    const openness = Math.min(1, 0.25 + woodC / 7) * (1 - frost / DEEPEST_FROST) * Math.min(1, air);
    charge -= (charge * openness * STEP_HOURS) / RUN_DOWN_HOURS;
    return PEAK_GAL_PER_TAP_HOUR * openness * charge;
  });
}

/** A tap on gravity gives about half of what it gives at 25 inHg. */
export const vacuumGain = (inHg: number): number => 0.5 + inHg / 50;
