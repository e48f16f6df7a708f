import { AccessibilityInfo } from 'react-native';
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
  /** The scrolling screen in view, if any. It draws the toast above its footer unless a sheet is open. */
  screens: readonly string[];
}

let overlays: Overlays = { toast: null, question: null, hosts: [], screens: [] };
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

const BRIEF_MS = 3000;
const LONG_MS = 8000;
let toastTimer: ReturnType<typeof setTimeout> | undefined;

export const dismissToast = (): void => changeOverlays({ toast: null });

/** News of what is done must not lie over the field that is typed in next. An error stays. */
export function makeWayForTyping(): void {
  if (overlays.toast && overlays.toast.tone !== 'error') dismissToast();
}

export function showToast(toast: ToastContent): void {
  clearTimeout(toastTimer);
  toastTimer = setTimeout(dismissToast, toast.action || toast.tone === 'error' ? LONG_MS : BRIEF_MS);
  AccessibilityInfo.announceForAccessibility(toast.message);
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
