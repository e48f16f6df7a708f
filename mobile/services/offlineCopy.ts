/** A phone build is on the device already. */
export function keepAppForOffline(): void {}
