import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const TEN_ACRES = here('../../../core/src/maps/files/fixtures/ten-acres.geojson');
const bom = (...args: string[]) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', here('main.ts'), 'bom', ...args]);

it(
  'prints one JSON document, or the CSV, and refuses a file that is no map in one line',
  { timeout: 120_000 },
  async () => {
    const { stdout } = await bom(TEN_ACRES, '--json');
    expect(JSON.parse(stdout)).toMatchObject({ taps: 600, mainlineFt: { '1': 2390, '1.25': 598 } });
    expect((await bom(TEN_ACRES)).stdout).toContain(
      '"Lateral tubing, 5/16 in",33,roll,500,ft,15000,1500,16500,',
    );
    await expect(bom(here('bom.ts'), '--json')).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: 'error: bom.ts is not a GPX, KML or GeoJSON file.\n',
    });
  },
);
