import { answerJobs } from '../workers';
import { convert } from './convert';

answerJobs(convert);
