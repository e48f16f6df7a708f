import { existsSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../monitoring/time';
import { sapFlowPerTap, STEP_HOURS } from './sapFlow';

const DATA = '../shared/data/season';
const rowsOf = (file: string) =>
  readFileSync(`${DATA}/${file}`, 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((row) => row.split(','));

it('gives no sap below freezing, and never a negative flow', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -30, max: 25 }), { maxLength: 60 }), (spells) => {
      const airC = spells.flatMap((celsius) => Array(24).fill(celsius));
      expect(sapFlowPerTap(airC).filter((flow, step) => !(airC[step] > 0 ? flow >= 0 : flow === 0))).toEqual(
        [],
      );
    }),
  );
});

it('runs down without a freeze, and runs again after one', () => {
  const warmDays = (count: number) => Array(144 * count).fill(8);
  const flow = sapFlowPerTap([...warmDays(5), ...Array(72).fill(-5), ...warmDays(1)]);
  expect(flow[144 * 5 - 1]).toBeLessThan(flow[48]! / 20);
  expect(flow[144 * 6]).toBeGreaterThan(flow[48]! / 2);
});

describe.skipIf(!existsSync(DATA))('on the real weather of spring 2015', () => {
  const realSpring = () => {
    const rows = rowsOf('macleish-weather-2015-10min.csv');
    const airC = rows.map(([, celsius]) => Number(celsius));
    return { times: rows.map(([time]) => Date.parse(time!)), airC, flow: sapFlowPerTap(airC) };
  };

  it('flows in the two days up to at least 10 of the 12 real gatherings', () => {
    const { times, flow } = realSpring();
    const gatherings = rowsOf('macleish-sap-2013-2017.csv').filter(([date]) => date!.startsWith('2015'));
    const gallonsPerTap = gatherings.map(([date]) => {
      const dayEnd = Date.parse(`${date}T00:00-05:00`) + DAY_MS;
      return flow.reduce(
        (sum, rate, step) =>
          times[step]! >= dayEnd - 2 * DAY_MS && times[step]! < dayEnd ? sum + rate * STEP_HOURS : sum,
        0,
      );
    });
    expect(gatherings).toHaveLength(12);
    expect(gallonsPerTap.filter((gallons) => gallons > 0.05).length).toBeGreaterThanOrEqual(10);
  });

  it('never flows in a hard freeze', () => {
    const { airC, flow } = realSpring();
    const inHardFreeze = flow.filter((_, step) => airC[step]! < -4);
    expect(inHardFreeze.length).toBeGreaterThan(1000);
    expect(Math.max(...inHardFreeze)).toBe(0);
  });
});
