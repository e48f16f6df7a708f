import type { Routes } from '../http/routes';

export const terrainRoutes: Routes = async () => {};
