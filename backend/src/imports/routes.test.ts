import { randomUUID } from 'node:crypto';
import { aLoad } from '@sugarhouse/core/log/fixtures/records';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { Commit } from '../sync/commit';
import { bearerOf, signUp } from '../testing/signUp';
import { startStandIn } from '../testing/standIn';
import { readLog } from './storedImports';

vi.setConfig({ testTimeout: 120_000 });
const server = await startStandIn();
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

const SEASON = `Date,Supplier,Gallons,Brix,Value
2024-03-01,Ash,200,2,100
2024-03-01,Ash,200,2,100
2024-11-20,Birch,50,,20

Lot,Date,Grade,Brix,Gross lb,Tare lb
2024-001,2024-03-02,Amber,67,480,40`;

async function newUser() {
  const tokens = await signUp(server.url);
  const { accountId } = tokens.session;
  async function call(method, url, payload?) {
    const reply = await server.app.inject({
      method,
      url: `/api/imports${url}`,
      headers: bearerOf(tokens),
      payload,
    });
    return { status: reply.statusCode, ...(method === 'GET' ? { list: reply.json() } : reply.json()) };
  }
  return {
    call,
    save: (drafts) => Commit.run(server.db, accountId, Date.now(), (commit) => commit.save(drafts)),
    log: () => readLog(server.db, accountId),
    async counts() {
      const lists = Object.values(await readLog(server.db, accountId));
      return lists.map((records) => records.filter(({ deleted }) => !deleted).length);
    },
    /** Previews the file, and gives the request that imports it. */
    async prepare(text, answers: object = { settled: 'yes' }) {
      const file = { fileName: 'sap.csv', content: btoa(text), answers };
      const { fingerprint } = await call('POST', '/preview', file);
      return { ...file, fingerprint, id: randomUUID() };
    },
  };
}

test('an import lands in its seasons once, however it is repeated, and can be undone and made again', async () => {
  const user = await newUser();
  const [request, fromOtherTab] = [await user.prepare(SEASON), await user.prepare(SEASON)];
  expect(await user.counts()).toEqual([0, 0, 0, 0]);

  const replies = await Promise.all(
    [request, request, fromOtherTab].map((each) => user.call('POST', '', each)),
  );
  const done = replies.find(({ status }) => status === 200);
  expect(done).toMatchObject({ loads: 3, gallons: 450, payments: 2, barrels: 1 });
  expect(replies.every(({ id, status }) => id === done.id || status === 409)).toBe(true);
  expect(await user.counts()).toEqual([2, 3, 2, 1]);
  expect((await user.log()).loads.map(({ seasonId }) => seasonId).sort()).toEqual([
    'season-2024',
    'season-2024',
    'season-2025',
  ]);
  expect(await user.call('POST', '', await user.prepare(SEASON))).toEqual({
    status: 422,
    message: 'Your log has all of this already.',
  });

  for (let time = 0; time < 2; time++) expect((await user.call('DELETE', `/${done.id}`)).status).toBe(200);
  expect(await user.counts()).toEqual([0, 0, 0, 0]);
  expect((await user.call('GET', '')).list).toMatchObject([
    { fileName: 'sap.csv', undoneAt: expect.any(Number) },
  ]);

  await user.call('POST', '', await user.prepare(SEASON));
  expect(await user.counts()).toEqual([2, 3, 2, 1]);
  expect((await user.log()).barrels[0]).toSatisfy(
    (barrel) => barrel.lotCode === '2024-001' && !barrel.needsNewLabel,
  );
});

test('undoing removes edited records, and keeps a supplier who has delivered since', async () => {
  const user = await newUser();
  const { id } = await user.call('POST', '', await user.prepare(SEASON));
  const [load] = (await user.log()).loads;
  await user.save([{ ...load, gallons: 1 }, aLoad({ supplierId: load.supplierId })]);
  await user.call('DELETE', `/${id}`);
  expect(await user.log()).toMatchObject({
    suppliers: [{ id: load.supplierId }],
    loads: [{ id: aLoad().id }],
    payments: [],
  });
});

test('nothing is stored with a question open, or once the previewed figures no longer hold', async () => {
  const user = await newUser();
  expect(await user.call('POST', '', await user.prepare(SEASON, {}))).toEqual({
    status: 422,
    message: 'Answer 2 questions first.',
  });
  const request = await user.prepare('Date,Gallons\n2026-03-14,200\n2026-03-15,10');
  await user.save([aLoad({ supplierId: 'own-woods', rate: null })]);
  expect((await user.call('POST', '', request)).status).toBe(409);
  expect(await user.counts()).toEqual([0, 1, 0, 0]);
});

test('a failure partway stores nothing, and the same request then succeeds', async () => {
  const user = await newUser();
  const request = await user.prepare(SEASON);
  const { save } = Commit.prototype;
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const failing = vi.spyOn(Commit.prototype, 'save').mockImplementation(function (drafts) {
    return drafts[0]?.kind === 'barrel' ? Promise.reject(new Error('No disk')) : save.call(this, drafts);
  });
  expect((await user.call('POST', '', request)).status).toBe(500);
  expect([await user.counts(), (await user.call('GET', '')).list]).toEqual([[0, 0, 0, 0], []]);
  failing.mockRestore();
  expect((await user.call('POST', '', request)).status).toBe(200);
});

test('other requests are answered while a large file is read', async () => {
  const user = await newUser();
  let isRead = false;
  const reading = user
    .prepare(`Date,Gallons\n${'2024-03-01,200\n'.repeat(30_000)}`)
    .finally(() => (isRead = true));
  let answered = 0;
  while (!isRead)
    answered += Number(
      (await fetch(`${server.url}/api/health`).then((reply) => reply.json())).status === 'ok',
    );
  await reading;
  expect(answered).toBeGreaterThan(10);
});

test('a file over the limit is refused with the limit', async () => {
  const user = await newUser();
  const reply = await user.call('POST', '/preview', { fileName: 'big.csv', content: 'A'.repeat(15e6) });
  expect(reply).toEqual({ status: 413, message: 'The file is over 10 MB. Split it by season.' });
});
