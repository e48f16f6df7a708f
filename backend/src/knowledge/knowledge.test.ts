import fs from 'node:fs';
import path from 'node:path';
import { BUNDLED_LIBRARY } from '@sugarhouse/core/knowledge/bundled.generated';
import { describe, expect, onTestFinished, test } from 'vitest';
import { PACKAGE_ROOT } from '../paths';
import { startStandIn } from '../testing/standIn';
import { compileArticle, compileLibrary } from './authoring/compile';

const { edition, articles } = BUNDLED_LIBRARY;

test('a guest gets the article list, but not again while it is the same', async () => {
  const server = await startStandIn();
  onTestFinished(server.close);
  const ask = (query: string) => fetch(`${server.url}/api/articles${query}`);
  expect(await (await ask('')).json()).toEqual(BUNDLED_LIBRARY);
  expect(await (await ask('?have=older')).json()).toEqual(BUNDLED_LIBRARY);
  expect((await ask(`?have=${edition}`)).status).toBe(204);
});

test('what ships is what the files and calculators say now; if not, run `npm run articles`', () => {
  expect(BUNDLED_LIBRARY).toEqual(compileLibrary());
});

test('there are at least 25 questions besides the how-tos, each under its own id', () => {
  expect(articles.filter(({ video }) => !video).length).toBeGreaterThanOrEqual(25);
  expect(new Set(articles.map(({ id }) => id)).size).toBe(articles.length);
});

test('each how-to has numbered steps and an H.264 video under 1 MB', () => {
  const howTos = articles.filter(({ video }) => video);
  expect(howTos.length).toBeGreaterThanOrEqual(4);
  for (const { video, body } of howTos) {
    const file = fs.readFileSync(path.join(PACKAGE_ROOT, `mobile/assets/videos/${video}.mp4`));
    expect(file.length, video).toBeLessThan(1e6);
    expect(file.includes('avcC'), video).toBe(true);
    expect(body, video).toMatch(/^3\. /m);
  }
});

describe('an article’s file', () => {
  const FILE = `---
updated: 2026-03-01
tags: [ratio, 87]
calculator: sapToSyrup
example: { sapBrix: 2, sapGal: 87 }
figures:
  - { given: { sapBrix: 2 }, gives: { ratio: '43.5' } }
sources: [paper]
---

# How much?

About 43.5
to one.

More.
`;
  const compile = (markdown: string) =>
    compileArticle({ id: 'ratio', topic: 'Sap', markdown }, { paper: { name: 'A paper' } });

  test('gives its question, answer, link and an example in both units', () => {
    const article = compile(FILE);
    expect(article).toMatchObject({
      title: 'How much?',
      answer: 'About 43.5 to one.',
      body: 'More.',
      tags: ['ratio', '87'],
      link: { path: '/calculators/sapToSyrup' },
    });
    expect(article.example.us.results).toContainEqual({ label: 'Syrup', value: '2.0 gal' });
    expect(article.example.metric.results).toContainEqual({ label: 'Syrup', value: '7.6 L' });
  });

  test('reads the same with a byte-order mark, trailing spaces and Windows line ends', () => {
    expect(compile(`\uFEFF${FILE.replaceAll('\n', ' \r\n')}`)).toEqual(compile(FILE));
  });

  test.each([
    [/43\.5/g, '43.0', 'ratio is 43.5 by the calculator, not 43.0'],
    ['About 43.5', 'About 143.5', 'is not in the text'],
    ['sapToSyrup', 'sapToSugar', 'no calculator is named "sapToSugar"'],
    ['[paper]', '[rumour]', 'sources.yaml has no "rumour"'],
    ['sapGal: 87', 'sapGal: -1', 'sapGal: Enter'],
    ['# How much?', '', 'needs front matter'],
  ])('is refused when %s becomes "%s"', (right, wrong, message) => {
    expect(() => compile(FILE.replace(right, wrong))).toThrow(message);
  });
});
