import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    ShareMap: { mapId: string };
    SharePreview: { previewId: string; notes?: 'yes' };
    ImportMap: undefined;
    /** `code` is a share ID, or the key of a map under "Shared with me". */
    SharedMap: { code: string };
  }
}

export const sharingRoutes: Route[] = [
  { name: 'ShareMap', path: 'maps/:mapId/share', load: () => import('./ShareMapScreen'), readOnly: 'too' },
  {
    name: 'SharePreview',
    path: 'preview/:previewId',
    load: () => import('./SharePreviewScreen'),
    readOnly: 'host',
  },
  { name: 'ImportMap', path: 'scan', load: () => import('./ImportMapScreen') },
  { name: 'SharedMap', path: 's/:code', load: () => import('./SharedMapScreen'), readOnly: 'host' },
];
