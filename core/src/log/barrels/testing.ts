import type { Barrel } from '../../records/barrel';
import { seasonIdOf } from '../../records/season';

let made = 0;

/** A valid 40-gallon barrel for tests and benchmarks. */
export function aBarrel(changes: Partial<Barrel> = {}): Barrel {
  const filledOn = changes.filledOn ?? '2026-03-14';
  made += 1;
  return {
    kind: 'barrel',
    id: `barrel-${made}`,
    updatedAt: made,
    rev: 'first',
    deleted: false,
    seasonId: seasonIdOf(filledOn),
    lotCode: '2026-001',
    grade: 'amber',
    lightTransPct: 62,
    brix: 66.9,
    grossLb: 486.3,
    tareLb: 42.1,
    drumNumber: '',
    filledOn,
    status: 'packed',
    storedOn: null,
    shippedOn: null,
    destination: '',
    pricePerLb: null,
    note: '',
    ...changes,
  };
}
