import { useSingleRun, type SingleRun } from '@sugarhouse/client/state/useSingleRun';
import { showError } from '@/components/ui/overlays';

/** Runs a save or a call once at a time, so that a double tap does it once, and shows its failure. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): SingleRun<Args> {
  return useSingleRun(action, showError);
}
