import type { EntryErrors, EntryReading } from '@sugarhouse/core/log/entry';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useRescuedEntry } from '@/components/crash/unsavedWork';
import { showToast } from '@/components/ui/overlays';
import type { TextFieldProps } from '@/components/ui/TextField';

type FieldOf<Entry> = keyof Entry & string;
type TextBinding = Pick<TextFieldProps, 'ref' | 'onBlur' | 'error'> & {
  value: string;
  onChangeText: (text: string) => void;
};

export interface EntryForm<Entry, Reading extends EntryReading<unknown, FieldOf<Entry>>> {
  entry: Entry;
  reading: Reading;
  isDirty: boolean;
  /** The errors that are due: a field's once it has been typed in and left, and all of them after Save. */
  errors: EntryErrors<FieldOf<Entry>>;
  change: (changes: Partial<Entry>) => void;
  /** Props for a `TextField`. */
  text: (field: FieldOf<Entry>) => TextBinding;
  focus: (field: FieldOf<Entry>) => void;
  /** Gives what to save, or null after taking the user to the first error. */
  submit: () => Reading['draft'];
}

/** A form's typed text, read by a core function on every keystroke. */
export function useEntry<Entry extends object, Reading extends EntryReading<unknown, FieldOf<Entry>>>(
  initial: () => Entry,
  read: (entry: Entry) => Reading,
): EntryForm<Entry, Reading> {
  const [opened] = useState(initial);
  const [entry, setEntry] = useRescuedEntry(opened);
  const [left, setLeft] = useState<readonly string[]>([]);
  const [wasSubmitted, setSubmitted] = useState(false);
  const inputs = useRef(new Map<string, TextInput | null>()).current;

  const reading = read(entry);
  const faults = Object.entries(reading.errors) as [FieldOf<Entry>, string][];
  const due = faults.filter(([field]) => wasSubmitted || left.includes(field));
  const errors = Object.fromEntries(due) as EntryErrors<FieldOf<Entry>>;
  const change = (changes: Partial<Entry>): void => setEntry((before) => ({ ...before, ...changes }));

  return {
    entry,
    reading,
    errors,
    change,
    isDirty: JSON.stringify(entry) !== JSON.stringify(opened),
    text: (field) => ({
      ref: (input) => void inputs.set(field, input),
      value: String(entry[field]),
      onChangeText: (text) => change({ [field]: text } as Partial<Entry>),
      onBlur: () => entry[field] !== '' && setLeft((fields) => [...fields, field]),
      error: errors[field],
    }),
    focus: (field) => inputs.get(field)?.focus(),
    submit() {
      setSubmitted(true);
      const [field, message] = faults[0] ?? [];
      const input = field && inputs.get(field);
      if (input) input.focus();
      else if (message) showToast({ tone: 'error', message });
      return reading.draft;
    },
  };
}
