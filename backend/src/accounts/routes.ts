import formBody from '@fastify/formbody';
import type { Routes } from '../http/routes';
import { accountRoutes } from './accountRoutes';
import { authorizeRoutes } from './authorizeRoutes';
import { tokenRoutes } from './tokenRoutes';

const MAX_BODY_BYTES = 8192;

export const accountsRoutes: Routes = async (app, { db, config, now }) => {
  app.addHook('onRoute', (route) => {
    route.bodyLimit = MAX_BODY_BYTES;
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await app.register(formBody, { bodyLimit: MAX_BODY_BYTES });
  for (const routes of [authorizeRoutes, tokenRoutes, accountRoutes])
    await app.register(routes, { db, config, now });
};
