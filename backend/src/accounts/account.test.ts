import fs from 'node:fs';
import { aLoad } from '@sugarhouse/core/log/fixtures/records';
import { strFromU8, unzipSync } from 'fflate';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { makeSite, postReadings } from '../monitoring/testing';
import { push } from '../sync/push';
import { PRIVATE_TEXT } from '../testing/domainTesting';
import { dumpTables, rowsHolding } from '../testing/dumpTables';
import { fillAccount } from '../testing/fillAccount';
import { bearerOf, postForm, signIn, signUp, TEST_PASSWORD } from '../testing/signUp';
import { startStandIn } from '../testing/standIn';
import { accountFolder } from './accountFolder';
import { tablesOfAccounts } from './accountTables';
import { resetPassword } from './resetPassword';

let server;
beforeEach(async () => {
  server = await startStandIn();
});
afterEach(() => server.close());

const call = (tokens, method, route, body) =>
  fetch(`${server.url}/api/account/${route}`, {
    method,
    headers: { ...bearerOf(tokens), ...(body && { 'content-type': 'application/json' }) },
    body: body && JSON.stringify(body),
  });
const isSignedIn = async (tokens) => (await call(tokens, 'GET', 'devices')).ok;

async function download(tokens) {
  const files = unzipSync(new Uint8Array(await (await call(tokens, 'GET', 'export')).arrayBuffer()));
  return Object.fromEntries(Object.entries(files).map(([name, bytes]) => [name, strFromU8(bytes)]));
}

