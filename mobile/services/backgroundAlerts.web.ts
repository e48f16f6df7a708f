export const CLOSED_APP_NOTE =
  'Alerts arrive only while Sugarhouse is open in a tab, and a phone’s browser must have it on screen. A closed tab hears nothing. The closed phone app hears only when the system lets it check. Do not rely on either alone to guard a tank or a pump.';

/** A browser runs nothing once its tab is closed. */
export const checkInBackground = async (_isWanted: boolean): Promise<void> => undefined;
