import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { Runtime } from '@sugarhouse/client/runtime';
import { createMemoryStorage } from '@sugarhouse/client/store/deviceStorage';
import { aLoad, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { accountFolder } from '../accounts/accountFolder';
import { buildApp } from '../app';
import { openDatabase } from '../db/open';
import { PACKAGE_ROOT } from '../paths';
import { readRecords } from '../sync/records';
import { signIn, signUp } from '../testing/signUp';
import { createPostgresDatabase } from '../testing/testDatabase';
import { backUp } from './backUp';

const run = promisify(execFile);
const { TEST_DATABASE_URL } = process.env;

let scratch;
let cleanUps;
beforeEach(() => {
  scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'sugarhouse-backup-'));
  cleanUps = [() => fs.rmSync(scratch, { recursive: true })];
});
afterEach(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

async function configFor(dataDir) {
  const postgres = TEST_DATABASE_URL ? await createPostgresDatabase(TEST_DATABASE_URL) : undefined;
  if (postgres) cleanUps.push(postgres.drop);
  return { dataDir, databaseUrl: postgres?.url };
}

async function serve(config, port = 0) {
  const db = await openDatabase(config);
  const app = await buildApp({ db, config, now: Date.now });
  app.addHook('onClose', () => db.destroy());
  cleanUps.push(() => app.close());
  return { db, app, url: await app.listen({ host: '127.0.0.1', port }) };
}

async function deviceOf(baseUrl, tokens) {
  let secret = null;
  const secrets = { read: async () => secret, write: async (value) => void (secret = value) };
  const storage = createMemoryStorage();
  const runtime = new Runtime({ baseUrl, clientId: 'sugarhouse-app', secrets, storage, newId: randomUUID });
  cleanUps.push(() => runtime.stop());
  await runtime.signIn(tokens);
  const store = runtime.storeOf(tokens.session.accountId);
  return { runtime, store, log: (...records) => store.save(records).then(() => runtime.syncNow()) };
}

const sugarhouse = ({ dataDir, databaseUrl = '' }, ...words) =>
  run(process.execPath, ['--import', 'tsx', 'backend/src/cli/main.ts', ...words], {
    cwd: PACKAGE_ROOT,
    env: { ...process.env, DATA_DIR: dataDir, DATABASE_URL: databaseUrl },
  });

const idsOf = (records) => records.map(({ id }) => id).sort();

test('a backup taken during writes restores, and a device sends its newer records again', async () => {
  const config = await configFor(path.join(scratch, 'live'));
  const live = await serve(config);
  const tokens = await signUp(live.url, { installId: 'phone' });
  const { accountId, email } = tokens.session;
  const phone = await deviceOf(live.url, tokens);
  await phone.log(aSupplier(), aLoad({ id: 'before', gallons: 100 }));
  fs.mkdirSync(accountFolder(config, accountId), { recursive: true });
  fs.writeFileSync(path.join(accountFolder(config, accountId), 'woods.tif'), 'heights');

  const folder = path.join(scratch, 'backup');
  let isBackingUp = true;
  const backingUp = sugarhouse(config, 'backup', folder, '--json').finally(() => (isBackingUp = false));
  while (isBackingUp) await phone.log(aLoad({ id: randomUUID() }));
  const backup = JSON.parse((await backingUp).stdout);
  expect(backup).toMatchObject({ folder, files: 1 });
  await phone.runtime.keeper.credentialsOf(() => accountId).renew(tokens.access_token);
  await phone.log(aLoad({ id: 'after' }), aLoad({ id: 'before', gallons: 150 }));

  await live.app.close();
  fs.rmSync(config.dataDir, { recursive: true });
  const restoredConfig = await configFor(folder);
  if (restoredConfig.databaseUrl)
    await run('pg_restore', [
      '--no-owner',
      `--dbname=${restoredConfig.databaseUrl}`,
      path.join(folder, backup.database),
    ]);
  const restored = await serve(restoredConfig, Number(new URL(live.url).port));

  const backedUp = await readRecords(restored.db, accountId, 'load');
  expect(backedUp.find(({ id }) => id === 'before').gallons).toBe(100);
  expect(idsOf(backedUp)).not.toContain('after');
  expect(fs.readFileSync(path.join(accountFolder(restoredConfig, accountId), 'woods.tif'), 'utf8')).toBe(
    'heights',
  );

  // The phone's tokens are newer than the backup. Its first try may use a connection to the stopped server.
  await vi.waitFor(() => expect(phone.runtime.syncNow()).rejects.toMatchObject({ status: 401 }), {
    timeout: 60_000,
  });
  await phone.runtime.signIn(await signIn(restored.url, { email, installId: 'phone' }));
  expect(phone.runtime.session).toEqual(tokens.session);
  await phone.runtime.syncNow();
  const tablet = await deviceOf(restored.url, await signIn(restored.url, { email }));
  await tablet.runtime.syncNow();
  const loads = await tablet.store.all('load');
  expect(idsOf(loads)).toEqual(idsOf(await phone.store.all('load')));
  expect(idsOf(loads)).toContain('after');
  expect(loads.find(({ id }) => id === 'before').gallons).toBe(150);
});

test('a backup overwrites nothing, and a failed one leaves nothing', async () => {
  const config = { dataDir: path.join(scratch, 'missing') };
  await expect(backUp(config, scratch)).rejects.toThrow('exists already');
  await expect(backUp(config, path.join(config.dataDir, 'inside'))).rejects.toThrow('outside DATA_DIR');
  await expect(backUp(config, path.join(scratch, 'backup'))).rejects.toThrow('There is no database');
  expect(fs.readdirSync(scratch)).toEqual([]);
});

test('`user reset-password` works while the server runs', async () => {
  const config = await configFor(path.join(scratch, 'live'));
  const { url } = await serve(config);
  const { session } = await signUp(url);
  const { stdout } = await sugarhouse(config, 'user', 'reset-password', session.email, '--json');
  expect((await signIn(url, JSON.parse(stdout))).session.accountId).toBe(session.accountId);
});
