import type { AlertRule, FiredAlert } from '@sugarhouse/core/monitoring/alerts';
import type { Moment } from '@sugarhouse/core/monitoring/moment';
import type { Series } from '@sugarhouse/core/monitoring/series';
import type { Reading, Site } from '@sugarhouse/core/monitoring/site';
import type { Span, UtcOffset } from '@sugarhouse/core/monitoring/time';
import type { MapDocument } from '@sugarhouse/core/records/map';

/** A site as it stands now. */
export interface LiveSite extends Site {
  /** Each sensor's last known reading, however old. */
  latest: readonly Reading[];
  /** What the timeline covers. It should hold the source's `now()`. */
  season: Span;
  hasMap: boolean;
  moments?: readonly Moment[];
}

/** Every sensor's readings over a span, by sensor id, in buckets that start on multiples of `stepMs`. */
export interface SiteHistory {
  span: Span;
  /** A multiple of `FINEST_STEP_MS`. Where a season comes back coarser, a zoomed timeline asks again for less. */
  stepMs: number;
  series: Readonly<Record<string, Series>>;
}

export interface SiteAlerts {
  rules: readonly AlertRule[];
  fired: readonly FiredAlert[];
}

export interface RuleEditor {
  save(siteId: string, rule: AlertRule): Promise<void>;
  remove(siteId: string, ruleId: string): Promise<void>;
}

export interface SiteClock {
  now(): number;
  utcOffsetAt: UtcOffset;
}

/** Where the Monitor screens get their sites. A call that fails rejects with a message fit to show. */
export interface SiteSource {
  /** Part of a site's address, and of its queries' keys. */
  id: string;
  /** A word that marks each of its sites, such as "Simulated". */
  badge?: string;
  /** What Live means here, if not the present. */
  liveNote?: string;
  clock: SiteClock;
  listSites(): Promise<LiveSite[]>;
  loadHistory(siteId: string, span: Span): Promise<SiteHistory>;
  loadMap(siteId: string): Promise<MapDocument | null>;
  /** Absent where the viewer may not see the rules. */
  loadAlerts?(siteId: string): Promise<SiteAlerts>;
  /** Absent where the viewer may not change them. */
  rules?: RuleEditor;
}

export const deviceClock: SiteClock = {
  now: () => Date.now(),
  utcOffsetAt: (at) => -60_000 * new Date(at).getTimezoneOffset(),
};
