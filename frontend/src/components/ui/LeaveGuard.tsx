import { useEffect } from 'react';
import { useBlocker } from 'react-router-dom';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';
import { confirm } from './overlays';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });

/** While mounted, asks before the user leaves the page. The router allows one at a time. */
export function LeaveGuard(): null {
  const blocker = useBlocker(true);
  useUnloadWarning(true);
  useEffect(() => {
    if (blocker.state === 'blocked')
      void confirmDiscard().then((mayLeave) => (mayLeave ? blocker.proceed() : blocker.reset()));
  }, [blocker]);
  return null;
}
