import { shareTerrainPath } from '@sugarhouse/core/sharing/protocol';
import { useQuery } from '@tanstack/react-query';
import { useContext, useEffect, useSyncExternalStore } from 'react';
import type { Runtime } from '../runtime';
import { useIsOnline, useRuntime } from '../state/hooks';
import { useOwnRecordStore } from '../store/hooks';
import { TerrainDeviceContext } from '../terrain/device';
import { folderOf } from '../terrain/serverTerrain';
import type { TileCache } from '../terrain/tileCache';
import { ReceivedMaps, type ReceivedState } from './receivedMaps';
import type { Received } from './receivedShelf';

const WAITING_POLL_MS = 15_000;
const CHANGES_POLL_MS = 120_000;

const current = new WeakMap<Runtime, ReceivedMaps>();

/** One for all screens, made anew when the account changes. */
function receivedMapsOf(runtime: Runtime, owner: string, tiles: TileCache): ReceivedMaps {
  const { storage, api } = runtime;
  // A failed read is tried again by the next change.
  if (!current.has(runtime))
    storage.onOutsideWrite?.(
      () =>
        void current
          .get(runtime)!
          .catchUp()
          .catch(() => undefined),
    );
  const removeTerrain = (shareId: string): Promise<void> =>
    tiles.removeFolder(folderOf(shareTerrainPath(shareId)));
  if (current.get(runtime)?.owner !== owner)
    current.set(runtime, new ReceivedMaps(storage, owner, api.baseUrl, removeTerrain));
  return current.get(runtime)!;
}

/** The maps shared with whoever is using the app. */
export function useReceivedMaps(): ReceivedState & { received: ReceivedMaps } {
  const { cache } = useContext(TerrainDeviceContext);
  const received = receivedMapsOf(useRuntime(), useOwnRecordStore().owner, cache);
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
