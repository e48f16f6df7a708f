import fc from 'fast-check';
import { expect, test } from 'vitest';
import { textWidth } from './fitText';
import { LABEL_SIZE, layOutLabel } from './labelLayout';
import { renderLabelPages } from './labelPage';
import { aBarrel } from '../fixtures/barrels';

const producer = { producerName: 'North Ridge Maple', address: '12 Hill Road\nCabot, VT 05647' };
const words = (...args: Parameters<typeof layOutLabel>) => layOutLabel(...args).lines.map(({ text }) => text);

test('a label carries the producer, the lot and the figures', () => {
  const barrel = aBarrel({ drumNumber: 'D-17' });
  expect(words(barrel, producer, 'us').join('|')).toMatch(
    /North Ridge Maple\|12 Hill Road\|Cabot, VT 05647.*2026-001\|Grade A Amber.*66.9.*40.1 gal.*486.3 lb.*42.1 lb.*444.2 lb.*Mar 14, 2026.*D-17/,
  );
  expect(words(barrel, producer, 'metric')).toEqual(expect.arrayContaining(['201.5 kg', '151.8 L']));
  expect(layOutLabel(barrel, producer, 'us').qr.value).toContain(barrel.id);
});

test('Processing Grade is marked not for retail', () => {
  expect(words(aBarrel({ grade: 'processing' }), producer, 'us').join()).toContain('Not for retail sale');
});

test('the longest texts that a record allows stay whole and inside their boxes', () => {
  const text = (maxLength: number) =>
    fc.string({ unit: fc.constantFrom(...'WWmi0 \né枫'), maxLength, size: 'max' });
  const letters = (texts: string[]) => texts.join('').replace(/[\s,]/g, '');
  fc.assert(
    fc.property(text(120), text(240), text(40), (producerName, address, lotCode) => {
      const { lines } = layOutLabel(aBarrel({ lotCode }), { producerName, address }, 'us');
      expect(letters(lines.map(({ text }) => text))).toContain(
        letters([producerName, address, 'LOT', lotCode]),
      );
      for (const line of lines) {
        expect(textWidth(line.text, line.size)).toBeLessThanOrEqual(line.width);
        expect(line.top + line.height).toBeLessThan(LABEL_SIZE.height);
      }
    }),
    { numRuns: 40 },
  );
});

test('typed markup stays text on the printed page, which is black and white only', () => {
  const label = layOutLabel(
    aBarrel({ lotCode: '</title>' }),
    { ...producer, producerName: '<b>A & B</b>' },
    'us',
  );
  const page = renderLabelPages([label], () => '');
  expect(page).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;');
  expect(page.match(/<\/title>/g)).toHaveLength(1);
  expect(new Set(page.match(/#\w{3,6}\b/g))).toEqual(new Set(['#000', '#fff']));
});
