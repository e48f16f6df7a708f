import type { DomainTesting } from '../testing/domainTesting';

export const feedbackTesting: DomainTesting = {};
