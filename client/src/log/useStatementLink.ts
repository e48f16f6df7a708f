import type { StatementLink } from '@sugarhouse/core/log/statementLink';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { publicLink } from '../api/publicLink';
import { useRuntime } from '../state/hooks';

type Link = ReturnType<typeof publicLink>;

/** A supplier's statement link. It syncs first, so that the page shows what this device does. */
export function useStatementLink(supplierId: string): {
  link: UseQueryResult<Link>;
  regenerate: () => Promise<void>;
} {
  const runtime = useRuntime();
  const queryKey = ['statementLink', supplierId];

  async function request(action = ''): Promise<Link> {
    const { origin, path } = await runtime.api.post<StatementLink>(
      `/api/suppliers/${supplierId}/statement-link${action}`,
    );
    return publicLink(origin, runtime.api.baseUrl, path);
  }

  // Never cached: another device may have regenerated it.
  const link = useQuery({ queryKey, gcTime: 0, queryFn: () => runtime.syncNow().then(() => request()) });

  async function regenerate(): Promise<void> {
    try {
      runtime.queryClient.setQueryData(queryKey, await request('/regenerate'));
    } catch (error) {
      // Only the reply may have been lost, in which case the link on screen is dead.
      void runtime.queryClient.resetQueries({ queryKey });
      throw error;
    }
  }
  return { link, regenerate };
}
