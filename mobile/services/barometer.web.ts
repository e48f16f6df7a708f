/** Browsers give no access to a barometer. */
export const hasBarometer = async (): Promise<boolean> => false;

export const watchBarometer =
  (_onPressure: (hectopascals: number) => void): (() => void) =>
  () =>
    undefined;
