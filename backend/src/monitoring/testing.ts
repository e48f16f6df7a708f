import type { PostedReading } from '@sugarhouse/core/monitoring/gateway';
import { GATEWAY_PATHS } from '@sugarhouse/core/monitoring/protocol';
import type { Services } from '../http/routes';
import { PRIVATE_TEXT, type DomainTesting } from '../testing/domainTesting';
import { ingest } from './ingest';
import { addSensor, createSite, issueKey, type NewSensor } from './operator';
import { MAX_WAITING } from './rollUps';
import type { SiteRow } from './tables';

const USUAL_SENSORS: NewSensor[] = [
  { name: 'Pump', kind: 'vacuum', pump: true },
  { name: 'North line', channel: 'north', kind: 'vacuum' },
  { name: 'Main tank', channel: 'tank', kind: 'tankLevel' },
  { name: 'Air', kind: 'temperature' },
];

export interface TestSite extends SiteRow {
  key: string;
  /** By channel. */
  sensorIds: Record<string, string>;
}

/** A site with its sensors and key. Unless others are given, the channels are pump, north, tank and air. */
export async function makeSite(
  services: Services,
  accountId: string,
  { name = 'Home woods', sensors = USUAL_SENSORS } = {},
): Promise<TestSite> {
  const site = await createSite(services, accountId, name);
  const sensorIds: Record<string, string> = {};
  for (const sensor of sensors) {
    const { channel, id } = await addSensor(services.db, site, sensor);
    sensorIds[channel] = id;
  }
  return { ...site, sensorIds, key: await issueKey(services.db, site) };
}

export const postReadings = (
  serverUrl: string,
  key: string,
  readings: readonly PostedReading[],
): Promise<Response> =>
  fetch(serverUrl + GATEWAY_PATHS.readings, {
    method: 'POST',
    headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
    body: JSON.stringify({ readings }),
  });

export const monitoringTesting: DomainTesting = {
  publicRoutes: [
    'GET /api/gateway/site',
    'POST /api/gateway/readings',
    'GET /api/sample/sites',
    'GET /api/sample/sites/{siteId}/history',
    'GET /api/sample/sites/{siteId}/map',
    'GET /api/sample/terrain/coverage',
    'GET /api/sample/terrain/tiles/{layer}/{z}/{x}/{y}',
  ],
  async fill({ server, accountId, call }) {
    const sensors: NewSensor[] = [{ name: PRIVATE_TEXT, channel: 'north', kind: 'vacuum' }];
    const { id, key, sensorIds } = await makeSite(server, accountId, { name: PRIVATE_TEXT, sensors });
    const sensorId = sensorIds.north!;
    await call('PUT', `/api/sites/${id}/rules/rule`, {
      sensorId,
      comparator: 'lt',
      threshold: 20,
      enabled: true,
    });
    await call('PUT', `/api/sites/${id}/consent`, { publicName: PRIVATE_TEXT, showsNames: true });
    // Repeated, so that it is rolled up.
    const readings = Array(MAX_WAITING).fill({ sensor: 'north', at: server.now(), value: 18 });
    await ingest(server, key, { readings });
    return { ids: [id, sensorId, 'rule'] };
  },
};
