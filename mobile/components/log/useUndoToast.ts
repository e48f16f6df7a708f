import { useRecordStore } from '@sugarhouse/client/store/hooks';
import type { Draft } from '@sugarhouse/core/records/record';
import { showError, showToast } from '@/components/ui/overlays';

/** Says that a change was stored, with an Undo that saves `before` again. A glove can hit Undo by mistake, so Redo follows it. */
export function useUndoToast(): (message: string, before: readonly Draft[]) => void {
  const store = useRecordStore();

  function offer(label: 'Undo' | 'Redo', message: string, versions: readonly Draft[]): void {
    async function swap(): Promise<void> {
      const replaced = versions.flatMap(({ id }) => store.entry(id)?.record ?? []);
      await store.save(versions);
      offer(label === 'Undo' ? 'Redo' : 'Undo', message, replaced);
    }
    showToast({
      message: label === 'Undo' ? message : 'Undone',
      action: { label, onPress: () => void swap().catch(showError) },
    });
  }
  return (message, before) => offer('Undo', message, before);
}
