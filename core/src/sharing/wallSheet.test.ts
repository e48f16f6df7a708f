import { expect, test } from 'vitest';
import { line, woods } from '../bom/testWoods';
import { renderWallSheet } from './wallSheet';

test('names stay text, and every frame of a no-signal code is printed', () => {
  const document = woods([
    line('<i>Ridge', [
      [0, 0],
      [100, 0],
    ]),
  ]);
  document.map = { ...document.map, name: '<script>A & B' };
  const page = renderWallSheet(document, { frames: ['one', 'two'] }, (value) => `[${value}]`, 'us');
  expect(page).toContain('<h1>&lt;script&gt;A &amp; B</h1>');
  expect(page).not.toMatch(/<script|<i>/);
  expect(page).toMatch(/all 2 codes.*\[one\].*1 of 2.*\[two\].*2 of 2/);
});
