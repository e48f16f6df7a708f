import { findDraftProblems, type Draft } from '../records/record';
import { parseTypedNumber } from '../units/typedNumber';

export type EntryErrors<Field extends string> = Partial<Record<Field, string>>;

/** What a form's text amounts to: a record that is ready to save, or a message for each field at fault. */
export interface EntryReading<Saved, Field extends string> {
  draft: Saved | null;
  errors: EntryErrors<Field>;
}

export interface ReadNumber {
  value: number | null;
  error?: string;
}

export function readNumber(typed: string, whenEmpty: string, options?: { fine: boolean }): ReadNumber {
  const parsed = parseTypedNumber(typed, options);
  if (parsed.status === 'number') return { value: parsed.value };
  return { value: null, error: parsed.status === 'empty' ? whenEmpty : parsed.message };
}

/**
 * Checks a draft against its record's schema, the same one that the server applies. `formFields` names the
 * form's field for each of the record's. A message in `typingErrors` comes before the schema's.
 */
export function checkEntry<Saved extends Draft, Field extends string>(
  draft: Saved,
  formFields: Record<string, Field>,
  typingErrors: EntryErrors<Field>,
): EntryReading<Saved, Field> {
  const problems = findDraftProblems(draft);
  const errors: EntryErrors<Field> = {};
  for (const field of Object.values(formFields)) {
    const message = typingErrors[field] ?? problems.find((each) => formFields[each.field] === field)?.message;
    if (message) errors[field] = message;
  }
  return { draft: problems.length === 0 && Object.keys(errors).length === 0 ? draft : null, errors };
}
