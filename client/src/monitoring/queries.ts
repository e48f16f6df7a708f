import { FINEST_STEP_MS } from '@sugarhouse/core/monitoring/series';
import { DAY_MS, MINUTE_MS, type Span } from '@sugarhouse/core/monitoring/time';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LiveSite, SiteAlerts, SiteHistory, SiteSource } from './siteSource';

const LIVE_REFRESH_MS = 15_000;
/** Comparing a season's readings with their last copy would cost more than drawing them again. */
const HISTORY_OPTIONS = { structuralSharing: false, staleTime: MINUTE_MS, refetchInterval: 5 * MINUTE_MS };

/** The start of every query key of a source, for invalidating them. */
export const sourceKey = (source: SiteSource): string[] => ['monitoring', source.id];

export const useSites = (source: SiteSource): UseQueryResult<LiveSite[]> =>
  useQuery({
    queryKey: [...sourceKey(source), 'sites'],
    queryFn: () => source.listSites(),
    refetchInterval: LIVE_REFRESH_MS,
  });

export const useSiteMap = (source: SiteSource, siteId: string): UseQueryResult<MapDocument | null> =>
  useQuery({ queryKey: [...sourceKey(source), siteId, 'map'], queryFn: () => source.loadMap(siteId) });

export const useSiteAlerts = (source: SiteSource, siteId: string): UseQueryResult<SiteAlerts> =>
  useQuery({
    queryKey: [...sourceKey(source), siteId, 'alerts'],
    queryFn: source.loadAlerts ? () => source.loadAlerts!(siteId) : skipToken,
  });

export interface WindowHistory {
  /** The finest that covers the window. Undefined until the season has loaded. */
  history: SiteHistory | undefined;
  error: Error | null;
  retry: () => void;
}

/** The season is loaded once. Finer detail is asked for by whole days, so that a drag asks for nothing. */
export function useSiteHistory(source: SiteSource, { id, season }: LiveSite, window: Span): WindowHistory {
  const key = [...sourceKey(source), id, 'history'];
  const overview = useQuery({
    ...HISTORY_OPTIONS,
    queryKey: [...key, season.from],
    queryFn: () => source.loadHistory(id, season),
  });

  const days = {
    from: Math.floor(window.from / DAY_MS) * DAY_MS,
    to: Math.ceil(window.to / DAY_MS) * DAY_MS,
  };
  const isZoomed = window.to - window.from < season.to - season.from;
  const wantsDetail = isZoomed && (overview.data?.stepMs ?? 0) > FINEST_STEP_MS;
  const { data: detail } = useQuery({
    ...HISTORY_OPTIONS,
    queryKey: [...key, days.from, days.to],
    queryFn: wantsDetail ? () => source.loadHistory(id, days) : skipToken,
    placeholderData: keepPreviousData,
  });

  const hasDetail = wantsDetail && detail && detail.span.from <= window.from && detail.span.to >= window.to;
  return {
    history: hasDetail ? detail : overview.data,
    error: overview.data ? null : overview.error,
    retry: () => void overview.refetch(),
  };
}
