import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    ShareMap: { mapId: string };
    ImportMap: undefined;
  }
}

export const sharingRoutes: Route[] = [
  { name: 'ShareMap', path: 'maps/:mapId/share', load: () => import('./ShareMapScreen'), readOnly: 'too' },
  { name: 'ImportMap', path: 'scan', load: () => import('./ImportMapScreen') },
];
