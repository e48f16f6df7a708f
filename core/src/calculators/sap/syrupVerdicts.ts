import { formatNumber } from '../../units/format';
import { COLOR_CLASS_ORDER, COLOR_CLASSES, colorClassOf, densityVerdict, LEGAL_BRIX } from '../colorClass';
import type { Answer } from '../declaration';
import type { ScalePicture } from '../pictures';
import { settle } from '../writing';

/** Correction charts disagree by about this much. */
const DENSITY_DOUBT_BRIX = 0.3;
const COLOR_MARGIN_PCT = 2;

const brixText = (brix: number): string => formatNumber(brix, 2, 1);

export const COLOR_WORDS = Object.fromEntries(COLOR_CLASS_ORDER.map((id) => [id, COLOR_CLASSES[id].name]));
export const DENSITY_WORDS = { true: 'Legal', false: 'Not legal' };

export function densityAdvice(brix: number, minimumBrix: number): Pick<Answer, 'advice' | 'tone'> {
  const band = `${brixText(minimumBrix)} to ${LEGAL_BRIX.max} Brix`;
  switch (densityVerdict(brix, minimumBrix)) {
    case 'light':
      return { tone: 'bad', advice: `Too light for ${band}: boil it further, or it may ferment.` };
    case 'heavy':
      return { tone: 'bad', advice: `Too heavy for ${band}: thin it, or it may crystallize.` };
    case 'legal':
      return { tone: 'good', advice: `The density is within ${band}, so it can be packed.` };
  }
}

export const nearDensityLimit = (brix: number, minimumBrix: number): string | false =>
  [minimumBrix, LEGAL_BRIX.max].some((limit) => settle(Math.abs(brix - limit)) <= DENSITY_DOUBT_BRIX) &&
  `Within ${DENSITY_DOUBT_BRIX} Brix of a legal limit. Test a cooled sample before you pack.`;

export function nearColorLimit(transmittancePct: number): string | false {
  const { name, minTransmittancePct: limit } = COLOR_CLASSES[colorClassOf(transmittancePct)];
  return (
    limit > 0 &&
    transmittancePct - limit < COLOR_MARGIN_PCT &&
    `Only just ${name}. Syrup darkens in storage and may fall below ${limit} %.`
  );
}

export const densityScale = (brix: number, minimumBrix: number): ScalePicture => ({
  kind: 'scale',
  title: 'Density',
  bands: [
    { from: 64, tick: '', label: 'Light', fill: 'bad' },
    { from: minimumBrix, tick: brixText(minimumBrix), label: 'Legal', fill: 'good' },
    { from: LEGAL_BRIX.max, tick: brixText(LEGAL_BRIX.max), label: 'Heavy', fill: 'bad' },
  ],
  end: 71,
  value: brix,
  valueText: `${brixText(brix)} Brix`,
});

export const colorScale = (transmittancePct: number): ScalePicture => ({
  kind: 'scale',
  title: 'Color',
  bands: [...COLOR_CLASS_ORDER].reverse().map((id) => {
    const { name, minTransmittancePct: from } = COLOR_CLASSES[id];
    return { from, tick: `${from} %`, label: name, fill: id };
  }),
  end: 100,
  value: transmittancePct,
  valueText: `${formatNumber(transmittancePct, 2)} %`,
});
