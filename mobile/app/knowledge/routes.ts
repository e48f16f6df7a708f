import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Knowledge: undefined;
  }
}

export const knowledgeRoutes: Route[] = [
  { name: 'Knowledge', path: 'knowledge', load: () => import('./KnowledgeScreen') },
];
