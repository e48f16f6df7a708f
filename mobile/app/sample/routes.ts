import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Sample: undefined;
  }
}

export const sampleRoutes: Route[] = [
  { name: 'Sample', path: 'sample', load: () => import('./SampleScreen'), readOnly: 'host' },
];
