import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');

/** Runs a fixed command line with the project's tools on the path, and exits if it fails. Its output goes to standard error. */
export function run(command, { cwd = '.', env = {} } = {}) {
  const PATH = [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(path.delimiter);
  const { status } = spawnSync(command, {
    shell: true,
    cwd: path.resolve(ROOT, cwd),
    stdio: ['ignore', 2, 2],
    env: { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
