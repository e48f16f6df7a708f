import { X } from 'lucide-react';
import { useId, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { IconButton } from './Button';

export interface DialogProps {
  title: string;
  wide?: boolean;
  footer?: ReactNode;
  onClose: () => void;
  /** Called by Enter and by a button of type submit. */
  onSubmit?: () => void;
  children?: ReactNode;
}

/** The browser's own modal, which holds the focus and gives it back. Mount it to open it. */
export function Dialog({ title, wide, footer, onClose, onSubmit, children }: DialogProps): ReactElement {
  const id = useId();
  const ref = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = ref.current!;
    dialog.showModal();
    dialog.querySelector('input')?.select();
    dialog.querySelector<HTMLElement>('input, select')?.focus();
    return () => dialog.close();
  }, []);

  return (
    <dialog
      ref={ref}
      aria-labelledby={id}
      // Left to itself, a browser closes the dialog on a second Escape even when the first was refused.
      onKeyDown={(event) => {
        event.stopPropagation();
        if (event.key !== 'Escape') return;
        event.preventDefault();
        onClose();
      }}
      onCancel={(event) => {
        if (event.target !== event.currentTarget) return;
        event.preventDefault();
        onClose();
      }}
      className={`m-auto w-[calc(100%-2rem)] rounded-row bg-card text-left text-sm font-normal whitespace-normal text-ink shadow-2xl backdrop:bg-scrim ${wide ? 'max-w-3xl' : 'max-w-lg'}`}
    >
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          onSubmit?.();
        }}
        className="flex max-h-[calc(100dvh-3rem)] flex-col"
      >
        <div className="flex items-center justify-between gap-4 pt-4 pr-4 pl-6">
          <h2 id={id} className="min-w-0 text-lg font-bold wrap-anywhere">
            {title}
          </h2>
          <IconButton icon={X} label="Close" onClick={onClose} />
        </div>
        <div className="flex flex-col gap-4 overflow-y-auto px-6 pt-2 pb-6 *:flex-none">{children}</div>
        {footer && (
          <div className="flex flex-wrap justify-end gap-3 border-t border-border px-6 py-4">{footer}</div>
        )}
      </form>
    </dialog>
  );
}
