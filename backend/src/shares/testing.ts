import { randomUUID } from 'node:crypto';
import { shareApiPath } from '@sugarhouse/core/sharing/protocol';
import { shareIdFrom } from '@sugarhouse/core/sharing/shareId';
import type { DomainTesting } from '../testing/domainTesting';

export const sharesTesting: DomainTesting = {
  publicRoutes: [
    'GET /api/shares/{shareId}',
    'GET /api/shares/{shareId}/terrain/coverage',
    'GET /api/shares/{shareId}/terrain/tiles/{layer}/{z}/{x}/{y}',
  ],
  async fill({ call }) {
    const shareId = shareIdFrom(randomUUID());
    await call('POST', '/api/maps/map/share', { shareId });
    return { links: [shareApiPath(shareId)] };
  },
};
