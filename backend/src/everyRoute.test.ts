import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { makeSite } from './monitoring/testing';
import { DOMAIN_TESTING } from './testing/domains';
import { PRIVATE_TEXT } from './testing/domainTesting';
import { dumpTables, rowsHolding } from './testing/dumpTables';
import { exampleOf } from './testing/exampleOf';
import { fillAccount } from './testing/fillAccount';
import { bearerOf, signUp } from './testing/signUp';
import { startStandIn } from './testing/standIn';

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'application/x-www-form-urlencoded';
const OVER_EVERY_LIMIT = 8 * 1024 * 1024 * 1024;
const UNPACKS_TO_64_MB = gzipSync(Buffer.alloc(64e6, ' '));
const MALFORMED_BODIES = ['{"cut off":', 'null', '[[]]', '"text"', '['.repeat(4000) + ']'.repeat(4000)];

const PUBLIC_ROUTES = [
  'GET /api/health',
  'GET /api/openapi.json',
  ...DOMAIN_TESTING.flatMap(({ publicRoutes = [] }) => publicRoutes),
];

const server = await startStandIn();
afterAll(() => server.close());
const owner = await fillAccount(server);
const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();

const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => {
    const [type, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [JSON_TYPE];
    const name = `${method.toUpperCase()} ${path}`;
    return { ...operation, name, path, method, type, bodySchema: content?.schema };
  }),
);

function encode(type, value) {
  return type === FORM_TYPE ? new URLSearchParams(value).toString() : JSON.stringify(value);
}

// Each call seems to come from a new client, so that no rate limit answers in a route's place.
let calls = 0;
const newClient = () => `2001:db8:${(++calls).toString(16)}::1`;

/** Calls the route with a request of the documented shape that names `id`, and `otherId` after that. */
function send(route, { id = 'unknown', otherId = id, headers, payload } = {}) {
  let url = route.path;
  const query = {};
  for (const { name, schema, required, in: place } of route.parameters ?? []) {
    if (place === 'path')
      url = url.replace(`{${name}}`, exampleOf(schema, url === route.path ? id : otherId));
    else if (required) query[name] = String(exampleOf(schema, otherId));
  }
  payload ??= route.bodySchema && encode(route.type, exampleOf(route.bodySchema, otherId));
  headers = { ...(payload && { 'content-type': route.type }), ...headers };
  return server.app.inject({
    method: route.method,
    url,
    query,
    headers,
    payload,
    remoteAddress: newClient(),
  });
}

const rowsOfOwner = async () => rowsHolding(await dumpTables(server.db), owner.tokens.session.accountId);

async function newStranger() {
  const tokens = await signUp(server.url);
  const { id: siteId, key } = await makeSite(server, tokens.session.accountId);
  return { siteId, withToken: bearerOf(tokens), withKey: { authorization: `Bearer ${key}` } };
}

const newHeadersFor = async ({ path }) =>
  (await newStranger())[path.startsWith('/api/gateway/') ? 'withKey' : 'withToken'];

test('the public routes are the ones meant to be', () => {
  const open = routes.filter(({ security }) => security.length === 0);
  expect(open.map(({ name }) => name).sort()).toEqual(PUBLIC_ROUTES.sort());
});

describe.each(routes)('$name', (route) => {
  async function expectNothingOfOwner(headers, attempts = owner.ids.map((id) => ({ id }))) {
    const before = await rowsOfOwner();
    const statuses = new Set();
    for (const ids of attempts) {
      const reply = await send(route, { ...ids, headers });
      expect(reply.statusCode, reply.body).toBeLessThan(500);
      expect(reply.body).not.toContain(PRIVATE_TEXT);
      statuses.add(reply.statusCode);
    }
    expect(await rowsOfOwner()).toEqual(before);
    return [...statuses];
  }

  test('with no token, a made-up one or a gateway’s key', async () => {
    for (const headers of [{}, { authorization: 'Bearer made-up' }, (await newStranger()).withKey]) {
      const statuses = await expectNothingOfOwner(headers);
      if (route.security.length > 0) expect(statuses).toEqual([401]);
    }
  });

  test('with another account’s token', async () => {
    const { siteId, withToken } = await newStranger();
    // A route that names two things is tried with every pair, and with the stranger's own site before the other.
    const namesTwo = /{.*{\w+Id}/.test(route.path) || (route.path.includes('{') && route.bodySchema);
    const pairs = [siteId, ...owner.ids].flatMap((id) => owner.ids.map((otherId) => ({ id, otherId })));
    await expectNothingOfOwner(withToken, namesTwo ? pairs : undefined);
  });

  test('with a malformed request', async () => {
    const headers = await newHeadersFor(route);
    for (const id of ['%00', '\0', '..%2F..%2Fx', '%E0%A4%A', 'x'.repeat(5000)]) {
      const reply = await send(route, { id, headers });
      expect(reply.statusCode, `${id.slice(0, 20)}: ${reply.body}`).toBeLessThan(500);
    }
    if (route.method === 'get') return;
    for (const payload of MALFORMED_BODIES) {
      const reply = await send(route, { headers, payload });
      // A route with no documented body may ignore one, or take it as a file to check later.
      expect(String(reply.statusCode), `${payload.slice(0, 20)}: ${reply.body}`).toMatch(
        route.bodySchema ? /^4/ : /^[24]/,
      );
    }
  });

  if (route.method !== 'get') {
    test('with an oversized body', async () => {
      const headers = await newHeadersFor(route);
      const declared = await send(route, {
        headers: { ...headers, 'content-length': OVER_EVERY_LIMIT },
        payload: '{}',
      });
      expect(route.method === 'delete' ? [404, 413] : [413]).toContain(declared.statusCode);
      if (!route.bodySchema) return;
      const packed = await send(route, {
        headers: { ...headers, 'content-encoding': 'gzip' },
        payload: UNPACKS_TO_64_MB,
      });
      expect(packed.statusCode).toBe(413);
    });
  }
});
