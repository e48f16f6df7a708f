import { useUnits } from '@sugarhouse/client/state/hooks';
import type { Form } from '@sugarhouse/core/calculators/form';
import { supplierRate } from '@sugarhouse/core/calculators/sap/sapValue';
import { loadValueCents } from '@sugarhouse/core/log/loadValue';
import { encodeRate } from '@sugarhouse/core/log/rates';
import { formatCents } from '@sugarhouse/core/units/format';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useNav } from '@/navigation/hooks';

/** Hands sap value's result to the log, where a supplier is chosen for it. */
export function RateOffer({ form: { fields, result } }: { form: Form }): ReactElement {
  const navigation = useNav();
  const rate = supplierRate(Number(result?.outputs.perGalBrix), useUnits());
  const [gallons, brix] = ['sapGal', 'sapBrix'].map((input) =>
    Number(fields.find(({ name }) => name === input)?.value),
  );
  const cents = gallons && brix ? loadValueCents(gallons, brix, rate) : null;
  return (
    <>
      <Button
        label="Use as a supplier’s rate"
        icon={UserCheck}
        onPress={() => navigation.navigate('Suppliers', { offeredRate: encodeRate(rate) })}
      />
      {cents !== null && (
        <Text variant="caption" center>
          The log keeps four decimals of a rate, and would value this sap at {formatCents(cents)}.
        </Text>
      )}
    </>
  );
}
