import OAuth2Server from '@node-oauth/oauth2-server';
import { emailSchema, newPasswordSchema, typedPasswordSchema } from '@sugarhouse/core/accounts/credentials';
import {
  APP_CLIENT_ID,
  CLIENT_IDS,
  NATIVE_REDIRECT_URI,
  OAUTH_PATHS,
  WEB_REDIRECT_PATHS,
} from '@sugarhouse/core/accounts/oauth';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { isFromThisMachine } from '../http/addresses';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { oauthServerFor } from './oauthServer';
import { checkPassword, createAccount, describeAttemptsLeft, describeLock } from './passwords';
import { MODES, renderRefusalPage, renderSignInPage, type FormProblems } from './signInPage';

const SIGN_UPS_PER_HOUR = 20;
const HTML = 'text/html; charset=utf-8';
const FOREIGN_LINK = 'This link did not come from Sugarhouse. Close this page and sign in from the app.';

const authorizationSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.enum(CLIENT_IDS),
  redirect_uri: z.string().max(500),
  state: z.string().regex(/^[ -~]{1,500}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  login_hint: z.string().max(254).default(''),
  mode: z.enum(MODES).default('sign-in'),
});
type Authorization = z.infer<typeof authorizationSchema>;

const formSchema = z.object({ email: z.string(), password: z.string(), repeated: z.string().optional() });
type Form = z.infer<typeof formSchema>;

type Outcome = { accountId: string } | { status: number; problems: FormProblems };

/** The sign-in page, and its form, which answers with a code for the app. */
export const authorizeRoutes: Routes = async (app, services) => {
  const { publicUrl } = services.config;
  const countSignUp = app.createRateLimit({ max: SIGN_UPS_PER_HOUR, timeWindow: '1 hour' });

  function requireOwnRedirect(request: FastifyRequest, { client_id, redirect_uri }: Authorization): void {
    const origins = [`${request.protocol}://${request.host}`, ...(publicUrl ? [publicUrl] : [])];
    const allowed = origins.map((origin) => origin + WEB_REDIRECT_PATHS[client_id]);
    if (client_id === APP_CLIENT_ID) allowed.push(NATIVE_REDIRECT_URI);
    if (!allowed.includes(redirect_uri)) throw new HttpError(400, FOREIGN_LINK);
  }

  async function signUp(request: FastifyRequest, { email, password }: Form): Promise<Outcome> {
    if (!isFromThisMachine(request)) {
      const limit = await countSignUp(request);
      if (!limit.isAllowed && limit.isExceeded)
        return { status: 429, problems: { form: 'Too many new accounts from here. Try again in an hour.' } };
    }
    const accountId = await createAccount(services, email, password);
    if (accountId) return { accountId };
    return { status: 409, problems: { email: 'This address has an account already. Sign in instead.' } };
  }

  async function signIn(request: FastifyRequest, form: Form): Promise<Outcome> {
    const check = await checkPassword(services, { ...form, address: request.ip });
    if (check.outcome === 'right') return check;
    if (check.outcome === 'locked') return { status: 429, problems: { form: describeLock(check.waitMs) } };
    const password = `That email and password do not match. ${describeAttemptsLeft(check.attemptsLeft)}`;
    return { status: 403, problems: { password } };
  }

  async function submit(request: FastifyRequest, isCreating: boolean, form: Form): Promise<Outcome> {
    const email = emailSchema.safeParse(form.email);
    const password = (isCreating ? newPasswordSchema : typedPasswordSchema).safeParse(form.password);
    const repeated =
      (form.repeated ?? form.password) === form.password
        ? undefined
        : 'The two passwords differ. Type both again.';
    if (email.success && password.success && !repeated)
      return (isCreating ? signUp : signIn)(request, { email: email.data, password: password.data });
    const problems = { email: email.error?.issues[0]?.message, password: password.error?.issues[0]?.message };
    return { status: 400, problems: { ...problems, repeated } };
  }

  // Browsers apply form-action to the redirect that follows the form too.
  const formTargets = ["'self'", new URL(NATIVE_REDIRECT_URI).protocol, publicUrl ?? ''].join(' ');
  app.addHook('onRequest', async (_request, reply) => {
    reply.header(
      'content-security-policy',
      `default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'; form-action ${formTargets}`,
    );
  });
  app.setErrorHandler((error: FastifyError, _request, reply) => {
    if (!error.statusCode || error.statusCode >= 500) throw error;
    const message = error.validation ? FOREIGN_LINK : error.message;
    return reply.status(error.statusCode).type(HTML).send(renderRefusalPage(message));
  });

  app.get(
    OAUTH_PATHS.authorize,
    { config: { public: true }, schema: { summary: 'The sign-in page', querystring: authorizationSchema } },
    async (request, reply) => {
      const { query } = request;
      requireOwnRedirect(request, query);
      return reply
        .type(HTML)
        .send(renderSignInPage({ mode: query.mode, query, email: query.login_hint, problems: {} }));
    },
  );

  app.post(
    OAUTH_PATHS.authorize,
    {
      config: { public: true },
      schema: {
        summary: 'Sign in or create an account, then return to the app with a code',
        consumes: ['application/x-www-form-urlencoded'],
        querystring: authorizationSchema,
        body: formSchema,
      },
    },
    async (request, reply) => {
      const { query, body } = request;
      requireOwnRedirect(request, query);
      const outcome = await submit(request, query.mode === 'create', body);
      if ('problems' in outcome) {
        const { email } = body;
        const carried = { ...query, login_hint: emailSchema.safeParse(email).data ?? '' };
        return reply
          .status(outcome.status)
          .type(HTML)
          .send(renderSignInPage({ mode: query.mode, query: carried, email, problems: outcome.problems }));
      }
      const response = new OAuth2Server.Response();
      await oauthServerFor(services).authorize(
        new OAuth2Server.Request({ method: 'POST', headers: {}, query }),
        response,
        { authenticateHandler: { handle: () => outcome } },
      );
      return reply.redirect(response.get('location'), 303);
    },
  );
};
