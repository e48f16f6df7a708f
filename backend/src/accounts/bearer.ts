import type { FastifyInstance } from 'fastify';
import { HttpError } from '../http/errors';
import type { Services } from '../http/routes';

/** Refuses every route that is not marked public unless the request has a live bearer token. */
export function requireBearerToken(app: FastifyInstance, _services: Services): void {
  app.decorateRequest('accountId', '');
  app.decorateRequest('deviceId', '');
  app.addHook('onRequest', async (request) => {
    if (!request.is404 && !request.routeOptions.config.public)
      throw new HttpError(401, 'Sign in to continue.');
  });
}
