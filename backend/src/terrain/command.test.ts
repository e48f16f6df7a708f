import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { PACKAGE_ROOT } from '../paths';
import { testRaster } from './testRaster';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'sugarhouse-terrain-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

const run = (...words) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'backend/src/cli/main.ts', 'terrain', ...words, '--json'], {
    cwd: PACKAGE_ROOT,
    env: { ...process.env, DATA_DIR: folder, DATABASE_URL: '' },
    encoding: 'utf8',
  });
const json = (...words) => JSON.parse(run(...words).stdout);

test('sugarhouse terrain adds, reads, lists and removes a file, and refuses one by name', () => {
  fs.writeFileSync(`${folder}/hill.tif`, testRaster({ center: [44.5, -72.8], valueAt: () => 1000 }));
  fs.writeFileSync(`${folder}/notes.tif`, 'notes');
  const { id, ...added } = json('add', `${folder}/hill.tif`, '--heights', 'feet');
  expect(added).toMatchObject({ name: 'hill.tif', heightUnit: 'feet', maxElevM: 304.8 });
  expect(run('add', `${folder}/notes.tif`)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'error: notes.tif is not a GeoTIFF.\n',
  });
  expect(json('at', '--lat', '44.5', '--lon', '-72.8').elevM).toBe(304.8);
  expect(json('list').map((file) => file.id)).toEqual([id]);
  expect(json('remove', id)).toEqual({ removed: id });
  expect(json('at', '--lat', '44.5', '--lon', '-72.8').elevM).toBeNull();
});
