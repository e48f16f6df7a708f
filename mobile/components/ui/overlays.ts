import type { Icon } from '@/constants/theme';
import { outcomeFeedback } from '@/services/haptics';
import type { ButtonLook } from './Button';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'error';
  /** Such as Undo. A toast with one stays longer. */
  action?: { label: string; onPress: () => void };
}

export interface Question<Answer> {
  title: string;
  message?: string;
  icon?: Icon;
  choices: readonly { label: string; value: Answer; look?: ButtonLook }[];
  /** Null shows no such button. */
  cancelLabel?: string | null;
}

export interface OpenQuestion extends Question<unknown> {
  answer: (value: unknown) => void;
}

interface Overlays {
  toast: ToastContent | null;
  question: OpenQuestion | null;
  /** The root and each open sheet. Only the last draws, since a phone shows nothing over a sheet that is not inside it. */
  hosts: readonly string[];
}

let overlays: Overlays = { toast: null, question: null, hosts: [] };
const listeners = new Set<() => void>();

export const currentOverlays = (): Overlays => overlays;

export function subscribeToOverlays(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function changeOverlays(change: Partial<Overlays>): void {
  overlays = { ...overlays, ...change };
  listeners.forEach((listener) => listener());
}

export function showToast(toast: ToastContent): void {
  outcomeFeedback(toast.tone ?? 'success');
  changeOverlays({ toast });
}

export const showError = (error: unknown): void =>
  showToast({ tone: 'error', message: error instanceof Error ? error.message : String(error) });

/** Resolves with the chosen value, or null if the dialog is dismissed. */
export function ask<Answer>(question: Question<Answer>): Promise<Answer | null> {
  overlays.question?.answer(null);
  return new Promise((resolve) => {
    const answer = (value: unknown): void => {
      changeOverlays({ question: null });
      resolve(value as Answer | null);
    };
    changeOverlays({ question: { ...question, answer } });
  });
}

export async function confirm({
  confirmLabel,
  danger,
  ...question
}: Omit<Question<true>, 'choices'> & { confirmLabel: string; danger?: boolean }): Promise<boolean> {
  return (
    (await ask({
      ...question,
      choices: [{ label: confirmLabel, value: true, look: danger ? 'danger' : 'primary' }],
    })) === true
  );
}
