import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Barrels: undefined;
    /** `batchOf` names a barrel just packed, whose grade, Brix and date the new one shares. */
    PackBarrel: { batchOf?: string } | undefined;
    ScanLabel: undefined;
    Barrel: { id: string };
    EditBarrel: { id: string };
    BarrelLabel: { id: string; after?: 'packing' };
  }
}

export const barrelsRoutes: Route[] = [
  { name: 'Barrels', path: 'barrels', load: () => import('./BarrelsScreen'), readOnly: 'too' },
  { name: 'PackBarrel', path: 'barrels/new', load: () => import('./PackBarrelScreen') },
  { name: 'ScanLabel', path: 'barrels/scan', load: () => import('./ScanLabelScreen') },
  // Printed labels link to this path, so it must never change.
  { name: 'Barrel', path: 'barrels/:id', load: () => import('./BarrelScreen'), readOnly: 'too' },
  { name: 'EditBarrel', path: 'barrels/:id/edit', load: () => import('./EditBarrelScreen') },
  {
    name: 'BarrelLabel',
    path: 'barrels/:id/label',
    load: () => import('./BarrelLabelScreen'),
    readOnly: 'too',
  },
];
