// The only way into the packed format and the fountain code. Reach it through `loadCodec`.
import type { MapDocument } from '@sugarhouse/core/records/map';
import { cycleOf, FrameCollector, type FrameCycle } from '@sugarhouse/core/sharing/frames';
import { packMap, unpackMap } from '@sugarhouse/core/sharing/packedMap';
import { ShareProblem } from '@sugarhouse/core/sharing/problems';

export interface PackedMap {
  bytes: Uint8Array;
  /** Null if there would be too many frames to scan. */
  cycle: FrameCycle | null;
}

export function pack(copy: MapDocument): PackedMap {
  const bytes = packMap(copy);
  return { bytes, cycle: cycleOf(bytes) };
}

export function readFile(bytes: Uint8Array): MapDocument {
  try {
    return unpackMap(bytes);
  } catch (error) {
    throw error instanceof ShareProblem && error.kind === 'damaged' ? new ShareProblem('damagedFile') : error;
  }
}

/** Gives the map once its frames are in, and until then how much of it has come, from 0 to 1. */
export type FrameReader = (frame: string) => MapDocument | number;

export function createFrameReader(): FrameReader {
  const collector = new FrameCollector();
  return (frame) => {
    const collected = collector.add(frame);
    return 'packed' in collected ? unpackMap(collected.packed) : collected.fraction;
  };
}
