import { Barometer } from 'expo-sensors';

const UPDATE_INTERVAL_MS = 2000;

/** A sensor that cannot be asked is as good as none. */
export const hasBarometer = (): Promise<boolean> => Barometer.isAvailableAsync().catch(() => false);

/** Reports station pressure in hPa until stopped. An iPhone that is refused Motion access reports nothing. */
export function watchBarometer(onPressure: (hectopascals: number) => void): () => void {
  Barometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  const subscription = Barometer.addListener(({ pressure }) => onPressure(pressure));
  return () => subscription.remove();
}
