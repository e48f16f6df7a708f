import { act, render, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { App } from '@/App';
import { runtime } from '@/services/runtime';

jest.mock('react-native-maps', () => ({}));

const SLOW = { timeout: 60_000 };
const now = Date.now();
const reading = { sensorId: 'north', at: now, value: 18 };
const season = { from: now - 86_400_000, to: now };
const site = { id: 'site', name: 'Home woods', latest: [reading], season, hasMap: false };
const alert = { ...reading, ruleId: 'rule', firedAt: now, comparator: 'lt', threshold: 20, kind: 'vacuum' };
const REPLIES = {
  '/api/alerts/latest': {
    hasSites: true,
    alerts: [{ ...alert, siteId: 'site', siteName: site.name, sensorName: 'North line' }],
  },
  '/api/sites': {
    now,
    sites: [{ ...site, sensors: [{ id: 'north', siteId: 'site', name: 'North line', kind: 'vacuum' }] }],
  },
  '/api/sites/site/history': { span: season, stepMs: 600_000, series: {} },
};

test('a closed app that the system wakes notifies once, and a tap starts it on the sensor', async () => {
  const [[taskName, task]] = defineTask.mock.calls;
  const session = { accountId: 'ash', deviceId: 'phone', email: 'ash@example.com', lotLetter: '' };
  await runtime.keeper.keep({ access_token: 'access', refresh_token: 'refresh', session });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await task()).toBe(2);

  fetch.mockImplementation(async (url) => {
    const reply = REPLIES[new URL(url).pathname];
    return { ok: Boolean(reply), status: reply ? 200 : 503, text: async () => JSON.stringify(reply ?? {}) };
  });
  expect([await task(), await task()]).toEqual([1, 1]);
  const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(request).toMatchObject({
    content: { title: 'North line: 18.0 inHg' },
    trigger: { channelId: 'alerts' },
  });

  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  render(<App />);
  expect(await screen.findByTestId('chart-vacuum', {}, SLOW)).toHaveTextContent(/North line.*18\.0 inHg/);
  await waitFor(
    () => expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 }),
    SLOW,
  );
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);

  await act(() => runtime.signOut());
  await waitFor(() => expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName), SLOW);
});
