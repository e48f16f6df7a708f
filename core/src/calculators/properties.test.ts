import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toShown } from '../units/measures';
import { CALCULATORS, findCalculator } from './catalog';
import { isChoice } from './declaration';
import { readForm } from './form';
import { activeFields, rangeText, runCalculator } from './run';
import { densityAt, sugarPerVolume } from './sucrose';

const between = (min, max) =>
  fc.integer({ min: 0, max: 10_000 }).map((step) => min + ((max - min) * step) / 10_000);

/** Any choices, then any value in range for each field that they leave. */
function inRange(calculator) {
  const choices = Object.entries(calculator.fields)
    .filter(([, field]) => isChoice(field))
    .map(([name, { options }]) => [name, fc.constantFrom(...options.map(({ value }) => value))]);
  return fc.record(Object.fromEntries(choices)).chain((chosen) => {
    const values = activeFields(calculator, chosen).map(({ name, field, value }) => {
      if (isChoice(field)) return [name, fc.constant(value)];
      const any = field.whole
        ? fc.integer(field)
        : fc.oneof(between(field.min, field.max), fc.constantFrom(field.min, field.max));
      return [name, field.optional ? fc.option(any, { nil: undefined, freq: 2 }) : any];
    });
    return fc.record(Object.fromEntries(values));
  });
}

const MAY_BE_NEGATIVE = ['netGain'];

function expectSound(calculator, { result, problems }) {
  if (!result)
    return expect(problems.every(({ field, message }) => field in calculator.fields && message)).toBe(true);
  for (const [name, value] of Object.entries(result.outputs)) {
    if (typeof value !== 'number') continue;
    expect(
      Number.isFinite(value) && (value >= 0 || MAY_BE_NEGATIVE.includes(name)),
      `${name} = ${value}`,
    ).toBe(true);
  }
  const { outputs, pictures, ...words } = result;
  expect(JSON.stringify(words)).not.toMatch(/NaN|Infinity|∞|undefined|null/);
  expect(JSON.stringify(pictures)).not.toMatch(/NaN|Infinity|undefined|(?<!"marked"):null/);
}

describe.each(CALCULATORS)('$id', (calculator) => {
  it('gives a finite result or a message for anything in range', () => {
    let results = 0;
    fc.assert(
      fc.property(inRange(calculator), fc.constantFrom('us', 'metric'), (inputs, system) => {
        const outcome = runCalculator(calculator, inputs, system);
        if (outcome.result) results += 1;
        expectSound(calculator, outcome);
      }),
      { numRuns: 200 },
    );
    expect(results).toBeGreaterThan(5);
  });

  it('gives a finite result or a message when any input is anything at all', () => {
    const name = fc.constantFrom(...Object.keys(calculator.fields));
    const anything = fc.oneof(fc.double(), fc.constantFrom(0, -0, Number.MIN_VALUE, null, '2', true, []));
    fc.assert(
      fc.property(name, anything, (input, value) => {
        expectSound(calculator, runCalculator(calculator, { ...calculator.example, [input]: value }));
      }),
    );
  });

  it('gives the same outputs whether typed in US or metric units', () => {
    const outputsIn = (system, inputs) => {
      const entries = Object.entries(inputs).flatMap(([name, value]) => {
        const field = calculator.fields[name]!;
        if (value === undefined) return [];
        if (isChoice(field)) return [[name, { value }]];
        return [[name, { text: toShown(value, field.measure[system]).toFixed(15), system, at: 0 }]];
      });
      return readForm(calculator, Object.fromEntries(entries), system).result?.outputs;
    };
    fc.assert(
      fc.property(inRange(calculator), (inputs) => {
        const [us, metric] = [outputsIn('us', inputs), outputsIn('metric', inputs)];
        expect(Object.keys(metric ?? {})).toEqual(Object.keys(us ?? {}));
        for (const [name, value] of Object.entries(us ?? {})) {
          if (typeof value === 'number')
            expect(Math.abs(metric[name] - value)).toBeLessThanOrEqual(1e-6 * (1 + Math.abs(value)));
          else expect(metric[name]).toBe(value);
        }
      }),
      { numRuns: 40 },
    );
  });

  it('accepts both ends of every range that it prints', () => {
    for (const system of ['us', 'metric'] as const) {
      for (const { name, field } of activeFields(calculator, calculator.example)) {
        if (isChoice(field)) continue;
        const ends = rangeText(field, system)
          .match(/-?\d[\d,.]*/g)!
          .slice(0, 2);
        for (const end of ends) {
          const entry = { text: end.replaceAll(',', ''), system, at: 0 };
          const choices = Object.entries(calculator.example).map(([key, value]) => [key, { value }]);
          const { fields } = readForm(calculator, { ...Object.fromEntries(choices), [name]: entry }, system);
          expect(fields.find((shown) => shown.name === name)!.error).not.toBe(
            `Enter ${rangeText(field, system)}.`,
          );
        }
      }
    }
  });
});

describe('sugar and water are conserved', () => {
  /** Each side is a list of [gallons, Brix]. */
  function conserves(id, sides) {
    const calculator = findCalculator(id)!;
    const total = (parts, perVolume) => parts.reduce((sum, [gal, brix]) => sum + gal * perVolume(brix), 0);
    fc.assert(
      fc.property(inRange(calculator), (inputs) => {
        const outputs = runCalculator(calculator, inputs).result?.outputs;
        const [before, after] = (outputs && sides(inputs, outputs)) || fc.pre(false);
        for (const perVolume of [sugarPerVolume, densityAt]) {
          expect(total(after, perVolume) / total(before, perVolume)).toBeCloseTo(1, 9);
        }
      }),
    );
  }

  it('in thinning', () =>
    conserves(
      'thinning',
      (given, { addGal, finalGal }) =>
        given.syrupGal &&
        addGal && [
          [
            [given.syrupGal, given.syrupBrix],
            [addGal, given.thinnerBrix],
          ],
          [[finalGal, given.targetBrix]],
        ],
    ));

  it('in blending', () =>
    conserves('blending', ({ aGal, aBrix, bGal, bBrix }, { totalGal, brix }) => [
      [
        [aGal, aBrix],
        [bGal, bBrix],
      ],
      [[totalGal, brix]],
    ]));

  it('in reverse osmosis', () =>
    conserves('roConcentrate', (given, { concentrateGal, permeateGal }) => [
      [[given.feedGal, given.feedBrix]],
      [
        [concentrateGal, given.concentrateBrix],
        [permeateGal, 0],
      ],
    ]));
});
