import { colorClassOf, densityVerdict, LEGAL_BRIX } from '../../calculators/colorClass';
import type { Barrel, BarrelGrade } from '../../records/barrel';
import { formatNumber } from '../../units/format';
import { GRADE_NAMES } from './names';

/** A warning, never a refusal: the drum holds what it holds. */
export function brixWarning(brix: number, minimumBrix: number): string | null {
  const verdict = densityVerdict(brix, minimumBrix);
  if (verdict === 'legal') return null;
  const band = `Outside ${formatNumber(minimumBrix, 2)}–${LEGAL_BRIX.max} Brix`;
  return verdict === 'light' ? `${band}: thin syrup can ferment.` : `${band}: heavy syrup can crystallize.`;
}

/** Processing Grade may be any color, so only a Grade A class can disagree with the meter. */
export function colorWarning(grade: BarrelGrade, lightTransPct: number): string | null {
  const measured = colorClassOf(lightTransPct);
  if (grade === 'processing' || grade === measured) return null;
  return `${formatNumber(lightTransPct, 2)}% light reads as ${GRADE_NAMES[measured]}, not ${GRADE_NAMES[grade]}.`;
}

export const drumKey = (drumNumber: string): string => drumNumber.trim().toUpperCase();

/** Each drum's latest filling, whose tare is the one to remember. */
export function lastFillByDrum(barrels: readonly Barrel[]): Map<string, Barrel> {
  const lastFills = new Map<string, Barrel>();
  for (const barrel of barrels) {
    const key = drumKey(barrel.drumNumber);
    const held = lastFills.get(key);
    if (key !== '' && (!held || isFilledLater(barrel, held))) lastFills.set(key, barrel);
  }
  return lastFills;
}

const isFilledLater = (a: Barrel, b: Barrel): boolean =>
  a.filledOn === b.filledOn ? a.updatedAt > b.updatedAt : a.filledOn > b.filledOn;
