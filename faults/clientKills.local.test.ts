import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { newDevices, TestDevice } from '../client/test/device';
import { createFileStorage } from './support/fileStorage';
import { Hauler, idsOf } from './support/hauler';
import { delayOf, scaled } from './support/scale';
import { newData, serve } from './support/servers';

const KILLS = scaled(50, 4);

/** Resolves to the id and gallons of every save that the phone confirmed before it died. */
async function runAndKill(settings, whileRunning) {
  const phone = spawn(process.execPath, ['--import', 'tsx', 'support/phoneProcess.ts'], {
    cwd: import.meta.dirname,
    env: { ...process.env, PHONE: JSON.stringify(settings) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(phone, 'close');
  let output = '';
  phone.stdout.on('data', (text) => (output += text));
  await Promise.race([once(phone.stdout, 'data'), closed]);
  await whileRunning().finally(() => phone.kill('SIGKILL'));
  expect(await closed).toEqual([null, 'SIGKILL']);
  return output
    .trim()
    .split('\n')
    .map((line) => line.split(' '));
}

test(`a phone killed ${KILLS} times during saves and sync loses and doubles nothing`, async () => {
  const data = await newData();
  const server = await serve(data);
  const [{ tokens }, tablet] = await newDevices(server.url, 2);
  const folder = path.join(data.dataDir, 'phone');
  const reopen = () => new TestDevice(server.url, tokens, createFileStorage(folder));
  const hauler = new Hauler(tablet);
  const confirmed = new Map();

  for (let round = 1; round <= KILLS; round++) {
    const saves = await runAndKill({ url: server.url, tokens, folder, round }, async () => {
      // The phone is also pulling the tablet's loads when it dies.
      await hauler.log(150);
      await tablet.sync();
      await sleep(delayOf(round, 120));
    });
    for (const [id, gallons] of saves) confirmed.set(id, Number(gallons));

    const loads = await reopen().store.all('load');
    const gallonsOf = new Map(loads.map(({ id, gallons }) => [id, gallons]));
    expect(gallonsOf.size).toBe(loads.length);
    // The save that was under way may have been stored too.
    const isKept = ([id, gallons]) => [gallons, gallons + 1].includes(gallonsOf.get(id));
    expect([...confirmed].filter((save) => !isKept(save))).toEqual([]);
  }

  const phone = reopen();
  const onPhone = (await phone.store.all('load')).filter(({ id }) => id.startsWith('phone'));
  await phone.sync();
  await tablet.sync();
  expect(await phone.everything()).toEqual(await tablet.everything());
  expect(idsOf(await tablet.store.all('load'))).toEqual(idsOf([...onPhone, ...hauler.logged]));
  expect(onPhone.map(({ id }) => tablet.store.entry(id).record)).toEqual(onPhone);
  expect(server.errors()).toBe('');
  console.log(`${confirmed.size} loads saved on the phone, and ${hauler.logged.length} pulled`);
});
