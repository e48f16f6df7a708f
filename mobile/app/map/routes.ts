import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    MapEditor: { mapId: string };
  }
}

export const mapRoutes: Route[] = [
  { name: 'MapEditor', path: 'maps/:mapId', load: () => import('./MapEditorScreen'), readOnly: 'too' },
];
