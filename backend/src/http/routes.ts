import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Config } from '../config';
import type { Database } from '../db/tables';

/** All that a domain needs from outside. Processes keep no state of their own. */
export interface Services {
  db: Database;
  config: Config;
  now: () => number;
}

/** One domain's routes. Each needs a bearer token unless it sets `config: { public: true }`. */
export type Routes = FastifyPluginAsyncZod<Services>;

declare module 'fastify' {
  interface FastifyContextConfig {
    public?: boolean;
  }
  interface FastifyRequest {
    /** The bearer token's account. Empty on a public route called without one. */
    accountId: string;
    deviceId: string;
  }
}
