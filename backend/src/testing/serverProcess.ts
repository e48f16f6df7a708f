import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { PACKAGE_ROOT } from '../paths';

export const BUILT_COMMAND = path.join(PACKAGE_ROOT, 'dist/server/main.js');

export interface ServerProcess {
  url: string;
  /** All that it has printed on standard error. */
  errors: () => string;
  kill: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Runs the built `sugarhouse serve` in a process of its own, on loopback. `wrapper` is a command to run it under. */
export async function startServerProcess(
  settings: Record<string, string>,
  wrapper: readonly string[] = [],
): Promise<ServerProcess> {
  const [command, ...args] = [...wrapper, process.execPath, BUILT_COMMAND, 'serve', '--json'];
  const child = spawn(command!, args, { env: { PATH: process.env.PATH, PORT: '0', ...settings } });
  const exited = once(child, 'close');
  let errors = '';
  child.stderr.on('data', (chunk) => (errors += chunk));
  const [announcement] = await Promise.race([
    once(child.stdout, 'data'),
    exited.then(() => Promise.reject(new Error(`The server stopped: ${errors}`))),
  ]);
  return {
    url: JSON.parse(announcement).url,
    errors: () => errors,
    async kill(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
