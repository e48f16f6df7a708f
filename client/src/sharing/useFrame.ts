import type { FrameCycle } from '@sugarhouse/core/sharing/frames';
import { useEffect, useMemo, useState } from 'react';

/** A browser's scanner reads about three times a second, and a phone's far more often. */
const FRAME_MS = 250;

/** The text to draw as a QR code now, and its place in the present round, from 0. */
export function useFrame(cycle: FrameCycle, isPlaying = true): { text: string; place: number } {
  const [index, setIndex] = useState(0);
  useEffect(() => {
    if (!isPlaying || cycle.sliceCount === 1) return;
    // Timed from each drawing, so that a slow phone still shows every frame for long enough.
    const timer = setTimeout(() => setIndex(index + 1), FRAME_MS);
    return () => clearTimeout(timer);
  }, [cycle, index, isPlaying]);
  return useMemo(() => ({ text: cycle.frameAt(index), place: index % cycle.sliceCount }), [cycle, index]);
}
