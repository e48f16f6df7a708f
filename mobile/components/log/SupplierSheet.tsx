import { saveSupplier } from '@sugarhouse/client/log/supplierEdits';
import { useRuntime, useUnits } from '@sugarhouse/client/state/hooks';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useRecordStore } from '@sugarhouse/client/store/hooks';
import { formatRate, formatRateBasis, isSameRate, rateUnitOf } from '@sugarhouse/core/log/rates';
import {
  blankSupplierEntry,
  entryOfRate,
  entryOfSupplier,
  readSupplierEntry,
} from '@sugarhouse/core/log/supplierEntry';
import { ofSupplier, reprice, type Repricing } from '@sugarhouse/core/log/suppliers';
import type { Rate, Supplier } from '@sugarhouse/core/records/supplier';
import { formatCents, formatCount } from '@sugarhouse/core/units/format';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field, FieldRow } from '@/components/ui/Field';
import { ask, showToast } from '@/components/ui/overlays';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useEntry } from '@/hooks/useEntry';

interface Props {
  /** Without one, a new supplier. */
  supplier?: Supplier;
  suppliers: readonly Supplier[];
  /** Fills the rate in, such as from the sap value calculator. */
  offeredRate?: Rate | null;
  onClose: () => void;
  onSaved?: (supplierId: string) => void;
}

const RATE_TYPES = [
  { value: 'perGallon', label: 'By volume' },
  { value: 'perGallonBrix', label: 'By volume × Brix' },
] as const;
const RATE_UNITS = [
  { value: 'gal', label: 'Gallon' },
  { value: 'L', label: 'Litre' },
] as const;

const askToReprice = (
  { loads, beforeCents, afterCents }: Repricing,
  rate: Rate,
  year: number,
): Promise<boolean | null> =>
  ask({
    icon: HandCoins,
    title: `Reprice the ${year} season?`,
    message: `At ${formatRate(rate)}, the ${formatCount(loads.length, 'load')} already logged would go from ${formatCents(beforeCents)} to ${formatCents(afterCents)}.`,
    choices: [
      { label: 'New loads only', value: false },
      { label: `Reprice ${formatCount(loads.length, 'load')}`, value: true, look: 'outline' },
    ],
    cancelLabel: 'Keep editing',
  });

export function SupplierSheet({ supplier, suppliers, offeredRate, onClose, onSaved }: Props): ReactElement {
  const runtime = useRuntime();
  const store = useRecordStore();
  const units = useUnits();
  const { year, seasonId } = useSeason();
  const [id] = useState(() => supplier?.id ?? runtime.newId());
  const form = useEntry(
    () => ({
      ...(supplier ? entryOfSupplier(supplier) : blankSupplierEntry(rateUnitOf(units))),
      ...(offeredRate && entryOfRate(offeredRate)),
    }),
    (entry) => readSupplierEntry(entry, { id, suppliers }),
  );
  const { rateType, rateUnit } = form.entry;

  const save = useAction(async () => {
    const draft = form.submit();
    if (!draft) return;
    await store.load('load', seasonId);
    const hasNewRate = supplier !== undefined && !isSameRate(supplier.rate, draft.rate);
    const repricing = reprice(
      hasNewRate ? ofSupplier(store.list('load', seasonId) ?? [], id) : [],
      draft.rate,
    );
    const shouldReprice = repricing.loads.length > 0 && (await askToReprice(repricing, draft.rate, year));
    if (shouldReprice === null) return;
    await saveSupplier(store, draft, shouldReprice ? seasonId : undefined);
    onClose();
    onSaved?.(id);
    showToast({ message: `Saved ${draft.name}${shouldReprice ? `, and repriced ${year}` : ''}` });
  });

  return (
    <Sheet
      title={supplier ? 'Edit supplier' : 'New supplier'}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={<Button label="Save supplier" busy={save.isBusy} onPress={save.run} />}
    >
      <TextField
        {...form.text('name')}
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!supplier}
      />
      <Field label="Sap is paid for">
        <Segmented
          label="Sap is paid for"
          options={RATE_TYPES}
          value={rateType}
          onChange={(type) => form.change({ rateType: type })}
        />
      </Field>
      <FieldRow>
        <TextField
          {...form.text('rateAmount')}
          grow
          label="Rate"
          hint={`Dollars ${formatRateBasis({ type: rateType, unit: rateUnit })}`}
          keyboardType="decimal-pad"
          autoComplete="off"
        />
        <Field grow label="Per">
          <Segmented
            label="Per"
            options={RATE_UNITS}
            value={rateUnit}
            onChange={(unit) => form.change({ rateUnit: unit })}
          />
        </Field>
      </FieldRow>
      <TextField
        {...form.text('phone')}
        label="Phone"
        placeholder="Optional, for receipts"
        keyboardType="phone-pad"
        autoComplete="off"
      />
      <TextField
        {...form.text('email')}
        label="Email"
        placeholder="Optional, for receipts"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </Sheet>
  );
}
