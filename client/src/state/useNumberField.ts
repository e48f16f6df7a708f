import { formatNumber } from '@sugarhouse/core/units/format';
import { toShown, toStored, type Measure } from '@sugarhouse/core/units/measures';
import { parseTypedNumber } from '@sugarhouse/core/units/typedNumber';
import { useState } from 'react';
import { useUnits } from './hooks';

export interface NumberField {
  text: string;
  setText: (text: string) => void;
  /** The symbol of the unit being typed in. */
  unit: string;
  /** In the stored unit. Null while the field is empty or is not a number. */
  value: number | null;
  /** Why the text is not a number. Ranges are the record's to check. */
  error?: string;
  isTouched: boolean;
  /** Shows a stored value, as if the form had opened with it. */
  reset: (value: number | null) => void;
}

/**
 * A number typed in the user's units. Until it is touched, `value` is exactly the stored one,
 * so that saving a form, or switching units, never moves a figure.
 */
export function useNumberField(initial: number | null, measure: Measure, { fine = false } = {}): NumberField {
  const shownUnit = measure[useUnits()];
  const [stored, setStored] = useState(initial);
  const [typed, setTyped] = useState<{ text: string; unit: typeof shownUnit }>();

  const parsed = typed && parseTypedNumber(typed.text, { fine });
  let value = stored;
  if (typed) value = parsed?.status === 'number' ? toStored(parsed.value, typed.unit) : null;
  const decimals = shownUnit.factor === 1 ? Math.max(shownUnit.decimals, 4) : shownUnit.decimals;
  const converted =
    value === null
      ? (typed?.text ?? '')
      : formatNumber(toShown(value, shownUnit), decimals).replaceAll(',', '');

  return {
    text: typed?.unit.symbol === shownUnit.symbol ? typed.text : converted,
    setText: (text) => setTyped({ text, unit: shownUnit }),
    unit: shownUnit.symbol,
    value,
    error: parsed?.status === 'invalid' ? parsed.message : undefined,
    isTouched: typed !== undefined,
    reset(next) {
      setStored(next);
      setTyped(undefined);
    },
  };
}
