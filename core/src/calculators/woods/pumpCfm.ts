import { formatNumber } from '../../units/format';
import { TAP_COUNT } from '../commonFields';
import { defineCalculator } from '../declaration';
import { CFM } from '../measures';
import { CFM_PER_100_TAPS, pumpCfmFor } from '../pumpRule';

export const pumpCfm = defineCalculator({
  id: 'pumpCfm',
  title: 'Vacuum pump size',
  summary: 'The CFM that your taps need',
  keywords: 'air flow capacity releaser',
  fields: {
    taps: TAP_COUNT,
    cfmPer100Taps: {
      label: 'Allowance for 100 taps',
      measure: CFM,
      min: 0.5,
      max: 3,
      default: CFM_PER_100_TAPS.low,
      presets: [
        { label: 'Tight system', value: CFM_PER_100_TAPS.low },
        { label: 'With a margin', value: CFM_PER_100_TAPS.high },
      ],
    },
    extraCfm: {
      label: 'Extra for releasers',
      hint: 'From the releaser’s maker.',
      measure: CFM,
      min: 0,
      max: 500,
      optional: true,
    },
  },
  outputs: {
    cfm: { label: 'Pump capacity', measure: CFM },
    lowCfm: { label: 'Usual range, from', measure: CFM },
    highCfm: { label: 'Usual range, to', measure: CFM },
  },
  example: { taps: 1500 },
  guide: {
    best: 'Read the pump’s curve at the vacuum that you will run, not at open flow.',
    avoid: 'Buying a larger pump to make up for a narrow mainline. It cannot.',
  },
  compute({ taps, cfmPer100Taps, extraCfm = 0 }, { round, exact }) {
    const at = (allowance: number): number => pumpCfmFor(taps, allowance) + extraCfm;
    const cfm = at(cfmPer100Taps);
    const extra = extraCfm ? ` + ${exact(extraCfm, CFM)}` : '';
    return {
      outputs: { cfm, lowCfm: at(CFM_PER_100_TAPS.low), highCfm: at(CFM_PER_100_TAPS.high) },
      advice: `Choose a pump that moves at least ${round(cfm, CFM)} at your working vacuum.`,
      working: [
        [
          'Capacity',
          `${formatNumber(taps)} ÷ 100 × ${exact(cfmPer100Taps, CFM)}${extra} = ${exact(cfm, CFM)}`,
        ],
      ],
    };
  },
});
