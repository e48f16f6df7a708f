/** UNH Extension's allowance, in CFM for every 100 taps. */
export const CFM_PER_100_TAPS = { low: 1, high: 1.5 } as const;

/** The air that a pump must move at its working vacuum. */
export const pumpCfmFor = (taps: number, cfmPer100Taps: number = CFM_PER_100_TAPS.low): number =>
  (taps * cfmPer100Taps) / 100;
