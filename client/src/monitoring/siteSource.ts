import type { AlertRule } from '@sugarhouse/core/monitoring/alerts';
import type { Moment } from '@sugarhouse/core/monitoring/moment';
import type { ServedSite, SiteAlerts, SiteHistory } from '@sugarhouse/core/monitoring/protocol';
import type { Span, UtcOffset } from '@sugarhouse/core/monitoring/time';
import type { MapDocument } from '@sugarhouse/core/records/map';
import type { KeptCopies } from './keptCopies';

export type { SiteAlerts, SiteHistory };

/** A site as it stands now. */
export interface LiveSite extends ServedSite {
  /** Told in advance. Without them, they are found in the site's readings. */
  moments?: readonly Moment[];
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
  /** Where its maps' terrain is served, if not with the viewer's own. */
  terrainPath?: string;
  /** Its last answers, for when the server is out of reach. */
  kept?: KeptCopies;
  listSites(): Promise<LiveSite[]>;
  loadHistory(siteId: string, span: Span): Promise<SiteHistory>;
  loadMap(siteId: string): Promise<MapDocument | null>;
  /** Absent where the viewer may not see the rules. */
  loadAlerts?(siteId: string): Promise<SiteAlerts>;
  /** Absent where the viewer may not change them. */
  rules?: RuleEditor;
}

export const badgeOf = (source: SiteSource, site: LiveSite): string | undefined =>
  site.simulated ? 'Simulated' : source.badge;

export const deviceClock: SiteClock = {
  now: () => Date.now(),
  utcOffsetAt: (at) => -60_000 * new Date(at).getTimezoneOffset(),
};
