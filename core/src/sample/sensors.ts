import type { AlertRule, Comparator } from '../monitoring/alerts';
import { seriesOfReadings, type Series } from '../monitoring/series';
import type { Sensor, Site } from '../monitoring/site';
import { isWithin, MINUTE_MS, type Span } from '../monitoring/time';
import { FAHRENHEIT, toStored } from '../units/measures';
import { SAMPLE_NAME, SAMPLE_SITE_ID } from './identity';
import { BRANCHES, sampleId, TANKS } from './plan';
import { THIS_SEASON } from './script';
import type { SimulatedSeason } from './season';

export const sensorIdOf = (key: string): string => sampleId('sensor', key);

const sensor = (key: string, name: string, kind: Sensor['kind'], more?: Partial<Sensor>): Sensor => ({
  id: sensorIdOf(key),
  siteId: SAMPLE_SITE_ID,
  name,
  kind,
  pinId: sampleId('pin', key),
  ...more,
});

export const SAMPLE_SITE: Site = {
  id: SAMPLE_SITE_ID,
  name: SAMPLE_NAME,
  sensors: [
    sensor('pump', 'Pump', 'vacuum', { atPump: true }),
    ...BRANCHES.map(({ key, name }) => sensor(key, name, 'vacuum', { lineId: sampleId('line', key) })),
    ...Object.values(TANKS).map(({ key, name }) => sensor(key, name, 'tankLevel')),
    sensor('gateway', 'Air', 'temperature'),
  ],
};

const rule = (key: string, comparator: Comparator, threshold: number, enabled = true): AlertRule => ({
  id: sampleId('rule', key),
  sensorId: sensorIdOf(key),
  comparator,
  threshold,
  enabled,
  lastFiredAt: null,
});

export const SAMPLE_RULES: readonly AlertRule[] = [
  rule('pump', 'lt', 20),
  rule(THIS_SEASON.leak.branch, 'lt', 18),
  rule(TANKS.roadside.key, 'gt', 90),
  rule('gateway', 'lt', -5),
];

/** What each sensor sent, by sensor id. Each reports every ten minutes, on a minute of its own. */
export function recordedSeries({
  times,
  airC,
  vacuum,
  tanks,
  script,
}: SimulatedSeason): Record<string, Series> {
  const series: Record<string, Series> = {};
  let count = 0;
  const record = (
    key: string,
    values: readonly number[],
    toReading: (value: number) => number,
    silent?: Span,
  ): void => {
    const earlyMs = (1 + ((count++ * 4) % 9)) * MINUTE_MS;
    const sentAt: number[] = [];
    const readings: number[] = [];
    for (let step = 0; step < times.length; step++) {
      if (silent && isWithin(times[step]!, silent)) continue;
      sentAt.push(times[step]! - earlyMs);
      readings.push(Math.round(toReading(values[step]!) * 10) / 10);
    }
    series[sensorIdOf(key)] = seriesOfReadings(sentAt, readings);
  };

  record('pump', vacuum.pump, Number);
  BRANCHES.forEach(({ key }, index) =>
    record(
      key,
      vacuum.branches[index]!,
      Number,
      script.deadSensor?.branch === key ? script.deadSensor : undefined,
    ),
  );
  for (const tank of ['pumpHouse', 'roadside'] as const)
    record(TANKS[tank].key, tanks[tank], (gallons) => (100 * gallons) / TANKS[tank].gallons);
  record('gateway', airC, (celsius) => toStored(celsius, FAHRENHEIT.metric));
  return series;
}
