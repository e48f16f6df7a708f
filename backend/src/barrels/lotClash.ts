import { lotCodeKey } from '@sugarhouse/core/log/barrels/lotCode';
import type { Barrel } from '@sugarhouse/core/records/barrel';
import { readRecords } from '../sync/records';
import type { SyncRule } from '../sync/rule';

/** A deleted barrel keeps its code, which is on a drum somewhere. An undone import gives its codes back. */
const holdsItsCode = ({ needsNewLabel, deleted, importId }: Barrel): boolean =>
  !needsNewLabel && !(deleted && importId !== undefined);

/** An edit from a device that had not yet heard of a clash, or of its repair, must not undo either. */
function undoesClashHandling(barrel: Barrel, before: Barrel): boolean {
  if (barrel.lotCode !== before.lotCode) return barrel.lotCode === before.formerLotCode;
  return before.needsNewLabel === true && !barrel.needsNewLabel;
}

/**
 * Lot letters keep devices apart, but a removed device can come back with codes that its successor has issued.
 * Both barrels are kept: the one that arrived first holds the code, and the other asks for a new label.
 */
export const flagLotClashes: SyncRule = async ({ db, accountId, written, previous }) => {
  const amended: Barrel[] = [];
  const claimants = new Map<string, Barrel>();
  for (const barrel of written) {
    if (barrel.kind !== 'barrel' || barrel.deleted) continue;
    const before = previous.get(barrel.id) as Barrel | undefined;
    const isNewClaim = !before || before.deleted || before.lotCode !== barrel.lotCode;
    if (before && undoesClashHandling(barrel, before)) {
      const { lotCode, formerLotCode, needsNewLabel } = before;
      amended.push({ ...barrel, lotCode, formerLotCode, needsNewLabel });
    } else if (isNewClaim && !barrel.needsNewLabel) {
      claimants.set(barrel.id, barrel);
    }
  }
  if (claimants.size === 0) return amended;

  const stored = await readRecords(db, accountId, 'barrel', { includeDeleted: true });
  const holders = stored.filter((barrel) => !claimants.has(barrel.id) && holdsItsCode(barrel));
  const taken = new Set(holders.map(({ lotCode }) => lotCodeKey(lotCode)));
  for (const barrel of claimants.values()) {
    const key = lotCodeKey(barrel.lotCode);
    if (taken.has(key)) amended.push({ ...barrel, needsNewLabel: true });
    taken.add(key);
  }
  return amended;
};
