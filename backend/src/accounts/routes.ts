import type { Routes } from '../http/routes';

export const accountsRoutes: Routes = async () => {};
