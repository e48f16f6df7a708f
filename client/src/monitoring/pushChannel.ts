/** What a tap on a notice opens. */
export type AlertTarget = { siteId: string; sensorId: string; at: string };

export interface AlertNotice {
  /** The same for one alert on every device. */
  id: string;
  title: string;
  body: string;
  target: AlertTarget;
}

export type PushPermission = 'granted' | 'unasked' | 'denied' | 'unavailable';

/** How a device tells its user of an alert. There is no push vendor behind it: the app asks the server. */
export interface PushChannel {
  /** Asks the user's leave to notify, if the system still allows asking. */
  register(): Promise<PushPermission>;
  permission(): Promise<PushPermission>;
  /** Raises a notification. False if this device may not or cannot. */
  receive(notice: AlertNotice): Promise<boolean>;
  /** Calls back for each tap, the one that started the app included. Returns a way to stop. */
  onOpen(listener: (target: AlertTarget) => void): () => void;
}
