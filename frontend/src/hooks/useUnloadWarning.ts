import { useCallback } from 'react';
import { useBeforeUnload } from 'react-router-dom';

/** Has the browser ask before the tab closes or reloads. */
export function useUnloadWarning(isAtRisk: boolean): void {
  useBeforeUnload(useCallback((event) => isAtRisk && event.preventDefault(), [isAtRisk]));
}
