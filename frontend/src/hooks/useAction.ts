import { useSingleRun, type SingleRun } from '@sugarhouse/client/state/useSingleRun';
import { showError } from '@/components/ui/overlays';

/** Makes a double click one save, and shows its failure in a toast. */
export const useAction = <Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): SingleRun<Args> => useSingleRun(action, showError);
