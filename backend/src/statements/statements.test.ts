import { randomUUID } from 'node:crypto';
import { aLoad, aPayment, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import type { StatementLink } from '@sugarhouse/core/log/statementLink';
import type { SyncedRecord } from '@sugarhouse/core/records/record';
import { START_POSITION } from '@sugarhouse/core/sync/protocol';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { bearerOf, signUp } from '../testing/signUp';
import { startStandIn, type StandIn } from '../testing/standIn';

let server: StandIn;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());

async function producerWith(records: SyncedRecord[]) {
  const tokens = await signUp(server.url);
  const post = (url: string, payload = {}) =>
    server.app.inject({ method: 'POST', url, payload, headers: bearerOf(tokens) });
  const push = async (push: SyncedRecord[]) => {
    const { accountId } = tokens.session;
    const reply = await post('/api/sync', { accountId, position: START_POSITION, limit: 100, push });
    expect(reply.json().refused).toEqual([]);
  };
  await push(records);
  const link = async (suffix = '') =>
    (await post(`/api/suppliers/ash/statement-link${suffix}`)).json<StatementLink>().path;
  return { post, push, link };
}

const open = (path: string) => server.app.inject(path);

test('field case 10: the page shows a late load on its own day, with a running balance and nothing private', async () => {
  const { link } = await producerWith([
    aSupplier({ name: '<b>A & B</b>' }),
    aSupplier({ id: 'birch', name: 'Birch Tamarack' }),
    aLoad({ at: '2026-03-14T23:30:00', note: 'smelled off' }),
    aLoad({ id: 'of-birch', supplierId: 'birch', gallons: 777 }),
    aLoad({ id: 'gone', gallons: 888, deleted: true }),
    aPayment(),
  ]);
  const { statusCode, body, headers } = await open(await link());
  expect(statusCode).toBe(200);
  expect(body).toContain('<h1>&lt;b&gt;A &amp; B&lt;/b&gt;</h1>');
  expect(body).toMatch(/Mar 14, 2026, 11:30 PM.*\$100\.00.*\n.*Check 1042.*-\$40\.00.*\$60\.00/);
  expect(body).not.toMatch(/smelled|Tamarack|777 gal|888 gal|<script|<b>/);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
  });
  expect(headers['content-security-policy']).toContain("default-src 'none'");
});

test('it opens on the latest season, carries the balance in, and links to the others', async () => {
  const { link } = await producerWith([
    aSupplier(),
    aLoad({ at: '2025-03-01T08:00:00', gallons: 30 }),
    aLoad(),
  ]);
  const path = await link();
  expect((await open(path)).body).toMatch(/2026 season.*\?season=2025.*Opening balance<\/th><td>\$15\.00/s);
  expect((await open(`${path}?season=2025`)).body).toMatch(/Closing balance<\/th><td>\$15\.00/);
  expect((await open(`${path}?season=soon`)).body).toContain('2026 season');
});

test('regenerating ends the old link at once, and a stale device cannot bring it back', async () => {
  const { link, push } = await producerWith([aSupplier()]);
  const old = await link();
  expect(old).toMatch(/^\/statement\/[\w-]{43}$/);
  expect(await link()).toBe(old);

  const fresh = await link('/regenerate');
  const stale = { ...aSupplier({ updatedAt: Date.now(), rev: 'z' }), statementToken: old.split('/').pop() };
  await push([stale]);
  expect((await open(old)).statusCode).toBe(404);
  expect((await open(fresh)).statusCode).toBe(200);
  expect(await link()).toBe(fresh);
});

test('a deleted supplier, a made-up token and another account get nothing', async () => {
  const owner = await producerWith([aSupplier()]);
  const path = await owner.link();
  const stranger = await producerWith([]);
  expect((await stranger.post('/api/suppliers/ash/statement-link/regenerate')).statusCode).toBe(404);
  expect((await open(path)).statusCode).toBe(200);

  await owner.push([aSupplier({ deleted: true, updatedAt: Date.now() })]);
  for (const dead of [path, `/statement/${randomUUID()}`, '/statement/%00']) {
    expect(await open(dead)).toMatchObject({
      statusCode: 404,
      body: expect.stringContaining('does not work'),
    });
  }
});

test('two accounts with one supplier id have separate pages', async () => {
  const first = await producerWith([aSupplier({ name: 'First' }), aLoad({ gallons: 111 })]);
  const second = await producerWith([aSupplier({ name: 'Second' })]);
  expect(await first.link()).not.toBe(await second.link());
  expect((await open(await second.link())).body).not.toMatch(/First|111 gal/);
});
