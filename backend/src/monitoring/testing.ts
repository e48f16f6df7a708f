import type { DomainTesting } from '../testing/domainTesting';

export const monitoringTesting: DomainTesting = {};
