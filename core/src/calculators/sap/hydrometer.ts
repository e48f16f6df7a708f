import { BRIX, FAHRENHEIT } from '../../units/measures';
import { densityVerdict } from '../colorClass';
import { LEGAL_MINIMUM } from '../commonFields';
import { defineCalculator } from '../declaration';
import { BAUME, SYRUP_BRIX } from '../measures';
import { toTenth } from '../writing';
import { baumeOf, brixOf, sapCorrection, syrupCorrection } from './hydrometerCharts';
import { DENSITY_WORDS, densityAdvice, densityScale, nearDensityLimit } from './syrupVerdicts';

const SAP = { liquid: ['sap'] } as const;
const SYRUP = { liquid: ['syrup'] } as const;
const BRIX_SCALE = { value: 'brix', label: 'Brix' } as const;
const SYRUP_CALIBRATIONS = [
  { value: 60, label: '60 °F\n15.6 °C' },
  { value: 68, label: '68 °F\n20 °C' },
] as const;
const CALIBRATIONS = [{ value: 38, label: '38 °F\n3.3 °C' }, ...SYRUP_CALIBRATIONS] as const;

const sign = (correction: number): string => (correction < 0 ? '−' : '+');

export const hydrometer = defineCalculator({
  id: 'hydrometer',
  title: 'Hydrometer correction',
  summary: 'Syrup or sap at any temperature',
  keywords: 'brix baume baumé hot cold test red line',
  fields: {
    liquid: {
      label: 'Testing',
      options: [
        { value: 'syrup', label: 'Syrup' },
        { value: 'sap', label: 'Sap' },
      ],
      default: 'syrup',
    },
    scale: {
      label: 'Scale',
      options: [BRIX_SCALE, { value: 'baume', label: 'Baumé', impliedBy: 'readingBaume' }],
      default: 'brix',
      variants: [{ when: SAP, options: [BRIX_SCALE] }],
    },
    readingBrix: {
      label: 'Reading',
      when: { scale: ['brix'] },
      measure: BRIX,
      min: 50,
      max: 75,
      variants: [{ when: SAP, min: 0, max: 12 }],
    },
    readingBaume: { label: 'Reading', when: { scale: ['baume'] }, measure: BAUME, min: 28, max: 40 },
    sampleF: {
      label: 'Cup temperature',
      measure: FAHRENHEIT,
      min: 50,
      max: 212,
      variants: [{ when: SAP, min: 32, max: 80 }],
    },
    calibrationF: {
      label: 'Calibration printed on the stem',
      options: CALIBRATIONS,
      default: 38,
      variants: [{ when: SYRUP, options: SYRUP_CALIBRATIONS, default: 60 }],
    },
    minimumBrix: { ...LEGAL_MINIMUM, when: SYRUP },
  },
  outputs: {
    correctedBrix: { label: 'Corrected density', measure: SYRUP_BRIX },
    correctedBaume: { label: 'In Baumé', measure: BAUME },
    densityOk: { label: 'Density', words: DENSITY_WORDS },
  },
  example: { readingBrix: 60.5, sampleF: 193 },
  guide: {
    sketch: 'hydrometer',
    best: 'Read at eye level, at the flat of the liquid, and take the temperature in the cup at the same moment.',
    avoid: 'Correcting a refractometer or an instrument that compensates by itself.',
  },
  compute(
    { liquid, scale, readingBrix, readingBaume, sampleF, calibrationF, minimumBrix },
    { round, exact },
  ) {
    const [reading, measure] = scale === 'brix' ? [readingBrix, BRIX] : [readingBaume, BAUME];
    const correction =
      liquid === 'sap'
        ? sapCorrection(reading, sampleF, calibrationF)
        : syrupCorrection(scale, sampleF, calibrationF);
    const corrected = Math.max(reading + correction, 0);
    const change = `${sign(correction)} ${round(Math.abs(correction), measure)}`;
    const working: [string, string][] = [
      [
        `From the ${liquid} chart`,
        `At ${exact(sampleF, FAHRENHEIT)}, calibrated at ${round(calibrationF, FAHRENHEIT)}: ${change}`,
      ],
      ['Corrected', `${exact(reading, measure)} ${change} = ${round(corrected, measure)}`],
    ];
    if (liquid === 'sap') {
      return {
        outputs: { correctedBrix: corrected },
        measures: { correctedBrix: BRIX },
        advice: `Record this sap as ${round(corrected, BRIX)}.`,
        working,
      };
    }
    const brix = scale === 'brix' ? corrected : brixOf(corrected);
    const shown = toTenth(brix);
    return {
      outputs: {
        correctedBrix: brix,
        correctedBaume: scale === 'brix' ? baumeOf(brix) : corrected,
        densityOk: densityVerdict(shown, minimumBrix) === 'legal',
      },
      beside: scale === 'brix' ? 'densityOk' : 'correctedBaume',
      ...densityAdvice(shown, minimumBrix),
      cautions: [nearDensityLimit(shown, minimumBrix)],
      working: [...working, ['Between the scales', 'Baumé = 145 − 145 ÷ specific gravity']],
      pictures: [densityScale(shown, minimumBrix)],
    };
  },
});
