import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BUNDLED_LIBRARY } from './bundled.generated';
import { ArticleIndex } from './search';

const { articles } = BUNDLED_LIBRARY;
const index = new ArticleIndex(articles);
const idsFor = (query: string) => index.search(query)?.map(({ id }) => id);

test.each([
  ['a whole question', 'How much sap do I need for a gallon of syrup?', 'sap-to-syrup'],
  ['a tag alone', 'spiles', 'taps-per-tree'],
  ['a word of the body alone', 'glycerol', 'color-grades'],
  ['a word half typed', 'membr', 'membrane-wash'],
  ['a plural', 'ladders', 'sap-ladder'],
  ['a fraction', '3/16', 'natural-vacuum'],
  ['no accent', 'baume', 'hot-test'],
  ['a wrong letter', 'vaccum leek', 'find-a-leak'],
  ['a missing letter', 'evaportor', 'evaporator-size'],
  ['two letters swapped', 'sap lader lfit', 'sap-ladder'],
  ['one word that is nowhere', 'firewood zzzzzz', 'fuel-use'],
])('%s: "%s" finds %s first', (_kind, query, id) => {
  expect(idsFor(query)?.[0]).toBe(id);
});

test('every article is the first result for its own question', () => {
  expect(articles.map(({ title }) => idsFor(title)?.[0])).toEqual(articles.map(({ id }) => id));
});

test('a real word or a number is not taken for a typo', () => {
  expect(idsFor('sap')).not.toContain('taps-per-tree');
  expect(idsFor('218')).toEqual([]);
});

test('nothing to look for differs from nothing found', () => {
  for (const query of ['', '  ?', 'how do I']) expect(index.search(query)).toBeNull();
  expect(index.search('xylophone')).toEqual([]);
});

test('any one slip in a long word of a title still finds its article', () => {
  const words = articles.flatMap(({ id, title }) =>
    (title.toLowerCase().match(/[a-z]{8,}/g) ?? []).map((word) => ({ id, word })),
  );
  fc.assert(
    fc.property(fc.constantFrom(...words), fc.nat(6), fc.nat(3), ({ id, word }, at, slip) => {
      const middle = [
        word[at + 1]! + word[at],
        word[at + 1],
        `q${word[at + 1]}`,
        `${word[at]}q${word[at + 1]}`,
      ];
      expect(idsFor(word.slice(0, at) + middle[slip] + word.slice(at + 2))).toContain(id);
    }),
  );
});

test('any text can be searched for', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('constructor', 'sap '.repeat(50_000)));
  fc.assert(
    fc.property(text, (query) => {
      const ids = idsFor(query) ?? [];
      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});

test('related answers are on the same subject, and never the article itself', () => {
  const related = index
    .relatedTo(
      articles.find(({ id }) => id === 'hot-test')!,
      3,
    )
    .map(({ id }) => id);
  expect(related).toContain('sap-hydrometer');
  expect(related).not.toContain('hot-test');
});
