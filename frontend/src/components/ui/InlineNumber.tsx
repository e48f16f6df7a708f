import type { NumberField } from '@sugarhouse/client/state/useNumberField';
import { useId, type ReactElement } from 'react';
import { showError } from './overlays';

interface Props {
  label: string;
  field: NumberField;
  error?: string;
  placeholder?: string;
  /** Enter moves on to the next input of the same column. */
  column: string;
  save: () => Promise<unknown>;
}

/** A number in a table, saved as it is left, as in a spreadsheet. One that is refused or not saved stays in its box. */
export function InlineNumber({ label, field, error: given, placeholder, column, save }: Props): ReactElement {
  const id = useId();
  const error = field.error ?? given;
  function moveOn(input: HTMLInputElement): void {
    const inputs = [...document.querySelectorAll<HTMLInputElement>(`input[data-column="${column}"]`)];
    input.blur();
    inputs[inputs.indexOf(input) + 1]?.focus();
  }
  return (
    <span className="inline-block w-22 text-right">
      <input
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={id}
        data-column={column}
        inputMode="decimal"
        autoComplete="off"
        placeholder={placeholder}
        value={field.text}
        onChange={({ target }) => field.setText(target.value)}
        onFocus={({ target }) => target.select()}
        onBlur={() => field.isTouched && !error && save().catch(showError)}
        onKeyDown={({ key, currentTarget }) => key === 'Enter' && !error && moveOn(currentTarget)}
        className="control w-full px-2 text-right tabular-nums"
      />
      <span id={id} aria-live="polite" className="block text-xs font-semibold whitespace-normal text-danger">
        {error}
      </span>
    </span>
  );
}
