import type { Route } from '@/navigation/routes';

export const monitorRoutes: Route[] = [];
