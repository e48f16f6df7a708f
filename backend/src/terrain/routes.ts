import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { fileRoutes } from './fileRoutes';
import { tileRoutes } from './tileRoutes';

export const terrainRoutes: Routes = async (app, services) => {
  await app.register(fileRoutes, services);
  await app.register(tileRoutes, {
    services,
    path: '/api/terrain',
    scopeOf({ accountId, headers }) {
      // Answered as a guest, a lapsed token would have its device forget the account's terrain.
      if (headers.authorization && !accountId) throw new HttpError(401, 'Sign in to continue.');
      return { accountId: accountId || null };
    },
  });
};
