import type { Command } from 'commander';
import type { Config } from '../config';
import type { Services } from '../http/routes';

/** Prints `result` as one JSON document under `--json`, and `text` otherwise. */
export function print(command: Command, result: unknown, text: string): void {
  console.log(command.optsWithGlobals().json ? JSON.stringify(result, null, 2) : text);
}

/** This and the database are imported on demand, so that commands without them start quickly. */
export const loadConfig = async (): Promise<Config> => (await import('../config')).readConfig(process.env);

export async function openServices(): Promise<Services> {
  const { openDatabase } = await import('../db/open');
  const config = await loadConfig();
  return { db: await openDatabase(config), config, now: Date.now };
}

export async function withServices<Result>(job: (services: Services) => Promise<Result>): Promise<Result> {
  const services = await openServices();
  try {
    return await job(services);
  } finally {
    await services.db.destroy();
  }
}
