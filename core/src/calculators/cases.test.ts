import { describe, expect, it } from 'vitest';
import { CALCULATORS, findCalculator } from './catalog';
import cases from './fixtures/cases.json';
import { runCalculator } from './run';

describe('published and derived values', () => {
  it.each(cases)('$calculator $inputs', ({ calculator, inputs, expected, tolerance }) => {
    const { result, problems } = runCalculator(findCalculator(calculator)!, inputs);
    expect(problems).toBeUndefined();
    for (const [name, value] of Object.entries(expected)) {
      if (typeof value === 'number')
        expect(Math.abs(Number(result!.outputs[name]) - value)).toBeLessThanOrEqual(tolerance);
      else expect(result!.outputs[name]).toBe(value);
    }
  });

  it('cover all twenty calculators', () => {
    expect(CALCULATORS).toHaveLength(20);
    expect(new Set(cases.map(({ calculator }) => calculator))).toEqual(
      new Set(CALCULATORS.map(({ id }) => id)),
    );
  });
});
