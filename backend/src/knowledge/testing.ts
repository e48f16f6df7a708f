import type { DomainTesting } from '../testing/domainTesting';

export const knowledgeTesting: DomainTesting = { publicRoutes: ['GET /api/articles'] };
