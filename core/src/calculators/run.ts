import { formatNumber } from '../units/format';
import { toShown, type UnitSystem } from '../units/measures';
import {
  isChoice,
  type Answer,
  type Calculator,
  type ChoiceField,
  type ChoiceValue,
  type Condition,
  type Field,
  type NumberField,
  type Output,
  type OutputValue,
  type Values,
} from './declaration';
import type { Picture, Tone } from './pictures';
import { decimalsFor, settle, withSymbol, writerFor } from './writing';

export interface ActiveField {
  name: string;
  /** With the variant for the current choices applied. */
  field: Field;
  /** What was given, else the default. Not yet checked. */
  value: unknown;
}

export interface Figure {
  name: string;
  label: string;
  text: string;
}

export interface Result {
  outputs: Record<string, OutputValue>;
  headline: Figure;
  beside?: Figure;
  details: Figure[];
  advice: string;
  tone: Tone;
  cautions: string[];
  working: [step: string, arithmetic: string][];
  pictures: Picture[];
}

export interface Problem {
  field: string;
  message: string;
  /** Not filled in yet, as opposed to wrong. */
  missing?: boolean;
}

export type Outcome = { result: Result; problems?: never } | { result?: never; problems: Problem[] };
type Given = Readonly<Record<string, unknown>>;

/** The fields that apply under the given choices, in their declared order. */
export function activeFields(calculator: Calculator, given: Given): ActiveField[] {
  const chosen: Record<string, unknown> = {};
  const holds = (condition: Condition = {}): boolean =>
    Object.entries(condition).every(([name, values]) => values.includes(chosen[name] as ChoiceValue));

  return Object.entries(calculator.fields).flatMap(([name, declared]) => {
    if (!holds(declared.when)) return [];
    const field = { ...declared, ...declared.variants?.find(({ when }) => holds(when)) } as Field;
    const implied = isChoice(field)
      ? field.options.find(({ impliedBy }) => impliedBy && given[impliedBy] != null)
      : undefined;
    chosen[name] = given[name] ?? implied?.value ?? field.default;
    return [{ name, field, value: chosen[name] }];
  });
}

/** `0.5 to 35 Brix`. The ends are rounded inwards, so that typing either is accepted. */
export function rangeText({ measure, min, max }: NumberField, system: UnitSystem): string {
  const unit = measure[system];
  const end = (stored: number, inwards: (value: number) => number): string => {
    const shown = settle(toShown(stored, unit));
    const decimals = decimalsFor(shown, unit, 2);
    return formatNumber(inwards(settle(shown * 10 ** decimals)) / 10 ** decimals, decimals);
  };
  const low = end(min, Math.ceil);
  return `${unit.symbol.startsWith('$') ? `$${low}` : low} to ${withSymbol(end(max, Math.floor), unit)}`;
}

export const optionsText = ({ options }: ChoiceField): string =>
  options.map(({ value }) => JSON.stringify(value)).join(', ');

function problemWith({ name, field, value }: ActiveField, system: UnitSystem): Problem | [] {
  const missing = value === undefined;
  if (isChoice(field)) {
    if (field.options.some((option) => option.value === value)) return [];
    return { field: name, missing, message: `Choose one of ${optionsText(field)}.` };
  }
  if (missing && field.optional) return [];
  if (typeof value !== 'number' || !(value >= field.min && value <= field.max)) {
    const what = missing || typeof value === 'number' ? '' : 'a number from ';
    return { field: name, missing, message: `Enter ${what}${rangeText(field, system)}.` };
  }
  return field.whole && !Number.isInteger(value) ? { field: name, message: 'Enter a whole number.' } : [];
}

/** A volume and a weight, say, with no word on which to use: picking one would hide the other. */
function contradiction(
  { fields }: Calculator,
  { name, value }: ActiveField,
  given: Given,
): Problem | undefined {
  if (given[name] != null || value === undefined) return undefined;
  const unused = Object.keys(given).find(
    (input) => given[input] != null && fields[input]?.when?.[name]?.includes(value as ChoiceValue) === false,
  );
  return unused
    ? { field: unused, message: `It is not used when ${name} is ${JSON.stringify(value)}.` }
    : undefined;
}

function present(calculator: Calculator, answer: Answer, system: UnitSystem): Result {
  const { round } = writerFor(system);
  const entries = Object.entries(answer.outputs).filter(
    (entry): entry is [string, OutputValue] => entry[1] !== undefined,
  );
  const shown = entries.filter(([name]) => !answer.unshown?.includes(name));
  const figures = shown.map(([name, value]) => {
    const { label, words, measure: declared } = calculator.outputs[name] as Output;
    const measure = answer.measures?.[name] ?? declared;
    const quantity = measure && typeof value === 'number' ? round(value, measure) : String(value);
    return { name, label, text: words?.[String(value)] ?? quantity };
  });
  return {
    outputs: Object.fromEntries(entries),
    headline: figures[0] as Figure,
    beside: figures.find(({ name }) => name === answer.beside),
    details: figures.slice(1).filter(({ name }) => name !== answer.beside),
    advice: answer.advice,
    tone: answer.tone ?? 'good',
    cautions: (answer.cautions ?? []).filter((caution) => caution !== false),
    working: answer.working.filter((step) => step !== false),
    pictures: answer.pictures ?? [],
  };
}

/** Inputs and outputs are in the units that their names say. `system` changes only the text. */
export function runCalculator(calculator: Calculator, given: Given, system: UnitSystem = 'us'): Outcome {
  const names = Object.keys(calculator.fields);
  const unknown = Object.keys(given).find((name) => !names.includes(name));
  if (unknown !== undefined) {
    return { problems: [{ field: unknown, message: `No such input. The inputs are ${names.join(', ')}.` }] };
  }
  const active = activeFields(calculator, given);
  const problems = active.flatMap(
    (field) => contradiction(calculator, field, given) ?? problemWith(field, system),
  );
  if (problems.length > 0) return { problems };

  const inputs = Object.fromEntries(active.map(({ name, value }) => [name, value])) as Values;
  const answer = calculator.compute(inputs, writerFor(system));
  return 'outputs' in answer ? { result: present(calculator, answer, system) } : { problems: [answer] };
}
