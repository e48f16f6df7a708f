const MAX_MEGABYTES = 10;
export const MAX_SCREENSHOT_BYTES = MAX_MEGABYTES * 1e6;
export const SCREENSHOT_TOO_LARGE = `That picture is over ${MAX_MEGABYTES} MB. Choose a smaller one.`;
export const SCREENSHOT_WRONG_TYPE = 'Choose a PNG, JPEG or WebP picture.';

export const SIGNATURE_BYTES = 12;
const SIGNATURES = {
  'image/png': /^\x89PNG\r\n/,
  'image/jpeg': /^\xFF\xD8\xFF/,
  'image/webp': /^RIFF[^]{4}WEBP/,
};

/** The type that a file's first bytes show, whatever it is called. Undefined if it is not one that we take. */
export function screenshotTypeOf(bytes: Uint8Array): string | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return Object.entries(SIGNATURES).find(([, signature]) => signature.test(start))?.[0];
}
