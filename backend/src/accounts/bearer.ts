import type { FastifyInstance } from 'fastify';
import { HttpError } from '../http/errors';
import type { Services } from '../http/routes';
import { findAccessToken } from './tokens';

const BEARER = /^Bearer (\S+)$/i;

/** Refuses every route that is not marked public unless the request has a live bearer token. */
export function requireBearerToken(app: FastifyInstance, { db }: Services): void {
  app.decorateRequest('accountId', '');
  app.decorateRequest('deviceId', '');
  app.addHook('onRequest', async (request, reply) => {
    const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
    const holder = token ? await findAccessToken(db, token) : undefined;
    if (holder) {
      request.accountId = holder.accountId;
      request.deviceId = holder.deviceId;
    } else if (!request.is404 && !request.routeOptions.config.public) {
      reply.header('www-authenticate', 'Bearer');
      throw new HttpError(401, 'Sign in to continue.');
    }
  });
}
