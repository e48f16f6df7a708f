// Installs Sugarhouse outside the checkout, as a user would, then serves it and logs a load there.
//   node scripts/check-package.mjs [pack] [git]      with neither word, both; `git` installs the last commit
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { tsImport } from 'tsx/esm/api';
import { ROOT } from './run.mjs';

const { bearerOf, signUp } = await tsImport('../backend/src/testing/signUp.ts', import.meta.url);
const { aLoad, aSupplier } = await tsImport('../core/src/log/fixtures/records.ts', import.meta.url);

const NOT_FOR_THE_SERVER = ['expo', 'react', 'react-native', 'vite', 'typescript', 'tsx', 'esbuild'];

const npm = (cwd, ...words) =>
  execFileSync('npm', words, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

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
  const tokens = await signUp(url);
  async function sync(push) {
    const { accountId } = tokens.session;
    const reply = await fetch(`${url}/api/sync`, {
      method: 'POST',
      headers: { ...bearerOf(tokens), 'content-type': 'application/json' },
      body: JSON.stringify({ accountId, position: { cursor: 0, commit: null }, limit: 10, push }),
    });
    return reply.json();
  }
  const records = [aSupplier({ updatedAt: 1 }), aLoad({ updatedAt: 1 })];
  await sync(records);
  assert.deepEqual((await sync([])).records, records);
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
    if (fs.existsSync(path.join(ROOT, 'frontend/index.html'))) await checkPage(`${url}/planner/`);
    await logLoad(url);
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
    console.log(`${source}: installed, served its pages, logged a load and backed up`);
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
}
