import type { Routes } from '../http/routes';

export const knowledgeRoutes: Routes = async () => {};
