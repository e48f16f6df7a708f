import { checkForAlerts } from '@sugarhouse/client/monitoring/alertCheck';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { pushChannel } from './pushChannel';
import { runtime } from './runtime';

const TASK = 'check-for-alerts';
/** The least that either system allows. Both treat it as a wish. */
const INTERVAL_MINUTES = 15;

export const CLOSED_APP_NOTE =
  'With the app open, an alert arrives within seconds. A closed app hears only when the phone lets it check: every 15 minutes at best, often hours apart, and never after a force quit. Do not rely on it alone to guard a tank or a pump.';

// Defined as the bundle loads, since the system may run it with no screen mounted.
defineTask(TASK, async () => {
  try {
    if (!runtime.session) await runtime.start();
    await checkForAlerts(runtime, pushChannel);
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  }
});

export const checkInBackground = (isWanted: boolean): Promise<void> =>
  isWanted ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(TASK);
