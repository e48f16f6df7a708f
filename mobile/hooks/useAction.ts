import { useRef, useState } from 'react';
import { showError } from '@/components/ui/overlays';

/** Runs a save or a call once at a time, so that a double tap does it once, and shows its failure. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): { run: (...args: Args) => void; isBusy: boolean } {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  function run(...args: Args): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    action(...args)
      .catch(showError)
      .finally(() => {
        isRunning.current = false;
        setBusy(false);
      });
  }
  return { run, isBusy };
}
