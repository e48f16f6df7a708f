import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    ImportSeasons: undefined;
  }
}

export const importsRoutes: Route[] = [
  { name: 'ImportSeasons', path: 'import', load: () => import('./ImportSeasonsScreen') },
];
