import { FAHRENHEIT, toShown, VACUUM_INHG } from '../units/measures';
import type { Channel, PostedReading } from './gateway';
import { DAY_MS, HOUR_MS } from './time';

export interface SimulatedSensor extends Omit<Channel, 'id'> {
  atPump: boolean;
}

const LEAK_INHG = 9;
const TANK_CYCLE_MS = 20 * HOUR_MS;
/** Mid-afternoon in the maple country of North America. */
const WARMEST_UTC_MS = 19 * HOUR_MS;

function storedValueAt({ kind, atPump }: SimulatedSensor, place: number, at: number): number {
  if (kind === 'temperature') return 42 + 8 * Math.cos((2 * Math.PI * (at - WARMEST_UTC_MS)) / DAY_MS);
  if (kind === 'tankLevel') return 5 + 80 * ((at / TANK_CYCLE_MS + place / 3) % 1);
  const ripple = 0.2 * Math.sin(at / HOUR_MS + place);
  return 25.5 + ripple - (atPump ? 0 : 0.8 + 0.3 * (place % 5));
}

function inOwnUnit(stored: number, { unit, fullAt }: SimulatedSensor): number {
  if (unit === 'kPa') return toShown(stored, VACUUM_INHG.metric);
  if (unit === 'C') return toShown(stored, FAHRENHEIT.metric);
  return fullAt === null ? stored : (stored * fullAt) / 100;
}

/** One made-up reading from each sensor, for trying a site out. A mild run day, but for a leak on one channel. */
export const simulateReadings = (
  sensors: readonly SimulatedSensor[],
  at: number,
  leak?: string,
): PostedReading[] =>
  sensors.map((sensor, place) => {
    const stored = storedValueAt(sensor, place, at) - (sensor.channel === leak ? LEAK_INHG : 0);
    return { sensor: sensor.channel, at, value: Math.round(inOwnUnit(stored, sensor) * 10) / 10 };
  });
