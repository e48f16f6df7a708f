// The first device adds nothing. I and O are left out because on a drum they read as 1 and 0.
const LOT_LETTERS = ['', ...'BCDEFGHJKLMNPQRSTUVWXYZ'];

export const MAX_PACKING_DEVICES = LOT_LETTERS.length;

/** The first place that no device of the account holds, or undefined when all are taken. */
export const firstFreeLotLetter = (taken: readonly (string | null)[]): string | undefined =>
  LOT_LETTERS.find((letter) => !taken.includes(letter));
