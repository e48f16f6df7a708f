import { answerJobs } from '../workers';
import { drawTile } from './drawTile';

answerJobs(drawTile);
