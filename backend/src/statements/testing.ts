import { aSupplier } from '@sugarhouse/core/log/fixtures/records';
import type { DomainTesting } from '../testing/domainTesting';

export const statementsTesting: DomainTesting = {
  publicRoutes: ['GET /statement/{token}'],
  async fill({ call }) {
    const { path } = await call<{ path: string }>('POST', `/api/suppliers/${aSupplier().id}/statement-link`);
    return { links: [path] };
  },
};
