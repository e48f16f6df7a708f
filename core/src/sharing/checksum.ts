import crc32 from 'crc-32';
import { ShareProblem } from './problems';

const CHECKSUM_BYTES = 4;

const checksumOf = (bytes: Uint8Array): number => crc32.buf(bytes) >>> 0;
export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** The CRC-32 that `sealed` ends with. */
export const sealOf = (sealed: Uint8Array): number =>
  viewOf(sealed).getUint32(sealed.length - CHECKSUM_BYTES);

/** Joins `parts` and appends their CRC-32. */
export function seal(parts: readonly Uint8Array[]): Uint8Array {
  const sealed = new Uint8Array(parts.reduce((sum, { length }) => sum + length, CHECKSUM_BYTES));
  let at = 0;
  for (const part of parts) {
    sealed.set(part, at);
    at += part.length;
  }
  viewOf(sealed).setUint32(at, checksumOf(sealed.subarray(0, at)));
  return sealed;
}

export function unseal(sealed: Uint8Array): Uint8Array {
  const content = sealed.subarray(0, -CHECKSUM_BYTES);
  if (content.length === 0 || checksumOf(content) !== sealOf(sealed)) throw new ShareProblem('damaged');
  return content;
}
