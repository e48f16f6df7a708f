import { randomUUID } from 'node:crypto';
import { PRIVATE_TEXT, type DomainTesting } from '../testing/domainTesting';

export const terrainTesting: DomainTesting = {
  publicRoutes: ['GET /api/terrain/coverage', 'GET /api/terrain/tiles/{layer}/{z}/{x}/{y}'],
  async fill({ server, accountId }) {
    const id = randomUUID();
    await server.db
      .insertInto('terrainFiles')
      .values({ id, accountId, name: PRIVATE_TEXT, status: 'failed', progress: 0, updatedAt: 1 })
      .execute();
    return { ids: [id] };
  },
};
