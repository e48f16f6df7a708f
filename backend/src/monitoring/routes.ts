import type { Routes } from '../http/routes';

export const monitoringRoutes: Routes = async () => {};
