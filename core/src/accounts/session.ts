/** Who is signed in on a device, as the token endpoint reports it. */
export interface Session {
  accountId: string;
  email: string;
  deviceId: string;
  /** Ends this device's lot codes: '' on the account's first device, then B, C…; null where it packs no barrels. */
  lotLetter: string | null;
}
