import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { MAX_SCREENSHOT_BYTES } from '@sugarhouse/core/feedback/screenshot';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { accountFolder } from '../accounts/accountFolder';
import { deleteAccount } from '../accounts/deleteAccount';
import { PRIVATE_TEXT } from '../testing/domainTesting';
import { bearerOf, signUp } from '../testing/signUp';
import { startStandIn } from '../testing/standIn';
import { describeFeedback, listFeedback } from './list';
import { CALLS_PER_HOUR } from './routes';
import { storeScreenshot } from './screenshots';
import { aScreenshot } from './testing';

let server;
beforeEach(async () => {
  server = await startStandIn();
});
afterEach(() => server.close());

const aMessage = (changes) => ({
  id: randomUUID(),
  accountId: null,
  text: 'Bigger buttons, please.',
  createdAt: Date.UTC(2026, 2, 14),
  app: '0.1.0 android',
  ...changes,
});
const post = (payload, headers) =>
  server.app.inject({ method: 'POST', url: '/api/feedback', payload, headers });
const attach = ({ id }, payload, headers) =>
  server.app.inject({
    method: 'POST',
    url: `/api/feedback/${id}/screenshot`,
    payload,
    headers: { 'content-type': 'application/octet-stream', ...headers },
  });
const list = () => listFeedback(server, 100);

async function posted(changes, headers) {
  const message = aMessage(changes);
  expect((await post(message, headers)).statusCode).toBe(200);
  return message;
}

test('a message and its screenshot are stored once, however often they come', async () => {
  const message = aMessage();
  const picture = await aScreenshot();
  const texts = await Promise.all([post(message), post(message)]);
  const pictures = await Promise.all([attach(message, picture), attach(message, picture)]);
  const later = [
    await post({ ...message, text: 'Other words' }),
    await attach(message, await aScreenshot(9, 9)),
  ];
  expect([...texts, ...pictures, ...later].map(({ statusCode }) => statusCode)).toEqual(Array(6).fill(200));

  const messages = await list();
  expect(messages).toMatchObject([
    { email: null, text: message.text, createdAt: '2026-03-14T00:00:00.000Z' },
  ]);
  expect(await sharp(messages[0].screenshot).metadata()).toMatchObject({ width: 390, height: 844 });
  expect(fs.readdirSync(path.dirname(messages[0].screenshot))).toHaveLength(1);
});

test.each(['png', 'jpeg', 'webp'])(
  'a %s is turned upright and keeps nothing but its pixels',
  async (format) => {
    const tagged = await sharp(await aScreenshot())
      .withMetadata({ orientation: 6 })
      .toFormat(format)
      .toBuffer();
    expect(tagged.includes(PRIVATE_TEXT)).toBe(true);
    await attach(await posted(), Buffer.concat([tagged, Buffer.from(PRIVATE_TEXT)]));

    const stored = fs.readFileSync((await list())[0].screenshot);
    const { width, height, exif, xmp, iptc, icc } = await sharp(stored).metadata();
    expect({ width, height, exif, xmp, iptc, icc }).toEqual({ width: 844, height: 390 });
    expect(stored.includes(PRIVATE_TEXT)).toBe(false);
  },
);

test('a file that is no picture, cut short or too large is refused, and the text stays', async () => {
  const message = await posted();
  const picture = await aScreenshot();
  const refusals = [
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415],
    [await sharp(picture).tiff().toBuffer(), 415],
    [Buffer.alloc(0), 415],
    [picture.subarray(0, picture.length / 2), 400],
    [await aScreenshot(6000, 5001), 400],
    [Buffer.concat([picture], MAX_SCREENSHOT_BYTES + 1), 413],
  ];
  for (const [file, status] of refusals) expect((await attach(message, file)).statusCode).toBe(status);
  expect(await list()).toMatchObject([{ text: message.text, screenshot: null }]);
  expect((await attach(aMessage(), picture)).statusCode).toBe(404);
});

test('a damaged picture is stored or refused, and never a fault', async () => {
  const message = await posted();
  const picture = await aScreenshot(20, 20);
  await fc.assert(
    fc.asyncProperty(fc.nat(picture.length - 1), fc.nat(255), async (at, byte) => {
      const damaged = Buffer.from(picture).fill(byte, at, at + 1);
      const status = await storeScreenshot(server, message, damaged).then(
        () => 200,
        (error) => error.statusCode,
      );
      expect([200, 400, 415]).toContain(status);
    }),
    { numRuns: 40 },
  );
});

test('no address serves a screenshot, even to its sender', async () => {
  const tokens = await signUp(server.url);
  const message = await posted({ accountId: tokens.session.accountId }, bearerOf(tokens));
  await attach(message, await aScreenshot(), bearerOf(tokens));
  const [{ screenshot, email }] = await list();
  expect(email).toBe(tokens.session.email);
  for (const route of [
    `api/feedback/${message.id}/screenshot`,
    path.relative(server.config.dataDir, screenshot),
  ])
    expect((await fetch(`${server.url}/${route}`, { headers: bearerOf(tokens) })).status).toBe(404);
});

test('only its account can send a message in that name, or attach to it', async () => {
  const [writer, stranger] = [await signUp(server.url), await signUp(server.url)];
  const { accountId } = writer.session;
  const message = await posted({ accountId }, bearerOf(writer));
  for (const headers of [{}, { authorization: 'Bearer expired' }, bearerOf(stranger)]) {
    expect((await post(aMessage({ accountId }), headers)).statusCode).toBe(401);
    expect((await attach(message, await aScreenshot(), headers)).statusCode).toBe(401);
  }
  expect(await list()).toMatchObject([{ screenshot: null }]);
});

test('a screenshot that lands as its account is deleted leaves no file', async () => {
  const tokens = await signUp(server.url);
  const { accountId } = tokens.session;
  const message = await posted({ accountId }, bearerOf(tokens));
  await deleteAccount(server, accountId);
  await storeScreenshot(server, message, await aScreenshot());
  expect(fs.existsSync(accountFolder(server.config, accountId))).toBe(false);
});

test('empty and overlong text is refused, and so is a flood', async () => {
  for (const text of [' \n', 'x'.repeat(5001)]) expect((await post(aMessage({ text }))).statusCode).toBe(400);
  await posted({ text: '\x01'.repeat(5000) });
  for (let calls = 3; calls < CALLS_PER_HOUR; calls++) await posted();
  expect((await post(aMessage())).statusCode).toBe(429);
  expect(await list()).toHaveLength(CALLS_PER_HOUR - 2);
});

test('the printed list cannot be steered by what a message says', async () => {
  await posted({ text: 'Érable\x1b[2J\r\nsecond line', app: '1\nweb' });
  const [heading, ...lines] = describeFeedback((await list())[0]).split('\n');
  expect(heading).toMatch(/UTC · guest · 1 web$/);
  expect(lines).toEqual(['  | Érable [2J', '  | second line']);
});
