import type { DomainTesting } from '../testing/domainTesting';

export const sharesTesting: DomainTesting = {};
