import { FAHRENHEIT, FEET, HECTOPASCALS_PER_INHG } from '../../units/measures';
import { stationPressure, waterBoilingPointF } from '../atmosphere';
import { ELEVATION, STATION_PRESSURE, TARGET_DENSITY } from '../commonFields';
import { defineCalculator, type Values } from '../declaration';
import type { TargetBrix } from '../jonesRule';
import { AIR_PRESSURE, DEGREES_RISE, SYRUP_BRIX } from '../measures';

const RISE_F: Record<TargetBrix, number> = { 66: 7.1, 66.9: 7.5 };
const REPORTED = { pressureKind: ['seaLevel'] } as const;

const READING_LASTS_MS = 10 * 60 * 1000;

const isPlausible = (stationInHg: number): boolean =>
  stationInHg >= STATION_PRESSURE.min && stationInHg <= STATION_PRESSURE.max;

/** A phone's barometer gives station pressure, so elevation is never applied. An old or wild reading gives nothing. */
export function barometerInputs(hectopascals: number, ageMs: number): Values | undefined {
  const pressureInHg = hectopascals / HECTOPASCALS_PER_INHG;
  return ageMs <= READING_LASTS_MS && isPlausible(pressureInHg)
    ? { pressureKind: 'station', pressureInHg }
    : undefined;
}

export const drawOff = defineCalculator({
  id: 'drawOff',
  title: 'Draw-off temperature',
  summary: 'From today’s air pressure',
  keywords: 'barometer barometric thermometer finish boiling point weather elevation altitude drawoff',
  fields: {
    // No default: mistaking one kind of pressure for the other is the largest error this calculator can make.
    pressureKind: {
      label: 'Kind of reading',
      options: [
        { value: 'station', label: 'Local pressure' },
        { value: 'seaLevel', label: 'Weather report' },
        { value: 'measured', label: 'Boiling water', impliedBy: 'waterBoilF' },
      ],
    },
    pressureInHg: {
      ...STATION_PRESSURE,
      hint: 'From a barometer here that is not adjusted to sea level.',
      when: { pressureKind: ['station', 'seaLevel'] },
      perishable: true,
      variants: [
        {
          when: REPORTED,
          min: 25,
          hint: 'Reports are adjusted to sea level, so your elevation is needed too.',
        },
      ],
    },
    elevationFt: { ...ELEVATION, when: REPORTED, kept: true },
    waterBoilF: {
      label: 'Water boils at',
      hint: 'On the thermometer that you draw off by.',
      when: { pressureKind: ['measured'] },
      measure: FAHRENHEIT,
      min: 190,
      max: 215,
      perishable: true,
    },
    targetBrix: TARGET_DENSITY,
  },
  outputs: {
    drawOffF: { label: 'Draw off at', measure: FAHRENHEIT },
    waterBoilF: { label: 'Water boils at', measure: FAHRENHEIT },
    stationInHg: { label: 'Pressure at the sugarhouse', measure: AIR_PRESSURE },
  },
  example: { pressureKind: 'seaLevel', pressureInHg: 30.1, elevationFt: 1500 },
  guide: {
    sketch: 'pressure',
    best: 'Check again when the weather changes. The boiling point can move during one boil.',
    avoid: 'Taking a weather report as local pressure. At 1,500 ft (460 m) that is 2.7 °F (1.5 °C) too hot.',
  },
  compute({ pressureKind, pressureInHg, elevationFt, waterBoilF: measuredF, targetBrix }, { round, exact }) {
    const isReported = pressureKind === 'seaLevel';
    const stationInHg = isReported ? stationPressure(elevationFt, pressureInHg) : pressureInHg;
    if (isReported && !isPlausible(stationInHg)) {
      const message = `That gives ${round(stationInHg, AIR_PRESSURE)} on site, which is out of range. Check both figures.`;
      return { field: 'elevationFt', message };
    }
    const waterBoilF = pressureKind === 'measured' ? measuredF : waterBoilingPointF(stationInHg);
    const drawOffF = waterBoilF + RISE_F[targetBrix];
    return {
      outputs: { drawOffF, waterBoilF, stationInHg },
      unshown: isReported ? [] : ['stationInHg'],
      beside: 'waterBoilF',
      advice: `Draw off at ${round(drawOffF, FAHRENHEIT)}, then confirm ${round(targetBrix, SYRUP_BRIX)} with a hydrometer.`,
      working: [
        isReported && [
          'Pressure on site',
          `${exact(pressureInHg, AIR_PRESSURE)} at sea level is ${exact(stationInHg, AIR_PRESSURE)} at ${exact(elevationFt, FEET)}`,
        ],
        pressureKind !== 'measured' && [
          'Steam table',
          `At ${exact(stationInHg, AIR_PRESSURE)}, water boils at ${exact(waterBoilF, FAHRENHEIT)}`,
        ],
        [
          'Draw-off',
          `${exact(waterBoilF, FAHRENHEIT)} + ${round(RISE_F[targetBrix], DEGREES_RISE)} = ${exact(drawOffF, FAHRENHEIT)}`,
        ],
      ],
    };
  },
});
