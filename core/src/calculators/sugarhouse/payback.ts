import { GALLONS } from '../../units/measures';
import { GAUGE, SAP_SUGAR } from '../commonFields';
import { defineCalculator } from '../declaration';
import { exactRatio } from '../jonesRule';
import { PRICE_PER_GALLON, WHOLE_DOLLARS, YEARS } from '../measures';

const SAP_GAIN_PER_INHG = 0.05;

const MONEY = { measure: WHOLE_DOLLARS, min: 0, max: 100_000_000 } as const;
const YEARLY = { section: 'Each year' } as const;
const VACUUM = { ...YEARLY, when: { gainFrom: ['vacuum'] } } as const;
const RO = { ...YEARLY, when: { gainFrom: ['ro'] } } as const;

/** The gain is linear on the gravity yield, so present vacuum is taken out first. */
const extraSyrupGal = (syrupGal: number, fromInHg: number, toInHg: number): number =>
  (syrupGal / (1 + SAP_GAIN_PER_INHG * fromInHg)) * SAP_GAIN_PER_INHG * (toInHg - fromInHg);

const boilingSavedShare = (fromBrix: number, toBrix: number): number =>
  1 - (exactRatio(toBrix) - 1) / (exactRatio(fromBrix) - 1);

export const payback = defineCalculator({
  id: 'payback',
  title: 'Payback',
  summary: 'Years for equipment to pay for itself',
  keywords: 'investment return cost grant vacuum reverse osmosis ro money',
  fields: {
    cost: { ...MONEY, label: 'Installed cost', min: 1 },
    grant: { ...MONEY, label: 'Grant or trade-in', default: 0 },
    gainFrom: {
      ...YEARLY,
      label: 'The gain comes from',
      options: [
        { value: 'known', label: 'My figure' },
        { value: 'vacuum', label: 'More vacuum', impliedBy: 'newInHg' },
        { value: 'ro', label: 'An RO', impliedBy: 'concentrateBrix' },
      ],
      default: 'known',
    },
    yearlyGain: { ...MONEY, ...YEARLY, label: 'Yearly gain', when: { gainFrom: ['known'] } },
    syrupGal: { ...VACUUM, label: 'Syrup made now', measure: GALLONS, min: 1, max: 1_000_000 },
    netPerGal: {
      ...VACUUM,
      label: 'Price after boiling and packing',
      measure: PRICE_PER_GALLON,
      min: 1,
      max: 500,
    },
    presentInHg: { ...VACUUM, ...GAUGE, label: 'Vacuum now', hint: '0 on gravity.', default: 0 },
    newInHg: { ...VACUUM, ...GAUGE, label: 'Vacuum afterwards' },
    boilingCost: { ...MONEY, ...RO, label: 'Cost of boiling now', hint: 'Fuel and labor.' },
    sapBrix: { ...SAP_SUGAR, ...RO, label: 'Sugar into the evaporator now' },
    concentrateBrix: { ...SAP_SUGAR, ...RO, label: 'Sugar afterwards' },
    yearlyCost: { ...MONEY, ...YEARLY, label: 'Added running cost', default: 0 },
  },
  outputs: {
    years: { label: 'Payback time', measure: YEARS, words: { null: 'Does not pay back' } },
    netGain: { label: 'Net gain a year', measure: WHOLE_DOLLARS },
    netCost: { label: 'Cost to you', measure: WHOLE_DOLLARS },
  },
  example: { cost: 12_000, grant: 2000, yearlyGain: 3500, yearlyCost: 400 },
  guide: {
    best: 'Count power, membranes, filters and repairs as running costs.',
    avoid: 'Building on your best season. Try a poor one too.',
  },
  compute(inputs, { round, exact }) {
    const { cost, grant, gainFrom, yearlyCost, presentInHg, newInHg, sapBrix, concentrateBrix } = inputs;
    const dollars = (amount: number): string => round(amount, WHOLE_DOLLARS);
    if (grant > cost) return { field: 'grant', message: 'Enter no more than the installed cost.' };

    let gain = inputs.yearlyGain;
    let reason = '';
    if (gainFrom === 'vacuum') {
      if (newInHg <= presentInHg)
        return { field: 'newInHg', message: 'Enter more vacuum than you have now.' };
      const extraGal = extraSyrupGal(inputs.syrupGal, presentInHg, newInHg);
      gain = extraGal * inputs.netPerGal;
      reason = `5 % of the gravity yield for each inHg (3.4 kPa) is ${exact(extraGal, GALLONS)}, worth ${dollars(gain)}`;
    } else if (gainFrom === 'ro') {
      if (concentrateBrix <= sapBrix)
        return { field: 'concentrateBrix', message: 'Enter more sugar than you have now.' };
      const saved = boilingSavedShare(sapBrix, concentrateBrix);
      gain = inputs.boilingCost * saved;
      reason = `${Math.round(saved * 100)} % less water to boil saves ${dollars(gain)}`;
    }
    const netCost = cost - grant;
    const netGain = Math.round((gain - yearlyCost) * 100) / 100;
    const years = netGain > 0 ? netCost / netGain : null;
    return {
      outputs: { years, netGain, netCost },
      beside: years === null ? undefined : 'netGain',
      tone: years === null ? 'bad' : 'good',
      advice:
        years === null
          ? 'Do not buy it for the money: it costs at least as much to run as it brings in.'
          : `It is worth buying if it will last well beyond ${round(years, YEARS)}.`,
      working: [
        reason !== '' && ['Gain', reason],
        ['Cost to you', `${dollars(cost)} − ${dollars(grant)} = ${dollars(netCost)}`],
        ['Net gain', `${dollars(gain)} − ${dollars(yearlyCost)} = ${dollars(netGain)}`],
        years !== null && ['Payback', `${dollars(netCost)} ÷ ${dollars(netGain)} = ${exact(years, YEARS)}`],
      ],
    };
  },
});
