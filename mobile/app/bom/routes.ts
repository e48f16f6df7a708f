import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Bom: { mapId: string };
  }
}

export const bomRoutes: Route[] = [
  { name: 'Bom', path: 'maps/:mapId/materials', load: () => import('./BomScreen'), readOnly: 'too' },
];
