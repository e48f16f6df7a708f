import { FAHRENHEIT, PERCENT, toShown } from '../../units/measures';
import { defineCalculator, MORE_OPTIONS, type Answer } from '../declaration';
import { GALLONS_PER_MINUTE, NUMBER, PSI } from '../measures';
import { toTenth } from '../writing';

const NORMAL_PCT = { min: 85, max: 115 };
const RATING_CELSIUS = 13;
const CHECKED_FROM_F = 50;

const FLOW = { measure: GALLONS_PER_MINUTE, min: 0.01, max: 1000 } as const;
const TEMPERATURE = { measure: FAHRENHEIT, min: 32, max: 95 } as const;
const PRESSURE = { measure: PSI, min: 10, max: 2000 } as const;
const FACTOR = {
  section: MORE_OPTIONS,
  when: { curve: ['divide', 'multiply'] },
  measure: NUMBER,
  min: 0.1,
  max: 10,
} as const;
const BENCHMARK = { section: 'Benchmark', kept: true } as const;
const TODAY = { section: 'Today' } as const;

/** FilmTec's flow at this temperature, as a share of the flow at 25 °C. */
const filmTecFactor = (celsius: number): number =>
  Math.exp((celsius > 25 ? 2640 : 3020) * (1 / 298 - 1 / (273 + celsius)));

/** Maple machines are rated at 13 °C. */
const shareOfRatedFlow = (fahrenheit: number): number =>
  filmTecFactor(toShown(fahrenheit, FAHRENHEIT.metric)) / filmTecFactor(RATING_CELSIUS);

function verdict(healthPct: number): Pick<Answer, 'advice' | 'tone'> {
  if (healthPct < NORMAL_PCT.min)
    return { tone: 'caution', advice: 'Wash the membrane, then test it again.' };
  if (healthPct > NORMAL_PCT.max) {
    return { tone: 'bad', advice: 'Test the permeate for sugar: a failed seal raises the flow.' };
  }
  return { advice: 'Keep running: the membrane is close to its benchmark.' };
}

export const membraneHealth = defineCalculator({
  id: 'membraneHealth',
  title: 'Membrane health',
  summary: 'Today’s RO flow against its benchmark',
  keywords: 'reverse osmosis wash fouling permeability pure water test',
  fields: {
    todayGpm: { ...FLOW, ...TODAY, label: 'Permeate flow today', perishable: true },
    todayF: { ...TEMPERATURE, ...TODAY, label: 'Temperature today' },
    todayPsi: { ...PRESSURE, ...TODAY, label: 'Pressure today' },
    benchmarkGpm: {
      ...FLOW,
      ...BENCHMARK,
      label: 'Benchmark flow',
      hint: 'New or freshly washed. It stays when you clear the form.',
    },
    benchmarkF: { ...TEMPERATURE, ...BENCHMARK, label: 'Benchmark temperature' },
    benchmarkPsi: { ...PRESSURE, ...BENCHMARK, label: 'Benchmark pressure' },
    curve: {
      label: 'Temperature factors',
      section: MORE_OPTIONS,
      options: [
        { value: 'filmTec', label: 'FilmTec’s curve' },
        { value: 'divide', label: 'Maker’s, to divide by' },
        { value: 'multiply', label: 'Maker’s, to multiply by' },
      ],
      default: 'filmTec',
    },
    todayFactor: { ...FACTOR, label: 'Maker’s factor today' },
    benchmarkFactor: { ...FACTOR, label: 'Maker’s factor at the benchmark', kept: true },
  },
  outputs: {
    healthPct: { label: 'Flow against the benchmark', measure: PERCENT },
    correctedGpm: { label: 'Corrected flow today', measure: GALLONS_PER_MINUTE },
    expectedGpm: { label: 'If clean, today', measure: GALLONS_PER_MINUTE },
  },
  example: { benchmarkGpm: 10, benchmarkF: 55, benchmarkPsi: 225, todayGpm: 8.4, todayF: 50, todayPsi: 225 },
  guide: {
    best: 'Run both tests on clean permeate, at about the same temperature and pressure.',
    avoid: 'Testing on sap. Its sugar slows the flow and looks like fouling.',
  },
  compute(inputs, { round, exact }) {
    const { todayGpm, todayF, todayPsi, benchmarkGpm, benchmarkF, benchmarkPsi, curve } = inputs;
    const divisor = (fahrenheit: number, makersFactor: number): number => {
      if (curve === 'filmTec') return shareOfRatedFlow(fahrenheit);
      return curve === 'divide' ? makersFactor : 1 / makersFactor;
    };
    const today = divisor(todayF, inputs.todayFactor);
    const benchmark = divisor(benchmarkF, inputs.benchmarkFactor);
    const expectedGpm = (benchmarkGpm / benchmark) * today * (todayPsi / benchmarkPsi);
    const healthPct = (100 * todayGpm) / expectedGpm;
    return {
      outputs: { healthPct, correctedGpm: todayGpm / today, expectedGpm },
      ...verdict(toTenth(healthPct)),
      cautions: [
        curve === 'filmTec' &&
          todayF !== benchmarkF &&
          Math.min(todayF, benchmarkF) < CHECKED_FROM_F &&
          `Makers’ curves differ below ${round(CHECKED_FROM_F, FAHRENHEIT)}. Use your maker’s factors if you have them.`,
      ],
      working: [
        ['Temperature', `Factor today ${exact(today, NUMBER)} ÷ benchmark ${exact(benchmark, NUMBER)}`],
        ['Pressure', `${exact(todayPsi, PSI)} ÷ ${exact(benchmarkPsi, PSI)}`],
        [
          'Clean flow today',
          `${exact(benchmarkGpm, GALLONS_PER_MINUTE)} × both = ${exact(expectedGpm, GALLONS_PER_MINUTE)}`,
        ],
        ['Health', `${exact(todayGpm, GALLONS_PER_MINUTE)} ÷ that = ${exact(healthPct, PERCENT)}`],
      ],
      pictures: [
        {
          kind: 'scale',
          title: 'Membrane',
          bands: [
            { from: 55, tick: '', label: 'Wash', fill: 'caution' },
            { from: NORMAL_PCT.min, tick: `${NORMAL_PCT.min} %`, label: 'Normal', fill: 'good' },
            { from: NORMAL_PCT.max, tick: `${NORMAL_PCT.max} %`, label: 'Check seals', fill: 'bad' },
          ],
          end: 145,
          value: healthPct,
          valueText: round(healthPct, PERCENT),
        },
      ],
    };
  },
});
