import { BRIX, POUNDS } from '../../units/measures';
import { SYRUP_DENSITY, SYRUP_VOLUME } from '../commonFields';
import { defineCalculator } from '../declaration';
import { FINE_GALLONS, POUNDS_PER_GALLON } from '../measures';
import { poundsPerGallon, TRADE_POUNDS_PER_GALLON } from '../sucrose';

export const syrupWeight = defineCalculator({
  id: 'syrupWeight',
  title: 'Syrup weight',
  summary: 'Weight to volume and back',
  keywords: 'pounds gallons kilograms litres liters drum barrel scale tare',
  fields: {
    known: {
      label: 'I know the',
      options: [
        { value: 'volume', label: 'Volume' },
        { value: 'weight', label: 'Weight', impliedBy: 'lb' },
      ],
      default: 'volume',
    },
    gal: { ...SYRUP_VOLUME, when: { known: ['volume'] } },
    lb: {
      label: 'Weight on the scale',
      when: { known: ['weight'] },
      measure: POUNDS,
      min: 0.1,
      max: 1_000_000,
    },
    brix: { ...SYRUP_DENSITY, max: 72, default: 66.9 },
    tareLb: { label: 'Empty container', measure: POUNDS, min: 0, max: 100_000, optional: true },
  },
  outputs: {
    lb: { label: 'Syrup weighs', measure: POUNDS },
    gal: { label: 'Syrup volume', measure: FINE_GALLONS },
    grossLb: { label: 'With the container', measure: POUNDS },
    lbPerGal: { label: 'At this density', measure: POUNDS_PER_GALLON },
    tradeLb: { label: 'At the trade’s flat weight', measure: POUNDS },
    tradeGal: { label: 'At the trade’s flat weight', measure: FINE_GALLONS },
  },
  example: { gal: 55 },
  guide: {
    best: 'Sell by weight. Hot syrup takes up 3 to 4 % more room, but weighs the same.',
    avoid: 'Mixing up gallons. These are US gallons; an Imperial gallon is 1.2 of them.',
  },
  compute({ known, gal, lb, brix, tareLb = 0 }, { round, exact }) {
    const lbPerGal = poundsPerGallon(brix);
    const density: [string, string] = [
      'Density',
      `${exact(brix, BRIX)} weighs ${exact(lbPerGal, POUNDS_PER_GALLON)} at room temperature`,
    ];
    const advice = `Ask whether your buyer settles on true weight or on a flat ${round(TRADE_POUNDS_PER_GALLON, POUNDS_PER_GALLON)}.`;
    if (known === 'volume') {
      const netLb = gal * lbPerGal;
      return {
        outputs: {
          lb: netLb,
          grossLb: tareLb ? netLb + tareLb : undefined,
          lbPerGal,
          tradeLb: gal * TRADE_POUNDS_PER_GALLON,
        },
        beside: 'grossLb',
        advice,
        working: [density, ['Weight', `That × ${exact(gal, FINE_GALLONS)} = ${exact(netLb, POUNDS)}`]],
      };
    }
    if (tareLb >= lb)
      return { field: 'tareLb', message: 'The empty container must weigh less than the full one.' };
    const netLb = lb - tareLb;
    return {
      outputs: { gal: netLb / lbPerGal, lb: netLb, lbPerGal, tradeGal: netLb / TRADE_POUNDS_PER_GALLON },
      beside: 'lb',
      advice,
      working: [
        density,
        ['Volume', `${exact(netLb, POUNDS)} of syrup ÷ that = ${exact(netLb / lbPerGal, FINE_GALLONS)}`],
      ],
    };
  },
});
