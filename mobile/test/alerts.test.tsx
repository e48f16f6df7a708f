import { timelineSpan } from '@sugarhouse/core/monitoring/seasonSpan';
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
const yesterday = now - 86_400_000;
const season = timelineSpan({ from: yesterday, to: now }, now);
const sensors = [{ id: 'north', siteId: 'site', name: 'North line', kind: 'vacuum' }];
const site = { id: 'site', name: 'Home woods', sensors, latest: [reading], season, hasMap: false };
const siteYesterday = {
  ...site,
  latest: [{ ...reading, at: yesterday, value: 25 }],
  season: timelineSpan({ from: yesterday, to: yesterday }, yesterday),
};
const alert = { ...reading, ruleId: 'rule', firedAt: now, comparator: 'lt', threshold: 20, kind: 'vacuum' };
const REPLIES = {
  '/api/alerts/latest': {
    hasSites: true,
    alerts: [{ ...alert, siteId: 'site', siteName: site.name, sensorName: 'North line' }],
  },
  '/api/sites': { now, sites: [site] },
  '/api/sites/site/history': { span: season, stepMs: 600_000, series: {} },
};

test('a closed app that the system wakes notifies once, and a tap starts it on the sensor', async () => {
  const [[taskName, task]] = defineTask.mock.calls;
  const session = { accountId: 'ash', deviceId: 'phone', email: 'ash@example.com', lotLetter: '' };
  await runtime.keeper.keep({ access_token: 'access', refresh_token: 'refresh', session });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await task()).toBe(2);

  let answerSites;
  const sitesAnswered = new Promise((resolve) => (answerSites = resolve));
  fetch.mockImplementation(async (url) => {
    const { pathname } = new URL(url);
    if (pathname === '/api/sites') await sitesAnswered;
    const reply = REPLIES[pathname];
    return { ok: Boolean(reply), status: reply ? 200 : 503, text: async () => JSON.stringify(reply ?? {}) };
  });
  expect([await task(), await task()]).toEqual([1, 1]);
  const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(request).toMatchObject({
    content: { title: 'North line: 18.0 inHg' },
    trigger: { channelId: 'alerts' },
  });

  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  // The screen opens on the device's copy, whose timeline ends before the alert.
  await runtime.storage.write([['monitoring/ash/sites', JSON.stringify([siteYesterday])]]);
  render(<App />);
  await screen.findByTestId('chart-vacuum', {}, SLOW);
  await waitFor(() => expect(screen.queryByText('Loading the season…')).toBeNull(), SLOW);
  answerSites();
  await waitFor(
    () => expect(screen.getByTestId('chart-vacuum')).toHaveTextContent(/North line.*18\.0 inHg/),
    SLOW,
  );
  await waitFor(
    () => expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 }),
    SLOW,
  );
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);

  await act(() => runtime.signOut());
  await waitFor(() => expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName), SLOW);
});
