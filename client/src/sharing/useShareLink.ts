import { groupOf } from '@sugarhouse/core/records/record';
import type { Share, ShareRequest } from '@sugarhouse/core/sharing/protocol';
import { formatShareId, shareIdFrom, sharePath } from '@sugarhouse/core/sharing/shareId';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { publicLink } from '../api/publicLink';
import { useRuntime } from '../state/hooks';
import { useOwnRecordStore } from '../store/hooks';
import { SHARED_MAPS_QUERY } from './useSharedMapIds';

export interface ShareLink {
  /** What the QR code holds. */
  url: string;
  isLoopback: boolean;
  shareId: string;
  /** In groups, to stand under the code. */
  printedId: string;
  withNotes: boolean;
}

/** Whether opening a Share view starts a link for a map that has never had one. */
export type OnOpening = 'start' | 'read';

export interface ShareLinkControl {
  /** Its data is null while the map is not shared. */
  query: UseQueryResult<ShareLink | null>;
  change: (request: Omit<ShareRequest, 'shareId'>) => Promise<void>;
  stop: () => Promise<void>;
}

/** A map's link. It syncs first, so that a receiver gets what this device shows. */
export function useShareLink(mapId: string, isWanted: boolean, onOpening: OnOpening): ShareLinkControl {
  const runtime = useRuntime();
  const store = useOwnRecordStore();
  const { api, queryClient } = runtime;
  const queryKey = ['shareLink', mapId];
  const newShareId = (): string => shareIdFrom(runtime.newId());
  const path = `/api/maps/${mapId}/share`;
  const refreshChips = (): void => void queryClient.invalidateQueries({ queryKey: SHARED_MAPS_QUERY });

  async function request(change: ShareRequest): Promise<ShareLink | null> {
    const { shareId, withNotes, origin } = await api.post<Share>(path, change).finally(refreshChips);
    if (shareId === null) return null;
    const link = publicLink(origin, api.baseUrl, sharePath(shareId));
    return { ...link, shareId, printedId: formatShareId(shareId), withNotes };
  }

  // Never cached: another device may have replaced it.
  const query = useQuery({
    queryKey,
    enabled: isWanted,
    gcTime: 0,
    async queryFn() {
      await runtime.syncNow();
      const isRefused = [...store.unsent.refused.values()].some(
        ({ record }) => record.id === mapId || groupOf(record) === mapId,
      );
      if (isRefused) throw new Error('The server refused part of this map, so a link would leave it out.');
      return request(onOpening === 'start' ? { shareId: newShareId() } : {});
    },
  });

  async function show(outcome: Promise<ShareLink | null>): Promise<void> {
    try {
      await Promise.all([outcome, queryClient.cancelQueries({ queryKey })]);
      queryClient.setQueryData(queryKey, await outcome);
    } catch (error) {
      // Only the reply may have been lost, in which case the code on screen is dead.
      void queryClient.resetQueries({ queryKey });
      throw error;
    }
  }
  return {
    query,
    change: (change) => show(request({ shareId: newShareId(), ...change })),
    stop: () =>
      show(
        api
          .delete(path)
          .then(() => null)
          .finally(refreshChips),
      ),
  };
}
