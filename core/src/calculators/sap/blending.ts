import { BRIX, GALLONS, PERCENT, POUNDS } from '../../units/measures';
import { colorClassOf } from '../colorClass';
import { LEGAL_MINIMUM, SYRUP_DENSITY, SYRUP_VOLUME, TRANSMITTANCE } from '../commonFields';
import { defineCalculator, MORE_OPTIONS } from '../declaration';
import { FINE_GALLONS, NUMBER } from '../measures';
import { massPerGallon } from '../sucrose';
import { toTenth } from '../writing';
import { COLOR_WORDS, colorScale, densityAdvice, densityScale, nearColorLimit } from './syrupVerdicts';

// Light falls off as a power of depth, so a syrup that passes none cannot be blended on paper.
const LIGHT = { ...TRANSMITTANCE, min: 0.1, optional: true } as const;
const A = 'Syrup A';
const B = 'Syrup B';

/** Parts of B for one part of A that bring a linear mix to `target`. Undefined when no amount does. */
function partsOfB(a: number, b: number, target: number): number | undefined {
  const parts = (target - a) / (b - target);
  return Number.isFinite(parts) && parts >= 0 ? Math.abs(parts) : undefined;
}

export const blending = defineCalculator({
  id: 'blending',
  title: 'Blending two syrups',
  summary: 'Density and color of a mix',
  keywords: 'blend combine pearson square alligation grade',
  fields: {
    aGal: { ...SYRUP_VOLUME, label: 'Volume of A', section: A },
    aBrix: { ...SYRUP_DENSITY, label: 'Density of A', section: A },
    aTransmittancePct: { ...LIGHT, label: 'Transmittance of A', section: A },
    bGal: { ...SYRUP_VOLUME, label: 'Volume of B', section: B },
    bBrix: { ...SYRUP_DENSITY, label: 'Density of B', section: B },
    bTransmittancePct: { ...LIGHT, label: 'Transmittance of B', section: B },
    targetBrix: {
      ...SYRUP_DENSITY,
      label: 'Density to reach',
      hint: 'Gives how much of B to mix with all of A.',
      section: MORE_OPTIONS,
      optional: true,
    },
    targetTransmittancePct: { ...LIGHT, label: 'Transmittance to reach', section: MORE_OPTIONS },
    minimumBrix: LEGAL_MINIMUM,
  },
  outputs: {
    brix: { label: 'Density of the blend', measure: BRIX },
    colorClass: { label: 'Color', words: COLOR_WORDS },
    transmittancePct: { label: 'Light transmittance', measure: PERCENT },
    totalGal: { label: 'Volume of the blend', measure: GALLONS },
    bGalForBrix: { label: 'B needed for the density', measure: FINE_GALLONS },
    bGalForTransmittance: { label: 'B needed for the color', measure: FINE_GALLONS },
  },
  example: { aGal: 10, aBrix: 65, aTransmittancePct: 80, bGal: 30, bBrix: 68, bTransmittancePct: 55 },
  guide: {
    best: 'Blend a cupful first and taste it. The arithmetic says nothing about flavor.',
    avoid: 'Averaging color. Equal parts of 80 % and 30 % give 49 %, which is Dark.',
  },
  compute(inputs, { exact }) {
    const { aGal, aBrix, bGal, bBrix, targetBrix, minimumBrix } = inputs;
    const {
      aTransmittancePct: aLight,
      bTransmittancePct: bLight,
      targetTransmittancePct: targetLight,
    } = inputs;
    if (!(aLight && bLight) && (aLight ?? bLight ?? targetLight)) {
      const field = aLight ? 'bTransmittancePct' : 'aTransmittancePct';
      return { field, message: 'The color needs the transmittance of both syrups.' };
    }
    const between = 'Enter a target between the two syrups.';
    const massParts = targetBrix && partsOfB(aBrix, bBrix, targetBrix);
    if (targetBrix && massParts === undefined) return { field: 'targetBrix', message: between };
    const volumeParts =
      aLight && bLight && targetLight && partsOfB(Math.log(aLight), Math.log(bLight), Math.log(targetLight));
    if (targetLight && volumeParts === undefined)
      return { field: 'targetTransmittancePct', message: between };

    const [aLb, bLb] = [aGal * massPerGallon(aBrix), bGal * massPerGallon(bBrix)];
    const brix = aBrix + ((bBrix - aBrix) * bLb) / (aLb + bLb);
    const shownBrix = Number(brix.toFixed(BRIX.us.decimals));
    const aShare = aGal / (aGal + bGal);
    const light = aLight && bLight && bLight * (aLight / bLight) ** aShare;
    const plain = (value = 0): string => exact(value, NUMBER);
    return {
      outputs: {
        brix,
        ...(light && { colorClass: colorClassOf(toTenth(light)), transmittancePct: light }),
        totalGal: (aLb + bLb) / massPerGallon(brix),
        bGalForBrix: massParts && (massParts * aLb) / massPerGallon(bBrix),
        bGalForTransmittance: volumeParts && volumeParts * aGal,
      },
      beside: 'colorClass',
      ...densityAdvice(shownBrix, minimumBrix),
      cautions: [light !== undefined && nearColorLimit(toTenth(light))],
      working: [
        ['Weights', `A is ${exact(aLb, POUNDS)} and B is ${exact(bLb, POUNDS)}`],
        [
          'Density, by weight',
          `(A × ${plain(aBrix)} + B × ${plain(bBrix)}) ÷ (A + B) = ${exact(brix, BRIX)}`,
        ],
        light !== undefined && [
          'Color, by volume',
          `${plain(aLight)}^${plain(aShare)} × ${plain(bLight)}^${plain(1 - aShare)} = ${exact(light, PERCENT)}`,
        ],
      ],
      pictures: [densityScale(shownBrix, minimumBrix), ...(light ? [colorScale(toTenth(light))] : [])],
    };
  },
});
