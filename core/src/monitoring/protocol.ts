import { z } from 'zod';
import { recordId, requiredName } from '../records/fields';
import { COMPARATORS, type AlertRule, type FiredAlert } from './alerts';
import type { Series } from './series';
import type { Reading, SensorKind, Site } from './site';
import type { Span } from './time';

/** An account's own sites, and the one that is published. Both answer the same reading calls. */
export const OWN_SITES_PATH = '/api/sites';
export const PUBLISHED_SITES_PATH = '/api/sample/sites';
export const PUBLISHED_TERRAIN_PATH = '/api/sample/terrain';
export const NEWS_PATH = '/api/alerts/latest';
export const GATEWAY_PATHS = { readings: '/api/gateway/readings', site: '/api/gateway/site' };

export const MAX_RULES_PER_SENSOR = 10;

export const ruleSchema = z.object({
  sensorId: recordId,
  comparator: z.enum(COMPARATORS),
  threshold: z.number(),
  enabled: z.boolean(),
});

export const placeSchema = z.object({ lineId: recordId.nullable(), pinId: recordId.nullable() });
export type SensorPlace = z.infer<typeof placeSchema>;

/** An owner's leave to show a site to guests. */
export const consentSchema = z.object({
  publicName: requiredName,
  /** Without it, lines and sensors are numbered, since their names may be a family's or a road's. */
  showsNames: z.boolean(),
});
export type Consent = z.infer<typeof consentSchema>;

/** What only a site's owner is told. */
export interface SiteSetup {
  mapId: string | null;
  consent: Consent | null;
  isPublished: boolean;
}

export interface ServedSite extends Site {
  /** Each sensor's last known reading, however old. */
  latest: readonly Reading[];
  /** What the timeline covers. */
  season: Span;
  hasMap: boolean;
  /** Its readings came from the simulator. */
  simulated?: boolean;
  setup?: SiteSetup;
}

export interface SiteList {
  /** The server's clock, which ages are counted by. */
  now: number;
  sites: ServedSite[];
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

/** A rule's newest alert, with all that a notification says. */
export interface AlertNews extends FiredAlert, Pick<AlertRule, 'comparator' | 'threshold'> {
  firedAt: number;
  siteId: string;
  siteName: string;
  sensorName: string;
  kind: SensorKind;
}

export interface NewsReply {
  /** False for an account with no site, whose devices need not ask often. */
  hasSites: boolean;
  alerts: AlertNews[];
}
