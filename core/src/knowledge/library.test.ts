import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_ARTICLES, MAX_BODY_LENGTH } from './article';
import { BUNDLED_LIBRARY } from './bundled.generated';
import { mergeArticles, readLibrary } from './library';

const [first, second] = BUNDLED_LIBRARY.articles;
const listOf = (...articles) => ({ edition: 'next', articles });

test('the later copy of an article wins, and a server that lacks one does not remove it', () => {
  const corrected = { ...first, updated: '2099-01-01', answer: 'Corrected.' };
  const outdated = { ...second, updated: '2001-01-01', answer: 'Outdated.' };
  const added = { ...first, id: 'added' };
  expect(mergeArticles([first, second], [added, outdated, corrected])).toEqual([corrected, second, added]);
  expect(mergeArticles([first, second], [])).toEqual([first, second]);
});

test.each([
  ['a link out of the app', { link: { label: 'Go', path: 'https://example.invalid/' } }],
  ['a link with no scheme', { link: { label: 'Go', path: '//example.invalid' } }],
  ['a script for a source', { sources: [{ name: 'Go', url: 'javascript:void(0)' }] }],
  ['a video from elsewhere', { video: 'https://example.invalid/a.mp4' }],
  ['too long a body', { body: 'a'.repeat(MAX_BODY_LENGTH + 1) }],
  ['too wide a table', { body: `${'|a'.repeat(1000)}|\n${'|-'.repeat(1000)}|` }],
  ['no source', { sources: [] }],
])('an article with %s is left out, and the rest are read', (_fault, fields) => {
  expect(readLibrary(listOf({ ...first, ...fields }, second))).toEqual(listOf(second));
});

test('fields from a later version are passed over', () => {
  expect(readLibrary(listOf({ ...first, audio: 'a' }))).toEqual(listOf(first));
});

test('what is not a list of articles reads as none', () => {
  expect(readLibrary(listOf(...Array(MAX_ARTICLES + 1).fill(first)))).toBeNull();
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      expect(readLibrary(value)).toBeNull();
      expect(readLibrary(listOf(value))).toEqual(listOf());
    }),
  );
});
