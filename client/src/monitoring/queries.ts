import { withLatest } from '@sugarhouse/core/monitoring/history';
import { FINEST_STEP_MS } from '@sugarhouse/core/monitoring/series';
import { ceilTo, DAY_MS, floorTo, MINUTE_MS, type Span } from '@sugarhouse/core/monitoring/time';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { keepPreviousData, skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { KeptCopies } from './keptCopies';
import type { LiveSite, SiteAlerts, SiteHistory, SiteSource } from './siteSource';
import { sourceKey } from './sourceIds';

const LIVE_REFRESH_MS = 15_000;
const SLOW_REFRESH_MS = 5 * MINUTE_MS;
/** Comparing a season's readings with their last copy would cost more than drawing them again. */
const HISTORY_OPTIONS = { structuralSharing: false, staleTime: MINUTE_MS, refetchInterval: SLOW_REFRESH_MS };

/** With both `data` and `error`, the data is the last that is known. */
export interface Loaded<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/**
 * A query that shows the device's copy of its last answer until, and unless, the server gives a new one.
 * Another `version` asks again, and replaces the same copy.
 */
function useKeptQuery<Data>(
  { id, kept }: SiteSource,
  name: string,
  load: () => Promise<Data>,
  { version, ...options }: Omit<UseQueryOptions<Data>, 'queryKey'> & { version?: number } = {},
): Loaded<Data> {
  const { data, error, refetch } = useQuery({
    ...options,
    queryKey: [...sourceKey(id), name, version],
    async queryFn() {
      const answer = await load();
      await kept?.write(name, answer);
      return answer;
    },
  });
  const copy = useQuery({
    queryKey: [...sourceKey(id), name, 'kept'],
    queryFn: kept && data === undefined ? () => kept.read<Data>(name) : skipToken,
    structuralSharing: false,
  });
  return {
    data: data === undefined ? copy.data?.value : data,
    error: copy.isLoading ? null : error,
    refetch,
  };
}

/** Polls while `isWatched`. A screen that is covered by another should cost no data. */
export const useSites = (source: SiteSource, isWatched = true): Loaded<LiveSite[]> =>
  useKeptQuery(source, 'sites', () => source.listSites(), {
    enabled: isWatched,
    refetchInterval: ({ state }) => (state.data?.length === 0 ? SLOW_REFRESH_MS : LIVE_REFRESH_MS),
  });

export const useSiteMap = (source: SiteSource, siteId: string): Loaded<MapDocument | null> =>
  useKeptQuery(source, KeptCopies.nameFor(siteId, 'map'), () => source.loadMap(siteId));

export const useSiteAlerts = (source: SiteSource, siteId: string): Loaded<SiteAlerts> =>
  useKeptQuery(source, KeptCopies.nameFor(siteId, 'alerts'), () => source.loadAlerts!(siteId), {
    enabled: source.loadAlerts !== undefined,
  });

export interface WindowHistory {
  /** The finest that covers the window, up to the latest readings. Undefined until the season has loaded. */
  history: SiteHistory | undefined;
  /** The whole season as it was fetched. */
  overview: SiteHistory | undefined;
  /** A zoomed window is drawn from the season's coarse steps, since finer ones could not be had. */
  lacksDetail: boolean;
  error: Error | null;
  retry: () => void;
}

/** The season is loaded once. Finer detail is asked for by whole days, so that a drag asks for nothing. */
export function useSiteHistory(
  source: SiteSource,
  { id, season, latest }: LiveSite,
  window: Span,
): WindowHistory {
  const name = KeptCopies.nameFor(id, 'season');
  const overview = useKeptQuery(source, name, () => source.loadHistory(id, season), {
    ...HISTORY_OPTIONS,
    version: season.from,
  });

  const days = { from: floorTo(window.from, DAY_MS), to: ceilTo(window.to, DAY_MS) };
  const isZoomed = window.to - window.from < season.to - season.from;
  const wantsDetail = isZoomed && (overview.data?.stepMs ?? 0) > FINEST_STEP_MS;
  const { data: detail, isError } = useQuery({
    ...HISTORY_OPTIONS,
    queryKey: [...sourceKey(source.id), id, 'detail', days.from, days.to],
    queryFn: wantsDetail ? () => source.loadHistory(id, days) : skipToken,
    placeholderData: keepPreviousData,
  });

  const hasDetail = wantsDetail && detail && detail.span.from <= window.from && detail.span.to >= window.to;
  const fetched = hasDetail ? detail : overview.data;
  return {
    history: useMemo(() => fetched && withLatest(fetched, latest), [fetched, latest]),
    overview: overview.data,
    lacksDetail: wantsDetail && !hasDetail && isError,
    error: overview.data ? null : overview.error,
    retry: () => void overview.refetch(),
  };
}
