import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RecordStore } from '../store/recordStore';
import { loadSample } from './sampleSource';

export const useSampleStore = (): UseQueryResult<RecordStore> =>
  useQuery({
    queryKey: ['sample', 'store'],
    queryFn: async () => (await loadSample()).readOnlyStore(),
    staleTime: Infinity,
  });
