import { afterEach, expect, test } from 'vitest';
import { authorizeUrl, postForm, signUp, TEST_PASSWORD } from '../testing/signUp';
import { startStandIn } from '../testing/standIn';
import { newSecret } from './secrets';

let server;
let time;
async function start(config) {
  time = Date.now();
  server = await startStandIn({ now: () => time, config });
  return (await signUp(server.url)).session.email;
}
afterEach(() => server.close());

async function submit(email, password, { from, mode = 'sign-in' } = {}) {
  const url = authorizeUrl(server.url, newSecret(), { mode });
  const reply = await postForm(url, { email, password }, from && { 'x-forwarded-for': from });
  return { status: reply.status, page: await reply.text() };
}

async function guessAtTwentyAccounts(addressOf) {
  for (let guess = 0; guess < 20; guess++)
    await submit(`${guess}@example.com`, 'wrong', { from: addressOf(guess) });
}

test('five wrong passwords lock an account for two minutes, and the page counts down', async () => {
  const email = await start();
  for (const left of ['4 attempts', '3 attempts', '2 attempts', '1 attempt'])
    expect((await submit(email, 'wrong')).page).toContain(`${left} left.`);
  expect((await submit(email, 'wrong')).page).toContain('Try again in 2 minutes.');
  time += 90_000;
  expect(await submit(email, TEST_PASSWORD)).toEqual({
    status: 429,
    page: expect.stringContaining('Try again in 30 seconds.'),
  });
  time += 30_000;
  expect((await submit(email, TEST_PASSWORD)).status).toBe(303);
  expect((await submit(email, 'wrong')).page).toContain('4 attempts left.');
});

test('guesses sent all at once get no more tries', async () => {
  const email = await start();
  const replies = await Promise.all(Array.from({ length: 12 }, () => submit(email, 'wrong')));
  expect(replies.filter(({ status }) => status === 403)).toHaveLength(4);
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(8);
});

test('an address that guesses at many accounts is locked, whoever it claims to be', async () => {
  const email = await start();
  await guessAtTwentyAccounts((guess) => `192.0.2.${guess}`);
  expect((await submit(email, TEST_PASSWORD)).page).toContain('Try again in 10 minutes.');
});

test('behind a trusted proxy, only the guessing client is locked', async () => {
  const email = await start({ trustProxy: 'loopback' });
  await guessAtTwentyAccounts(() => '192.0.2.1');
  expect((await submit(email, TEST_PASSWORD, { from: '192.0.2.1' })).status).toBe(429);
  expect((await submit(email, TEST_PASSWORD, { from: '192.0.2.2' })).status).toBe(303);
});

test('one address makes twenty accounts an hour; the server’s own machine is not limited', async () => {
  await start();
  const create = (name, from) => submit(`${name}@example.com`, TEST_PASSWORD, { from, mode: 'create' });
  for (let count = 0; count < 20; count++) expect((await create(count, '192.0.2.1')).status).toBe(303);
  expect((await create('more', '192.0.2.1')).status).toBe(429);
  expect((await create('local')).status).toBe(303);
});
