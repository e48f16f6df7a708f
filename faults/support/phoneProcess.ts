// A phone that saves and syncs without pause until it is killed. It prints each save once the store has confirmed it.
import fs from 'node:fs';
import { aLoad } from '@sugarhouse/core/log/fixtures/records';
import { TestDevice } from '../../client/test/device';
import { createFileStorage } from './fileStorage';

const MOST_SAVES = 5000;

const { url, tokens, folder, round } = JSON.parse(process.env.PHONE!);
const phone = new TestDevice(url, tokens, createFileStorage(folder));
await phone.sync();

for (let save = 1; save <= MOST_SAVES; save++) {
  // Each load is saved three times, with more gallons and in another season, which moves it to another page.
  const id = `phone-${round}-${Math.floor(save / 3)}`;
  await phone.store.save([
    aLoad({ id, supplierId: 'own-woods', gallons: save, at: `${2024 + (save % 3)}-03-14T08:00:00` }),
  ]);
  fs.writeSync(1, `${id} ${save}\n`);
  if (save % 4 === 0) void phone.sync();
}
