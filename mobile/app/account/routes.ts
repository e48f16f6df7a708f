import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Account: undefined;
    Producer: undefined;
    Devices: undefined;
  }
}

export const accountRoutes: Route[] = [
  { name: 'Account', path: 'account', load: () => import('./AccountScreen') },
  { name: 'Producer', path: 'account/producer', load: () => import('./ProducerScreen') },
  { name: 'Devices', path: 'account/devices', load: () => import('./DevicesScreen') },
];
