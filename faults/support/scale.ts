/** `npm run faults` runs each scenario at full size. Everywhere else it is short. */
export const scaled = (full: number, short: number): number => (process.env.FAULTS === 'full' ? full : short);

/** Waits that spread evenly up to `longestMs` over any number of rounds, the same on every run. */
export const delayOf = (round: number, longestMs: number): number => ((round * 0.618034) % 1) * longestMs;
