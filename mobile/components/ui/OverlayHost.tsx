import { useEffect, useId, useSyncExternalStore, type ReactElement } from 'react';
import { Dialog } from './Dialog';
import { changeOverlays, currentOverlays, subscribeToOverlays } from './overlays';
import { Toast } from './Toast';

/** Draws the toast and the dialog, while it is the topmost host. */
export function OverlayHost(): ReactElement | null {
  const id = useId();
  const { toast, question, hosts } = useSyncExternalStore(subscribeToOverlays, currentOverlays);

  useEffect(() => {
    changeOverlays({ hosts: [...currentOverlays().hosts, id] });
    return () => changeOverlays({ hosts: currentOverlays().hosts.filter((host) => host !== id) });
  }, [id]);

  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {toast && <Toast toast={toast} />}
      {question && <Dialog question={question} />}
    </>
  );
}
