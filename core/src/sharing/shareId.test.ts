import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PROBLEM_MESSAGES } from './problems';
import { readCode } from './readCode';
import { formatShareId, isShareId, shareIdFrom } from './shareId';

const shareIds = fc.uuid({ version: 4 }).map(shareIdFrom);
const ID = shareIdFrom('0a1b2c3d-4e5f-4061-8273-8495a6b7c8d9');

test('an ID holds 90 random bits of its UUID', () => {
  const zero = '00000000-0000-4000-8000-000000000000';
  const flipped = [...zero].flatMap((digit, at) =>
    digit === '0' ? ['1', '2', '4', '8'].map((bit) => zero.slice(0, at) + bit + zero.slice(at + 1)) : [],
  );
  expect(new Set([zero, ...flipped].map(shareIdFrom)).size).toBe(1 + 90);
});

test('any one wrong character, and any swap of neighbours, is caught', () => {
  fc.assert(
    fc.property(shareIds, (shareId) => {
      const typos = [...shareId].flatMap((_, at) => [
        ...[...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'].map(
          (other) => shareId.slice(0, at) + other + shareId.slice(at + 1),
        ),
        shareId.slice(0, at) + (shareId[at + 1] ?? '') + shareId[at] + shareId.slice(at + 2),
      ]);
      expect(new Set(typos.filter(isShareId))).toEqual(new Set([shareId]));
    }),
    { numRuns: 25 },
  );
});

test('case, spacing and look-alike letters are forgiven', () => {
  fc.assert(
    fc.property(
      shareIds,
      fc.constantFrom(' ', '-', ' – ', ''),
      fc.constantFrom('l', 'I'),
      (shareId, gap, one) => {
        const typed = formatShareId(shareId)
          .toLowerCase()
          .replaceAll('-', gap)
          .replaceAll('0', 'O')
          .replaceAll('1', one);
        expect(readCode(` ${typed}\n`, 'typed')).toEqual({ kind: 'id', shareId, origin: null });
      },
    ),
  );
});

test.each([
  [`https://Maple.example/s/${ID}`, 'https://maple.example'],
  [`Our map: http://10.0.0.2:3000/s/${ID}/maps/x?from=sms. See you!`, 'http://10.0.0.2:3000'],
  [`sugarhouse://s/${ID}`, null],
])('the link in %s is found', (text, origin) => {
  expect(readCode(text, 'camera')).toEqual({ kind: 'id', shareId: ID, origin });
});

test.each([
  ['sugarhouse://barrels/b1', 'camera', 'barrelLabel'],
  ['sugarhouse://barrels/sample-barrel-3', 'camera', 'sampleLabel'],
  ['https://shop.example/s/syrup', 'camera', 'foreign'],
  ['https://shop.example/syrup', 'typed', 'foreign'],
  ['WIFI:S:barn;;', 'camera', 'foreign'],
  ['012345678905', 'camera', 'foreign'],
  [`https://maple.example/s/Z${ID.slice(1)}`, 'camera', 'damaged'],
  [`Z${ID.slice(1)}`, 'typed', 'typo'],
  [ID.slice(1), 'typed', 'typo'],
])('%s by %s is refused as %s', (text, source, kind) => {
  expect(() => readCode(text, source)).toThrow(PROBLEM_MESSAGES[kind]);
});
