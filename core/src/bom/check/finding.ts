import { groupBy } from '../../arithmetic';
import type { Line } from '../../records/map';
import { formatCount } from '../../units/format';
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

const SEVERITY_TITLES: Record<Severity, string> = {
  problem: 'Problems',
  caution: 'Worth a look',
  need: 'Pump and tank',
};

export const bySeverity = (findings: readonly Finding[]): { title: string; findings: Finding[] }[] =>
  [...groupBy(findings, severityOf)].map(([severity, its]) => ({
    title: SEVERITY_TITLES[severity],
    findings: its,
  }));

/** The check in two words: its problems if there are any, else its cautions. */
export function verdictOf(findings: readonly Finding[]): { severity: Severity | null; text: string } {
  for (const severity of ['problem', 'caution'] as const) {
    const count = findings.filter((finding) => severityOf(finding) === severity).length;
    if (count > 0) return { severity, text: formatCount(count, severity) };
  }
  return { severity: null, text: 'No problems' };
}
