import { execFile } from 'node:child_process';
import { afterAll, expect, test } from 'vitest';
import { BUILT_COMMAND } from '../testing/serverProcess';
import { bearerOf, signUp } from '../testing/signUp';
import { startStandIn } from '../testing/standIn';
import { createServerData } from '../testing/testDatabase';

const data = await createServerData();
const server = await startStandIn({ data });
afterAll(() => server.close().then(data.remove));

const run = (...words) =>
  new Promise((resolve) =>
    execFile(
      process.execPath,
      [BUILT_COMMAND, ...words, '--json'],
      { env: data.settings },
      (error, stdout, stderr) => resolve(error ? { status: error.code, stdout, stderr } : JSON.parse(stdout)),
    ),
  );
const refusal = (words) => ({
  status: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^error: .*${words}.*\n$`)),
});

test('an operator sets up a site, tries it with simulated readings, publishes it and takes it down', async () => {
  const tokens = await signUp(server.url);
  const headers = { ...bearerOf(tokens), 'content-type': 'application/json' };
  const sitesAt = async (path) => (await (await fetch(server.url + path, { headers })).json()).sites;

  expect(await run('site', 'create', 'Hill', '--account', 'no@example.com')).toEqual(refusal('No account'));
  const { id } = await run('site', 'create', 'Hill', '--account', tokens.session.email);
  expect(await run('site', 'add-sensor', 'Hill', 'North line', '--kind', 'vacuum')).toMatchObject({
    channel: 'north-line',
    unit: 'inHg',
  });
  const tank = ['site', 'add-sensor', id, 'Tank', '--kind', 'tankLevel', '--unit', 'gal'];
  expect(await run(...tank)).toEqual(refusal('needs --full'));
  await run(...tank, '--full', '1200');

  const { key } = await run('site', 'issue-key', id);
  const simulate = [
    'site',
    'simulate',
    '--url',
    server.url,
    '--key',
    key,
    '--days',
    '1',
    '--leak',
    'north-line',
  ];
  expect((await run(...simulate)).stored).toBeGreaterThan(2 * 288);
  const [site] = await sitesAt('/api/sites');
  expect(site).toMatchObject({ name: 'Hill', simulated: true });
  expect(site.latest[0].value).toBeLessThan(18);

  expect(await run('sample', 'publish', id)).toEqual(refusal('has not consented'));
  const body = JSON.stringify({ publicName: 'A hill', showsNames: false });
  await fetch(`${server.url}/api/sites/${id}/consent`, { method: 'PUT', headers, body });
  expect((await run('sample', 'publish', id)).warnings).toHaveLength(2);
  expect(await sitesAt('/api/sample/sites')).toMatchObject([{ name: 'A hill', simulated: true }]);
  expect(await run('sample', 'withdraw')).toEqual({ withdrawn: true });

  await run('site', 'revoke-key', id);
  expect(await run(...simulate)).toEqual(refusal('unknown or revoked'));
  expect(await run('site', 'list')).toMatchObject([{ id, hasKey: false, guests: 'owner consents' }]);
  await run('site', 'remove', id, '--yes');
  expect(await sitesAt('/api/sites')).toEqual([]);
});
