import type { NumberField } from '@sugarhouse/client/state/useNumberField';
import { ChevronDown, Search } from 'lucide-react';
import { useId, type ComponentProps, type ReactElement } from 'react';

const LABEL = 'text-xs font-semibold text-muted';

interface TextProps extends Omit<ComponentProps<'input'>, 'onChange' | 'value' | 'ref'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  hint?: string;
  error?: string;
  unit?: string;
  multiline?: boolean;
}

export function TextField({
  label,
  value,
  onChange,
  hint,
  error,
  unit,
  multiline,
  ...input
}: TextProps): ReactElement {
  const id = useId();
  const shared = {
    id,
    value,
    'aria-invalid': Boolean(error),
    'aria-describedby': `${id}-note`,
    onChange: ({ target }: { target: { value: string } }) => onChange(target.value),
  };
  return (
    <div className="flex min-w-0 flex-1 flex-col gap-1.5">
      <label htmlFor={id} className={LABEL}>
        {label}
      </label>
      <div className="flex items-center gap-2">
        {multiline ? (
          <textarea {...shared} rows={3} className="control w-full py-2" />
        ) : (
          <input autoComplete="off" {...input} {...shared} className="control w-full" />
        )}
        {unit && <span className="shrink-0 text-muted">{unit}</span>}
      </div>
      <p
        id={`${id}-note`}
        aria-live="polite"
        className={`text-xs empty:hidden ${error ? 'font-semibold text-danger' : 'text-muted'}`}
      >
        {error ?? hint}
      </p>
    </div>
  );
}

export function NumberInput({
  field,
  error,
  ...text
}: Omit<TextProps, 'value' | 'onChange'> & { field: NumberField }): ReactElement {
  return (
    <TextField
      {...text}
      inputMode="decimal"
      value={field.text}
      onChange={field.setText}
      unit={field.unit}
      error={field.error ?? error}
    />
  );
}

export function SearchField({ label, value, onChange, ...input }: TextProps): ReactElement {
  return (
    <div className="relative flex min-w-48 flex-1 items-center sm:max-w-sm">
      <Search size={18} className="pointer-events-none absolute left-3 text-muted" />
      <input
        {...input}
        type="search"
        aria-label={label}
        placeholder={label}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        className="control w-full bg-card pl-10"
      />
    </div>
  );
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** `bare` leaves the label to screen readers, for toolbars and table cells. */
export function Select<Value>({
  label,
  options,
  value,
  onChange,
  hint,
  bare,
}: ChoiceProps<Value> & { hint?: string; bare?: boolean }): ReactElement {
  const id = useId();
  return (
    <div className={`relative flex min-w-0 flex-col gap-1.5 ${bare ? '' : 'flex-1'}`}>
      <label htmlFor={id} className={bare ? 'sr-only' : LABEL}>
        {label}
      </label>
      <div className={`relative flex items-center ${bare ? 'w-fit max-w-full' : ''}`}>
        <select
          id={id}
          value={options.findIndex((option) => option.value === value)}
          onChange={({ target }) => onChange(options[target.selectedIndex]!.value)}
          className={`control w-full appearance-none truncate pr-9 ${bare ? 'max-w-64 bg-card font-semibold' : ''}`}
        >
          {options.map((option, index) => (
            <option key={index} value={index}>
              {option.label}
            </option>
          ))}
        </select>
        <ChevronDown size={18} className="pointer-events-none absolute right-3 text-muted" />
      </div>
      {hint && <p className="text-xs text-muted">{hint}</p>}
    </div>
  );
}

export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <div role="group" aria-label={label} className="flex w-fit flex-wrap rounded-control bg-track">
      {options.map((option) => (
        <button
          key={String(option.value)}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
          className="group grid min-h-12 rounded-control p-0.75 font-semibold text-muted hover:text-ink aria-pressed:text-primary"
        >
          <span className="grid place-items-center rounded-[9px] px-3.5 group-aria-pressed:bg-card group-aria-pressed:shadow-sm">
            {option.label}
          </span>
        </button>
      ))}
    </div>
  );
}

export function Checkbox({
  label,
  hint,
  value,
  onChange,
}: Omit<ChoiceProps<boolean>, 'options'> & { hint?: string }): ReactElement {
  return (
    <label className="flex min-h-12 cursor-pointer items-center gap-3">
      <input
        type="checkbox"
        checked={value}
        onChange={({ target }) => onChange(target.checked)}
        className="size-5 shrink-0 accent-primary"
      />
      <span className="font-semibold">
        {label}
        {hint && <span className="block text-xs font-normal text-muted">{hint}</span>}
      </span>
    </label>
  );
}
