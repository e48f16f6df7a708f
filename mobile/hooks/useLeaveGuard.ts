import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '@/components/ui/overlays';
import { useNav } from '@/navigation/hooks';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: 'Discard what you typed?',
    message: 'It has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });

/** Asks before leaving a form with unsaved changes. Call the returned function after a save, before navigating away. */
export function useLeaveGuard(isDirty: boolean): () => void {
  const navigation = useNav();
  const mayLeave = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (mayLeave.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => void (mayLeave.current = true);
}
