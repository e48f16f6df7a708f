import { DAY_MS, HOUR_MS } from '../monitoring/time';
import { TANKS } from './plan';
import { STEP_HOURS } from './sapFlow';

const FLOAT_SWITCH = { onAt: 0.35, offAt: 0.05 };
const TRANSFER_GAL_PER_HOUR = 900;
const ROUNDS_AT_HOURS = [7, 13, 19];
const WORTH_A_TRIP_GAL = 900;
const STUCK_UNTIL_FULLNESS = 0.96;
/** Time to drive over once the tank cannot wait. */
const RESCUE_STEPS = 9;

export interface Haul {
  at: number;
  gallons: number;
}

export interface TankSeason {
  /** Gallons held at each step. */
  pumpHouse: number[];
  roadside: number[];
  hauls: Haul[];
}

/**
 * Sap falls into the tank at the pump house, a float switch pumps it out to the road, and the truck empties the roadside
 * tank on its rounds. What is left goes on the last evening.
 */
export function simulateTanks(
  times: readonly number[],
  inflowGal: readonly number[],
  truckStuckAt?: number,
): TankSeason {
  const season: TankSeason = { pumpHouse: [], roadside: [], hauls: [] };
  const lastRoundAt = times.at(-1)! - 5 * HOUR_MS;
  const brimGal = STUCK_UNTIL_FULLNESS * TANKS.roadside.gallons;
  let pumpHouse = 0;
  let roadside = 0;
  let transferring = false;
  let stepsAtBrim = 0;

  times.forEach((at, step) => {
    pumpHouse += inflowGal[step]!;
    const fullness = pumpHouse / TANKS.pumpHouse.gallons;
    transferring =
      at >= lastRoundAt - 2 * HOUR_MS || fullness > (transferring ? FLOAT_SWITCH.offAt : FLOAT_SWITCH.onAt);
    const moved = transferring
      ? Math.min(pumpHouse, TRANSFER_GAL_PER_HOUR * STEP_HOURS, brimGal - roadside)
      : 0;
    pumpHouse -= moved;
    roadside += moved;

    if (roadside > brimGal - 1) stepsAtBrim += 1;
    const stuck = truckStuckAt !== undefined && at >= truckStuckAt && stepsAtBrim < RESCUE_STEPS;
    const onRound = ROUNDS_AT_HOURS.includes((at % DAY_MS) / HOUR_MS);
    const due = (onRound && roadside >= WORTH_A_TRIP_GAL) || roadside > brimGal - 1 || at === lastRoundAt;
    if (due && !stuck && roadside >= 1) {
      const gallons = Math.floor(roadside);
      season.hauls.push({ at, gallons });
      roadside -= gallons;
    }
    season.pumpHouse.push(pumpHouse);
    season.roadside.push(roadside);
  });
  return season;
}
