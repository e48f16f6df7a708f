import type { Span } from '../monitoring/time';
import { sampleTime } from './calendar';
import { SAMPLE_YEAR } from './identity';
import type { Spells } from './weather';

/** What is written for a season. All else follows from the weather. */
export interface SeasonScript {
  year: number;
  seed: number;
  spells: Spells;
  leak?: Span & { branch: string };
  pumpOutage?: Span;
  /** The truck cannot get in from this time until the roadside tank is all but full. */
  truckStuckAt?: number;
  deadSensor?: Span & { branch: string };
}

const span = (fromDay: string, fromTime: string, toDay: string, toTime: string): Span => ({
  from: sampleTime(fromDay, fromTime),
  to: sampleTime(toDay, toTime),
});

export const HARD_FREEZE = span('03-02', '00:00', '03-06', '00:00');

export const THIS_SEASON = {
  year: SAMPLE_YEAR,
  seed: 1346,
  spells: {
    '02-22': [-17, -5],
    '02-23': [-15, -3],
    '02-24': [-11, -1],
    '02-25': [-5, 7],
    '02-26': [-3, 7],
    '02-27': [-4, 5],
    '03-01': [-12, -3],
    '03-02': [-19, -10],
    '03-03': [-24, -12],
    '03-04': [-22, -9],
    '03-05': [-17, -6],
    '03-12': [-7, 4],
    '03-13': [-4, 8],
    '03-14': [2, 7],
    '03-15': [1.5, 7],
    '03-16': [-4, 5],
    '03-20': [-6, 5],
    '03-21': [-4, 11],
    '03-22': [3, 10],
    '03-23': [-3, 6],
    '03-25': [-7, 3],
    '03-26': [-5, 6],
    '03-27': [3, 9],
    '03-28': [1, 7],
    '04-01': [-3, 9],
    '04-05': [-2, 10],
  },
  leak: { branch: 'hemlock', ...span('03-13', '13:20', '03-15', '15:00') },
  truckStuckAt: sampleTime('03-21', '09:00'),
  pumpOutage: span('04-01', '11:00', '04-01', '17:30'),
  deadSensor: { branch: 'top-notch', ...span('04-05', '09:00', '04-08', '11:00') },
} as const satisfies SeasonScript;

export const LAST_SEASON: SeasonScript = { year: SAMPLE_YEAR - 1, seed: 2630, spells: {} };
