import type { CalculatorState } from '@sugarhouse/client/calculators/useCalculator';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { isChoice, type ChoiceField, type NumberField } from '@sugarhouse/core/calculators/declaration';
import type { FormField } from '@sugarhouse/core/calculators/form';
import { toShown } from '@sugarhouse/core/units/measures';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import { NumberInput } from '@/components/ui/TextField';
import { space } from '@/constants/theme';

const TYPING_PAUSE_MS = 700;
const PERISHES_AFTER_MS = 2 * 60 * 60 * 1000;
/** The most characters with which a field still shares its line on a small phone. */
const HALF_WIDTH = { label: 18, hint: 28 };
const TRACK_OPTIONS = 3;

type Props<Declared> = Omit<FormField, 'field'> & { field: Declared; state: CalculatorState; now: number };

/** False while typing goes on: `6` is not a mistake on the way to `66`. */
function useIsAtRest(text: string): boolean {
  const [restingText, setRestingText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setRestingText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return restingText === text;
}

function Choice({ name, field, value, state }: Props<ChoiceField>): ReactElement {
  return (
    <View style={styles.whole}>
      <Field label={field.label} hint={field.hint}>
        <Segmented
          label={field.label}
          look={field.options.length > TRACK_OPTIONS ? 'pills' : 'track'}
          options={field.options}
          value={value ?? null}
          onChange={(chosen) => state.choose(name, chosen)}
        />
      </Field>
    </View>
  );
}

function Quantity({
  name,
  field,
  value,
  text,
  placeholder,
  error,
  enteredAt,
  state,
  now,
}: Props<NumberField>): ReactElement {
  const unit = field.measure[useUnits()];
  const isAtRest = useIsAtRest(text);
  const isOld =
    field.perishable && text !== '' && enteredAt !== undefined && now - enteredAt > PERISHES_AFTER_MS;
  const isNarrow =
    !field.presets && field.label.length <= HALF_WIDTH.label && (field.hint?.length ?? 0) <= HALF_WIDTH.hint;
  return (
    <View style={isNarrow ? styles.half : styles.whole}>
      <NumberInput
        label={field.label}
        hint={field.hint}
        placeholder={field.optional ? 'Optional' : placeholder}
        signed={toShown(field.min, unit) < 0}
        field={{ text, unit: unit.symbol, setText: (typed) => state.type(name, typed) }}
        error={isAtRest ? error : undefined}
        warning={
          isOld ? `Entered ${formatDistanceStrict(enteredAt, now)} ago. Take a new reading.` : undefined
        }
      />
      {field.presets && (
        <Segmented
          label={`Usual values for ${field.label.toLowerCase()}`}
          look="pills"
          options={field.presets}
          value={typeof value === 'number' ? value : null}
          onChange={(preset) => state.choose(name, preset)}
        />
      )}
    </View>
  );
}

export function InputField({ field, ...props }: Props<FormField['field']>): ReactElement {
  return isChoice(field) ? <Choice field={field} {...props} /> : <Quantity field={field} {...props} />;
}

const styles = StyleSheet.create({
  whole: { width: '100%', gap: space.sm },
  half: { flexGrow: 1, flexBasis: 130 },
});
