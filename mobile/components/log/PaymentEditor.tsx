import { useRuntime } from '@sugarhouse/client/state/hooks';
import { balanceOf } from '@sugarhouse/core/log/balances';
import { centsAsTyped, entryOfPayment, readPaymentEntry } from '@sugarhouse/core/log/paymentEntry';
import type { Dealings } from '@sugarhouse/core/log/statement';
import { describeBalance } from '@sugarhouse/core/log/suppliers';
import type { Payment } from '@sugarhouse/core/records/payment';
import type { Draft } from '@sugarhouse/core/records/record';
import { formatDay, toLocalDate } from '@sugarhouse/core/units/dates';
import { formatCents } from '@sugarhouse/core/units/format';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useEntry } from '@/hooks/useEntry';
import { ChangedElsewhere, type Changes } from './ChangedElsewhere';
import { RecordDateField } from './RecordDateField';
import { RecordHistory } from './RecordHistory';
import { SaveBar } from './SaveBar';
import { useRecordEdits } from './useRecordEdits';

const METHODS = ['Cash', 'Check', 'Transfer', 'Syrup'].map((method) => ({ value: method, label: method }));

const describe = ({ amountCents, at, method }: Payment): string =>
  [formatCents(amountCents), formatDay(at), method].filter(Boolean).join(' · ');

interface Props {
  original?: Payment;
  changes: Changes;
  dealings: Dealings;
}

export function PaymentEditor({ original, changes, dealings }: Props): ReactElement {
  const runtime = useRuntime();
  const { supplier, loads, payments } = dealings;
  const [id] = useState(() => original?.id ?? runtime.newId());
  const form = useEntry(
    () => (original ? entryOfPayment(original) : { amount: '', at: toLocalDate(new Date()), method: '' }),
    (entry) => readPaymentEntry(entry, original ?? { id, supplierId: supplier.id }),
  );
  const { entry, errors, reading } = form;
  const { saveAndLeave, leave } = useRecordEdits(form.isDirty);
  const store = useAction((payment: Draft<Payment>, verb: string) =>
    saveAndLeave(payment, `${verb} a payment of ${formatCents(payment.amountCents)}`),
  );
  const owedCents = useMemo(
    () =>
      balanceOf(
        supplier.id,
        loads,
        payments.filter((other) => other.id !== id),
      ).balanceCents,
    [supplier.id, loads, payments, id],
  );

  function save(): void {
    if (original && !form.isDirty && changes.since !== 'deleted') return leave();
    const draft = form.submit();
    if (draft) store.run(draft, 'Saved');
  }

  return (
    <Screen
      testID="payment-editor"
      eyebrow={supplier.name}
      title={original ? 'Edit payment' : 'Add payment'}
      actions={
        original && (
          <IconButton
            icon={Trash}
            label="Delete payment"
            look="quiet"
            onPress={() => store.run({ ...original, deleted: true }, 'Deleted')}
          />
        )
      }
      footer={
        <SaveBar
          figure={describeBalance(owedCents - (reading.draft?.amountCents ?? 0))}
          caption={reading.draft ? 'After this payment' : 'Before this payment'}
          onSave={save}
          isBusy={store.isBusy}
        />
      }
    >
      {!store.isBusy && <ChangedElsewhere {...changes} />}
      <Card form>
        <TextField
          {...form.text('amount')}
          large
          label="Amount"
          suffix="$"
          keyboardType="decimal-pad"
          autoComplete="off"
          autoFocus={!original}
        />
        {owedCents > 0 && (
          <Button
            label={`Pay all ${formatCents(owedCents)}`}
            look="outline"
            onPress={() => form.change({ amount: centsAsTyped(owedCents) })}
          />
        )}
      </Card>
      <Card form>
        <RecordDateField
          label="Date"
          value={entry.at}
          onChange={(at) => form.change({ at })}
          error={errors.at}
        />
        <TextField
          {...form.text('method')}
          label="Method"
          placeholder="Such as Check 1042"
          hint="The supplier sees this on their statement."
        />
        <Segmented
          label="Usual methods"
          options={METHODS}
          value={METHODS.find(({ value }) => entry.method.startsWith(value))?.value ?? null}
          onChange={(method) => entry.method.startsWith(method) || form.change({ method })}
        />
      </Card>
      {original && (
        <RecordHistory
          record={original}
          describe={describe}
          onRestore={(version) => store.run(version, 'Restored')}
        />
      )}
    </Screen>
  );
}
