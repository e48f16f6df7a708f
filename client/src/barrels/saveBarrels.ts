import { nextLotCode, withNewLotCode } from '@sugarhouse/core/log/barrels/lotCode';
import type { Barrel } from '@sugarhouse/core/records/barrel';
import type { Draft } from '@sugarhouse/core/records/record';
import { yearOfSeasonId } from '@sugarhouse/core/records/season';
import type { RecordStore } from '../store/recordStore';

const storedBarrel = (store: RecordStore, id: string): Barrel | undefined =>
  store.entry(id)?.record as Barrel | undefined;

/** The code that this device would give next in a season. */
export async function peekLotCode(
  store: RecordStore,
  seasonId: string,
  lotLetter: string | null,
): Promise<string> {
  if (lotLetter === null) throw new Error('This device issues no lot codes. Pack barrels in the phone app.');
  return nextLotCode(
    yearOfSeasonId(seasonId),
    await store.all('barrel', { includeDeleted: true }),
    lotLetter,
  );
}

/**
 * Saves a new barrel or an edit. The code is settled under the store's lock, so a second tab or a second tap
 * cannot take the same one, and an edit keeps whatever code the barrel has by then.
 */
export function saveBarrel(
  store: RecordStore,
  draft: Draft<Barrel>,
  lotLetter: string | null,
): Promise<void> {
  return store.save(async () => {
    const stored = storedBarrel(store, draft.id);
    if (!stored) return [{ ...draft, lotCode: await peekLotCode(store, draft.seasonId, lotLetter) }];
    const { lotCode, formerLotCode, needsNewLabel } = stored;
    return [{ ...draft, lotCode, formerLotCode, needsNewLabel }];
  });
}

/** Gives a new code to a barrel that the server found sharing one. Any other barrel keeps its own. */
export function reissueLotCode(store: RecordStore, id: string, lotLetter: string | null): Promise<void> {
  return store.save(async () => {
    const barrel = storedBarrel(store, id);
    if (!barrel?.needsNewLabel) return [];
    return [withNewLotCode(barrel, await peekLotCode(store, barrel.seasonId, lotLetter))];
  });
}
