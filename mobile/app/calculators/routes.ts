import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    Calculator: { id: string };
  }
}

export const calculatorsRoutes: Route[] = [
  {
    name: 'Calculator',
    path: 'calculators/:id',
    load: async () => ({ default: (await import('./CalculatorsScreen')).CalculatorScreen }),
  },
];
