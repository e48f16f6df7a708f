import type { AlertTarget, PushChannel, PushPermission } from '@sugarhouse/client/monitoring/pushChannel';
import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'alerts';

// Otherwise a notification is swallowed while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs its channel before it will ask or show. It does nothing on iOS. */
const makeChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Sensor alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });

const permissionOf = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission =>
  granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';

/** Local notifications only. No push token is ever asked for. */
export const pushChannel: PushChannel = {
  register: () =>
    makeChannel()
      .then(() => Notifications.requestPermissionsAsync())
      .then(permissionOf),
  permission: () => Notifications.getPermissionsAsync().then(permissionOf),

  async receive({ id, title, body, target }) {
    if ((await pushChannel.permission()) !== 'granted') return false;
    await makeChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
    return true;
  },

  onOpen(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data as AlertTarget);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
