import { FEET } from '../../units/measures';
import { defineCalculator } from '../declaration';
import {
  BORE,
  CUBIC_FEET,
  CUBIC_INCHES_PER_CUBIC_FOOT,
  CUBIC_INCHES_PER_GALLON,
  FINE_GALLONS,
  GALLONS_PER_100_FT,
} from '../measures';
import { PIPE_SIZES, pipeCubicInches } from '../pipeSizes';

export const PIPE_BORE = {
  label: 'Inside diameter',
  measure: BORE,
  min: 0.1,
  max: 6,
  presets: PIPE_SIZES.map(({ name, boreIn }) => ({ label: `${name} in`, value: boreIn })),
} as const;

export const pipeVolume = defineCalculator({
  id: 'pipeVolume',
  title: 'Pipe volume',
  summary: 'What a line holds when full',
  keywords: 'tubing mainline lateral flush wash rinse bore',
  fields: {
    boreIn: { ...PIPE_BORE, hint: 'Type the bore that you measured, or pick a size.' },
    lengthFt: { label: 'Length', measure: FEET, min: 1, max: 100_000 },
  },
  outputs: {
    gal: { label: 'The line holds', measure: FINE_GALLONS },
    galPer100Ft: { label: 'Along the line', measure: GALLONS_PER_100_FT },
    cuFt: { label: 'Air when empty', measure: CUBIC_FEET },
  },
  example: { boreIn: 1.049, lengthFt: 1000 },
  guide: {
    best: 'Measure the bore of your own mainline. The sizes here assume Schedule 40.',
    avoid: 'Typing the size’s name as its bore. Taking 3/4 as 0.75 in loses 17 % of the volume.',
  },
  compute({ boreIn, lengthFt }, { round, exact }) {
    const cubicInches = pipeCubicInches(boreIn, lengthFt);
    const gal = cubicInches / CUBIC_INCHES_PER_GALLON;
    return {
      outputs: { gal, galPer100Ft: (100 * gal) / lengthFt, cuFt: cubicInches / CUBIC_INCHES_PER_CUBIC_FOOT },
      advice: `Use at least ${round(gal, FINE_GALLONS)} to fill or flush this line once.`,
      working: [
        [
          'Volume',
          `π ÷ 4 × (${exact(boreIn, BORE)})² × ${exact(lengthFt, FEET)} = ${exact(gal, FINE_GALLONS)}`,
        ],
      ],
    };
  },
});
