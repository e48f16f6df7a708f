import { useAppState, useRuntime, useUnits } from '@sugarhouse/client/state/hooks';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import { describeRecord } from '@sugarhouse/client/sync/describeRecord';
import { discardRefused, retryRefused } from '@sugarhouse/client/sync/unsent';
import { useSyncSummary } from '@sugarhouse/client/sync/useSyncSummary';
import { formatDayAndTime, toLocalDateTime } from '@sugarhouse/core/units/dates';
import { CircleAlert, Cloud, CloudCheck, CloudUpload, Trash } from 'lucide-react';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { SyncChip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { confirm } from '@/components/ui/overlays';
import { Table } from '@/components/ui/Table';
import { toneStyle } from '@/components/ui/tones';
import { useAction } from '@/hooks/useAction';

const ICONS = { warning: CloudUpload, danger: CircleAlert, primary: CloudCheck, neutral: Cloud };

function SyncDialog({ onClose }: { onClose: () => void }): ReactElement {
  const runtime = useRuntime();
  const units = useUnits();
  const store = useOwnRecordStore();
  useSyncExternalStore(store.subscribe, () => store.version);
  const { isSyncing, error, lastSyncedAt } = useAppState(({ sync }) => sync);
  const unsent = [...store.unsent.refused.values(), ...store.unsent.queued.values()];

  const syncing = useAction(() => retryRefused(store).then(() => runtime.syncSoon()));
  const discarding = useAction(async (id: string) => {
    const message = 'The server’s version, if it has one, takes its place.';
    if (await confirm({ title: 'Discard this change?', message, confirmLabel: 'Discard', danger: true }))
      await discardRefused(store, id).then(() => runtime.syncSoon());
  });

  return (
    <Dialog
      title="Sync"
      onClose={onClose}
      footer={<Button label="Sync now" busy={isSyncing} onClick={syncing.run} />}
    >
      <p className="text-muted">
        {lastSyncedAt
          ? `Last synced ${formatDayAndTime(toLocalDateTime(new Date(lastSyncedAt)))}.`
          : 'Not synced since the planner opened.'}
      </p>
      {error && <Banner tone="warning" message={error} />}
      {unsent.length === 0 ? (
        <Banner tone="success" message="Every change made here is on the server." />
      ) : (
        <Table
          label="Changes waiting"
          rows={unsent}
          pageSize={6}
          keyOf={({ record }) => record.id}
          columns={[
            {
              title: 'Change',
              cell: ({ record, refusal }) =>
                [describeRecord(record, units), refusal].filter(Boolean).join(': '),
            },
            {
              title: 'State',
              numeric: true,
              cell: ({ record, refusal }) => (
                <>
                  <SyncChip recordId={record.id} />
                  {refusal && (
                    <IconButton
                      icon={Trash}
                      label="Discard this change"
                      look="quietDanger"
                      onClick={() => discarding.run(record.id)}
                    />
                  )}
                </>
              ),
            },
          ]}
        />
      )}
    </Dialog>
  );
}

export function SyncBadge(): ReactElement {
  const { spoken, tone, count } = useSyncSummary();
  const [isOpen, setOpen] = useState(false);
  const Icon = ICONS[tone];
  return (
    <>
      <button
        type="button"
        aria-label={`Sync: ${spoken}`}
        onClick={() => setOpen(true)}
        style={count === undefined ? undefined : toneStyle(tone)}
        className="flex min-h-12 min-w-12 shrink-0 items-center justify-center gap-2 rounded-control px-3 font-semibold text-on-primary hover:bg-on-primary/15"
      >
        <Icon size={20} />
        <span className="first-letter:uppercase max-sm:hidden">{spoken}</span>
      </button>
      {isOpen && <SyncDialog onClose={() => setOpen(false)} />}
    </>
  );
}
