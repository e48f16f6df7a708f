import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Numbers from 0 up to 1, the same for one seed on every device. */
export function seededRandom(seed: number): () => number {
  const generator = xoroshiro128plus(seed);
  // Small seeds start out with small, similar numbers.
  generator.jump();
  return () => uniformFloat64(generator);
}
