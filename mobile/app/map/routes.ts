import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    MapEditor: { mapId: string };
    MapPlace: { lat: string; lon: string; name?: string };
  }
}

export const mapRoutes: Route[] = [
  { name: 'MapEditor', path: 'maps/:mapId', load: () => import('./MapEditorScreen'), readOnly: 'too' },
  { name: 'MapPlace', path: 'place', load: () => import('./MapPlaceScreen') },
];
