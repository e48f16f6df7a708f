import type { Routes } from '../http/routes';

export const statementsRoutes: Routes = async () => {};
