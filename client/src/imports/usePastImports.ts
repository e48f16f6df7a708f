import { IMPORTS_PATH, type PastImport } from '@sugarhouse/core/imports/protocol';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { readJson } from '../api/apiClient';
import { useApi, useRuntime } from '../state/hooks';

export const PAST_IMPORTS_KEY = ['imports'];

/** A file of many megabytes may rightly take longer than other calls. */
export const LONG_CALL_MS = 180_000;

export function usePastImports(): UseQueryResult<PastImport[]> {
  const api = useApi();
  return useQuery({ queryKey: PAST_IMPORTS_KEY, queryFn: () => api.get<PastImport[]>(IMPORTS_PATH) });
}

/** Rejects with a message fit to show. */
export function useUndoImport(): (id: string) => Promise<void> {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  return async (id) => {
    // An edit still waiting on this device would bring its record back.
    await runtime.syncNow();
    await runtime.api.send(`${IMPORTS_PATH}/${id}`, { method: 'DELETE', timeoutMs: LONG_CALL_MS }, readJson);
    runtime.syncSoon();
    await queryClient.invalidateQueries({ queryKey: PAST_IMPORTS_KEY });
  };
}
