import type { Measure } from '../units/measures';
import type { CalculatorId } from './citations';
import type { Picture, Sketch, Tone } from './pictures';

export type ChoiceValue = string | number | boolean;
export type Values = Record<string, ChoiceValue | undefined>;

/** Holds when each named choice, declared earlier, has one of the listed values. */
export type Condition = Readonly<Record<string, readonly ChoiceValue[]>>;

interface FieldBase {
  label: string;
  hint?: string;
  /** The heading of the card that it stands in. */
  section?: string;
  /** The field exists only under this condition, and is otherwise ignored. */
  when?: Condition;
  /** Survives "Clear": it belongs to the sugarhouse, not to one sum. */
  kept?: boolean;
}

export interface NumberField extends FieldBase {
  measure: Measure;
  min: number;
  max: number;
  whole?: boolean;
  default?: number;
  optional?: boolean;
  presets?: readonly { label: string; value: number }[];
  /** Goes out of date within hours, so a remembered value shows its age. */
  perishable?: boolean;
  variants?: readonly ({ when: Condition } & Partial<
    Pick<NumberField, 'label' | 'hint' | 'min' | 'max' | 'default'>
  >)[];
}

export interface ChoiceOption {
  value: ChoiceValue;
  label: string;
  /** Chosen when the choice is left out and this input is given. */
  impliedBy?: string;
}

export interface ChoiceField extends FieldBase {
  options: readonly ChoiceOption[];
  default?: ChoiceValue;
  variants?: readonly ({ when: Condition } & Partial<Pick<ChoiceField, 'options' | 'default'>>)[];
}

export type Field = NumberField | ChoiceField;
export const isChoice = (field: Field): field is ChoiceField => 'options' in field;

/** Fields in this section are folded away until asked for. */
export const MORE_OPTIONS = 'More options';

export type OutputValue = number | string | boolean | null;

export interface Output {
  label: string;
  measure?: Measure;
  /** What to print for values that are not quantities, keyed by the value as text. */
  words?: Readonly<Record<string, string>>;
}

/** Writes stored values in the reader's units: `round` as results are shown, `exact` for the working. */
export type Writer = Record<'round' | 'exact', (stored: number, measure: Measure) => string>;

export interface Answer<Name extends string = string> {
  /** In order of importance: the first is the headline. */
  outputs: Partial<Record<Name, OutputValue>>;
  /** Replaces an output's declared measure, where these inputs call for other digits. */
  measures?: Partial<Record<Name, Measure>>;
  /** Outputs that the screen leaves out, since here they would only repeat another figure. */
  unshown?: Name[];
  /** An output that stands beside the headline. */
  beside?: Name;
  /** One plain sentence on what to do. */
  advice: string;
  tone?: Tone;
  cautions?: (string | false)[];
  working: ([step: string, arithmetic: string] | false)[];
  pictures?: Picture[];
}

/** Inputs that are each in range but impossible together. */
export interface Refusal<Name extends string = string> {
  field: Name;
  message: string;
}

// A conditional field is typed as present: a formula reads it only under its condition.
type ValueOf<Declared> = Declared extends { options: readonly { value: infer Value }[] }
  ? Value
  : Declared extends { optional: true }
    ? number | undefined
    : number;

export interface Calculator<
  Fields extends Record<string, Field> = Record<string, Field>,
  Name extends string = string,
  Inputs = Values,
> {
  id: CalculatorId;
  title: string;
  summary: string;
  /** Other words that people search for it by. */
  keywords: string;
  fields: Fields;
  outputs: Record<Name, Output>;
  example: Partial<Inputs>;
  guide: { sketch?: Sketch; best: string; avoid: string };
  compute(inputs: Inputs, write: Writer): Answer<NoInfer<Name>> | Refusal<keyof Fields & string>;
}

/** Checks a formula against its own fields and outputs, then forgets their names so that one screen can run any. */
export const defineCalculator = <const Fields extends Record<string, Field>, Name extends string>(
  calculator: Calculator<Fields, Name, NoInfer<{ [Key in keyof Fields]: ValueOf<Fields[Key]> }>>,
): Calculator => calculator as unknown as Calculator;
