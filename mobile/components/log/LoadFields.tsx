import { describeSap, formatBrix } from '@sugarhouse/core/log/arithmetic';
import type { BrixDoubt, LoadEntry, LoadReading } from '@sugarhouse/core/log/loadEntry';
import { latestOf } from '@sugarhouse/core/log/order';
import { formatRate } from '@sugarhouse/core/log/rates';
import { ofSupplier } from '@sugarhouse/core/log/suppliers';
import type { Load } from '@sugarhouse/core/records/load';
import type { Supplier } from '@sugarhouse/core/records/supplier';
import { formatDay, formatTime } from '@sugarhouse/core/units/dates';
import type { UnitSystem } from '@sugarhouse/core/units/measures';
import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import type { EntryForm } from '@/hooks/useEntry';
import { RecordDateField } from './RecordDateField';
import { SupplierField } from './SupplierField';

interface Props {
  form: EntryForm<LoadEntry, LoadReading>;
  system: UnitSystem;
  suppliers: readonly Supplier[];
  /** For a new load, the season so far. Seeing a supplier's last load keeps it from being logged twice. */
  earlierLoads: readonly Load[] | null;
  onSubmit: () => void;
}

const FIGURE = {
  grow: true,
  large: true,
  keyboardType: 'decimal-pad',
  autoComplete: 'off',
} as const;

export function LoadFields({ form, system, suppliers, earlierLoads, onSubmit }: Props): ReactElement {
  const { entry, errors, reading } = form;
  const isNew = earlierLoads !== null;
  const last = useMemo(
    () => latestOf(ofSupplier(earlierLoads ?? [], entry.supplierId)),
    [earlierLoads, entry.supplierId],
  );
  // Picking a supplier takes the keypad away. This brings it back once the picker has closed.
  const resumeTyping = useEffectEvent(() => entry.volume === '' && form.focus('volume'));
  useEffect(() => void resumeTyping(), [entry.supplierId]);

  return (
    <>
      <Card form>
        <SupplierField
          suppliers={suppliers}
          value={entry.supplierId}
          onChange={(supplierId) => form.change({ supplierId })}
          error={errors.supplierId}
          hint={
            last &&
            `Last: ${describeSap(last, system)}, ${formatDay(last.at, 'MMM d')}, ${formatTime(last.at)}`
          }
        />
        <FieldRow>
          <TextField
            {...FIGURE}
            {...form.text('volume')}
            label={system === 'us' ? 'Gallons' : 'Litres'}
            autoFocus={isNew}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.focus('brix')}
          />
          <TextField
            {...FIGURE}
            {...form.text('brix')}
            label="Brix"
            returnKeyType="done"
            onSubmitEditing={onSubmit}
          />
        </FieldRow>
        {reading.brixDoubt && <BrixCheck {...reading.brixDoubt} onFix={(brix) => form.change({ brix })} />}
        {reading.newerRate && (
          <Banner
            message={`This load keeps its own value. The supplier’s rate is now ${formatRate(reading.newerRate)}.`}
            action={{ label: 'Use that rate', onPress: () => form.change({ atCurrentRate: true }) }}
          />
        )}
      </Card>
      <Card form>
        <RecordDateField
          label="Date and time"
          withTime
          value={entry.at}
          onChange={(at) => form.change({ at })}
          error={errors.at}
        />
        <TextField {...form.text('note')} label="Note" placeholder="Only you see this" multiline={!isNew} />
      </Card>
    </>
  );
}

function BrixCheck({ typed, perhaps, onFix }: BrixDoubt & { onFix: (brix: string) => void }): ReactElement {
  const fixed = perhaps === null ? undefined : formatBrix(perhaps);
  return (
    <Banner
      tone="warning"
      message={`${typed} Brix is high for sap. ${fixed ? `Did you mean ${fixed}?` : 'Is it concentrate?'}`}
      action={fixed ? { label: `Use ${fixed}`, onPress: () => onFix(fixed) } : undefined}
    />
  );
}
