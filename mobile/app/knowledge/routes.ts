import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Knowledge: undefined;
    Article: { id: string };
  }
}

export const knowledgeRoutes: Route[] = [
  { name: 'Knowledge', path: 'knowledge', load: () => import('./KnowledgeScreen') },
  {
    name: 'Article',
    path: 'knowledge/:id',
    load: async () => ({ default: (await import('./KnowledgeScreen')).ArticleScreen }),
  },
];
