import type { Routes } from '../http/routes';

export const sharesRoutes: Routes = async () => {};
