import { useQuery, type DefinedUseQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime, useSession } from '../state/hooks';
import { Outbox, type KeptFeedback } from './outbox';

const KEPT = ['feedback', 'kept'];
const SENDING = ['feedback', 'sending'];
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

export function useOutbox(): Outbox {
  const { storage, api } = useRuntime();
  const accountId = useSession()?.accountId ?? null;
  return useMemo(() => new Outbox(storage, api, accountId), [storage, api, accountId]);
}

// Both queries start with data: without any, React Query would not restart a read that a change has overtaken.

export function useKeptFeedback(): DefinedUseQueryResult<KeptFeedback[]> {
  const outbox = useOutbox();
  return useQuery({ queryKey: [...KEPT, outbox.accountId], queryFn: () => outbox.list(), initialData: [] });
}

/** Sends what waits: now, when the signal returns, and with back-off after a failure. */
export function useFeedbackSending(): UseQueryResult<null> {
  const { queryClient } = useRuntime();
  const outbox = useOutbox();
  const showProgress = (): void => void queryClient.invalidateQueries({ queryKey: KEPT });
  return useQuery({
    queryKey: [...SENDING, outbox.accountId],
    // Another tab may have done the sending.
    queryFn: () =>
      outbox
        .send(showProgress)
        .finally(showProgress)
        .then(() => null),
    initialData: null,
    refetchInterval: ({ state }) =>
      state.status === 'error' && Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** state.errorUpdateCount),
  });
}

/** Resolves once the device has stored the change. Sending follows by itself. */
export function useOutboxChange(): (change: (outbox: Outbox) => Promise<void>) => Promise<void> {
  const { queryClient } = useRuntime();
  const outbox = useOutbox();
  return async (change) => {
    await change(outbox);
    for (const queryKey of [KEPT, SENDING]) void queryClient.invalidateQueries({ queryKey });
  };
}
