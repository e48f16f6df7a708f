import type { Command } from 'commander';
import { readConfig } from '../config';
import type { Services } from '../http/routes';

/** Prints `result` as one JSON document under `--json`, and `text` otherwise. */
export function print(command: Command, result: unknown, text: string): void {
  console.log(command.optsWithGlobals().json ? JSON.stringify(result, null, 2) : text);
}

/** Opens the server's database. It is imported here so that commands without one start quickly. */
export async function openServices(): Promise<Services> {
  const { openDatabase } = await import('../db/open');
  const config = readConfig(process.env);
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
