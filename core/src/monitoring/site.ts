import { FAHRENHEIT, unitless, VACUUM_INHG, type Measure } from '../units/measures';

export const SENSOR_KINDS = ['vacuum', 'tankLevel', 'temperature'] as const;
export type SensorKind = (typeof SENSOR_KINDS)[number];

/** Readings and thresholds are stored in inHg, percent full and °F. */
export const SENSOR_MEASURES: Record<SensorKind, Measure> = {
  vacuum: VACUUM_INHG,
  tankLevel: unitless('%', 0),
  temperature: FAHRENHEIT,
};

export const METRIC_NAMES: Record<SensorKind, string> = {
  vacuum: 'Vacuum',
  tankLevel: 'Tank level',
  temperature: 'Temperature',
};

export interface Sensor {
  id: string;
  siteId: string;
  name: string;
  kind: SensorKind;
  /** The vacuum sensor that every line is compared with. */
  atPump?: boolean;
  /** The line of the site's map that it watches. */
  lineId?: string | null;
  /** The pin of the site's map where it stands. */
  pinId?: string | null;
}

export interface Site {
  id: string;
  name: string;
  sensors: readonly Sensor[];
}

export interface Reading {
  sensorId: string;
  /** Milliseconds since 1970. */
  at: number;
  value: number;
}
