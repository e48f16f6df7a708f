import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

const FILE = path.join(import.meta.dirname, '../imports/fixtures/ambiguous-dates.csv');
const COMMAND = ['--import', 'tsx', path.join(import.meta.dirname, 'main.ts'), 'import', FILE, '--dry-run'];
const dryRun = (...args: string[]) => promisify(execFile)(process.execPath, [...COMMAND, ...args]);

test(
  'prints the preview with its questions, takes answers, and refuses a wrong one in one line',
  { timeout: 120_000 },
  async () => {
    expect((await dryRun()).stdout).toContain('--answer dateOrder.1=dmy  Day first: April 3, 2025');
    const { stdout } = await dryRun('--json', '--answer', 'dateOrder=dmy');
    expect(JSON.parse(stdout)).toMatchObject({ loads: 3, gallons: 750, barrels: 0, problems: [] });
    await expect(dryRun('--json', '--answer', 'dateOrder=first')).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(/^error: dateOrder=first answers nothing in ambiguous-dates.csv\..*\n$/),
    });
  },
);
