import { BRIX, POUNDS } from '../../units/measures';
import { LEGAL_BRIX } from '../colorClass';
import { SYRUP_DENSITY, SYRUP_VOLUME } from '../commonFields';
import { defineCalculator } from '../declaration';
import { FINE_GALLONS, FLUID_OUNCES, FLUID_OUNCES_PER_GALLON, NUMBER, OUNCES_PER_GALLON } from '../measures';
import { massPerGallon } from '../sucrose';

export const thinning = defineCalculator({
  id: 'thinning',
  title: 'Thinning heavy syrup',
  summary: 'How much water or sap to add',
  keywords: 'dilute thick dense density adjust',
  fields: {
    amountBy: {
      label: 'Amount by',
      options: [
        { value: 'volume', label: 'Volume' },
        { value: 'weight', label: 'Weight', impliedBy: 'syrupLb' },
      ],
      default: 'volume',
    },
    syrupGal: { ...SYRUP_VOLUME, when: { amountBy: ['volume'] } },
    syrupLb: {
      label: 'Syrup weight',
      when: { amountBy: ['weight'] },
      measure: POUNDS,
      min: 0.1,
      max: 1_000_000,
    },
    syrupBrix: { ...SYRUP_DENSITY, hint: 'Corrected for temperature.' },
    targetBrix: { label: 'Target density', measure: BRIX, ...LEGAL_BRIX, default: 66.9 },
    thinnerBrix: {
      label: 'Sugar in what you add',
      hint: '0 for water or permeate.',
      measure: BRIX,
      min: 0,
      max: 35,
      default: 0,
    },
  },
  outputs: {
    addGal: { label: 'Add', measure: FINE_GALLONS },
    addFlOz: { label: 'In small measure', measure: FLUID_OUNCES },
    addLb: { label: 'By weight', measure: POUNDS },
    flOzPerGal: { label: 'For each unit of syrup', measure: OUNCES_PER_GALLON },
    finalGal: { label: 'Syrup afterwards', measure: FINE_GALLONS },
  },
  example: { syrupGal: 10, syrupBrix: 69.5 },
  guide: {
    best: 'Add most of it, stir well and test again. Reheat the syrup before you pack it.',
    avoid: 'Measuring hot. These volumes are for room temperature.',
  },
  compute({ amountBy, syrupGal, syrupLb, syrupBrix, targetBrix, thinnerBrix }, { round, exact }) {
    const massLb = amountBy === 'weight' ? syrupLb : syrupGal * massPerGallon(syrupBrix);
    const startGal = massLb / massPerGallon(syrupBrix);
    if (syrupBrix <= targetBrix) {
      return {
        outputs: { addGal: 0, finalGal: startGal },
        tone: syrupBrix < targetBrix ? 'caution' : 'good',
        advice: `Nothing to add: this syrup is ${syrupBrix < targetBrix ? 'lighter than' : 'already at'} your target.`,
        working: [['Compare', `${exact(syrupBrix, BRIX)} is not above ${exact(targetBrix, BRIX)}`]],
      };
    }
    const addLb = (massLb * (syrupBrix - targetBrix)) / (targetBrix - thinnerBrix);
    const addGal = addLb / massPerGallon(thinnerBrix);
    const addFlOz = addGal * FLUID_OUNCES_PER_GALLON;
    const amount = addGal < 1 ? round(addFlOz, FLUID_OUNCES) : round(addGal, FINE_GALLONS);
    const [from, to, thinner] = [syrupBrix, targetBrix, thinnerBrix].map((brix) => exact(brix, NUMBER));
    return {
      outputs: {
        addGal,
        addFlOz,
        addLb,
        flOzPerGal: addFlOz / startGal,
        finalGal: (massLb + addLb) / massPerGallon(targetBrix),
      },
      beside: 'addFlOz',
      advice: `Stir in up to ${amount} of ${thinnerBrix === 0 ? 'water' : 'sap'}, a part at a time, testing as you go.`,
      working: [
        ['Syrup', `${exact(startGal, FINE_GALLONS)} weighs ${exact(massLb, POUNDS)}`],
        [
          'Weight to add',
          `${exact(massLb, POUNDS)} × (${from} − ${to}) ÷ (${to} − ${thinner}) = ${exact(addLb, POUNDS)}`,
        ],
        ['Volume to add', `${exact(addLb, POUNDS)} fills ${exact(addGal, FINE_GALLONS)}`],
      ],
    };
  },
});
