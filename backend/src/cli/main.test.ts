import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { PACKAGE_ROOT } from '../paths';
import { errorLine } from './errorLine';

test.each([
  [['bakup'], {}, "error: unknown command 'bakup' (Did you mean backup?)"],
  [['serve', '--jsno'], {}, "error: unknown option '--jsno' (Did you mean --json?)"],
  [['serve'], { PORT: 'eighty' }, expect.stringMatching(/^error: PORT: /)],
])('`sugarhouse %j` with %j fails with one line', (words, settings, line) => {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'backend/src/cli/main.ts', ...words],
    {
      cwd: PACKAGE_ROOT,
      env: { ...process.env, ...settings },
      encoding: 'utf8',
    },
  );
  expect({ status, stdout, lines: stderr.split('\n') }).toEqual({ status: 1, stdout: '', lines: [line, ''] });
});

test('errors that libraries spread over lines, or leave blank, make one line', () => {
  const { error } = z.object({ taps: z.int('Enter a whole number.') }).safeParse({ taps: 1.5 });
  expect(errorLine(error)).toBe('error: taps: Enter a whole number.');
  expect(errorLine(new Error('Cannot read\r\n  line 3\n'))).toBe('error: Cannot read line 3');
  expect(errorLine(new AggregateError([new Error('connect ECONNREFUSED')]))).toBe(
    'error: connect ECONNREFUSED',
  );
});
