import { formatNumber } from '../../units/format';
import { FEET, VACUUM_INHG } from '../../units/measures';
import { GAUGE, STATION_PRESSURE, TAP_COUNT } from '../commonFields';
import { defineCalculator, type Answer } from '../declaration';
import { CFM, CUBIC_FEET, CUBIC_INCHES_PER_CUBIC_FOOT, FINE_CFM, MINUTES } from '../measures';
import { pipeCubicInches } from '../pipeSizes';
import { CFM_PER_100_TAPS } from '../pumpRule';
import { settle } from '../writing';
import { PIPE_BORE } from './pipeVolume';

const LARGE_FALL_INHG = 5;

const SECTION = { section: 'The closed-off section' } as const;
const TUBING = { ...SECTION, when: { volumeFrom: ['tubing'] } } as const;

function verdict(cfmPer100Taps: number): Pick<Answer, 'advice' | 'tone'> {
  if (cfmPer100Taps > CFM_PER_100_TAPS.high)
    return { tone: 'bad', advice: 'This section leaks: walk it and look for racing bubbles.' };
  if (cfmPer100Taps > CFM_PER_100_TAPS.low)
    return { tone: 'caution', advice: 'Marginal: check spouts and fittings on your next walk.' };
  return { advice: 'This section is within the allowance, so move on to the next.' };
}

export const lineTightness = defineCalculator({
  id: 'lineTightness',
  title: 'Line tightness',
  summary: 'Leak rate from a timed fall in vacuum',
  keywords: 'leaks leak-down test gauge cfm',
  fields: {
    startInHg: { ...GAUGE, label: 'Starting vacuum', min: 1 },
    endInHg: { ...GAUGE, label: 'Ending vacuum' },
    minutes: { label: 'Time between them', measure: MINUTES, min: 0.05, max: 600 },
    stationInHg: {
      ...STATION_PRESSURE,
      hint: 'Local, not from a weather report. About 3.5 % less for each 1,000 ft (300 m) up.',
      default: 29.92,
    },
    taps: { ...TAP_COUNT, ...SECTION },
    volumeFrom: {
      ...SECTION,
      label: 'Its volume',
      options: [
        { value: 'tubing', label: 'From its tubing' },
        { value: 'known', label: 'I know it', impliedBy: 'volumeCuFt' },
      ],
      default: 'tubing',
    },
    volumeCuFt: {
      ...SECTION,
      label: 'Air volume',
      hint: 'Tubing plus any tank.',
      when: { volumeFrom: ['known'] },
      measure: CUBIC_FEET,
      min: 0.01,
      max: 10_000,
    },
    mainlineFt: { ...TUBING, label: 'Mainline length', measure: FEET, min: 1, max: 100_000 },
    mainlineBoreIn: {
      ...PIPE_BORE,
      ...TUBING,
      label: 'Mainline bore',
      default: 1.049,
      presets: PIPE_BORE.presets.slice(3),
    },
    lateralFt: { ...TUBING, label: 'Lateral length', measure: FEET, min: 0, max: 1_000_000 },
    lateralBoreIn: {
      ...PIPE_BORE,
      ...TUBING,
      label: 'Lateral bore',
      default: 0.3125,
      presets: PIPE_BORE.presets.slice(0, 3),
    },
  },
  outputs: {
    cfmPer100Taps: { label: 'Leak for 100 taps', measure: FINE_CFM },
    cfmAtVacuum: { label: 'Whole section', measure: FINE_CFM },
    freeAirCfm: { label: 'As free air', measure: FINE_CFM },
    volumeCuFt: { label: 'Air volume', measure: CUBIC_FEET },
  },
  example: { startInHg: 25, endInHg: 24, minutes: 1, taps: 200, mainlineFt: 1000, lateralFt: 5000 },
  guide: {
    best: 'Close the valve and time a small fall while the lines are thawed and sap is not running.',
    avoid: 'Testing during a run. Tree gas and sap both look like leaks.',
  },
  compute(inputs, { round, exact }) {
    const { startInHg, endInHg, minutes, stationInHg, taps } = inputs;
    if (startInHg >= stationInHg)
      return { field: 'startInHg', message: 'Vacuum must be less than the air pressure.' };
    if (endInHg > startInHg)
      return { field: 'endInHg', message: 'Enter no more than the vacuum at the start.' };
    const volumeCuFt =
      inputs.volumeFrom === 'known'
        ? inputs.volumeCuFt
        : (pipeCubicInches(inputs.mainlineBoreIn, inputs.mainlineFt) +
            pipeCubicInches(inputs.lateralBoreIn, inputs.lateralFt)) /
          CUBIC_INCHES_PER_CUBIC_FOOT;
    const fall = startInHg - endInHg;
    const freeAirCfm = (volumeCuFt * fall) / (minutes * stationInHg);
    const cfmAtVacuum = (freeAirCfm * stationInHg) / (stationInHg - startInHg);
    const cfmPer100Taps = settle((cfmAtVacuum * 100) / taps);
    const gauge = (inHg: number): string => exact(inHg, VACUUM_INHG);
    return {
      outputs: { cfmPer100Taps, cfmAtVacuum, freeAirCfm, volumeCuFt },
      beside: 'cfmAtVacuum',
      ...verdict(cfmPer100Taps),
      cautions: [fall > LARGE_FALL_INHG && 'A long fall understates the leak. Time a smaller one.'],
      working: [
        [
          'Free air',
          `${exact(volumeCuFt, CUBIC_FEET)} × ${gauge(fall)} ÷ ${gauge(stationInHg)} in ${exact(minutes, MINUTES)} = ${exact(freeAirCfm, CFM)}`,
        ],
        [
          'At vacuum',
          `That × ${gauge(stationInHg)} ÷ ${gauge(stationInHg - startInHg)} = ${exact(cfmAtVacuum, CFM)}`,
        ],
        ['For 100 taps', `That × 100 ÷ ${formatNumber(taps)} = ${exact(cfmPer100Taps, CFM)}`],
      ],
      pictures: [
        {
          kind: 'scale',
          title: 'Leak for 100 taps',
          bands: [
            { from: 0, tick: '', label: 'Tight', fill: 'good' },
            {
              from: CFM_PER_100_TAPS.low,
              tick: round(CFM_PER_100_TAPS.low, CFM),
              label: 'Marginal',
              fill: 'caution',
            },
            {
              from: CFM_PER_100_TAPS.high,
              tick: round(CFM_PER_100_TAPS.high, CFM),
              label: 'Leaking',
              fill: 'bad',
            },
          ],
          end: 2.1,
          value: cfmPer100Taps,
          valueText: round(cfmPer100Taps, FINE_CFM),
        },
      ],
    };
  },
});
