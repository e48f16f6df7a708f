import { Observable } from '@sugarhouse/client/maps/observable';
import type { ButtonLook } from './Button';

export interface Toast {
  message: string;
  tone?: 'success' | 'danger';
  /** Such as Undo. */
  action?: { label: string; onClick: () => void };
}

export interface Question<Answer> {
  title: string;
  message?: string;
  choices: readonly { label: string; value: Answer; look?: ButtonLook }[];
  cancelLabel?: string;
}

/** What lies over the page. `OverlayHost` draws it. */
class Overlays extends Observable<{
  toast: Toast | null;
  question: (Question<unknown> & { settle: (answer: unknown) => void }) | null;
}> {
  showToast = (toast: Toast | null): void => this.set({ toast });

  /** Resolves with the chosen value, or null if the dialog is dismissed. */
  ask = <Answer>(question: Question<Answer>): Promise<Answer | null> =>
    new Promise((resolve) => {
      const settle = (answer: unknown): void => {
        this.set({ question: null });
        resolve(answer as Answer | null);
      };
      this.state.question?.settle(null);
      this.set({ question: { ...question, settle } });
    });
}

export const overlays = new Overlays({ toast: null, question: null });
export const { showToast, ask } = overlays;

export const showError = (error: unknown): void =>
  showToast({ tone: 'danger', message: (error as Error).message });

/** Says what was done, and offers to take it back. */
export const offerUndo = (message: string, undo: () => Promise<unknown>): void =>
  showToast({ message, action: { label: 'Undo', onClick: () => void undo().catch(showError) } });

export const confirm = ({
  confirmLabel: label,
  danger,
  ...question
}: Omit<Question<true>, 'choices'> & { confirmLabel: string; danger?: boolean }): Promise<boolean> =>
  ask({ ...question, choices: [{ label, value: true, look: danger ? 'danger' : 'primary' }] }).then(Boolean);
