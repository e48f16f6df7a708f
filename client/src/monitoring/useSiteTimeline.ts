import { findMoments } from '@sugarhouse/core/monitoring/foundMoments';
import { frameAt, seriesOf, type SiteFrame } from '@sugarhouse/core/monitoring/history';
import type { Moment } from '@sugarhouse/core/monitoring/moment';
import { isSeasonOver } from '@sugarhouse/core/monitoring/seasonSpan';
import { spansAtOrUnder } from '@sugarhouse/core/monitoring/series';
import { FREEZING_F } from '@sugarhouse/core/monitoring/siteStatus';
import type { Span } from '@sugarhouse/core/monitoring/time';
import {
  LIVE_TIMELINE,
  moveTimeline,
  windowOf,
  type Timeline,
  type TimelineAction,
} from '@sugarhouse/core/monitoring/timeline';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useSiteHistory, type WindowHistory } from './queries';
import type { LiveSite, SiteSource } from './siteSource';
import { useLiveStatus } from './useLiveStatus';

const PLAY_TICK_MS = 120;

export interface SiteTimeline extends SiteFrame, WindowHistory {
  timeline: Timeline;
  /** The same object until it moves. */
  window: Span;
  /** When the air was at or below freezing. */
  freezes: readonly Span[];
  moments: readonly Moment[];
  now: number;
  isLive: boolean;
  move: (action: TimelineAction) => void;
}

/** One cursor over a site's season, and how the site stood there. Every view of the site draws from it. */
export function useSiteTimeline(source: SiteSource, site: LiveSite): SiteTimeline {
  const live = useLiveStatus(site, source.clock);
  const [timeline, setTimeline] = useState<Timeline>(() =>
    isSeasonOver(site.season, live.now) ? { ...LIVE_TIMELINE, cursor: site.season.to - 1 } : LIVE_TIMELINE,
  );
  const bounds = { season: site.season, now: live.now };
  const latestBounds = useRef(bounds);
  useEffect(() => void (latestBounds.current = bounds));
  const move = useCallback(
    (action: TimelineAction) => setTimeline((before) => moveTimeline(before, action, latestBounds.current)),
    [],
  );

  useEffect(() => {
    if (!timeline.playing) return;
    const timer = setInterval(() => move({ type: 'tick' }), PLAY_TICK_MS);
    return () => clearInterval(timer);
  }, [timeline.playing, move]);

  const { from, to } = windowOf(timeline, bounds);
  const window = useMemo(() => ({ from, to }), [from, to]);
  const loaded = useSiteHistory(source, site, window);
  const { history, overview } = loaded;
  const { cursor } = timeline;
  const past = useMemo(
    () => (cursor === null || !history ? null : frameAt(site, history, cursor)),
    [site, history, cursor],
  );

  const air = seriesOf(history, site.sensors.find(({ kind }) => kind === 'temperature')?.id);
  const freezes = useMemo(() => spansAtOrUnder(air, FREEZING_F), [air]);

  const { id, name, sensors, moments: told } = site;
  const moments = useMemo(
    () => told ?? (overview ? findMoments({ id, name, sensors }, overview) : []),
    [told, id, name, sensors, overview],
  );

  const frame = past ?? { at: live.now, status: live.status };
  return { ...loaded, ...frame, timeline, window, freezes, moments, now: live.now, isLive: !past, move };
}
