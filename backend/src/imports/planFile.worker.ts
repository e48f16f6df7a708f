import { answerJobs } from '../workers';
import { planFile } from './planFile';

answerJobs(planFile);
