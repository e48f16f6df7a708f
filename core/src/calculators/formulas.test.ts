import { describe, expect, it } from 'vitest';
import { findCalculator } from './catalog';
import { MAINLINE_TABLE, smallestMainline } from './mainlineCapacity';
import { pipeSize } from './pipeSizes';
import { runCalculator } from './run';
import { supplierRate } from './sap/sapValue';

const run = (id, inputs, system?) => runCalculator(findCalculator(id)!, inputs, system);
const BLEND = { aGal: 10, aBrix: 67, bGal: 10, bBrix: 67 };
const MEMBRANE = {
  benchmarkGpm: 10,
  benchmarkF: 55,
  benchmarkPsi: 200,
  todayGpm: 8,
  todayF: 40,
  todayPsi: 200,
};
const LEAK = { startInHg: 25, endInHg: 24, minutes: 1, taps: 200 };

it('field case 13: concentrate shows the sugar balance beside the Jones rule, and syrup is refused as sap', () => {
  const { result } = run('sapToSyrup', { sapBrix: 12, sapGal: 100 });
  expect([result!.headline.text, result!.beside!.text]).toEqual(['7.25 : 1', '6.95 : 1']);
  expect(result!.details.slice(0, 2).map(({ text }) => text)).toEqual(['13.8 gal', '14.4 gal']);
  expect(run('sapToSyrup', { sapBrix: 66 }).problems).toMatchObject([
    { field: 'sapBrix', message: 'Enter 0.5 to 35 Brix.' },
  ]);
});

it('field case 14: a weather report is reduced for elevation', () => {
  const inputs = { pressureInHg: 30.1, elevationFt: 1500 };
  expect(run('drawOff', { ...inputs, pressureKind: 'seaLevel' }).result!.beside!.text).toBe('209.5 °F');
  expect(run('drawOff', { ...inputs, pressureKind: 'station' }).result!.beside!.text).toBe('212.3 °F');
});

describe('other ways in', () => {
  it.each([
    ['drawOff', { waterBoilF: 210, targetBrix: 66.9 }, 'drawOffF', 217.5],
    ['hydrometer', { readingBaume: 32, sampleF: 212 }, 'correctedBrix', 66.85],
    ['hydrometer', { readingBrix: 66.9, sampleF: 68, calibrationF: 68 }, 'correctedBrix', 66.9],
    ['hydrometer', { liquid: 'sap', readingBrix: 5, sampleF: 64, calibrationF: 60 }, 'correctedBrix', 5.1],
    ['hydrometer', { liquid: 'sap', readingBrix: 0.1, sampleF: 38, calibrationF: 68 }, 'correctedBrix', 0],
    ['thinning', { syrupGal: 1, syrupBrix: 70, targetBrix: 66 }, 'flOzPerGal', 10.47],
    ['thinning', { syrupLb: 660, syrupBrix: 68, targetBrix: 66 }, 'addLb', 20],
    ['thinning', { syrupGal: 5, syrupBrix: 66.2 }, 'addGal', 0],
    [
      'blending',
      { ...BLEND, aTransmittancePct: 80, bTransmittancePct: 30, targetTransmittancePct: 50 },
      'bGalForTransmittance',
      9.2,
    ],
    ['blending', { ...BLEND, aBrix: 65, bBrix: 68, targetBrix: 67.258 }, 'bGalForBrix', 30.01],
    ['syrupWeight', { lb: 659.18, tareLb: 50 }, 'gal', 55],
    [
      'membraneHealth',
      { ...MEMBRANE, curve: 'divide', todayFactor: 0.8, benchmarkFactor: 1 },
      'healthPct',
      100,
    ],
    [
      'membraneHealth',
      { ...MEMBRANE, curve: 'multiply', todayFactor: 1.25, benchmarkFactor: 1 },
      'healthPct',
      100,
    ],
    ['evaporator', { sapGal: 43.5, sapBrix: 2, galPerHour: 10, fuel: 'oil' }, 'fuelUsed', 3.65],
    ['tankVolume', { shape: 'rectangular', widthIn: 21, lengthIn: 11, depthIn: 10 }, 'gal', 10],
    ['tankVolume', { shape: 'verticalCylinder', diameterIn: 42, depthIn: 11 }, 'gal', 21 * Math.PI],
    [
      'tankVolume',
      { shape: 'horizontalCylinder', diameterIn: 48, lengthIn: 96, depthIn: 24, dishIn: 6 },
      'fullPct',
      50,
    ],
    ['tankVolume', { widthIn: 42, lengthIn: 11, depthIn: 10, curveIn: 4 }, 'gal', 12 + 2 * Math.PI],
    ['payback', { cost: 5000, syrupGal: 200, netPerGal: 25, presentInHg: 20, newInHg: 24 }, 'years', 10],
    ['payback', { cost: 7736, boilingCost: 1000, sapBrix: 2, concentrateBrix: 8 }, 'years', 10],
    ['lineTightness', { ...LEAK, mainlineFt: 1000, lateralFt: 5000 }, 'cfmPer100Taps', 0.88],
    ['lift', { liftFt: 30, vacuumInHg: 20 }, 'leftInHg', 0],
    ['naturalVacuum', { dropFt: 100, elevationFt: 2000 }, 'inHg', 27.82],
    ['naturalVacuum', { dropFt: 10, pumpInHg: 15 }, 'inHg', 23.83],
    ['tapsPerTree', { diameterIn: 18 }, 'taps', 1],
    ['tapsPerTree', { circumferenceIn: 57 }, 'taps', 2],
    ['tapsPerTree', { diameterIn: 25, guideline: 'traditional' }, 'taps', 4],
  ])('%s %j', (id, inputs, output, expected) => {
    expect(run(id, inputs).result!.outputs[output]).toBeCloseTo(expected, 1);
  });
});

