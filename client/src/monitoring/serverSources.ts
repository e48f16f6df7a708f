import {
  OWN_SITES_PATH,
  PUBLISHED_SITES_PATH,
  PUBLISHED_TERRAIN_PATH,
  type SiteList,
} from '@sugarhouse/core/monitoring/protocol';
import type { ApiClient } from '../api/apiClient';
import type { DeviceStorage } from '../store/deviceStorage';
import { KeptCopies } from './keptCopies';
import { deviceClock, type SiteSource } from './siteSource';
import { OWN_SOURCE_ID, PUBLISHED_SOURCE_ID } from './sourceIds';

interface Connection {
  api: ApiClient;
  storage: DeviceStorage;
}

function serverSource({ api, storage }: Connection, id: string, path: string, keptFor: string): SiteSource {
  const kept = new KeptCopies(storage, `monitoring/${keptFor}/`);
  // Ages go by the server's clock, so that a phone set wrong neither hides a stale sensor nor invents one.
  let offsetMs = 0;
  return {
    id,
    kept,
    clock: { ...deviceClock, now: () => Date.now() + offsetMs },
    async listSites() {
      const { now, sites } = await api.get<SiteList>(path);
      offsetMs = now - Date.now();
      await kept.keepOnly(sites.map((site) => site.id));
      return sites;
    },
    loadHistory: (siteId, { from, to }) => api.get(`${path}/${siteId}/history?from=${from}&to=${to}`),
    loadMap: (siteId) => api.get(`${path}/${siteId}/map`),
  };
}

export const ownSource = (connection: Connection, accountId: string): SiteSource => ({
  ...serverSource(connection, OWN_SOURCE_ID, OWN_SITES_PATH, accountId),
  loadAlerts: (siteId) => connection.api.get(`${OWN_SITES_PATH}/${siteId}/alerts`),
  rules: {
    save: (siteId, rule) => connection.api.put(`${OWN_SITES_PATH}/${siteId}/rules/${rule.id}`, rule),
    remove: (siteId, ruleId) => connection.api.delete(`${OWN_SITES_PATH}/${siteId}/rules/${ruleId}`),
  },
});

export const publishedSource = (connection: Connection): SiteSource => ({
  ...serverSource(connection, PUBLISHED_SOURCE_ID, PUBLISHED_SITES_PATH, PUBLISHED_SOURCE_ID),
  badge: 'Real sugarbush',
  terrainPath: PUBLISHED_TERRAIN_PATH,
});
