import { ShareProblem } from './problems';

const MAX_VARINT_BYTES = 7;

/** Small numbers of either sign become small whole numbers: 0, -1, 1, -2 give 0, 1, 2, 3. */
export const zigzag = (value: number): number => (value < 0 ? -2 * value - 1 : 2 * value);
export const unzigzag = (value: number): number => (value % 2 === 1 ? -(value + 1) / 2 : value / 2);

/** Unsigned LEB128. It divides instead of shifting, since a fine coordinate needs more than 32 bits. */
export function writeVarints(values: readonly number[]): Uint8Array {
  const bytes: number[] = [];
  for (let value of values) {
    for (; value >= 128; value = Math.floor(value / 128)) bytes.push(128 + (value % 128));
    bytes.push(value);
  }
  return Uint8Array.from(bytes);
}

export class ByteReader {
  private at = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get isAtEnd(): boolean {
    return this.at === this.bytes.length;
  }

  varint(): number {
    let value = 0;
    for (let place = 0; place < MAX_VARINT_BYTES && !this.isAtEnd; place++) {
      const byte = this.bytes[this.at++]!;
      value += (byte % 128) * 128 ** place;
      if (byte < 128) return value;
    }
    throw new ShareProblem('damaged');
  }

  take(length: number): Uint8Array {
    if (this.at + length > this.bytes.length) throw new ShareProblem('damaged');
    return this.bytes.subarray(this.at, (this.at += length));
  }
}
