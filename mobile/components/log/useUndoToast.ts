import { useRecordStore } from '@sugarhouse/client/store/hooks';
import type { Draft } from '@sugarhouse/core/records/record';
import { showError, showToast } from '@/components/ui/overlays';

/** Says that a change was stored, with an Undo that saves `before` again. */
export function useUndoToast(): (message: string, before: readonly Draft[]) => void {
  const store = useRecordStore();
  return (message, before) => {
    const undo = (): void => void store.save(before).then(() => showToast({ message: 'Undone' }), showError);
    showToast({ message, action: { label: 'Undo', onPress: undo } });
  };
}
