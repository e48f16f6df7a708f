import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import type { Runtime } from '../runtime';
import { useIsOnline, useRuntime } from '../state/hooks';
import { useOwnRecordStore } from '../store/hooks';
import { ReceivedMaps, type ReceivedState } from './receivedMaps';
import type { Received } from './receivedShelf';

const WAITING_POLL_MS = 15_000;
const CHANGES_POLL_MS = 120_000;

const current = new WeakMap<Runtime, ReceivedMaps>();

/** One for all screens, made anew when the account changes. */
function receivedMapsOf(runtime: Runtime, owner: string): ReceivedMaps {
  if (current.get(runtime)?.owner !== owner)
    current.set(runtime, new ReceivedMaps(runtime.storage, owner, runtime.api.baseUrl));
  return current.get(runtime)!;
}

/** The maps shared with whoever is using the app. */
export function useReceivedMaps(): ReceivedState & { received: ReceivedMaps } {
  const received = receivedMapsOf(useRuntime(), useOwnRecordStore().owner);
  const state = useSyncExternalStore(received.subscribe, received.getState);
  useEffect(() => void received.load(), [received]);
  return { ...state, received };
}

/** Keeps the received maps, or the one with `code`, up to date for as long as `isWanted` and there is signal. */
export function useRefreshing(
  isWanted: boolean,
  code?: string,
  onArrived?: (received: Received) => void,
): void {
  const { received, maps } = useReceivedMaps();
  const isOnline = useIsOnline();
  const isWaiting = maps?.some(({ document, problem }) => !document && !problem);
  useQuery({
    queryKey: ['receivedMaps', 'refresh', code],
    enabled: isWanted && isOnline && maps !== undefined,
    refetchInterval: isWaiting ? WAITING_POLL_MS : CHANGES_POLL_MS,
    async queryFn() {
      for (const arrived of await received.refresh(code)) onArrived?.(arrived);
      return null;
    },
  });
}
