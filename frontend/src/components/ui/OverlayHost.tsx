import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { overlays, showToast } from './overlays';

const TOAST_MS = 5000;
/** An error must be read, and an Undo reached. */
const LONG_TOAST_MS = 12_000;

export function OverlayHost(): ReactElement {
  const { toast, question } = useSyncExternalStore(overlays.subscribe, overlays.getState);
  useEffect(() => {
    const timer = setTimeout(
      () => toast && showToast(null),
      toast?.action || toast?.tone === 'danger' ? LONG_TOAST_MS : TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <>
      {toast && (
        <div
          onClick={() => overlays.state.toast === toast && showToast(null)}
          className="fixed inset-x-4 top-3 z-50 mx-auto w-fit max-w-xl"
        >
          <Banner tone="success" {...toast} className="shadow-lg" />
        </div>
      )}
      {question && (
        <Dialog
          title={question.title}
          onClose={() => question.settle(null)}
          footer={
            <>
              <Button
                label={question.cancelLabel ?? 'Cancel'}
                look="outline"
                onClick={() => question.settle(null)}
              />
              {question.choices.map(({ value, ...choice }) => (
                <Button key={choice.label} {...choice} onClick={() => question.settle(value)} />
              ))}
            </>
          }
        >
          {question.message && <p className="text-muted">{question.message}</p>}
        </Dialog>
      )}
    </>
  );
}
