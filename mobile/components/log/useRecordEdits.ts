import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useRecordStore } from '@sugarhouse/client/store/hooks';
import type { Load } from '@sugarhouse/core/records/load';
import type { Payment } from '@sugarhouse/core/records/payment';
import type { Draft } from '@sugarhouse/core/records/record';
import { yearOfSeasonId } from '@sugarhouse/core/records/season';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNav } from '@/navigation/hooks';
import { useUndoToast } from './useUndoToast';

interface RecordEdits {
  /** Stores the record, closes the form and offers Undo. If storing fails, the form stays as it is. */
  saveAndLeave: (draft: Draft<Load | Payment>, message: string) => Promise<void>;
  leave: () => void;
}

/** What the load and payment forms do alike. */
export function useRecordEdits(isDirty: boolean): RecordEdits {
  const navigation = useNav();
  const store = useRecordStore();
  const { seasonId } = useSeason();
  const allowLeaving = useLeaveGuard(isDirty);
  const offerUndo = useUndoToast();

  function leave(): void {
    allowLeaving();
    // The user may have gone back while a slow save was running.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveAndLeave(draft: Draft<Load | Payment>, message: string): Promise<void> {
    const before = store.entry(draft.id)?.record ?? { ...draft, deleted: true };
    await store.save([draft]);
    leave();
    const isOutOfView = !draft.deleted && draft.seasonId !== seasonId;
    offerUndo(isOutOfView ? `${message}, in the ${yearOfSeasonId(draft.seasonId)} season` : message, [
      before,
    ]);
  }
  return { saveAndLeave, leave };
}
