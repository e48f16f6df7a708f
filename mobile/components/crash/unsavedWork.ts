import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';

export interface TypedText {
  label: string;
  text: string;
}

/** What a screen's forms hold, kept outside them because a crash takes their state. Only drawn values get here. */
export class UnsavedWork {
  readonly texts = new Map<string, TypedText>();
  readonly forms = new Map<string, unknown>();
  /** What was open at a crash, until it opens again. */
  rescuedTexts: TypedText[] = [];
  readonly rescuedForms = new Map<string, unknown>();

  /** Call it before the crashed forms' effects are cleaned up. */
  rescue(): TypedText[] {
    this.forms.forEach((state, name) => this.rescuedForms.set(name, state));
    if (this.texts.size > 0) this.rescuedTexts = [...this.texts.values()];
    return this.rescuedTexts;
  }
}

export const UnsavedWorkContext = createContext<UnsavedWork | null>(null);

/** Has the crash screen show this text, should the screen crash. */
export function useRescuedText(label: string, text: string | undefined): void {
  const work = useContext(UnsavedWorkContext);
  const id = useId();
  useEffect(() => {
    if (!work || !text) return;
    work.rescuedTexts = [];
    work.texts.set(id, { label, text });
    return () => void work.texts.delete(id);
  }, [work, id, label, text]);
}

/** `useState` for a form's fields, which Try again brings back after a crash. A form is known by its fields' names. */
export function useRescuedEntry<Entry extends object>(
  opened: Entry,
): [Entry, Dispatch<SetStateAction<Entry>>] {
  const work = useContext(UnsavedWorkContext);
  const name = Object.keys(opened).join();
  const [entry, setEntry] = useState((work?.rescuedForms.get(name) as Entry | undefined) ?? opened);
  useEffect(() => {
    if (entry === opened) return;
    work?.rescuedForms.delete(name);
    work?.forms.set(name, entry);
    return () => void work?.forms.delete(name);
  }, [work, name, entry, opened]);
  return [entry, setEntry];
}
