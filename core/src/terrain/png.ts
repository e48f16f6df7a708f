import CRC32 from 'crc-32';
import { strToU8, zlibSync } from 'fflate';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const EIGHT_BIT_RGBA = [8, 6, 0, 0, 0];

const bigEndian = (value: number): number[] => [24, 16, 8, 0].map((shift) => (value >>> shift) & 255);

/** A square picture as a PNG, where there is no canvas. It is not compressed: that would cost a phone more than drawing it. */
export function encodePng(rgba: Uint8ClampedArray, side: number): Uint8Array<ArrayBuffer> {
  const stride = side * 4;
  const rows = new Uint8Array((stride + 1) * side);
  for (let row = 0; row < side; row++) {
    rows.set(rgba.subarray(row * stride, (row + 1) * stride), row * (stride + 1) + 1);
  }
  const chunks = Object.entries({
    IHDR: [...bigEndian(side), ...bigEndian(side), ...EIGHT_BIT_RGBA],
    IDAT: zlibSync(rows, { level: 0 }),
    IEND: [],
  });
  const png = new Uint8Array(chunks.reduce((size, [, data]) => size + 12 + data.length, SIGNATURE.length));
  png.set(SIGNATURE);
  let at = SIGNATURE.length;
  for (const [type, data] of chunks) {
    const end = at + 8 + data.length;
    png.set([...bigEndian(data.length), ...strToU8(type)], at);
    png.set(data, at + 8);
    png.set(bigEndian(CRC32.buf(png.subarray(at + 4, end))), end);
    at = end + 4;
  }
  return png;
}
