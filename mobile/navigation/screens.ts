import { mapRoutes } from '@/app/map/routes';
import { logRoutes } from '@/app/log/routes';
import { barrelsRoutes } from '@/app/barrels/routes';
import { statsRoutes } from '@/app/stats/routes';
import { calculatorsRoutes } from '@/app/calculators/routes';
import { bomRoutes } from '@/app/bom/routes';
import { sharingRoutes } from '@/app/sharing/routes';
import { sampleRoutes } from '@/app/sample/routes';
import { monitorRoutes } from '@/app/monitor/routes';
import { accountRoutes } from '@/app/account/routes';
import { importsRoutes } from '@/app/imports/routes';
import { knowledgeRoutes } from '@/app/knowledge/routes';
import { feedbackRoutes } from '@/app/feedback/routes';
import { moreRoutes } from '@/app/more/routes';
import { lazyScreen } from './lazyScreen';
import type { Route } from './routes';

const ROUTES: readonly Route[] = [
  ...mapRoutes,
  ...logRoutes,
  ...barrelsRoutes,
  ...statsRoutes,
  ...calculatorsRoutes,
  ...bomRoutes,
  ...sharingRoutes,
  ...sampleRoutes,
  ...monitorRoutes,
  ...accountRoutes,
  ...importsRoutes,
  ...knowledgeRoutes,
  ...feedbackRoutes,
  ...moreRoutes,
];

export const SCREENS = ROUTES.map((route) => ({ ...route, component: lazyScreen(route.load) }));

export const LogHome = lazyScreen(() => import('@/app/log/LogHomeScreen'));

export const READ_ONLY_SCREENS = [
  ...SCREENS.filter(({ readOnly }) => readOnly === 'too'),
  { name: 'ViewedLog', path: 'log', component: LogHome } as const,
];
