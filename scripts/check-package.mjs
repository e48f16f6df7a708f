// Installs Sugarhouse outside the checkout, as a user would, then serves it and logs a load there.
//   node scripts/check-package.mjs [pack] [git]      with neither word, both; `git` installs the last commit
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { register } from 'tsx/esm/api';
import { ROOT } from './run.mjs';

register();
const { testRaster } = await import('../backend/src/terrain/testRaster.ts');
const { newDevices } = await import('../client/test/device.ts');
const { aLoad, aSupplier } = await import('../core/src/log/fixtures/records.ts');
const { heightTileAt } = await import('../core/src/terrain/heightTiles.ts');
const { tileName } = await import('../core/src/terrain/tiles.ts');

const NOT_FOR_THE_SERVER = ['expo', 'react', 'react-native', 'vite', 'typescript', 'tsx', 'esbuild'];

// Where SQLite has to be compiled, optimising it takes minutes, and an install from git does so more than once.
const QUICK_INSTALL = {
  ...process.env,
  CFLAGS: '-O0',
  CXXFLAGS: '-O0',
  JOBS: 'max',
  npm_config_prefer_offline: 'true',
};

const npm = (cwd, ...words) =>
  execFileSync('npm', words, {
    cwd,
    env: QUICK_INSTALL,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const SOURCES = {
  pack(folder) {
    const [{ filename, size }] = JSON.parse(npm(ROOT, 'pack', '--json', '--pack-destination', folder));
    console.log(`pack: ${filename} is ${(size / 1e6).toFixed(1)} MB`);
    return path.join(folder, filename);
  },
  git: () => `git+${pathToFileURL(ROOT)}`,
};

async function addressOf(server) {
  let output = '';
  for await (const text of server.stdout.iterator({ destroyOnReturn: false })) {
    output += text;
    if (output.trimEnd().endsWith('}')) return JSON.parse(output).url;
  }
  throw new Error('The server stopped before it printed its address.');
}

async function checkPage(url) {
  const page = await fetch(url);
  assert.equal(page.status, 200, url);
  const scripts = [...(await page.text()).matchAll(/<script[^>]* src="([^"]+)"/g)];
  assert.ok(scripts.length > 0, `${url} loads no script`);
  for (const [, source] of scripts) {
    const script = await fetch(new URL(source, url));
    assert.match(script.headers.get('content-type'), /javascript/, source);
    await script.arrayBuffer();
  }
}

async function logLoad(url) {
  const [phone, tablet] = await newDevices(url, 2);
  await phone.store.save([aSupplier(), aLoad({ gallons: 200 })]);
  await phone.sync();
  await tablet.sync();
  assert.equal((await tablet.store.all('load'))[0].gallons, 200);
  return phone.api;
}

/** Each of these runs on a thread of its own, from a file of its own in the package. */
async function useWorkers(api) {
  const file = { fileName: 'sap.csv', content: btoa('Date,Gallons\n2020-03-01,40') };
  assert.equal((await api.post('/api/imports/preview', file)).gallons, 40);

  const center = [44.5, -72.8];
  const upload = { method: 'POST', body: testRaster({ center, valueAt: () => 400 }) };
  await api.send('/api/terrain/files?name=hill.tif', upload, (reply) => reply.text());
  const statusOfUpload = async () => (await api.get('/api/terrain/files'))[0].status;
  while ((await statusOfUpload()) === 'reading') await sleep(200);
  assert.equal(await statusOfUpload(), 'ready');
  const tile = `/api/terrain/tiles/us/${tileName(heightTileAt(center))}`;
  assert.equal(await api.send(tile, {}, async (reply) => (await reply.blob()).type), 'image/webp');
}

async function checkInstalled(folder) {
  for (const name of NOT_FOR_THE_SERVER)
    assert.ok(
      !fs.existsSync(path.join(folder, 'node_modules', name)),
      `${name} was installed with the server`,
    );
  const command = path.join(folder, 'node_modules/.bin/sugarhouse');
  const env = {
    ...process.env,
    PORT: '0',
    HOST: '127.0.0.1',
    DATA_DIR: '',
    DATABASE_URL: '',
    PUBLIC_URL: '',
  };
  const server = spawn(command, ['serve', '--json'], {
    cwd: folder,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    const url = await addressOf(server);
    await checkPage(`${url}/`);
    await checkPage(`${url}/planner/`);
    const api = await logLoad(url);
    assert.ok((await api.get('/api/articles')).articles.length > 0, 'The package has no articles.');
    await useWorkers(api);
    execFileSync(command, ['backup'], { cwd: folder, env });
  } finally {
    server.kill();
    await exited;
  }
}

const chosen = process.argv.slice(2);
for (const source of chosen.length > 0 ? chosen : Object.keys(SOURCES)) {
  assert.ok(source in SOURCES, `Name pack or git, not ${source}.`);
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'sugarhouse-package-'));
  try {
    fs.writeFileSync(path.join(folder, 'package.json'), '{ "private": true }');
    npm(folder, 'install', '--no-audit', '--no-fund', SOURCES[source](folder));
    await checkInstalled(folder);
    console.log(`${source}: installed, served its pages, logged a load, ran its workers and backed up`);
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
}
