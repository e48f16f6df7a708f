import { useRef, useState } from 'react';

export interface SingleRun<Args extends unknown[]> {
  run: (...args: Args) => void;
  isBusy: boolean;
}

/** Ignores a call while the last one runs. Each app wraps it as `useAction`, with its own way to show a failure. */
export function useSingleRun<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void,
): SingleRun<Args> {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  function run(...args: Args): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    action(...args)
      .catch(onError)
      .finally(() => {
        isRunning.current = false;
        setBusy(false);
      });
  }
  return { run, isBusy };
}
