/** Phones decode QR codes with their own system's reader, so there is nothing to set up. */
export const prepareDecoder = (): Promise<void> => Promise.resolve();
