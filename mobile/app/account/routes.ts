import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Account: undefined;
  }
}

export const accountRoutes: Route[] = [
  { name: 'Account', path: 'account', load: () => import('./AccountScreen') },
];
