import { randomUUID } from 'node:crypto';
import OAuth2Server from '@node-oauth/oauth2-server';
import { APP_CLIENT_ID, CLIENT_IDS, OAUTH_PATHS } from '@sugarhouse/core/accounts/oauth';
import { recordId, text } from '@sugarhouse/core/records/fields';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import { isFromThisMachine } from '../http/addresses';
import type { Routes } from '../http/routes';
import { removeDevice, signOutDevice } from './devices';
import { oauthServerFor } from './oauthServer';
import { findHolder } from './tokens';

const FORM = ['application/x-www-form-urlencoded'];

const tokenRequestSchema = z.object({
  grant_type: z.enum(['authorization_code', 'refresh_token']),
  client_id: z.enum(CLIENT_IDS),
  code: z.string().optional(),
  code_verifier: z.string().optional(),
  redirect_uri: z.string().optional(),
  refresh_token: z.string().optional(),
  install_id: recordId.optional().describe('Lasts across sign-outs, so a device gets its own place back.'),
  device_name: text(80).optional(),
});

const revocationSchema = z.object({
  token: z.string().min(1),
  free_place: z
    .enum(['true', 'false'])
    .optional()
    .describe('True when the device has nothing left to upload.'),
});

const refusal = (error: string, message: string): object => ({ error, error_description: message, message });

export const tokenRoutes: Routes = async (app, services) => {
  app.setErrorHandler((thrown: FastifyError | OAuth2Server.OAuthError, _request, reply) => {
    if (thrown instanceof OAuth2Server.OAuthError && !thrown.inner)
      return reply.status(thrown.code).send(refusal(thrown.name, thrown.message));
    // The library wraps whatever our storage throws.
    const error = ('inner' in thrown ? thrown.inner : thrown) as FastifyError;
    if (!error.statusCode || error.statusCode >= 500) throw error;
    return reply.status(error.statusCode).send(refusal('invalid_request', error.message));
  });

  app.post(
    OAUTH_PATHS.token,
    {
      config: { public: true, rateLimit: { max: 120, timeWindow: '1 minute', allowList: isFromThisMachine } },
      schema: {
        summary: 'Trade a code or a refresh token for tokens',
        consumes: FORM,
        body: tokenRequestSchema,
      },
    },
    async ({ headers, body }) => {
      const install = {
        clientId: body.client_id,
        installId: body.install_id ?? randomUUID(),
        name: body.device_name || (body.client_id === APP_CLIENT_ID ? 'Phone' : 'Desktop planner'),
      };
      const response = new OAuth2Server.Response();
      // Neither app has a client secret, so no Authorization header may stand in for the checked client id.
      const request = { method: 'POST', query: {}, body, headers: { ...headers, authorization: undefined } };
      await oauthServerFor(services, install).token(new OAuth2Server.Request(request), response);
      return response.body;
    },
  );

  app.post(
    OAUTH_PATHS.revoke,
    {
      config: { public: true },
      schema: { summary: 'Sign a device out', consumes: FORM, body: revocationSchema },
    },
    async ({ body }) => {
      const holder = await findHolder(services.db, body.token);
      if (holder && body.free_place === 'true')
        await removeDevice(services.db, holder.accountId, holder.deviceId);
      else if (holder) await signOutDevice(services.db, holder.deviceId);
      return {};
    },
  );
};
