import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Suppliers: { offeredRate?: string } | undefined;
  }
}

export const logRoutes: Route[] = [
  { name: 'Suppliers', path: 'suppliers', load: () => import('./SuppliersScreen'), readOnly: 'too' },
];
