import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seededRandom } from '../sample/random';
import { seal } from './checksum';
import { cycleOf, FrameCollector, MAX_SLICES } from './frames';
import { PROBLEM_MESSAGES } from './problems';

function payload(length, seed = 1) {
  const random = seededRandom(seed);
  return seal([Uint8Array.from({ length }, () => random() * 256)]);
}

/** Feeds frames until a payload is whole. */
function collect(frameAt, collector = new FrameCollector()) {
  const fractions = [];
  for (let index = 0; index < 5000; index++) {
    const collected = collector.add(frameAt(index));
    if (collected.packed) return { packed: collected.packed, fractions };
    fractions.push(collected.fraction);
  }
  throw new Error('The payload never came.');
}

test('frames in any order, with any missed or repeated, give the payload, and progress never goes back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9000 }), fc.nat(), (length, seed) => {
      const packed = payload(length, seed);
      const { frameAt, sliceCount } = cycleOf(packed);
      const random = seededRandom(seed);
      const collected = collect(() => frameAt(Math.floor(random() * 6 * sliceCount)));
      expect(Buffer.compare(collected.packed, packed)).toBe(0);
      expect(collected.fractions).toEqual([...collected.fractions].sort((a, b) => a - b));
      expect(collected.fractions.every((fraction) => fraction > 0 && fraction < 1)).toBe(true);
    }),
  );
});

test('a slice that is never seen is made up from mixed frames', () => {
  const packed = payload(6000);
  const { frameAt, sliceCount } = cycleOf(packed);
  const { packed: got } = collect((index) =>
    frameAt((index % (2 * sliceCount)) + (index % (2 * sliceCount) === 5 ? 1 : 0)),
  );
  expect(got).toEqual(packed);
});

test('a frame has at most 483 characters of the QR alphanumeric set, which is version 13 at level M', () => {
  const { frameAt, sliceCount } = cycleOf(payload(267 * 10 - 4));
  expect(sliceCount).toBe(10);
  for (let index = 0; index < 20; index++) expect(frameAt(index)).toMatch(/^[0-9A-Z:]{470,483}$/);
});

test('two maps of one size in view never mix', () => {
  const payloads = [payload(3000, 1), payload(3000, 2)];
  const cycles = payloads.map(cycleOf);
  const collector = new FrameCollector();
  const inTurn = collect((index) => cycles[index % 2].frameAt(12 + (index >> 1)), collector);
  const other = payloads.findIndex((each) => Buffer.compare(each, inTurn.packed) !== 0);
  expect(inTurn.packed).toEqual(payloads[1 - other]);
  expect(collect(cycles[other].frameAt, collector).packed).toEqual(payloads[other]);
});

test('a damaged or newer frame is refused, and what was collected stays', () => {
  const packed = payload(500);
  const { frameAt } = cycleOf(packed);
  const collector = new FrameCollector();
  const frame = frameAt(1);
  collector.add(frameAt(0));
  fc.assert(
    fc.property(fc.integer({ min: 16, max: frame.length - 1 }), (at) => {
      const altered = frame.slice(0, at) + (frame[at] === 'A' ? 'Q' : 'A') + frame.slice(at + 1);
      for (const text of [altered, frame.slice(0, at)])
        expect(() => collector.add(text)).toThrow(PROBLEM_MESSAGES.damaged);
    }),
  );
  expect(() => collector.add(frame.replace('MAP1:', 'MAP2:'))).toThrow(PROBLEM_MESSAGES.newer);
  expect(collector.add(frame)).toEqual({ packed });
});

test('a payload of too many frames has no cycle', () => {
  expect(cycleOf(new Uint8Array(267 * MAX_SLICES))).not.toBeNull();
  expect(cycleOf(new Uint8Array(267 * MAX_SLICES + 1))).toBeNull();
});
