import type { Barrel, BarrelStatus } from '../../records/barrel';

export type StatusFilter = BarrelStatus | 'all';

const descending = (a: string, b: string): number => (a === b ? 0 : a < b ? 1 : -1);
// Padding the number keeps 2026-1000 after 2026-999 without a collator, which is slow on a phone.
const lotOrder = (lotCode: string): string => lotCode.replace(/\d+/g, (digits) => digits.padStart(8, '0'));

/** Latest fill day first, and within a day the highest lot code. */
export const latestFilledFirst = (barrels: readonly Barrel[]): Barrel[] =>
  barrels
    .map((barrel) => ({ barrel, order: `${barrel.filledOn} ${lotOrder(barrel.lotCode)}` }))
    .sort((a, b) => descending(a.order, b.order))
    .map(({ barrel }) => barrel);

const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Keeps the barrels whose lot code, drum number or destination holds every word typed, accents aside. */
export function searchBarrels(barrels: readonly Barrel[], query: string): readonly Barrel[] {
  const words = folded(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return barrels;
  return barrels.filter(({ lotCode, formerLotCode = '', drumNumber, destination }) => {
    const searched = folded(`${lotCode} ${formerLotCode} ${drumNumber} ${destination}`);
    return words.every((word) => searched.includes(word));
  });
}

export function countByStatus(barrels: readonly Barrel[]): Record<StatusFilter, number> {
  const counts = { all: barrels.length, packed: 0, stored: 0, shipped: 0 };
  for (const { status } of barrels) counts[status] += 1;
  return counts;
}

/** Each destination once, the most recently used first. */
export function recentDestinations(barrels: readonly Barrel[]): string[] {
  const named = barrels.filter(({ destination }) => destination !== '');
  named.sort((a, b) => descending(a.shippedOn ?? a.filledOn, b.shippedOn ?? b.filledOn));
  return [...new Set(named.map(({ destination }) => destination))];
}
