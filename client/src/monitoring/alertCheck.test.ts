import { TestOwner } from '@sugarhouse/backend/monitoring/testOwner';
import { signIn } from '@sugarhouse/backend/testing/signUp';
import { startStandIn } from '@sugarhouse/backend/testing/standIn';
import { MINUTE_MS } from '@sugarhouse/core/monitoring/time';
import { afterAll, expect, test, vi } from 'vitest';
import { TestDevice } from '../../test/device';
import { PushStandIn } from '../../test/pushStandIn';
import { createAppState, preferencesChanged } from '../state/appState';
import { checkForAlerts } from './alertCheck';
import { KeptCopies } from './keptCopies';
import { ownSource } from './serverSources';

let now = Date.UTC(2026, 2, 20, 15);
const server = await startStandIn({ now: () => now });
afterAll(() => server.close());

function phoneOf(owner, tokens = owner.tokens) {
  const { api, storage } = new TestDevice(server.url, tokens);
  const runtime = { api, storage, session: tokens.session, state: createAppState() };
  const push = new PushStandIn(server, owner.site.key);
  return { runtime, push, check: (otherwise) => checkForAlerts(runtime, push, otherwise) };
}

async function ownerWithRule() {
  const owner = await TestOwner.on(server);
  await owner.setRule('north', 'lt', 20);
  return owner;
}

test('acceptance 10: each device is told once, in its own units, and again only after 30 minutes', async () => {
  const owner = await ownerWithRule();
  const phone = phoneOf(owner);
  const tablet = phoneOf(owner, await signIn(server.url, { email: owner.tokens.session.email }));
  tablet.runtime.state.dispatch(preferencesChanged({ units: 'metric' }));
  await Promise.all([phone.push.register(), tablet.push.register()]);

  for (const [minutes, value] of [
    [0, 18],
    [29, 17],
    [1, 16],
  ]) {
    now += minutes * MINUTE_MS;
    await phone.push.emit('north', value);
    // Twice at once, as two tabs would, or the open app and a background run.
    await Promise.all([phone.check(), phone.check(), tablet.check()]);
  }
  expect(phone.push.notices.map(({ title }) => title)).toEqual([
    'North line: 18.0 inHg',
    'North line: 16.0 inHg',
  ]);
  expect(tablet.push.notices).toMatchObject([
    { title: 'North line: 61.0 kPa', body: expect.stringContaining('Vacuum below 67.7 kPa at Home woods') },
    { target: { siteId: owner.site.id, sensorId: owner.site.sensorIds.north } },
  ]);
});

test('an alert waits through a lost reply, and until it can be shown somehow', async () => {
  const { push, check } = phoneOf(await ownerWithRule());
  await push.emit('north', 18);
  server.faults.loseReply = true;
  await expect(check()).rejects.toThrow('cannot be reached');
  server.faults.loseReply = false;
  expect(await check(() => false)).toEqual({ hasSites: true, told: 0 });

  const showInApp = vi.fn(() => true);
  await check(showInApp);
  await push.register();
  await check(showInApp);
  expect(showInApp).toHaveBeenCalledOnce();
  expect(push.notices).toEqual([]);
});

test('ages go by the server’s clock, and a site that is gone leaves the device', async () => {
  const owner = await TestOwner.on(server);
  const { runtime } = phoneOf(owner);
  const source = ownSource(runtime, owner.site.accountId);
  const name = KeptCopies.nameFor(owner.site.id, 'map');
  await source.kept.write(name, 'a map');
  await source.listSites();
  expect(Math.abs(source.clock.now() - now)).toBeLessThan(MINUTE_MS);
  expect(await source.kept.read(name)).toEqual({ value: 'a map' });

  await server.db.deleteFrom('sites').where('id', '=', owner.site.id).execute();
  await source.listSites();
  expect(await source.kept.read(name)).toBeNull();
});
