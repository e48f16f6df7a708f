import type { WoodsMap } from '@sugarhouse/core/records/map';
import { coverageSchema, type Coverage } from '@sugarhouse/core/terrain/coverage';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useContext, useMemo } from 'react';
import { ApiError } from '../api/apiClient';
import { useApi, useIsOnline, usePreference, useSession, useUnits } from '../state/hooks';
import { TerrainDeviceContext, TerrainPathContext } from './device';
import { sampleTerrain } from './sampleTerrain';
import { ServerTerrain } from './serverTerrain';
import type { Terrain } from './terrain';

export type MapOnTerrain = Pick<WoodsMap, 'terrain'>;

export const COVERAGE_QUERY = ['terrain', 'coverage'];
const RETRY_MS = 20_000;

/** The last coverage that the server gave is kept, so that cached tiles show at once and with no signal. */
export function useCoverage(map: MapOnTerrain): {
  coverage: Coverage | null;
  query: UseQueryResult<Coverage>;
} {
  const api = useApi();
  const path = useContext(TerrainPathContext);
  const viewer = useSession()?.accountId ?? 'guest';
  const [kept, keep] = usePreference<Coverage | null>(`coverage/${viewer}${path}`, null);
  const [guests] = usePreference<Coverage | null>(`coverage/guest${path}`, null);
  const query = useQuery<Coverage>({
    queryKey: [...COVERAGE_QUERY, viewer, path],
    enabled: map.terrain === 'server',
    staleTime: 5000,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
    async queryFn() {
      const reply = await api.get(`${path}/coverage`).catch((error) => {
        const isWithdrawn = error instanceof ApiError && [404, 410].includes(error.status);
        return isWithdrawn ? [] : Promise.reject(error);
      });
      const coverage = coverageSchema.parse(reply);
      if (JSON.stringify(coverage) !== JSON.stringify(kept)) keep(coverage);
      return coverage;
    },
  });
  return { coverage: kept ?? guests, query };
}

/** The ground that a map stands on: the generated hillside for the sample and its copies, else the server's. */
export function useTerrain(map: MapOnTerrain): Terrain {
  const api = useApi();
  const { cache } = useContext(TerrainDeviceContext);
  const path = useContext(TerrainPathContext);
  const units = useUnits();
  const { coverage, query } = useCoverage(map);
  // What failed is worth asking for again once the signal is back, or the server has answered.
  const attempt = `${useIsOnline()} ${query.dataUpdatedAt}`;
  const sample = useMemo(() => sampleTerrain(cache, units), [cache, units]);
  const server = useMemo(
    () => (void attempt, new ServerTerrain({ api, cache, path, coverage, units })),
    [api, cache, path, coverage, units, attempt],
  );
  return map.terrain === 'sample' ? sample : server;
}
