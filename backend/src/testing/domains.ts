import { accountsTesting } from '../accounts/testing';
import { feedbackTesting } from '../feedback/testing';
import { importsTesting } from '../imports/testing';
import { knowledgeTesting } from '../knowledge/testing';
import { monitoringTesting } from '../monitoring/testing';
import { sharesTesting } from '../shares/testing';
import { statementsTesting } from '../statements/testing';
import { syncTesting } from '../sync/testing';
import { terrainTesting } from '../terrain/testing';
import type { DomainTesting } from './domainTesting';

/** In the order an account is filled: later domains use the records of earlier ones. */
export const DOMAIN_TESTING: DomainTesting[] = [
  accountsTesting,
  syncTesting,
  statementsTesting,
  sharesTesting,
  terrainTesting,
  monitoringTesting,
  importsTesting,
  knowledgeTesting,
  feedbackTesting,
];
