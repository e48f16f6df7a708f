import type { AlertTarget, PushChannel, PushPermission } from '@sugarhouse/client/monitoring/pushChannel';

const listeners = new Set<(target: AlertTarget) => void>();

async function permission(): Promise<PushPermission> {
  // Safari on a phone has none.
  if (!('Notification' in window)) return 'unavailable';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export const pushChannel: PushChannel = {
  permission,

  async register() {
    if ((await permission()) === 'unasked') await Notification.requestPermission();
    return permission();
  },

  async receive({ id, title, body, target }) {
    if ((await permission()) !== 'granted') return false;
    try {
      const notification = new Notification(title, { body, tag: id, requireInteraction: true });
      notification.onclick = () => {
        window.focus();
        notification.close();
        listeners.forEach((listener) => listener(target));
      };
      return true;
    } catch {
      // Chrome on Android lets no page raise one.
      return false;
    }
  },

  onOpen(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
