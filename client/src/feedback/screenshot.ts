import {
  MAX_SCREENSHOT_BYTES,
  SCREENSHOT_TOO_LARGE,
  SCREENSHOT_WRONG_TYPE,
  screenshotTypeOf,
  SIGNATURE_BYTES,
} from '@sugarhouse/core/feedback/screenshot';
import { strToU8 } from 'fflate';

const BYTES_PER_CHARACTER = 3 / 4;

export const decodeBase64 = (text: string): Uint8Array<ArrayBuffer> =>
  strToU8(atob(text), true) as Uint8Array<ArrayBuffer>;

/** Why the server would refuse this picture, told at once since the device may not reach it for days. */
export function findScreenshotProblem(base64: string): string | undefined {
  if (base64.length * BYTES_PER_CHARACTER > MAX_SCREENSHOT_BYTES) return SCREENSHOT_TOO_LARGE;
  const start = decodeBase64(base64.slice(0, SIGNATURE_BYTES / BYTES_PER_CHARACTER));
  return screenshotTypeOf(start) ? undefined : SCREENSHOT_WRONG_TYPE;
}
