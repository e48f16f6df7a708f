import { useLastSupplier, useReceiptOffer } from '@sugarhouse/client/log/loadMemory';
import { useRuntime, useUnits } from '@sugarhouse/client/state/hooks';
import { describeSap, formatLoadValue } from '@sugarhouse/core/log/arithmetic';
import {
  asCorrection,
  blankLoadEntry,
  entryOfLoad,
  likelySupplierId,
  readLoadEntry,
  type LoadEntry,
} from '@sugarhouse/core/log/loadEntry';
import { latestOf } from '@sugarhouse/core/log/order';
import { supplierNamer } from '@sugarhouse/core/log/suppliers';
import type { Load } from '@sugarhouse/core/records/load';
import { OWN_WOODS_ID, type Supplier } from '@sugarhouse/core/records/supplier';
import { formatDayAndTime, toLocalDateTime } from '@sugarhouse/core/units/dates';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { LoadTrace } from '@/components/barrels/LoadTrace';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useEntry } from '@/hooks/useEntry';
import { useNav } from '@/navigation/hooks';
import { askAboutBrix } from './askAboutBrix';
import { ChangedElsewhere, type Changes } from './ChangedElsewhere';
import { LoadFields } from './LoadFields';
import { RecordHistory } from './RecordHistory';
import { SaveBar } from './SaveBar';
import { useRecordEdits } from './useRecordEdits';

interface Props {
  original?: Load;
  changes: Changes;
  /** Preselected for a new load, in place of the last supplier. */
  supplierId?: string;
  suppliers: readonly Supplier[];
  seasonLoads: readonly Load[];
}

export function LoadEditor({ original, changes, supplierId, suppliers, seasonLoads }: Props): ReactElement {
  const navigation = useNav();
  const runtime = useRuntime();
  // One id for the life of the form makes any repeat of Save the same load. Its units hold too, so 200 never turns into litres.
  const [id] = useState(() => original?.id ?? runtime.newId());
  const [system] = useState(useUnits());
  const [earlierLoads] = useState(seasonLoads);
  const [lastSupplierId, rememberSupplier] = useLastSupplier();
  const [, offerReceipt] = useReceiptOffer();

  const read = (entry: LoadEntry): ReturnType<typeof readLoadEntry> =>
    readLoadEntry(entry, { id, original, suppliers, system });
  const form = useEntry(() => {
    if (original) return entryOfLoad(original, system);
    const likely = likelySupplierId(suppliers, [
      supplierId,
      lastSupplierId,
      latestOf(earlierLoads)?.supplierId,
    ]);
    return blankLoadEntry(likely, toLocalDateTime(new Date()));
  }, read);
  const { saveAndLeave, leave } = useRecordEdits(form.isDirty);

  async function saveTyped(): Promise<void> {
    if (original && !form.isDirty && changes.since !== 'deleted') return leave();
    const typed = form.submit();
    if (!typed) return;
    const { brixDoubt } = form.reading;
    const brix = brixDoubt ? await askAboutBrix(brixDoubt) : form.entry.brix;
    const draft = brix === null ? null : read({ ...form.entry, brix }).draft;
    if (!draft) return;
    await saveAndLeave(draft, `Saved ${describeSap(draft, system)}`);
    if (!original) rememberSupplier(draft.supplierId);
    if (!original || draft.corrected) offerReceipt({ loadId: id, savedAt: Date.now() });
  }
  const action = useAction((job: () => Promise<void>) => job());
  const save = (): void => action.run(saveTyped);

  const { value } = form.reading;
  const nameOf = supplierNamer(suppliers);
  const describe = (load: Load): string =>
    `${describeSap(load, system)} · ${formatLoadValue(load.valueCents)}\n${nameOf(load.supplierId)} · ${formatDayAndTime(load.at)}\n${load.note}`.trim();

  return (
    <Screen
      testID="load-editor"
      title={original ? 'Edit load' : 'Add load'}
      actions={
        original && (
          <IconButton
            icon={Trash}
            label="Delete load"
            look="quiet"
            onPress={() => action.run(() => saveAndLeave({ ...original, deleted: true }, 'Load deleted'))}
          />
        )
      }
      footer={
        <SaveBar
          figure={value ? formatLoadValue(value.cents) : '$ –'}
          caption={value?.arithmetic ?? 'The value shows as you type'}
          onSave={save}
          isBusy={action.isBusy}
        />
      }
    >
      {!action.isBusy && <ChangedElsewhere {...changes} />}
      <LoadFields
        form={form}
        system={system}
        suppliers={suppliers}
        earlierLoads={original ? null : earlierLoads}
        onSubmit={save}
      />
      {original && (
        <>
          {original.supplierId !== OWN_WOODS_ID && !form.isDirty && (
            <Row
              icon={ReceiptText}
              title="Send receipt"
              subtitle={`to ${nameOf(original.supplierId)}`}
              onPress={() => navigation.navigate('Receipt', { loadId: id })}
            />
          )}
          <RecordHistory
            record={original}
            describe={describe}
            onRestore={(version) =>
              action.run(() =>
                saveAndLeave(asCorrection(version, original), `Restored ${describeSap(version, system)}`),
              )
            }
          />
          <LoadTrace load={original} />
        </>
      )}
    </Screen>
  );
}
