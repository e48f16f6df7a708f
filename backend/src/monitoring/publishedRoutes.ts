import { documentBounds } from '@sugarhouse/core/maps/document';
import { padBounds, type Bounds } from '@sugarhouse/core/maps/geodesy';
import {
  PUBLISHED_SITES_PATH,
  PUBLISHED_TERRAIN_PATH,
  type SiteList,
} from '@sugarhouse/core/monitoring/protocol';
import { publishedSite } from '@sugarhouse/core/monitoring/publication';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { LRUCache } from 'lru-cache';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { readCounter } from '../imports/storedImports';
import { tileRoutes } from '../terrain/tileRoutes';
import { findPublication, readPublishedMap, type Publication } from './publication';
import { historySchema, readHistory, siteParams } from './history';
import { NO_SUCH_SITE, serveSite } from './sites';

const SITE = `${PUBLISHED_SITES_PATH}/:siteId`;
/** How much of the owner's own terrain shows around what is drawn. */
const TERRAIN_MARGIN_M = 200;
const limitedTo = (max: number): object => ({ public: true, rateLimit: { max, timeWindow: '1 minute' } });

/** The one real site that guests may read. Every call looks it up anew, so a withdrawal holds at once. */
export const publishedRoutes: Routes = async (app, services) => {
  const { db, now } = services;
  async function requirePublication(siteId?: string): Promise<Publication> {
    const publication = await findPublication(db);
    if (!publication || (siteId && publication.site.id !== siteId)) throw new HttpError(404, NO_SUCH_SITE);
    return publication;
  }

  // Every guest polls the site and asks for dozens of tiles, so its map is read once for each change.
  const maps = new LRUCache<string, { map?: MapDocument; bounds: Bounds | null }, Publication>({
    max: 1,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context }) {
      const map = await readPublishedMap(db, context);
      return { map, bounds: map ? documentBounds(map) : null };
    },
  });
  async function drawingOf(publication: Publication) {
    const { accountId, mapId } = publication.site;
    const key = JSON.stringify([accountId, mapId, publication.consent, await readCounter(db, accountId)]);
    return maps.forceFetch(key, { context: publication });
  }

  app.get(
    PUBLISHED_SITES_PATH,
    { config: limitedTo(600), schema: { summary: 'The published site, as a list of one or none' } },
    async (): Promise<SiteList> => {
      const publication = await findPublication(db);
      if (!publication) return { now: now(), sites: [] };
      const { site, consent } = publication;
      const { map } = await drawingOf(publication);
      return { now: now(), sites: [publishedSite(await serveSite(services, site), consent, map)] };
    },
  );

  app.get(`${SITE}/history`, { config: limitedTo(120), schema: historySchema }, async ({ params, query }) =>
    readHistory(db, (await requirePublication(params.siteId)).site, query),
  );

  app.get(
    `${SITE}/map`,
    { config: limitedTo(120), schema: { summary: 'The published site’s map, or null', params: siteParams } },
    async ({ params }) => (await drawingOf(await requirePublication(params.siteId))).map ?? null,
  );

  await app.register(tileRoutes, {
    services,
    path: PUBLISHED_TERRAIN_PATH,
    async scopeOf() {
      const publication = await requirePublication();
      const { accountId } = publication.site;
      const { bounds } = await drawingOf(publication);
      return bounds ? { accountId, bounds: padBounds(bounds, TERRAIN_MARGIN_M) } : { accountId: null };
    },
  });
};
