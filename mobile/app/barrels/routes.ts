import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Barrels: undefined;
  }
}

export const barrelsRoutes: Route[] = [
  { name: 'Barrels', path: 'barrels', load: () => import('./BarrelsScreen'), readOnly: 'too' },
];
