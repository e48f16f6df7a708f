import { setTimeout as sleep } from 'node:timers/promises';
import type { PostedReading, Receipt } from '@sugarhouse/core/monitoring/gateway';
import { GATEWAY_PATHS } from '@sugarhouse/core/monitoring/protocol';
import { simulateReadings, type SimulatedSensor } from '@sugarhouse/core/monitoring/simulator';
import { DAY_MS, floorTo, MINUTE_MS } from '@sugarhouse/core/monitoring/time';
import { inChunks } from '../db/chunks';

const BACKFILL_STEP_MS = 5 * MINUTE_MS;
const TIMEOUT_MS = 20_000;

export interface Simulation {
  url: string;
  key: string;
  days: number;
  /** Seconds between readings. Without it, one round is posted. */
  every?: number;
  leak?: string;
}

/** Stands in for a gateway, through the same two calls. Yields how many readings each round stored. */
export async function* simulate({ url, key, days, every, leak }: Simulation): AsyncGenerator<number> {
  async function call<Reply>(path: string, body?: object): Promise<Reply> {
    const response = await fetch(url.replace(/\/+$/, '') + path, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch(() => Promise.reject(new Error(`No server answers at ${url}. Start it, or give --url.`)));
    const reply = (await response.json().catch(() => ({}))) as Reply & { message?: string };
    if (!response.ok) throw new Error(reply.message ?? `The server answered ${response.status}.`);
    return reply;
  }
  async function post(all: PostedReading[]): Promise<number> {
    let stored = 0;
    for (const readings of inChunks(all))
      stored += (await call<Receipt>(GATEWAY_PATHS.readings, { readings, simulated: true })).stored;
    return stored;
  }

  const { sensors, now } = await call<{ sensors: SimulatedSensor[]; now: number }>(GATEWAY_PATHS.site);
  const clockOffset = now - Date.now();
  if (sensors.length === 0)
    throw new Error('This site has no sensors. Add one with: sugarhouse site add-sensor');
  if (leak && !sensors.some(({ channel, kind }) => channel === leak && kind === 'vacuum'))
    throw new Error(`This site has no vacuum channel ${leak}.`);

  const past: PostedReading[] = [];
  for (let at = floorTo(now, BACKFILL_STEP_MS) - days * DAY_MS; days > 0 && at < now; at += BACKFILL_STEP_MS)
    past.push(...simulateReadings(sensors, at));
  yield await post([...past, ...simulateReadings(sensors, now, leak)]);
  while (every) {
    await sleep(every * 1000);
    yield await post(simulateReadings(sensors, Date.now() + clockOffset, leak));
  }
}
