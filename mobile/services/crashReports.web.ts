// Crashlytics has no browser library, and a page carries on after an uncaught error.
export function reportCrash(_error: unknown): void {}

export function catchUncaughtErrors(_onError: () => void): void {}
