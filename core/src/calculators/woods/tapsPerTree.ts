import { formatCount } from '../../units/format';
import { COUNT, INCHES } from '../../units/measures';
import { defineCalculator } from '../declaration';
import { FINE_INCHES } from '../measures';

/** The diameter in inches at which each further tap is allowed. */
const STEPS = { conservative: [12, 18], traditional: [10, 15, 20, 25] } as const;

/** The conservative guideline gives its second tap only *over* 18 in. */
const tapsFor = (diameterIn: number, guideline: keyof typeof STEPS): number =>
  STEPS[guideline].filter((step) => (step === 18 ? diameterIn > step : diameterIn >= step)).length;

const CHEST_HEIGHT = 'At 4.5 ft (1.4 m) above the ground.';

export const tapsPerTree = defineCalculator({
  id: 'tapsPerTree',
  title: 'Taps per tree',
  summary: 'How many taps a trunk can take',
  keywords: 'tapping guideline diameter circumference girth dbh spouts',
  fields: {
    measured: {
      label: 'Measured',
      options: [
        { value: 'across', label: 'Across' },
        { value: 'around', label: 'Around', impliedBy: 'circumferenceIn' },
      ],
      default: 'across',
    },
    diameterIn: {
      label: 'Diameter',
      hint: CHEST_HEIGHT,
      when: { measured: ['across'] },
      measure: INCHES,
      min: 1,
      max: 80,
    },
    circumferenceIn: {
      label: 'Circumference',
      hint: CHEST_HEIGHT,
      when: { measured: ['around'] },
      measure: INCHES,
      min: 3,
      max: 250,
    },
    guideline: {
      label: 'Guideline',
      options: [
        { value: 'conservative', label: 'Conservative' },
        { value: 'traditional', label: 'Traditional' },
      ],
      default: 'conservative',
    },
  },
  outputs: {
    taps: { label: 'Taps at most', measure: COUNT },
    diameterIn: { label: 'Diameter', measure: FINE_INCHES },
  },
  example: { diameterIn: 16 },
  guide: {
    sketch: 'tree',
    best: 'Use the conservative guideline under high vacuum.',
    avoid: 'Tapping a stressed tree to the limit. These figures are for healthy crowns.',
  },
  compute({ measured, guideline, ...trunk }, { exact }) {
    const diameterIn = measured === 'around' ? trunk.circumferenceIn / Math.PI : trunk.diameterIn;
    const steps = STEPS[guideline];
    const taps = tapsFor(diameterIn, guideline);
    const inches = (value: number): string => exact(value, INCHES);
    return {
      outputs: { taps, diameterIn: measured === 'around' ? diameterIn : undefined },
      beside: 'diameterIn',
      tone: taps > 0 ? 'good' : 'caution',
      advice:
        taps > 0
          ? `Set ${formatCount(taps, 'tap')} at most, and only if the tree is healthy.`
          : `Leave this tree until it is ${inches(steps[0])} across.`,
      working: [
        measured === 'around' && ['Diameter', `${inches(trunk.circumferenceIn)} ÷ π = ${inches(diameterIn)}`],
        [
          'Guideline',
          guideline === 'conservative'
            ? `One tap from ${inches(12)}, two over ${inches(18)}`
            : `One more tap at each of ${steps.map(inches).join(', ')}`,
        ],
      ],
      pictures: [
        {
          kind: 'scale',
          title: 'Taps by diameter',
          bands: [
            { from: 5, tick: '', label: 'None', fill: 'caution' },
            ...steps.map((from, index) => ({
              from,
              tick: inches(from),
              label: formatCount(index + 1, 'tap'),
              fill: 'good' as const,
            })),
          ],
          end: Math.max(...steps) + 5,
          value: diameterIn,
          valueText: inches(diameterIn),
        },
      ],
    };
  },
});
