import type { SharedMapIds } from '@sugarhouse/core/sharing/protocol';
import { useQuery } from '@tanstack/react-query';
import { useApi, usePreference, useSession } from '../state/hooks';

export const SHARED_MAPS_QUERY = ['sharedMapIds'];
const NONE: readonly string[] = [];
const POLL_MS = 60_000;

/** The account's maps that have a live link, as last heard from the server. */
export function useSharedMapIds(): readonly string[] {
  const api = useApi();
  const accountId = useSession()?.accountId;
  const [kept, keep] = usePreference(`sharedMaps/${accountId}`, NONE);
  useQuery({
    queryKey: SHARED_MAPS_QUERY,
    enabled: accountId !== undefined,
    staleTime: 5000,
    refetchInterval: POLL_MS,
    async queryFn() {
      const { mapIds } = await api.get<SharedMapIds>('/api/shares');
      if (mapIds.join() !== kept.join()) keep(mapIds);
      return mapIds;
    },
  });
  return kept;
}