test('deleting an account leaves no row of it in any table, no file and no live link', async () => {
  const neighbour = await fillAccount(server);
  const before = await dumpTables(server.db);
  const { tokens, links } = await fillAccount(server);
  const { accountId, email } = tokens.session;

  const site = await makeSite(server, accountId);
  const postReading = () =>
    postReadings(server.url, site.key, [{ sensor: 'air', at: Date.now(), value: 30 }]);
  expect((await postReading()).status).toBe(200);

  const held = rowsHolding(await dumpTables(server.db), accountId);
  const tablesLeftEmpty = (await tablesOfAccounts(server.db)).filter((table) => held[table].length === 0);
  expect(tablesLeftEmpty, 'fillAccount must use every table').toEqual([]);
  expect(links.join()).toMatch(/\/statement\/.*\/shares\//);
  for (const link of links) expect((await fetch(link)).status).toBe(200);

  expect((await call(tokens, 'POST', 'delete', { password: 'not my password' })).status).toBe(403);
  expect((await call(tokens, 'POST', 'delete', { password: TEST_PASSWORD })).status).toBe(200);

  // The wrong password above is counted against the network address, which names no account.
  const after = await dumpTables(server.db);
  expect({ ...after, sign_in_failures: [] }).toEqual(before);
  expect(after.sign_in_failures).toHaveLength(1);
  expect(fs.existsSync(accountFolder(server.config, accountId))).toBe(false);
  expect(fs.existsSync(accountFolder(server.config, neighbour.tokens.session.accountId))).toBe(true);
  for (const link of links) expect((await fetch(link)).status).toBe(404);
  for (const link of neighbour.links) expect((await fetch(link)).status).toBe(200);
  expect(await isSignedIn(tokens)).toBe(false);
  expect((await postReading()).status).toBe(401);
  expect((await signUp(server.url, { email })).session.accountId).not.toBe(accountId);
});

test('the download holds the account’s rows and files, and no secret or row of another’s', async () => {
  const neighbour = await fillAccount(server);
  const { tokens } = await fillAccount(server);
  const files = await download(tokens);

  expect(JSON.parse(files['account.json']).email).toBe(tokens.session.email);
  const load = JSON.parse(files['records.json']).find(({ kind }) => kind === 'load');
  expect(load.body).toMatchObject({ gallons: 250, note: PRIVATE_TEXT });
  expect(files['files/uploads/note.txt']).toBe(PRIVATE_TEXT);
  const held = rowsHolding(await dumpTables(server.db), tokens.session.accountId);
  const missing = Object.keys(held).filter((table) => held[table].length > 0 && !files[`${table}.json`]);
  expect(missing.sort()).toEqual(['accounts', 'authorization_codes', 'roll_ups', 'tokens']);
  const [{ id }] = JSON.parse(files['feedback.json']);
  expect(Object.keys(files)).toContain(`files/feedback/${id}.jpg`);
  for (const [name, text] of Object.entries(files)) {
    expect(text).not.toMatch(/argon2|hash"/);
    expect(text).not.toContain(neighbour.tokens.session.deviceId);
    const rows = held[name.replace('.json', '')];
    if (rows) expect(JSON.parse(text), name).toHaveLength(rows.length);
  }
});

test('the download names a file that is too large for it', async () => {
  const { tokens } = await fillAccount(server);
  const huge = `${accountFolder(server.config, tokens.session.accountId)}/county.bin`;
  fs.writeFileSync(huge, '');
  fs.truncateSync(huge, 101e6);
  const files = await download(tokens);
  expect(files['files/uploads/note.txt']).toBe(PRIVATE_TEXT);
  expect(files['files/county.bin']).toBeUndefined();
  expect(files['left-out.txt']).toContain('files/county.bin');
});

test('the download of a table longer than a page has each row once', async () => {
  const tokens = await signUp(server.url);
  const loads = Array.from({ length: 5001 }, (_, index) => aLoad({ id: `load-${index}` }));
  await push(server, tokens.session.accountId, loads);
  const rows = JSON.parse((await download(tokens))['records.json']);
  expect(rows.map(({ id }) => id).sort()).toEqual(loads.map(({ id }) => id).sort());
});

test('changing the password signs out the other devices, which keep their lot letters', async () => {
  const phone = await signUp(server.url);
  const { email } = phone.session;
  const tablet = await signIn(server.url, { email, installId: 'tablet' });
  const change = (currentPassword, newPassword) =>
    call(phone, 'POST', 'password', { currentPassword, newPassword });

  expect(await (await change('a guess', 'crème d’érable')).json()).toEqual({
    message: 'That is not your password. 4 attempts left.',
  });
  expect((await change(TEST_PASSWORD, 'short')).status).toBe(400);
  expect((await change(TEST_PASSWORD, 'crème d’érable')).status).toBe(200);

  expect([await isSignedIn(phone), await isSignedIn(tablet)]).toEqual([true, false]);
  await expect(signIn(server.url, { email })).rejects.toThrow('403');
  const password = 'crème d’érable'.normalize('NFD');
  expect((await signIn(server.url, { email, password, installId: 'tablet' })).session).toEqual(
    tablet.session,
  );
});

test('removing a lost device signs it out and frees its place', async () => {
  const lost = await signUp(server.url, { deviceName: 'Lost phone' });
  const { email } = lost.session;
  const spare = await signIn(server.url, { email, deviceName: 'Spare' });
  const resting = await signIn(server.url, { email, deviceName: 'Tablet' });
  await postForm(`${server.url}/api/oauth/revoke`, { token: resting.refresh_token });

  expect(await (await call(spare, 'GET', 'devices')).json()).toMatchObject([
    { name: 'Tablet', lotLetter: 'C', isSignedIn: false },
    { name: 'Spare', lotLetter: 'B', isSignedIn: true },
    { name: 'Lost phone', lotLetter: '', isSignedIn: true },
  ]);
  expect((await call(spare, 'DELETE', `devices/${lost.session.deviceId}`)).status).toBe(200);
  expect(await isSignedIn(lost)).toBe(false);
  expect((await signIn(server.url, { email })).session.lotLetter).toBe('');
});

test('the operator’s reset lets someone in who is locked out', async () => {
  const tokens = await signUp(server.url, { email: 'ash@example.com' });
  for (let guess = 0; guess < 5; guess++)
    await expect(signIn(server.url, { email: 'ash@example.com', password: 'wrong' })).rejects.toThrow();
  const password = await resetPassword(server, 'Ash@example.com');
  expect(await isSignedIn(tokens)).toBe(false);
  expect(await isSignedIn(await signIn(server.url, { email: 'ash@example.com', password }))).toBe(true);
  await expect(resetPassword(server, 'birch@example.com')).rejects.toThrow('No account has the address');
});
