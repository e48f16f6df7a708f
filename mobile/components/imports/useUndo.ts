import { useUndoImport } from '@sugarhouse/client/imports/usePastImports';
import { undoQuestion } from '@sugarhouse/client/imports/wording';
import type { SingleRun } from '@sugarhouse/client/state/useSingleRun';
import type { PastImport } from '@sugarhouse/core/imports/protocol';
import { confirm, showToast } from '@/components/ui/overlays';
import { useAction } from '@/hooks/useAction';

export function useUndo(past: PastImport, onUndone?: () => void): SingleRun<[]> {
  const undoImport = useUndoImport();
  return useAction(async () => {
    if (!(await confirm(undoQuestion(past)))) return;
    await undoImport(past.id);
    showToast({ message: 'Import undone' });
    onUndone?.();
  });
}
