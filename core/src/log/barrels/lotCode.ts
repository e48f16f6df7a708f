import type { Barrel } from '../../records/barrel';

const ISSUED_CODE = /^(\d{4})-(\d{3}|[1-9]\d{3,5})(?:-[A-Z]+)?$/;

/** Codes that differ only in case or outer spaces read as one on a drum. */
export const lotCodeKey = (lotCode: string): string => lotCode.trim().toUpperCase();

/**
 * The season's year, the number after the highest that this device knows, and the device's letter.
 * Give it the barrels of every season, deleted ones too: a code stays taken when its barrel is redated or deleted.
 */
export function nextLotCode(
  year: number,
  barrels: readonly Pick<Barrel, 'lotCode'>[],
  lotLetter: string,
): string {
  let highest = 0;
  for (const { lotCode } of barrels) {
    const issued = ISSUED_CODE.exec(lotCodeKey(lotCode));
    if (issued && Number(issued[1]) === year) highest = Math.max(highest, Number(issued[2]));
  }
  const code = `${year}-${String(highest + 1).padStart(3, '0')}`;
  return lotLetter ? `${code}-${lotLetter}` : code;
}

/** Gives a barrel whose code turned out to be taken its own. The only way a code ever changes. */
export const withNewLotCode = (barrel: Barrel, lotCode: string): Barrel => ({
  ...barrel,
  lotCode,
  formerLotCode: barrel.lotCode,
  needsNewLabel: false,
});
