import { EMPTY_SERIES, lastReadingAt, spansAtOrUnder, type Series } from '@sugarhouse/core/monitoring/series';
import type { Site } from '@sugarhouse/core/monitoring/site';
import { FREEZING_F, siteStatusAt, type SiteStatus } from '@sugarhouse/core/monitoring/siteStatus';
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
import type { LiveSite, SiteHistory, SiteSource } from './siteSource';
import { useLiveStatus } from './useLiveStatus';

const PLAY_TICK_MS = 120;

export const seriesOf = (history: SiteHistory | undefined, sensorId: string | undefined): Series =>
  history?.series[sensorId ?? ''] ?? EMPTY_SERIES;

export interface SiteFrame {
  at: number;
  status: SiteStatus;
}

/** A roll-up knows each sensor's last reading only on its steps, so the frame stands on one and says so. */
export function frameAt(site: Site, history: SiteHistory, cursor: number): SiteFrame {
  const at = Math.floor(cursor / history.stepMs) * history.stepMs;
  return { at, status: siteStatusAt(site, (sensorId) => lastReadingAt(seriesOf(history, sensorId), at), at) };
}

export interface SiteTimeline extends SiteFrame, WindowHistory {
  timeline: Timeline;
  /** The same object until it moves. */
  window: Span;
  /** When the air was at or below freezing. */
  freezes: readonly Span[];
  now: number;
  isLive: boolean;
  move: (action: TimelineAction) => void;
}

/** One cursor over a site's season, and how the site stood there. Every view of the site draws from it. */
export function useSiteTimeline(source: SiteSource, site: LiveSite): SiteTimeline {
  const live = useLiveStatus(site, source.clock);
  const [timeline, setTimeline] = useState(LIVE_TIMELINE);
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
  const { history } = loaded;
  const { cursor } = timeline;
  const past = useMemo(
    () => (cursor === null || !history ? null : frameAt(site, history, cursor)),
    [site, history, cursor],
  );

  const air = seriesOf(history, site.sensors.find(({ kind }) => kind === 'temperature')?.id);
  const freezes = useMemo(() => spansAtOrUnder(air, FREEZING_F), [air]);

  const frame = past ?? { at: live.now, status: live.status };
  return { ...loaded, ...frame, timeline, window, freezes, now: live.now, isLive: !past, move };
}
