import type { Route } from '@/navigation/routes';

type SiteAddress = { sourceId: string; siteId: string };

declare module '@/navigation/routes' {
  interface RouteParams {
    /** Opens on a sensor's chart, at a time in milliseconds, or with a guide, if given one. */
    Site: SiteAddress & { sensorId?: string; at?: string; guide?: 'leak' | 'moments' };
    AlertSettings: SiteAddress;
    SiteSetup: SiteAddress;
    PublishedWoods: undefined;
  }
}

export const monitorRoutes: Route[] = [
  { name: 'Site', path: 'monitor/:sourceId/:siteId', load: () => import('./SiteScreen') },
  {
    name: 'AlertSettings',
    path: 'monitor/:sourceId/:siteId/alerts',
    load: () => import('./AlertSettingsScreen'),
  },
  { name: 'SiteSetup', path: 'monitor/:sourceId/:siteId/setup', load: () => import('./SiteSetupScreen') },
  {
    name: 'PublishedWoods',
    path: 'real-sugarbush',
    load: () => import('./PublishedWoodsScreen'),
    readOnly: 'host',
  },
];
