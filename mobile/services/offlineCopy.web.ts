/** Lets the first screen load before the rest of the app is fetched behind it. */
const REGISTER_DELAY_MS = 1000;

/** Stores the whole web build, so that it opens with no signal, and asks the browser never to evict the log. */
export function keepAppForOffline(): void {
  if (__DEV__) return;
  void navigator.storage?.persist();
  // With no signal now, the next visit registers it.
  setTimeout(() => navigator.serviceWorker?.register('/sw.js').catch(() => undefined), REGISTER_DELAY_MS);
}
