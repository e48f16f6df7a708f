import fs from 'node:fs';
import path from 'node:path';
import { PACKAGE_ROOT } from '../paths';
import type { NewSensor } from './operator';

/** Real measurements, which are kept outside the repository. Tests that read them skip where they are absent. */
export const REAL_DATA = path.join(PACKAGE_ROOT, '../shared/data');
const TANK_LOG = path.join(REAL_DATA, 'season/sugarhouse-tank-levels-2025.csv');
export const hasTankLog = fs.existsSync(TANK_LOG);

export const LOGGED_TANKS: NewSensor[] = [
  { name: 'Brookside', kind: 'tankLevel', unit: 'gal', full: 1350 },
  { name: 'Roadside', kind: 'tankLevel', unit: 'gal', full: 1520 },
];
/** The day after the log ends. */
export const AFTER_TANK_LOG = Date.UTC(2025, 3, 9, 12);

/** In time order. The log names no zone, so its times are taken as UTC. */
export const readTankLog = (): { sensor: string; at: number; value: number }[] =>
  fs
    .readFileSync(TANK_LOG, 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => {
      const [time, sensor, , gallons] = line.split(',');
      return { sensor: sensor!, at: Date.parse(`${time}Z`), value: Number(gallons) };
    })
    .sort((one, other) => one.at - other.at);
