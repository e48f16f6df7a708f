import { MIN_PASSWORD_LENGTH } from '@sugarhouse/core/accounts/credentials';
import { html, type Markup } from '../http/html';
import { SIGN_IN_STYLE } from './signInStyle';

export const MODES = ['sign-in', 'create'] as const;
type Mode = (typeof MODES)[number];

export interface FormProblems {
  email?: string;
  password?: string;
  repeated?: string;
  form?: string;
}

export interface SignInForm {
  mode: Mode;
  /** The app's authorization request, carried along by the form and by the link to the other mode. */
  query: Record<string, string>;
  email: string;
  problems: FormProblems;
}

const WORDING = {
  'sign-in': { action: 'Sign in', heading: 'Welcome back' },
  create: { action: 'Create account', heading: 'Start your log' },
};

const SUGARHOUSE_DRAWING = html`<svg viewBox="0 0 210 124" aria-hidden="true">
  <path d="M0 124C50 112 84 96 128 96s62 4 82 10v18z" fill="#0A3320" />
  <path d="M100 104V72l34-19 34 19v32zM125 59V44h18v15z" fill="#2C7350" />
  <g fill="none" stroke-linecap="round" stroke-linejoin="round" stroke-width="4">
    <path d="M94 75l40-23 40 23M120 45l14-8 14 8" stroke="#5FD08A" />
    <path d="M128 28c-6-7 6-10 1-18M141 28c-5-6 5-9 1-15" stroke="#B7D3C6" stroke-width="3" />
    <path d="M191 102V46m0 36l-11-13m11 1l11-13m-11 3l-7-9" stroke="#2C7350" stroke-width="3" />
  </g>
  <path d="M127 104V82h14v22z" fill="#F5B942" />
</svg>`;

const page = (title: string, content: Markup): string =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#0F4A2F" />
        <link rel="icon" href="data:," />
        <title>${title} · Sugarhouse</title>
        ${SIGN_IN_STYLE}
      </head>
      <body>
        <main>
          <header>
            ${SUGARHOUSE_DRAWING}
            <p class="brand">Sugarhouse</p>
            <p class="promise">Every load and barrel, with or without signal.</p>
          </header>
          <section>${content}</section>
        </main>
      </body>
    </html>`.text;

const fieldNote = (id: string, error: string | undefined, hint?: string): Markup =>
  error
    ? html`<p id="${id}" class="error" role="alert">${error}</p>`
    : html`<p id="${id}" class="hint">${hint}</p>`;

// No mail is sent to reset a password, so a slip of the thumb must be caught here.
const repeatField = (error: string | undefined): Markup =>
  html`<label for="repeated">Type it again</label>
    <input
      id="repeated"
      name="repeated"
      type="password"
      autocomplete="new-password"
      required
      aria-describedby="repeated-note"
      aria-invalid="${String(Boolean(error))}"
    />
    ${fieldNote('repeated-note', error)}`;

const FORGOTTEN_PASSWORD = html`<details>
  <summary>Forgot your password?</summary>
  Whoever runs this Sugarhouse server can give you a new one. Nothing saved on your device is lost meanwhile.
</details>`;

export function renderSignInPage({ mode, query, email, problems }: SignInForm): string {
  const addressOf = (target: Mode): string => `?${new URLSearchParams({ ...query, mode: target })}`;
  const isCreating = mode === 'create';
  const startsAtPassword = email !== '' && !problems.email;
  const tabs = MODES.map(
    (target) =>
      html`<a href="${addressOf(target)}" ${target === mode && html`aria-current="page"`}
        >${WORDING[target].action}</a
      >`,
  );
  return page(
    WORDING[mode].action,
    html`<nav aria-label="Account">${tabs}</nav>
      <h1>${WORDING[mode].heading}</h1>
      ${problems.form && html`<p class="notice" role="alert">${problems.form}</p>`}
      <form method="post" action="${addressOf(mode)}">
        <label for="email">Email</label>
        <input
          id="email"
          name="email"
          type="email"
          value="${email}"
          autocomplete="username"
          autocapitalize="none"
          required
          aria-describedby="email-note"
          aria-invalid="${String(Boolean(problems.email))}"
          ${!startsAtPassword && html`autofocus`}
        />
        ${fieldNote('email-note', problems.email)}
        <label for="password">Password</label>
        <input
          id="password"
          name="password"
          type="password"
          autocomplete="${isCreating ? 'new-password' : 'current-password'}"
          minlength="${isCreating ? MIN_PASSWORD_LENGTH : 1}"
          required
          aria-describedby="password-note"
          aria-invalid="${String(Boolean(problems.password))}"
          ${startsAtPassword && html`autofocus`}
        />
        ${fieldNote('password-note', problems.password, isCreating ? `At least ${MIN_PASSWORD_LENGTH} characters.` : '')}
        ${isCreating && repeatField(problems.repeated)}
        <button>${WORDING[mode].action}</button>
      </form>
      ${isCreating ? html`<p class="hint footnote">Free, with no ads.</p>` : FORGOTTEN_PASSWORD}`,
  );
}

export const renderRefusalPage = (message: string): string =>
  page(
    'Cannot sign in',
    html`<h1>Cannot sign in</h1>
      <p role="alert">${message}</p>`,
  );
