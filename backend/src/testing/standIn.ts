import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../app';
import type { Config } from '../config';
import { openDatabase } from '../db/open';
import type { Services } from '../http/routes';
import { openTestDatabase } from './testDatabase';

/** Set a field to make API calls misbehave, and clear it to recover. */
export interface Faults {
  delayMs?: number;
  /** Answers with this status, such as 503 or 401, without doing the work. */
  status?: number;
  /** Does the work, then drops the connection instead of answering. */
  loseReply?: boolean;
}

export interface StandIn extends Services {
  app: FastifyInstance;
  url: string;
  faults: Faults;
  close: () => Promise<void>;
}

export interface StandInOptions {
  now?: () => number;
  webDir?: string;
  config?: Partial<Config>;
  /** Serves this data, and leaves it in place, instead of a throwaway database. */
  data?: Pick<Config, 'dataDir' | 'databaseUrl'>;
}

/** The real server on a throwaway database and a loopback port, with a switch for faults. Tests only. */
export async function startStandIn({
  now = Date.now,
  webDir,
  config: settings,
  data,
}: StandInOptions = {}): Promise<StandIn> {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'sugarhouse-'));
  const config = { host: '127.0.0.1', port: 0, dataDir, ...data, ...settings };
  const { db, drop } = data ? { db: await openDatabase(config) } : await openTestDatabase();
  const services: Services = { db, now, config };
  const faults: Faults = {};
  const app = await buildApp({ ...services, webDir });

  app.addHook('onRequest', async (request, reply) => {
    if (!request.url.startsWith('/api/')) return;
    if (faults.delayMs) await sleep(faults.delayMs);
    if (faults.status) return reply.status(faults.status).send({ message: `Simulated ${faults.status}.` });
  });
  app.addHook('onSend', async (request) => {
    if (faults.loseReply && request.url.startsWith('/api/')) request.raw.socket.destroy();
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  async function close(): Promise<void> {
    await app.close();
    await (drop ? drop() : db.destroy());
    fs.rmSync(dataDir, { recursive: true, force: true });
  }
  return { ...services, app, url, faults, close };
}
