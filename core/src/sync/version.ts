export interface Version {
  updatedAt: number;
  rev: string;
}

/** Last write wins, and the greater `rev` breaks a tie. Devices and the server share this one rule. */
export const isNewer = (candidate: Version, held: Version): boolean =>
  candidate.updatedAt === held.updatedAt ? candidate.rev > held.rev : candidate.updatedAt > held.updatedAt;

/** An edit is always later than the version that it edited, whatever the clock says. */
export const nextStamp = (now: number, editedStamp = 0): number => Math.max(now, editedStamp + 1);
