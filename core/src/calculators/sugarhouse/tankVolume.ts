import { GALLONS, INCHES, PERCENT } from '../../units/measures';
import { defineCalculator, MORE_OPTIONS } from '../declaration';
import { SQUARE_INCHES } from '../measures';
import { dishedEndsGallons, gallonsAt, sectionArea, type Tank } from './tankGeometry';

const SIZE = { measure: INCHES, min: 1, max: 600 } as const;

export const tankVolume = defineCalculator({
  id: 'tankVolume',
  title: 'Tank volume',
  summary: 'What a tank holds at any depth',
  keywords: 'level dipstick capacity cylinder round bottom storage gallons litres liters',
  fields: {
    shape: {
      label: 'Shape',
      options: [
        { value: 'roundBottom', label: 'Round bottom' },
        { value: 'rectangular', label: 'Rectangular' },
        { value: 'horizontalCylinder', label: 'Lying cylinder' },
        { value: 'verticalCylinder', label: 'Upright cylinder' },
      ],
      default: 'roundBottom',
    },
    widthIn: { ...SIZE, label: 'Width', when: { shape: ['rectangular', 'roundBottom'] } },
    diameterIn: { ...SIZE, label: 'Diameter', when: { shape: ['verticalCylinder', 'horizontalCylinder'] } },
    lengthIn: {
      ...SIZE,
      label: 'Length',
      when: { shape: ['rectangular', 'roundBottom', 'horizontalCylinder'] },
      variants: [
        { when: { shape: ['horizontalCylinder'] }, hint: 'The straight part, without dished ends.' },
      ],
    },
    depthIn: { ...SIZE, label: 'Depth of liquid', min: 0 },
    heightIn: {
      ...SIZE,
      label: 'Height of the tank',
      hint: 'For the room left.',
      when: { shape: ['rectangular', 'roundBottom', 'verticalCylinder'] },
      optional: true,
    },
    dishIn: {
      ...SIZE,
      label: 'Depth of each dished end',
      section: MORE_OPTIONS,
      when: { shape: ['horizontalCylinder'] },
      min: 0,
      default: 0,
    },
    curveIn: {
      ...SIZE,
      label: 'Depth of the curved part',
      hint: 'Only for a bottom that is shallower than a half circle.',
      section: MORE_OPTIONS,
      when: { shape: ['roundBottom'] },
      optional: true,
    },
  },
  outputs: {
    gal: { label: 'In the tank', measure: GALLONS },
    fullPct: { label: 'Full', measure: PERCENT },
    capacityGal: { label: 'Capacity', measure: GALLONS },
    roomGal: { label: 'Room left', measure: GALLONS },
  },
  example: { widthIn: 48, lengthIn: 96, depthIn: 30, heightIn: 42 },
  guide: {
    sketch: 'tank',
    best: 'Measure inside a level tank, and dip at its deepest point.',
    avoid: 'Typing a lid sensor’s distance as the depth. It measures the empty space.',
  },
  compute(
    { shape, widthIn, diameterIn, lengthIn, depthIn, heightIn, dishIn = 0, curveIn },
    { round, exact },
  ) {
    const upright = shape === 'verticalCylinder';
    const closed = shape === 'horizontalCylinder';
    const width = upright || closed ? diameterIn : widthIn;
    const height = closed ? diameterIn : heightIn;
    const curve = closed || shape === 'roundBottom' ? (curveIn ?? width / 2) : 0;
    if (height && depthIn > height) {
      return { field: 'depthIn', message: `The tank is only ${exact(height, INCHES)} high.` };
    }
    if (curve > width / 2) {
      return { field: 'curveIn', message: `Enter at most half the width, ${exact(width / 2, INCHES)}.` };
    }
    const tank: Tank = { shape, width, length: lengthIn, curve, dish: dishIn };
    const gal = gallonsAt(tank, depthIn);
    const capacityGal = height && gallonsAt(tank, height);
    const roomGal = capacityGal && Math.max(capacityGal - gal, 0);
    const endsGal = dishedEndsGallons(tank, depthIn);
    return {
      outputs: { gal, fullPct: capacityGal && (100 * gal) / capacityGal, capacityGal, roomGal },
      beside: 'fullPct',
      advice:
        roomGal === undefined
          ? `Count on ${round(gal, GALLONS)}, and add the tank’s height to see the room left.`
          : roomGal > 0
            ? `Add no more than ${round(roomGal, GALLONS)}.`
            : 'The tank is full: empty it before the next run.',
      working: [
        [upright ? 'Floor' : 'Wet part of the end', exact(sectionArea(tank, depthIn), SQUARE_INCHES)],
        [
          'Volume',
          `That × ${exact(upright ? depthIn : lengthIn, INCHES)} = ${exact(gal - endsGal, GALLONS)}`,
        ],
        dishIn > 0 && ['Two dished ends', `+ ${exact(endsGal, GALLONS)} = ${exact(gal, GALLONS)}`],
      ],
      pictures: [
        {
          kind: 'tank',
          width,
          height: height ?? Math.max(depthIn * 1.2, width * 0.6),
          curve,
          closed,
          depth: depthIn,
          widthText: exact(width, INCHES),
          depthText: exact(depthIn, INCHES),
          caption: upright ? 'Seen from the side' : `Seen from the end; ${exact(lengthIn, INCHES)} long`,
        },
      ],
    };
  },
});
