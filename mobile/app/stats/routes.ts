import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Stats: undefined;
  }
}

export const statsRoutes: Route[] = [
  { name: 'Stats', path: 'stats', load: () => import('./StatsScreen'), readOnly: 'too' },
];
