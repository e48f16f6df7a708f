import { formatNumber } from '../../units/format';
import { BRIX, GALLONS, PERCENT, POUNDS } from '../../units/measures';
import { SAP_SUGAR, SAP_VOLUME, TARGET_DENSITY } from '../commonFields';
import { defineCalculator, MORE_OPTIONS } from '../declaration';
import { exactRatio, JONES_CONSTANTS, jonesRatio, RAW_SAP_MAX_BRIX, workingRatio } from '../jonesRule';
import { NUMBER, POUNDS_PER_GALLON, RATIO } from '../measures';
import { poundsPerGallon } from '../sucrose';

export const sapToSyrup = defineCalculator({
  id: 'sapToSyrup',
  title: 'Sap to syrup',
  summary: 'Ratio and yield by the Jones rule',
  keywords: 'rule of 86 87 brix sugar content',
  fields: {
    sapBrix: { ...SAP_SUGAR, hint: 'Raw sap is usually 1 to 5.' },
    targetBrix: TARGET_DENSITY,
    sapGal: { ...SAP_VOLUME, optional: true },
    lossPct: {
      label: 'Lost in pans and filters',
      section: MORE_OPTIONS,
      measure: PERCENT,
      min: 0,
      max: 20,
      default: 0,
    },
  },
  outputs: {
    ratio: { label: 'Ratio by the Jones rule', measure: RATIO },
    exactRatio: { label: 'Corrected for concentrate', measure: RATIO },
    syrupGal: { label: 'Syrup', measure: GALLONS },
    exactSyrupGal: { label: 'Syrup, corrected for concentrate', measure: GALLONS },
    waterGal: { label: 'Water to remove', measure: GALLONS },
    syrupLb: { label: 'Syrup weight', measure: POUNDS },
  },
  example: { sapBrix: 2.2, sapGal: 500 },
  guide: {
    best: 'Stir the tank and test the sap you will boil. Sugar changes from run to run.',
    avoid: 'Relying on the short rule for RO concentrate. It is 7 % out at 20 Brix.',
  },
  compute({ sapBrix, targetBrix, sapGal, lossPct }, { round, exact }) {
    const ratio = jonesRatio(sapBrix, targetBrix);
    const balance = exactRatio(sapBrix, targetBrix);
    const best = workingRatio(sapBrix, targetBrix);
    const isConcentrate = sapBrix > RAW_SAP_MAX_BRIX;
    const yieldAt = (sapPerSyrup: number): number => ((sapGal ?? 0) / sapPerSyrup) * (1 - lossPct / 100);
    const less = lossPct > 0 ? `, less ${exact(lossPct, PERCENT)}` : '';
    return {
      outputs: {
        ratio,
        exactRatio: balance,
        ...(sapGal && {
          syrupGal: yieldAt(ratio),
          exactSyrupGal: yieldAt(balance),
          waterGal: sapGal - sapGal / best,
          syrupLb: yieldAt(best) * poundsPerGallon(targetBrix),
        }),
      },
      unshown: isConcentrate ? [] : ['exactRatio', 'exactSyrupGal'],
      beside: isConcentrate ? 'exactRatio' : 'syrupGal',
      advice: sapGal
        ? `Have containers ready for about ${round(yieldAt(best), GALLONS)} of syrup.`
        : `Gather about ${formatNumber(best, 1)} parts of this sap for each part of syrup you want.`,
      cautions: [
        isConcentrate && 'The Jones rule is made for raw sap. Above 4 Brix, plan on the corrected figures.',
      ],
      working: [
        ['Jones rule', `${JONES_CONSTANTS[targetBrix]} ÷ ${exact(sapBrix, BRIX)} = ${exact(ratio, RATIO)}`],
        isConcentrate && [
          'Sugar balance',
          `Sugar in a volume of syrup ÷ sugar in the same volume of sap = ${exact(balance, RATIO)}`,
        ],
        sapGal !== undefined && [
          'Syrup',
          `${exact(sapGal, GALLONS)} ÷ ${exact(ratio, NUMBER)}${less} = ${exact(yieldAt(ratio), GALLONS)}`,
        ],
        sapGal !== undefined && [
          'Weight',
          `${exact(yieldAt(best), GALLONS)} × ${exact(poundsPerGallon(targetBrix), POUNDS_PER_GALLON)}`,
        ],
      ],
    };
  },
});
