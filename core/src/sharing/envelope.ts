import { deflateSync, Inflate } from 'fflate';
import { seal, unseal } from './checksum';
import { isPackedMap, MAP_FILE_MAGIC, MAX_PACKED_BYTES } from './mapFile';
import { ShareProblem } from './problems';
import { ByteReader, writeVarints } from './varints';

export const FORMAT_VERSION = 1;
/** Deflate expands at most about a thousandfold, so one piece overshoots a section by 1 MB at worst. */
const PIECE_BYTES = 1024;

/** Each section is deflated alone, since names, steps and heights have little in common. */
export function wrapSections(sections: readonly Uint8Array[]): Uint8Array {
  const deflated = sections.flatMap((section) => {
    const bytes = deflateSync(section, { level: 9 });
    return [writeVarints([section.length, bytes.length]), bytes];
  });
  return seal([Uint8Array.of(...MAP_FILE_MAGIC, FORMAT_VERSION), ...deflated]);
}

/** Stops as soon as more comes out than the section said that it holds. */
function inflate(deflated: Uint8Array, length: number): Uint8Array {
  const inflated = new Uint8Array(length);
  let filled = 0;
  const stream = new Inflate((piece) => {
    if (filled + piece.length > length) throw new ShareProblem('damaged');
    inflated.set(piece, filled);
    filled += piece.length;
  });
  for (let at = 0; at < deflated.length; at += PIECE_BYTES)
    stream.push(deflated.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= deflated.length);
  if (filled < length) throw new ShareProblem('damaged');
  return inflated;
}

export function unwrapSections(packed: Uint8Array, count: number): Uint8Array[] {
  if (!isPackedMap(packed)) throw new ShareProblem('foreignFile');
  if (packed.length > MAX_PACKED_BYTES) throw new ShareProblem('tooLarge');
  const reader = new ByteReader(unseal(packed).subarray(MAP_FILE_MAGIC.length));
  const version = reader.varint();
  if (version !== FORMAT_VERSION) throw new ShareProblem(version > FORMAT_VERSION ? 'newer' : 'damaged');

  let room = MAX_PACKED_BYTES;
  return Array.from({ length: count }, () => {
    const length = reader.varint();
    if ((room -= length) < 0) throw new ShareProblem('tooLarge');
    return inflate(reader.take(reader.varint()), length);
  });
}
