import type { Calculator, ChoiceValue, Values } from '@sugarhouse/core/calculators/declaration';
import {
  exampleEntries,
  keptEntries,
  readForm,
  type Entries,
  type Form,
} from '@sugarhouse/core/calculators/form';
import { usePreference, useUnits } from '../state/hooks';
import { useProfile } from '../store/hooks';

const NOTHING_ENTERED: Entries = {};

export interface CalculatorState extends Form {
  /** Nothing is entered that "Clear" would remove. */
  isClear: boolean;
  hasExample: boolean;
  type: (name: string, text: string) => void;
  choose: (name: string, value: ChoiceValue) => void;
  fillExample: () => void;
  /** Returns the way to undo it. */
  clear: () => () => void;
}

/** A calculator's form, remembered on this device. */
export function useCalculator(calculator: Calculator, sensed?: Values): CalculatorState {
  const system = useUnits();
  const [entries, setEntries] = usePreference(`calculators/${calculator.id}`, NOTHING_ENTERED);
  const defaults = { minimumBrix: useProfile()?.minimumSyrupBrix };
  const kept = keptEntries(calculator, entries);

  return {
    ...readForm(calculator, entries, system, { sensed, defaults }),
    isClear: Object.keys(entries).length === Object.keys(kept).length,
    hasExample: Object.values(entries).some(({ at }) => at === undefined),
    type: (name, text) => setEntries({ ...entries, [name]: { text, system, at: Date.now() } }),
    choose: (name, value) => setEntries({ ...entries, [name]: { value, at: Date.now() } }),
    fillExample: () => setEntries({ ...exampleEntries(calculator), ...kept }),
    clear() {
      setEntries(kept);
      return () => setEntries(entries);
    },
  };
}
