import { useAppState } from '../state/hooks';

interface SyncSummary {
  spoken: string;
  tone: 'warning' | 'danger' | 'primary' | 'neutral';
  count?: number;
}

/** The state of sync in two words, for a header's badge. */
export function useSyncSummary(): SyncSummary {
  const { pending, refused, error, lastSyncedAt } = useAppState(({ sync }) => sync);
  if (pending > 0) return { spoken: `${pending} pending`, tone: 'warning', count: pending };
  if (refused > 0) return { spoken: `${refused} refused`, tone: 'danger', count: refused };
  if (lastSyncedAt && !error) return { spoken: 'up to date', tone: 'primary' };
  return { spoken: 'not checked', tone: 'neutral' };
}
