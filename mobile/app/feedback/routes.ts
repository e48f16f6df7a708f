import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Feedback: undefined;
  }
}

export const feedbackRoutes: Route[] = [
  { name: 'Feedback', path: 'feedback', load: () => import('./FeedbackScreen') },
];