describe('impossible input', () => {
  it.each([
    ['drawOff', { pressureInHg: 30 }, 'pressureKind'],
    ['drawOff', { pressureInHg: 25, pressureKind: 'seaLevel', elevationFt: 10_000 }, 'elevationFt'],
    ['syrupWeight', { gal: 1, lb: 20 }, 'gal'],
    ['syrupWeight', { lb: 20, tareLb: 20 }, 'tareLb'],
    ['hydrometer', { liquid: 'sap', readingBrix: 2, sampleF: 150 }, 'sampleF'],
    ['blending', { ...BLEND, aTransmittancePct: 60 }, 'bTransmittancePct'],
    ['blending', { ...BLEND, targetBrix: 67 }, 'targetBrix'],
    ['roConcentrate', { feedGal: 1, feedBrix: 8, concentrateBrix: 8 }, 'concentrateBrix'],
    ['tankVolume', { shape: 'horizontalCylinder', diameterIn: 48, lengthIn: 96, depthIn: 49 }, 'depthIn'],
    ['payback', { cost: 10, grant: 11, yearlyGain: 1 }, 'grant'],
    ['lineTightness', { ...LEAK, volumeCuFt: 9, stationInHg: 25 }, 'startInHg'],
    ['lineTightness', { ...LEAK, volumeCuFt: 9, endInHg: 26 }, 'endInHg'],
    ['pumpCfm', { taps: 10.5 }, 'taps'],
    ['pumpCfm', { taps: 10, constructor: 1 }, 'constructor'],
  ])('%s %j', (id, inputs, field) => {
    expect(run(id, inputs).problems![0]!.field).toBe(field);
  });
});

it('says so when there is no answer to give', () => {
  expect(run('payback', { cost: 100, yearlyGain: 5, yearlyCost: 5 }).result!.headline.text).toBe(
    'Does not pay back',
  );
  expect(run('mainlineSize', { taps: 20_000, slopePct: 1, vacuum: false }).result!.headline.text).toBe(
    'Split the line',
  );
});

it('keeps a blend of two syrups on a class limit in that class', () => {
  const inputs = { ...BLEND, aGal: 7, aTransmittancePct: 50, bTransmittancePct: 50 };
  expect(run('blending', inputs).result!.outputs.colorClass).toBe('amber');
});

it('offers sap value as a rate in the unit on screen', () => {
  const { perGalBrix } = run('sapValue', { sapBrix: 2, bulkPerLb: 2.5 }).result!.outputs;
  expect(supplierRate(perGalBrix, 'us')).toEqual({ type: 'perGallonBrix', amount: 0.158, unit: 'gal' });
  expect(supplierRate(perGalBrix, 'metric')).toEqual({ type: 'perGallonBrix', amount: 0.0418, unit: 'L' });
});

describe('the mainline table', () => {
  it('is Manning’s equation for a half-full pipe', () => {
    for (const { nominalIn, taps } of MAINLINE_TABLE.rows) {
      const boreFt = pipeSize(nominalIn).boreIn / 12;
      const cubicFeetPerSecond = (slopePct) =>
        148.6 * ((Math.PI * boreFt ** 2) / 8) * (boreFt / 4) ** (2 / 3) * Math.sqrt(slopePct / 100);
      expect(taps).toEqual(
        MAINLINE_TABLE.slopesPct.map((slope) =>
          Math.floor((cubicFeetPerSecond(slope) * 7.48052 * 3600) / 0.2),
        ),
      );
    }
  });

  it('gives way to the air limit under vacuum', () => {
    const run = { slopePct: 10, lengthFt: 1000 };
    expect(smallestMainline(801, { ...run, vacuum: false })!.nominalIn).toBe(1);
    expect(smallestMainline(800, { ...run, vacuum: true })!.nominalIn).toBe(1);
    expect(smallestMainline(801, { ...run, vacuum: true })!.nominalIn).toBe(1.25);
  });
});
