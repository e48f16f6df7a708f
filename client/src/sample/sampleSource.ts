import { REPLAYED_DAY, replayedAt, sampleUtcOffset } from '@sugarhouse/core/sample/calendar';
import { SAMPLE_SOURCE_ID, SAMPLE_YEAR } from '@sugarhouse/core/sample/identity';
import { formatDay } from '@sugarhouse/core/units/dates';
import { deviceClock, type SiteSource } from '../monitoring/siteSource';

export const loadSample = (): Promise<typeof import('./sampleData')> => import('./sampleData');

function now(): number {
  const realNow = deviceClock.now();
  return replayedAt(realNow + deviceClock.utcOffsetAt(realNow));
}

export const sampleSource: SiteSource = {
  id: SAMPLE_SOURCE_ID,
  badge: 'Simulated',
  liveNote: `Live replays ${formatDay(`${SAMPLE_YEAR}-${REPLAYED_DAY}`, 'MMMM d')}, a good run day`,
  clock: { now, utcOffsetAt: sampleUtcOffset },
  listSites: async () => [(await loadSample()).siteAt(now())],
  loadHistory: async () => (await loadSample()).history,
  loadMap: async () => (await loadSample()).map,
  loadAlerts: async () => (await loadSample()).alerts(),
};
