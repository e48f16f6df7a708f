import { isWithin } from '../monitoring/time';
import { BRANCHES, UNDERSIZED_BRANCH, type BranchPlan } from './plan';
import { seededRandom } from './random';
import type { SeasonScript } from './script';

const PUMP_INHG = 26.8;
const LOSS_INHG_PER_KM = 2.2;
/** Per gallon an hour from a tap: sap takes up the room that air needs. */
const CROWDING = { pump: 9, line: 7, undersized: 36 };
const LEAK_LOSS_INHG = { line: 11.5, pump: 1.3 };
/** What seeps out of a line end once ice has cut it off from the pump. */
const FROZEN_LOSS_INHG = 3;

export interface Conditions {
  times: readonly number[];
  airC: readonly number[];
  flowPerTap: readonly number[];
}

export interface Vacuum {
  pump: number[];
  /** At the far end of each of `BRANCHES`. */
  branches: number[][];
}

function pumpVacuum({ times, flowPerTap }: Conditions, { leak, pumpOutage, seed }: SeasonScript): number[] {
  const random = seededRandom(seed + 100);
  let inHg = PUMP_INHG;
  let wander = 0;
  return times.map((at, step) => {
    wander = 0.9 * wander + 0.14 * (random() - 0.5);
    const leakLoss = leak && isWithin(at, leak) ? LEAK_LOSS_INHG.pump : 0;
    const running = PUMP_INHG - CROWDING.pump * flowPerTap[step]! - leakLoss + wander;
    return (inHg += 0.7 * ((pumpOutage && isWithin(at, pumpOutage) ? 0 : running) - inHg));
  });
}

function branchVacuum(
  branch: BranchPlan,
  pump: number[],
  conditions: Conditions,
  script: SeasonScript,
): number[] {
  const { times, airC, flowPerTap } = conditions;
  const distanceLoss = (LOSS_INHG_PER_KM * (branch.northM + branch.lengthM)) / 1000;
  const crowding = branch.key === UNDERSIZED_BRANCH ? CROWDING.undersized : CROWDING.line;
  const leak = script.leak?.branch === branch.key ? script.leak : null;
  const frozenInHg = PUMP_INHG - distanceLoss - FROZEN_LOSS_INHG;
  let inHg = frozenInHg;
  return times.map((at, step) => {
    if (airC[step]! <= 0) return (inHg += 0.008 * (frozenInHg - inHg));
    const loss =
      distanceLoss + crowding * flowPerTap[step]! + (leak && isWithin(at, leak) ? LEAK_LOSS_INHG.line : 0);
    return (inHg += 0.85 * (pump[step]! * (1 - loss / PUMP_INHG) - inHg));
  });
}

/** Vacuum falls with distance from the pump, with heavy flow and with a leak. Ice traps what a line held. */
export function simulateVacuum(conditions: Conditions, script: SeasonScript): Vacuum {
  const pump = pumpVacuum(conditions, script);
  return { pump, branches: BRANCHES.map((branch) => branchVacuum(branch, pump, conditions, script)) };
}
