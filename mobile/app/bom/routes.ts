import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Bom: { mapId: string };
    BomNumbers: undefined;
  }
}

export const bomRoutes: Route[] = [
  { name: 'Bom', path: 'maps/:mapId/materials', load: () => import('./BomScreen'), readOnly: 'too' },
  { name: 'BomNumbers', path: 'tubing-numbers', load: () => import('./BomNumbersScreen'), readOnly: 'too' },
];
