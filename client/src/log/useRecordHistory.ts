import type { SyncedRecord } from '@sugarhouse/core/records/record';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../state/hooks';
import { useSyncState } from '../store/hooks';

/** The versions that the server replaced or that lost a conflict, newest first. Asked again once an edit has gone up. */
export function useRecordHistory<Versioned extends SyncedRecord>(
  record: Versioned,
): UseQueryResult<Versioned[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['history', record.id, record.rev, useSyncState(record.id)],
    queryFn: async () =>
      (await api.get<{ versions: Versioned[] }>(`/api/records/${record.id}/history`)).versions,
  });
}
