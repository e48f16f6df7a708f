import { FAHRENHEIT, GALLONS, PERCENT } from '../../units/measures';
import { SAP_SUGAR, SAP_VOLUME, TARGET_DENSITY } from '../commonFields';
import { defineCalculator, MORE_OPTIONS } from '../declaration';
import { RAW_SAP_MAX_BRIX, workingRatio } from '../jonesRule';
import { CORDS, GALLONS_PER_HOUR, GAS_VOLUME, HOURS, KILOWATT_HOURS, MILLION_BTU, NUMBER } from '../measures';

const WATER_LB_PER_GAL = 8.34;
const LATENT_BTU_PER_LB = 970;
const BOILING_F = 212;

/** Heat in a unit of each fuel (US Energy Information Administration). */
const FUELS = {
  wood: { btu: 20_000_000, measure: CORDS },
  oil: { btu: 138_690, measure: GALLONS },
  propane: { btu: 91_333, measure: GALLONS },
  naturalGas: { btu: 1025, measure: GAS_VOLUME },
  electricity: { btu: 3412, measure: KILOWATT_HOURS },
};

function clockTime(hours: number): string {
  const minutes = Math.max(Math.round(hours * 60), 1);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export const evaporator = defineCalculator({
  id: 'evaporator',
  title: 'Evaporator',
  summary: 'How long a boil takes and what it burns',
  keywords: 'boiling time fuel hours wood cords oil propane gas pan arch',
  fields: {
    sapGal: SAP_VOLUME,
    sapBrix: SAP_SUGAR,
    galPerHour: { label: 'Evaporation rate', measure: GALLONS_PER_HOUR, min: 1, max: 2000 },
    fuel: {
      label: 'Fuel',
      options: [
        { value: 'wood', label: 'Wood' },
        { value: 'oil', label: 'Oil' },
        { value: 'propane', label: 'Propane' },
        { value: 'naturalGas', label: 'Natural gas' },
        { value: 'electricity', label: 'Electricity' },
      ],
      default: 'wood',
    },
    efficiencyPct: {
      label: 'Efficiency',
      hint: 'This app’s own starting figure. Use yours if you know it.',
      section: MORE_OPTIONS,
      measure: PERCENT,
      min: 10,
      max: 95,
      default: 80,
      variants: [
        { when: { fuel: ['wood'] }, default: 45, hint: 'Open wood rigs are 40 to 60 % efficient.' },
        { when: { fuel: ['electricity'] }, default: 95 },
      ],
    },
    feedF: {
      label: 'Sap temperature',
      section: MORE_OPTIONS,
      measure: FAHRENHEIT,
      min: 32,
      max: BOILING_F,
      default: 40,
    },
    targetBrix: { ...TARGET_DENSITY, section: MORE_OPTIONS },
  },
  outputs: {
    hours: { label: 'Boiling time', measure: HOURS },
    fuelUsed: { label: 'Fuel' },
    waterGal: { label: 'Water to boil off', measure: GALLONS },
    syrupGal: { label: 'Syrup', measure: GALLONS },
    millionBtu: { label: 'Heat into the sap', measure: MILLION_BTU },
  },
  example: { sapGal: 400, sapBrix: 2, galPerHour: 50 },
  guide: {
    best: 'Time your own rig. Failing that, a flat pan boils about 1 gal an hour per ft² (40 L per m²); flue pans do far more.',
    avoid: 'Counting face cords. A full cord is 128 ft³ (3.6 m³) stacked.',
  },
  compute({ sapGal, sapBrix, galPerHour, fuel, efficiencyPct, feedF, targetBrix }, { round, exact }) {
    const ratio = workingRatio(sapBrix, targetBrix);
    const waterGal = sapGal - sapGal / ratio;
    const hours = waterGal / galPerHour;
    const millionBtu = (waterGal * WATER_LB_PER_GAL * (LATENT_BTU_PER_LB + BOILING_F - feedF)) / 1e6;
    const { btu, measure } = FUELS[fuel];
    const fuelUsed = (millionBtu * 1e6) / ((btu * efficiencyPct) / 100);
    return {
      outputs: { hours, fuelUsed, waterGal, syrupGal: sapGal / ratio, millionBtu },
      measures: { fuelUsed: measure },
      beside: 'fuelUsed',
      advice: `Allow ${clockTime(hours)} at a full boil, plus start-up and shut-down.`,
      working: [
        [
          'Ratio',
          `${exact(ratio, NUMBER)} by the ${sapBrix > RAW_SAP_MAX_BRIX ? 'sugar balance' : 'Jones rule'}`,
        ],
        [
          'Water',
          `${exact(sapGal, GALLONS)} − ${exact(sapGal / ratio, GALLONS)} of syrup = ${exact(waterGal, GALLONS)}`,
        ],
        ['Time', `That ÷ ${exact(galPerHour, GALLONS_PER_HOUR)} = ${exact(hours, HOURS)}`],
        [
          'Heat',
          `Warming it from ${round(feedF, FAHRENHEIT)} and boiling it off takes ${exact(millionBtu, MILLION_BTU)}`,
        ],
        ['Fuel', `At ${exact(efficiencyPct, PERCENT)} efficiency that is ${exact(fuelUsed, measure)}`],
      ],
    };
  },
});
