import { setImmediate as nextTurn } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

/**
 * Starts one request for each turn of the event loop, oldest first. Node accepts one connection a turn, so long turns
 * spent on devices that are connected already would keep the others waiting until they gave up.
 */
export function takeTurns(app: FastifyInstance): void {
  let queue = Promise.resolve();
  app.addHook('onRequest', () => (queue = queue.then(() => nextTurn())));
}
