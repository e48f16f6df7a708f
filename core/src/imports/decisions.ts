import type { Answers, Decision, Option } from './protocol';
import { refuseOver } from './sheet';

export interface Choice extends Pick<Decision, 'label' | 'detail'> {
  /** Absent where the answer is typed. */
  options?: Option[];
  /** What is wrong with a typed answer. */
  check?: (typed: string) => string | undefined;
  /** Without one, nothing is imported until the user has answered. */
  guess?: string | null;
}

export const optionsOf = (labels: Record<string, string>): Option[] =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

/** Every guess and question goes through here, so that none is made without the preview showing it. */
export class Decisions {
  readonly questions: Decision[] = [];
  private readonly made = new Map<string, string | null>();
  private readonly answers: Map<string, string>;
  private readonly openFamilies = new Set<string>();
  private readonly usedAnswers = new Set<string>();

  constructor(answers: Answers) {
    this.answers = new Map(Object.entries(answers));
  }

  /**
   * The user's answer, else the guess, else null. A guess is listed in `guesses`, if given, and all else among the
   * questions. An answer to `year` stands for `year.1`, `year.2` and so on.
   */
  decide(id: string, describe: () => Choice, guesses?: Decision[]): string | null {
    const known = this.made.get(id);
    if (known !== undefined) return known;

    const { options = [], check, guess = null, ...wording } = describe();
    const family = id.split('.')[0]!;
    const key = this.answers.has(id) ? id : family;
    const given = this.answers.get(key) || undefined;
    const error = given === undefined ? undefined : check?.(given);
    const isValid = given !== undefined && (check ? !error : options.some(({ value }) => value === given));
    if (isValid) this.usedAnswers.add(key);

    const answer = isValid ? given : error ? null : guess;
    const list = guess !== null && guesses ? guesses : this.questions;
    list.push({ id, ...wording, options, answer, ...(error && { error }) });
    refuseOver('questions', this.questions.length);
    this.made.set(id, answer);
    if (answer === null) this.openFamilies.add(family);
    return answer;
  }

  /** Whether a question such as `year.1` is unanswered, given `year`. */
  isOpen(family: string): boolean {
    return this.openFamilies.has(family);
  }

  given(id: string): string | undefined {
    return this.answers.get(id);
  }

  get unusedAnswers(): string[] {
    return [...this.answers.keys()].filter((id) => !this.usedAnswers.has(id));
  }
}
