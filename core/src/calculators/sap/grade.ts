import { BRIX, PERCENT } from '../../units/measures';
import { COLOR_CLASSES, colorClassOf, densityVerdict, LEGAL_BRIX } from '../colorClass';
import { LEGAL_MINIMUM, SYRUP_DENSITY, TRANSMITTANCE } from '../commonFields';
import { defineCalculator } from '../declaration';
import {
  COLOR_WORDS,
  colorScale,
  DENSITY_WORDS,
  densityAdvice,
  densityScale,
  nearColorLimit,
} from './syrupVerdicts';

export const grade = defineCalculator({
  id: 'grade',
  title: 'Grade limits',
  summary: 'Color class and legal density',
  keywords: 'golden amber dark colour light transmittance usda vermont grading',
  fields: {
    transmittancePct: { ...TRANSMITTANCE, hint: 'At 560 nm through 10 mm, against glycerol.' },
    brix: { ...SYRUP_DENSITY, min: 50, optional: true },
    minimumBrix: LEGAL_MINIMUM,
  },
  outputs: {
    colorClass: { label: 'Color class', words: COLOR_WORDS },
    densityOk: { label: 'Density', words: DENSITY_WORDS },
  },
  example: { transmittancePct: 62, brix: 67 },
  guide: {
    best: 'Test a filtered sample with no bubbles. Grade A also needs good flavor and clarity.',
    avoid: 'Treating Processing Grade as a color. It may be any color.',
  },
  compute({ transmittancePct, brix, minimumBrix }, { exact }) {
    const colorClass = colorClassOf(transmittancePct);
    const { name, taste, minTransmittancePct } = COLOR_CLASSES[colorClass];
    const densityOk = brix === undefined ? undefined : densityVerdict(brix, minimumBrix) === 'legal';
    const provided = brix
      ? 'flavor and clarity are good'
      : 'density is legal and its flavor and clarity are good';
    return {
      outputs: { colorClass, densityOk },
      beside: 'densityOk',
      ...(brix && !densityOk
        ? densityAdvice(brix, minimumBrix)
        : { advice: `Label it Grade A ${name}, ${taste} taste, if its ${provided}.` }),
      cautions: [nearColorLimit(transmittancePct)],
      working: [
        [
          'Color',
          `${exact(transmittancePct, PERCENT)} is in the class that starts at ${minTransmittancePct} %`,
        ],
        brix !== undefined && ['Density', `${exact(brix, BRIX)} against ${minimumBrix} to ${LEGAL_BRIX.max}`],
      ],
      pictures: [colorScale(transmittancePct), ...(brix ? [densityScale(brix, minimumBrix)] : [])],
    };
  },
});
