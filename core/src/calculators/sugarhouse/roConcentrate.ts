import { BRIX, GALLONS, PERCENT, POUNDS } from '../../units/measures';
import { SAP_SUGAR, SAP_VOLUME } from '../commonFields';
import { defineCalculator } from '../declaration';
import { workingRatio } from '../jonesRule';
import { GALLONS_PER_HOUR, HOURS, NUMBER } from '../measures';
import { massPerGallon } from '../sucrose';

export const roConcentrate = defineCalculator({
  id: 'roConcentrate',
  title: 'RO concentrate',
  summary: 'Concentrate, permeate and run time',
  keywords: 'reverse osmosis water removed membrane',
  fields: {
    feedGal: SAP_VOLUME,
    feedBrix: { ...SAP_SUGAR, max: 20 },
    concentrateBrix: { ...SAP_SUGAR, label: 'Concentrate sugar' },
    permeateGalPerHour: {
      label: 'Permeate flow',
      hint: 'For the run time.',
      measure: GALLONS_PER_HOUR,
      min: 0.1,
      max: 50_000,
      optional: true,
    },
  },
  outputs: {
    concentrateGal: { label: 'Concentrate', measure: GALLONS },
    permeateGal: { label: 'Permeate', measure: GALLONS },
    removedPct: { label: 'Volume removed', measure: PERCENT },
    ruleOfThumbPct: { label: 'By the rule of thumb', measure: PERCENT },
    hours: { label: 'Run time', measure: HOURS },
    syrupGal: { label: 'Syrup at 66 Brix', measure: GALLONS },
  },
  example: { feedGal: 1000, feedBrix: 2, concentrateBrix: 8, permeateGalPerHour: 300 },
  guide: {
    best: 'Read the permeate flow from the machine’s own meter.',
    avoid: 'Using the rating on the nameplate without checking whether it means feed or permeate.',
  },
  compute({ feedGal, feedBrix, concentrateBrix, permeateGalPerHour }, { round, exact }) {
    if (concentrateBrix <= feedBrix) {
      return { field: 'concentrateBrix', message: `Enter more than the sap’s ${exact(feedBrix, BRIX)}.` };
    }
    const feedLb = feedGal * massPerGallon(feedBrix);
    const concentrateLb = feedLb * (feedBrix / concentrateBrix);
    const concentrateGal = concentrateLb / massPerGallon(concentrateBrix);
    const permeateGal = (feedLb - concentrateLb) / massPerGallon(0);
    const ruleOfThumbPct = 100 * (1 - feedBrix / concentrateBrix);
    const share = `${exact(feedBrix, NUMBER)} ÷ ${exact(concentrateBrix, NUMBER)}`;
    return {
      outputs: {
        concentrateGal,
        permeateGal,
        removedPct: 100 * (1 - concentrateGal / feedGal),
        ruleOfThumbPct,
        hours: permeateGalPerHour && permeateGal / permeateGalPerHour,
        syrupGal: feedGal / workingRatio(feedBrix),
      },
      beside: 'permeateGal',
      advice: `Make room for ${round(permeateGal, GALLONS)} of permeate, and plan to boil ${round(concentrateGal, GALLONS)}.`,
      working: [
        ['Sap', `${exact(feedGal, GALLONS)} weighs ${exact(feedLb, POUNDS)}`],
        [
          'Concentrate',
          `That × ${share} = ${exact(concentrateLb, POUNDS)}, or ${exact(concentrateGal, GALLONS)}`,
        ],
        [
          'Permeate',
          `The other ${exact(feedLb - concentrateLb, POUNDS)} is ${exact(permeateGal, GALLONS)} of water`,
        ],
        ['Rule of thumb', `1 − ${share} = ${exact(ruleOfThumbPct, PERCENT)}`],
      ],
    };
  },
});
