import type { Routes } from '../http/routes';

export const importsRoutes: Routes = async () => {};
