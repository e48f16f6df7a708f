import { z } from 'zod';
import { formatNumber } from '../units/format';
import { FAHRENHEIT, toStored, VACUUM_INHG } from '../units/measures';
import { METRIC_NAMES, SENSOR_MEASURES, type Reading, type SensorKind } from './site';
import { DAY_MS, MINUTE_MS } from './time';

export const MAX_READINGS_PER_BATCH = 5000;
/** How far a gateway's clock may run ahead of the server's. */
export const CLOCK_LEEWAY_MS = 2 * MINUTE_MS;
const MAX_AGE_YEARS = 5;

/** What a sensor may report in, the usual unit first. */
export const GATEWAY_UNITS = {
  vacuum: ['inHg', 'kPa'],
  tankLevel: ['%', 'gal', 'L'],
  temperature: ['F', 'C'],
} as const satisfies Record<SensorKind, readonly string[]>;
export type GatewayUnit = (typeof GATEWAY_UNITS)[SensorKind][number];

/** In stored units. Wide enough for a sensor's drift and spikes, and too narrow for error codes such as -999. */
export const PLAUSIBLE: Record<SensorKind, { min: number; max: number }> = {
  vacuum: { min: -5, max: 32 },
  tankLevel: { min: -20, max: 150 },
  temperature: { min: -70, max: 260 },
};

/** A sensor as its gateway knows it. */
export interface Channel {
  id: string;
  /** Its name in a batch, unique within its site. */
  channel: string;
  kind: SensorKind;
  unit: GatewayUnit;
  /** A full tank, where the unit is a volume. */
  fullAt: number | null;
}

function storedValue(value: number, { unit, fullAt }: Channel): number {
  if (unit === 'kPa') return toStored(value, VACUUM_INHG.metric);
  if (unit === 'C') return toStored(value, FAHRENHEIT.metric);
  return fullAt === null ? value : (100 * value) / fullAt;
}

/** A converted value is rounded, so that 0 °C is 32 °F exactly and not a hair to one side of a threshold. */
export const roundStored = (value: number): number => Math.round(value * 10_000) / 10_000 + 0;

const AT_FORM =
  '"at" must be a time with its zone, such as 2026-03-14T09:30:00-04:00, or milliseconds since 1970.';

const postedReading = z.object(
  {
    sensor: z.string('"sensor" must be the name of a channel.'),
    at: z.union([z.int(AT_FORM), z.iso.datetime({ offset: true, error: AT_FORM })], AT_FORM),
    value: z.number('"value" must be a number.'),
  },
  'A reading must be an object with "sensor", "at" and "value".',
);
export type PostedReading = z.infer<typeof postedReading>;

export const batchSchema = z.object({
  // Each is checked by itself, so that one bad reading does not cost the rest.
  readings: z
    .array(z.unknown().describe('{ sensor, at, value }'))
    .max(MAX_READINGS_PER_BATCH, `Send at most ${MAX_READINGS_PER_BATCH} readings at a time.`),
  simulated: z.boolean().optional(),
});
export type Batch = z.infer<typeof batchSchema>;

export const receiptSchema = z.object({
  stored: z.int(),
  repeated: z.int(),
  refused: z.array(z.object({ index: z.int(), reason: z.string() })),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** The reading in stored units, or why it is refused. */
export function checkReading(
  posted: unknown,
  channels: ReadonlyMap<string, Channel>,
  now: number,
): Reading | string {
  const { data, error } = postedReading.safeParse(posted);
  if (error) return error.issues[0]!.message;
  const sensor = channels.get(data.sensor);
  if (!sensor) return 'This site has no such sensor.';

  const at = typeof data.at === 'number' ? data.at : Date.parse(data.at);
  if (at > now + CLOCK_LEEWAY_MS)
    return `The time is in the future. The server’s clock reads ${new Date(now).toISOString()}.`;
  if (at < now - MAX_AGE_YEARS * 366 * DAY_MS)
    return `The time is over ${MAX_AGE_YEARS} years ago. Set the gateway’s clock, and count in milliseconds.`;

  const value = roundStored(storedValue(data.value, sensor));
  const { min, max } = PLAUSIBLE[sensor.kind];
  if (value >= min && value <= max) return { sensorId: sensor.id, at, value };
  const range = `${formatNumber(min)} to ${formatNumber(max)} ${SENSOR_MEASURES[sensor.kind].us.symbol}`;
  return `${METRIC_NAMES[sensor.kind]} of ${data.value} ${sensor.unit} is outside ${range}.`;
}
