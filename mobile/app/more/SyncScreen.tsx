import { useAppState, useRuntime, useUnits } from '@sugarhouse/client/state/hooks';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import { describeRecord } from '@sugarhouse/client/sync/describeRecord';
import { discardRefused, retryRefused } from '@sugarhouse/client/sync/unsent';
import { formatDayAndTime, toLocalDateTime } from '@sugarhouse/core/units/dates';
import { formatCount } from '@sugarhouse/core/units/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Trash from 'lucide-react-native/icons/trash-2';
import { useSyncExternalStore, type ReactElement } from 'react';
import { SignInAgainBanner } from '@/components/account/SignInAgainBanner';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { confirm } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { ListScreen, Screen } from '@/components/ui/Screen';
import { EmptyState, RecordsLoading } from '@/components/ui/States';
import { useAction } from '@/hooks/useAction';

const WRONG_CLOCK_MS = 5 * 60_000;

export default function SyncScreen(): ReactElement {
  const runtime = useRuntime();
  const store = useOwnRecordStore();
  useSyncExternalStore(store.subscribe, () => store.version);
  const { current: session, needsSignIn } = useAppState((state) => state.session);
  const { pending, isSyncing, error, lastSyncedAt } = useAppState((state) => state.sync);
  const units = useUnits();

  const syncNow = useAction(() => retryRefused(store).then(() => runtime.syncSoon()));
  const discard = useAction(async (id: string) => {
    const isSure = await confirm({
      title: 'Discard this change?',
      message: 'The server’s version, if it has one, takes its place.',
      confirmLabel: 'Discard',
      danger: true,
    });
    if (isSure) await discardRefused(store, id).then(() => runtime.syncSoon());
  });

  if (!session || !store.isLoaded()) {
    return (
      <Screen title="Sync">
        {session ? (
          <RecordsLoading />
        ) : (
          <SignInPrompt title="Sign in to sync" message="Your log and maps then reach your other devices." />
        )}
      </Screen>
    );
  }

  const clockOffsetMs = store.marks?.clockOffsetMs ?? 0;
  return (
    <ListScreen
      title="Sync"
      items={[...store.unsent.refused.values(), ...store.unsent.queued.values()]}
      keyOf={({ record }) => record.id}
      renderItem={({ item: { record, refusal } }) => (
        <Row
          title={describeRecord(record, units)}
          subtitle={refusal}
          trailing={
            refusal ? <Chip label="Refused" tone="danger" /> : <Chip label="Pending" tone="warning" />
          }
          action={
            refusal && (
              <IconButton
                icon={Trash}
                label="Discard this change"
                look="quiet"
                onPress={() => discard.run(record.id)}
              />
            )
          }
        />
      )}
      empty={
        <EmptyState
          icon={CloudCheck}
          title="Nothing is waiting"
          message="Every record from this device is on the server."
        />
      }
      footer={<Button label="Sync now" onPress={syncNow.run} busy={isSyncing} />}
    >
      <HeroCard
        label="Waiting to upload"
        figure={formatCount(pending, 'change')}
        caption={
          lastSyncedAt
            ? `Last synced ${formatDayAndTime(toLocalDateTime(new Date(lastSyncedAt)))}`
            : 'Not synced since the app opened'
        }
      />
      <SignInAgainBanner />
      {error && !needsSignIn && <Banner tone="warning" message={`${error} Sync tries again by itself.`} />}
      {Math.abs(clockOffsetMs) > WRONG_CLOCK_MS && (
        <Banner
          tone="warning"
          message={`This device’s clock is ${formatDistanceStrict(0, clockOffsetMs)} ${clockOffsetMs > 0 ? 'slow' : 'fast'}. Sync allows for it, but check the date on new loads.`}
        />
      )}
    </ListScreen>
  );
}
