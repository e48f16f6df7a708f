import type { Routes } from '../http/routes';
import { gatewayRoutes } from './gatewayRoutes';
import { ownerRoutes } from './ownerRoutes';
import { publishedRoutes } from './publishedRoutes';

export const monitoringRoutes: Routes = async (app, { db, config, now }) => {
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  for (const routes of [gatewayRoutes, ownerRoutes, publishedRoutes])
    await app.register(routes, { db, config, now });
};
