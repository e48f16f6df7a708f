import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Sync: undefined;
  }
}

export const moreRoutes: Route[] = [{ name: 'Sync', path: 'sync', load: () => import('./SyncScreen') }];
