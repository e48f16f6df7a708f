import type { Line } from '../../records/map';
import type { Place } from '../place';

/** A `problem` keeps sap from arriving, a `caution` may make the list wrong, and a `need` is a size to buy. */
export const SEVERITIES = {
  noOutlet: 'problem',
  undersized: 'problem',
  uphill: 'problem',
  tooFlat: 'problem',
  unserved: 'problem',
  loop: 'caution',
  duplicate: 'caution',
  crossedArea: 'caution',
  noElevation: 'caution',
  noTaps: 'caution',
  pump: 'need',
  tank: 'need',
} as const;

export type FindingKind = keyof typeof SEVERITIES;
export type Severity = (typeof SEVERITIES)[FindingKind];

export interface Finding {
  kind: FindingKind;
  title: string;
  detail: string;
  place: Place;
  /** The size that cures an undersized line. */
  resize?: { line: Line; diameterIn: number };
}

export const severityOf = ({ kind }: Finding): Severity => SEVERITIES[kind];
