import type { CalculatorState } from '@sugarhouse/client/calculators/useCalculator';
import { MORE_OPTIONS } from '@sugarhouse/core/calculators/declaration';
import type { FormField } from '@sugarhouse/core/calculators/form';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/Field';
import { Disclosure } from './Disclosure';
import { InputField } from './InputField';

/** A setting that moves the result is never left folded away. */
const isChanged = ({ field, value }: FormField): boolean => value !== field.default;

export function InputCards({ state, now }: { state: CalculatorState; now: number }): ReactElement {
  const sections = [...new Set(state.fields.map(({ field }) => field.section))];
  return (
    <>
      {sections.map((section) => {
        const fields = state.fields.filter(({ field }) => field.section === section);
        const inputs = (
          <FieldRow>
            {fields.map((field) => (
              <InputField key={field.name} {...field} state={state} now={now} />
            ))}
          </FieldRow>
        );
        return section === MORE_OPTIONS ? (
          <Disclosure key={section} title={section} isWanted={fields.some(isChanged)}>
            {inputs}
          </Disclosure>
        ) : (
          <Card form key={section ?? ''} title={section}>
            {inputs}
          </Card>
        );
      })}
    </>
  );
}
