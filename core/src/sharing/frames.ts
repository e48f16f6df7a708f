import { base32nopad } from '@scure/base';
import { createDecoder, createEncoder, type EncodedBlock, type LtDecoder } from 'luby-transform';
import { seededRandom } from '../sample/random';
import { seal, sealOf, unseal, viewOf } from './checksum';
import { ShareProblem } from './problems';
import { FRAME_PREFIX } from './readCode';

const FRAME_VERSION = 1;
const FRAME = new RegExp(`^${FRAME_PREFIX}(\\d{1,4}):(.*)$`, 's');
/** With the header and checksum this fills a version 13 QR code at level M, which cameras read well off a screen. */
const MAX_SLICE_BYTES = 267;
/** More would take minutes to scan. */
export const MAX_SLICES = 300;
const MOST_MIXED = 6;
const NO_SLICE = 0xffff;
const HEADER_BYTES = 8 + 2 * MOST_MIXED;
/** A scanner needs about this many different frames for each slice. */
const FRAMES_PER_SLICE = 1.3;
const MAPS_AT_ONCE = 4;

const sliceCountOf = (packedLength: number): number => Math.ceil(packedLength / MAX_SLICE_BYTES);
const sliceBytesOf = (packedLength: number): number => Math.ceil(packedLength / sliceCountOf(packedLength));

export interface FrameCycle {
  /** The first `sliceCount` frames hold the whole map. A map of one slice is a still code. */
  sliceCount: number;
  /** The text of any frame from 0 on. */
  frameAt: (index: number) => string;
}

/**
 * Rounds of plain slices alternate with rounds of slices mixed at random (a Luby transform code), so a clean scan
 * needs no spare frames, and a missed frame is made up by others. Null if the map is too large.
 */
export function cycleOf(packed: Uint8Array): FrameCycle | null {
  const sliceCount = sliceCountOf(packed.length);
  if (sliceCount > MAX_SLICES) return null;
  const encoder = createEncoder(packed, sliceBytesOf(packed.length), false);

  function slicesAt(index: number): number[] {
    if (sliceCount === 1 || Math.floor(index / sliceCount) % 2 === 0) return [index % sliceCount];
    const random = seededRandom(Math.imul(index, 0x9e3779b1));
    const slices = new Set<number>();
    while (slices.size < Math.min(MOST_MIXED, Math.max(2, sliceCount >> 1)))
      slices.add(Math.floor(random() * sliceCount));
    return [...slices];
  }

  function frameAt(index: number): string {
    const slices = slicesAt(index);
    const header = new Uint8Array(HEADER_BYTES).fill(0xff);
    const view = viewOf(header);
    view.setUint32(0, sealOf(packed));
    view.setUint32(4, packed.length);
    slices.forEach((slice, at) => view.setUint16(8 + 2 * at, slice));
    return `${FRAME_PREFIX}${FRAME_VERSION}:${base32nopad.encode(seal([header, encoder.createBlock(slices).data]))}`;
  }
  return { sliceCount, frameAt };
}

function decodeBase32(text: string): Uint8Array {
  try {
    return base32nopad.decode(text);
  } catch {
    throw new ShareProblem('damaged');
  }
}

function readFrame(text: string): EncodedBlock {
  const [, version, body = ''] = FRAME.exec(text) ?? [];
  if (Number(version) !== FRAME_VERSION)
    throw new ShareProblem(Number(version) > FRAME_VERSION ? 'newer' : 'damaged');
  const frame = unseal(decodeBase32(body));
  if (frame.length <= HEADER_BYTES) throw new ShareProblem('damaged');
  const view = viewOf(frame);
  const bytes = view.getUint32(4);
  const k = sliceCountOf(bytes);
  if (k > MAX_SLICES) throw new ShareProblem('tooLarge');
  const slots = Array.from({ length: MOST_MIXED }, (_, at) => view.getUint16(8 + 2 * at));
  const indices = [...new Set(slots.filter((slice) => slice !== NO_SLICE))];
  const data = frame.slice(HEADER_BYTES);
  if (indices.length === 0 || indices.some((slice) => slice >= k) || data.length !== sliceBytesOf(bytes))
    throw new ShareProblem('damaged');
  return { k, bytes, checksum: view.getUint32(0), indices, data };
}

export type Collected = { packed: Uint8Array } | { fraction: number };

/** Takes frames in any order. Each map's go to a decoder of their own, so two codes in view never mix. */
export class FrameCollector {
  private readonly maps = new Map<string, { decoder: LtDecoder; seen: Set<string> }>();

  add(text: string): Collected {
    const block = readFrame(text);
    const { k, bytes, checksum } = block;
    const key = `${checksum} ${bytes}`;
    const { decoder, seen } = this.maps.get(key) ?? { decoder: createDecoder(), seen: new Set<string>() };
    this.maps.delete(key);
    seen.add(block.indices.join());
    if (decoder.addBlock(block)) {
      // The decoder's own `getDecoded` would try to inflate these bytes, with no limit.
      const packed = new Uint8Array(k * sliceBytesOf(bytes));
      decoder.decodedData.forEach((slice, at) => packed.set(slice!, at * slice!.length));
      return { packed: packed.subarray(0, bytes) };
    }

    this.maps.set(key, { decoder, seen });
    if (this.maps.size > MAPS_AT_ONCE) this.maps.delete([...this.maps.keys()][0]!);
    // Mixed frames pay off all at once near the end, so they count before they have been solved.
    return { fraction: Math.max(decoder.decodedCount / k, Math.min(0.95, seen.size / FRAMES_PER_SLICE / k)) };
  }
}
