import { findCalculator } from '@sugarhouse/core/calculators/catalog';
import { isChoice, type Calculator, type Values } from '@sugarhouse/core/calculators/declaration';
import { activeFields, runCalculator, type Result } from '@sugarhouse/core/calculators/run';
import { writerFor } from '@sugarhouse/core/calculators/writing';
import type { WorkedExample } from '@sugarhouse/core/knowledge/article';
import { formatNumber } from '@sugarhouse/core/units/format';
import type { UnitSystem } from '@sugarhouse/core/units/measures';

const RESULTS_SHOWN = 4;

export function calculatorNamed(id: string | undefined): Calculator {
  const calculator = findCalculator(id ?? '');
  if (!calculator) throw new Error(`no calculator is named "${id}"`);
  return calculator;
}

function resultOf(calculator: Calculator, given: Values, system: UnitSystem): Result {
  const { result, problems } = runCalculator(calculator, given, system);
  if (!result) throw new Error(problems.map(({ field, message }) => `${field}: ${message}`).join(' '));
  return result;
}

/** The inputs and first results, worded as the calculator's own screen words them. */
export function workExample(calculator: Calculator, given: Values, system: UnitSystem): WorkedExample {
  const { headline, beside, details } = resultOf(calculator, given, system);
  return {
    given: activeFields(calculator, given)
      .filter(({ name }) => name in given)
      .map(({ field, value }) => ({
        label: field.label,
        value: isChoice(field)
          ? field.options.find((option) => option.value === value)!.label.replace('\n', ', ')
          : writerFor(system)
              .exact(value as number, field.measure)
              .replace(/\.0+\b/, ''),
      })),
    results: [headline, ...(beside ? [beside] : []), ...details]
      .slice(0, RESULTS_SHOWN)
      .map(({ label, text }) => ({ label, value: text })),
  };
}

/** Throws unless each quoted figure is in the text and is the calculator's, rounded to as many decimals. */
export function checkFigures(
  text: string,
  calculator: Calculator,
  { given, gives }: { given: Values; gives: Record<string, string> },
): void {
  const { outputs } = resultOf(calculator, given, 'us');
  const numbersInText: string[] = text.match(/\d+(?:[.,]\d+)*/g) ?? [];
  for (const [name, quoted] of Object.entries(gives)) {
    const decimals = quoted.split('.')[1]?.length ?? 0;
    const worked = formatNumber(Number(outputs[name]), decimals, decimals);
    if (worked !== quoted) throw new Error(`${name} is ${worked} by the calculator, not ${quoted}`);
    if (!numbersInText.includes(quoted)) throw new Error(`${name}, ${quoted}, is not in the text`);
  }
}
