import Constants from 'expo-constants';

const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$/;

let recorder: Promise<((error: Error) => void) | null> | undefined;

/** A message may quote a name, a figure or a link, so a report holds only the kind of error and where it arose. */
function withoutPersonalData(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') });
}

async function startCrashlytics(): Promise<(error: Error) => void> {
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  // Starting it installs a handler that would send errors with their messages.
  const handler = ErrorUtils.getGlobalHandler();
  const crashlytics = getCrashlytics();
  ErrorUtils.setGlobalHandler(handler);
  return (error) => recordError(crashlytics, error);
}

/** Never fails. Crashlytics keeps reports on the phone and sends them itself, so no signal is needed. */
export function reportCrash(error: unknown): void {
  if (!Constants.expoConfig?.extra?.hasCrashReports) return;
  recorder ??= startCrashlytics().catch(() => null);
  recorder.then((record) => record?.(withoutPersonalData(error))).catch(() => undefined);
}

/** A phone closes the app on an error in a tap or a timer, with whatever was typed. This reports it and carries on. */
export function catchUncaughtErrors(onError: () => void): () => void {
  const standardHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (__DEV__) standardHandler(error, isFatal);
    reportCrash(error);
    onError();
  });
  return () => ErrorUtils.setGlobalHandler(standardHandler);
}
