import { randomBytes, randomUUID } from 'node:crypto';
import { listFeedback } from '@sugarhouse/backend/feedback/list';
import { aScreenshot } from '@sugarhouse/backend/feedback/testing';
import { signUp } from '@sugarhouse/backend/testing/signUp';
import { startStandIn } from '@sugarhouse/backend/testing/standIn';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { ApiClient } from '../api/apiClient';
import { createMemoryStorage } from '../store/deviceStorage';
import { Outbox } from './outbox';
import { findScreenshotProblem } from './screenshot';

let server, values, storage;
beforeEach(async () => {
  server = await startStandIn();
  values = new Map();
  storage = createMemoryStorage(values);
});
afterEach(() => server.close());

function outboxOf(tokens) {
  const credentials = { accessToken: async () => tokens?.access_token ?? null, renew: async () => false };
  const api = new ApiClient({ baseUrl: server.url, credentials });
  return new Outbox(storage, api, tokens?.session.accountId ?? null);
}

let clock = 0;
const written = (text) => ({ id: randomUUID(), text, createdAt: ++clock, app: '0.1.0 web' });
const arrived = () => listFeedback(server, 100);

test('feedback outlasts failures and lost replies, and arrives once with a picture of several megabytes', async () => {
  const raw = { width: 1000, height: 1000, channels: 3 };
  const noise = await sharp(randomBytes(3e6), { raw }).png().toBuffer();
  await outboxOf().add(written('Add a frost alarm'), noise.toString('base64'));
  expect(Math.max(...[...values.values()].map(({ length }) => length))).toBeLessThan(1e6);

  for (const faults of [{ status: 503 }, { status: 429 }, { status: undefined, loseReply: true }]) {
    Object.assign(server.faults, faults);
    await expect(outboxOf().send()).rejects.toThrow();
    expect(await outboxOf().list()).toMatchObject([{ text: 'waiting', screenshot: 'waiting' }]);
  }
  server.faults.loseReply = false;
  await expect(outboxOf().send(() => (server.faults.loseReply = true))).rejects.toThrow();
  expect(await outboxOf().list()).toMatchObject([{ text: 'sent', screenshot: 'waiting' }]);

  server.faults.loseReply = false;
  await Promise.all([outboxOf().send(), outboxOf().send()]);
  expect(await outboxOf().list()).toMatchObject([{ text: 'sent', screenshot: 'sent' }]);
  expect(values.size).toBe(1);
  const messages = await arrived();
  expect(messages).toMatchObject([{ text: 'Add a frost alarm' }]);
  expect(await sharp(messages[0].screenshot).metadata()).toMatchObject({ width: 1000 });
});

test('a refused picture costs neither its text nor the next message', async () => {
  const picture = await aScreenshot();
  const outbox = outboxOf();
  await outbox.add(written('First'), picture.subarray(0, 300).toString('base64'));
  await outbox.add(written('Second'), picture.toString('base64'));
  await outbox.send();
  expect(await outbox.list()).toMatchObject([
    { text: 'sent', screenshot: 'refused', refusal: expect.stringContaining('damaged') },
    { text: 'sent', screenshot: 'sent' },
  ]);
  expect(await arrived()).toHaveLength(2);
});

test('a message goes only as whoever wrote it', async () => {
  const [ash, birch] = [await signUp(server.url), await signUp(server.url)];
  await outboxOf(ash).add(written('From Ash'));
  await outboxOf().add(written('From a guest'));

  await expect(outboxOf({ ...ash, access_token: 'expired' }).send()).rejects.toThrow('Sign in');
  await outboxOf(birch).send();
  expect(await outboxOf(birch).list()).toHaveLength(1);
  expect(await arrived()).toMatchObject([{ text: 'From a guest', email: null }]);

  await outboxOf(ash).send();
  expect(await arrived()).toContainEqual(
    expect.objectContaining({ text: 'From Ash', email: ash.session.email }),
  );
});

test('a message removed while others are going is not sent, and leaves nothing', async () => {
  const outbox = outboxOf();
  await outbox.add(written('Keep'));
  await outbox.add(written('Take back'), (await aScreenshot()).toString('base64'));
  const [, second] = await outbox.list();
  await outbox.send(() => outbox.remove(second));
  expect(await arrived()).toMatchObject([{ text: 'Keep' }]);
  expect(values.size).toBe(1);
});

test('a picture that the server would refuse is caught on the device', async () => {
  const picture = await aScreenshot();
  expect(findScreenshotProblem(picture.toString('base64'))).toBeUndefined();
  expect(findScreenshotProblem(btoa('GIF89a'))).toMatch(/PNG, JPEG or WebP/);
  expect(findScreenshotProblem('')).toMatch(/PNG, JPEG or WebP/);
  expect(findScreenshotProblem(Buffer.concat([picture], 10e6 + 1).toString('base64'))).toMatch(/10 MB/);
});
