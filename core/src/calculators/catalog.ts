import type { Calculator } from './declaration';
import { blending } from './sap/blending';
import { drawOff } from './sap/drawOff';
import { grade } from './sap/grade';
import { hydrometer } from './sap/hydrometer';
import { sapToSyrup } from './sap/sapToSyrup';
import { sapValue } from './sap/sapValue';
import { syrupWeight } from './sap/syrupWeight';
import { thinning } from './sap/thinning';
import { evaporator } from './sugarhouse/evaporator';
import { membraneHealth } from './sugarhouse/membraneHealth';
import { payback } from './sugarhouse/payback';
import { roConcentrate } from './sugarhouse/roConcentrate';
import { tankVolume } from './sugarhouse/tankVolume';
import { lift } from './woods/lift';
import { lineTightness } from './woods/lineTightness';
import { mainlineSize } from './woods/mainlineSize';
import { naturalVacuum } from './woods/naturalVacuum';
import { pipeVolume } from './woods/pipeVolume';
import { pumpCfm } from './woods/pumpCfm';
import { tapsPerTree } from './woods/tapsPerTree';

export interface CalculatorGroup {
  title: string;
  calculators: Calculator[];
}

export const CALCULATOR_GROUPS: CalculatorGroup[] = [
  {
    title: 'Sap and syrup',
    calculators: [sapToSyrup, sapValue, hydrometer, drawOff, thinning, blending, grade, syrupWeight],
  },
  { title: 'Sugarhouse', calculators: [roConcentrate, membraneHealth, evaporator, tankVolume, payback] },
  {
    title: 'Woods',
    calculators: [pipeVolume, mainlineSize, pumpCfm, lineTightness, lift, naturalVacuum, tapsPerTree],
  },
];

export const CALCULATORS = CALCULATOR_GROUPS.flatMap(({ calculators }) => calculators);

export const findCalculator = (id: string): Calculator | undefined =>
  CALCULATORS.find((calculator) => calculator.id === id);

const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .split(/[\s,.?-]+/)
    .filter(Boolean);

/** Calculators in which every word of the query starts a word, in their groups. */
export function searchCalculators(query: string): CalculatorGroup[] {
  const wanted = wordsOf(query);
  const matches = ({ title, summary, keywords }: Calculator): boolean => {
    const words = wordsOf(`${title} ${summary} ${keywords}`);
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  };
  return CALCULATOR_GROUPS.map(({ title, calculators }) => ({
    title,
    calculators: calculators.filter(matches),
  })).filter(({ calculators }) => calculators.length > 0);
}
