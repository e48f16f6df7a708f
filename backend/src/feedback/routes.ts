import type { Routes } from '../http/routes';

export const feedbackRoutes: Routes = async () => {};
