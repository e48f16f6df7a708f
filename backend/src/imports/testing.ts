import type { DomainTesting } from '../testing/domainTesting';

export const importsTesting: DomainTesting = {};
