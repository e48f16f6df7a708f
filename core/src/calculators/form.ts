import { formatNumber } from '../units/format';
import { toShown, toStored, type Unit, type UnitSystem } from '../units/measures';
import { parseTypedNumber } from '../units/typedNumber';
import {
  isChoice,
  type Calculator,
  type ChoiceValue,
  type Field,
  type NumberField,
  type Values,
} from './declaration';
import { activeFields, runCalculator, type ActiveField, type Result } from './run';
import { decimalsFor, settle } from './writing';

/**
 * Typed text stays as it was typed, with its units. The other system only ever shows a conversion of it,
 * so no amount of switching can move a figure. `at` is when the user entered it; an example has none.
 */
export type Entry = { text: string; system: UnitSystem; at: number } | { value: ChoiceValue; at?: number };
export type Entries = Readonly<Record<string, Entry>>;

export interface FormField {
  name: string;
  field: Field;
  /** In the stored unit. */
  value: ChoiceValue | undefined;
  text: string;
  /** The default that an emptied field falls back to. */
  placeholder: string;
  error?: string;
  enteredAt?: number;
}

export interface Form {
  fields: FormField[];
  result?: Result;
  /** Labels of the fields that must still be filled in. */
  missing: string[];
}

export interface FormSources {
  /** From a sensor. These win over what is typed, and are not shown as fields. */
  sensed?: Values;
  /** From the producer's settings. These win over the declared defaults. */
  defaults?: Values;
}

function editableText(stored: unknown, unit: Unit): string {
  if (typeof stored !== 'number') return '';
  const shown = settle(toShown(stored, unit));
  return formatNumber(shown, decimalsFor(shown, unit, 4)).replaceAll(',', '');
}

function readNumber(
  field: NumberField,
  entry: Entry | undefined,
  fallback: unknown,
  system: UnitSystem,
): Omit<FormField, 'name' | 'field'> {
  const unit = field.measure[system];
  const base = {
    value: fallback as number | undefined,
    placeholder: editableText(fallback, unit),
    enteredAt: entry?.at,
  };
  if (!entry) return { ...base, text: base.placeholder };
  if ('value' in entry) return { ...base, value: entry.value, text: editableText(entry.value, unit) };

  const typedUnit = field.measure[entry.system];
  // Where thousands are out of range, `1,049` may well mean 1.049, so it is asked about.
  const typed = parseTypedNumber(entry.text, { fine: toShown(field.max, typedUnit) < 1000 });
  if (typed.status === 'empty') return { ...base, text: entry.text };
  if (typed.status === 'invalid') return { ...base, value: NaN, text: entry.text, error: typed.message };
  const value = settle(toStored(typed.value, typedUnit));
  return { ...base, value, text: typedUnit.symbol === unit.symbol ? entry.text : editableText(value, unit) };
}

/** A remembered choice that no longer applies, such as a sap calibration for syrup, gives way to the default. */
function fieldsOnScreen(calculator: Calculator, entries: Entries, sensed: Values): ActiveField[] {
  const choices: Values = {};
  for (const [name, field] of Object.entries(calculator.fields)) {
    const entry = entries[name];
    if (!isChoice(field)) continue;
    const wanted = sensed[name] ?? (entry && 'value' in entry ? entry.value : undefined);
    const offered = activeFields(calculator, choices).find((active) => active.name === name)?.field;
    if (offered && isChoice(offered) && offered.options.some(({ value }) => value === wanted))
      choices[name] = wanted;
  }
  return activeFields(calculator, choices);
}

/** Everything that a calculator's screen shows, from what has been entered. */
export function readForm(
  calculator: Calculator,
  entries: Entries,
  system: UnitSystem,
  { sensed = {}, defaults = {} }: FormSources = {},
): Form {
  const read = fieldsOnScreen(calculator, entries, sensed).map(({ name, field, value }): FormField => {
    if (isChoice(field) || name in sensed) {
      return {
        name,
        field,
        value: sensed[name] ?? (value as ChoiceValue | undefined),
        text: '',
        placeholder: '',
      };
    }
    return { name, field, ...readNumber(field, entries[name], defaults[name] ?? value, system) };
  });
  const { result, problems = [] } = runCalculator(
    calculator,
    Object.fromEntries(read.map(({ name, value }) => [name, value])),
    system,
  );
  const problemAt = (name: string) => problems.find(({ field }) => field === name);
  return {
    result,
    missing: read.filter(({ name }) => problemAt(name)?.missing).map(({ field }) => field.label),
    fields: read
      .filter(({ name, field }) => !(name in sensed) && !(isChoice(field) && field.options.length === 1))
      .map((field) => {
        const problem = problemAt(field.name);
        return { ...field, error: field.error ?? (problem?.missing ? undefined : problem?.message) };
      }),
  };
}

export const exampleEntries = ({ example }: Calculator): Entries =>
  Object.fromEntries(Object.entries(example).map(([name, value]) => [name, { value: value as ChoiceValue }]));

/** What is left after "Clear": the user's own benchmark and settings, but never an example's. */
export const keptEntries = ({ fields }: Calculator, entries: Entries): Entries =>
  Object.fromEntries(
    Object.entries(entries).filter(([name, { at }]) => at !== undefined && fields[name]?.kept),
  );
