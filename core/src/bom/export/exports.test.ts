import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { unsaved } from '../../maps/makers';
import { checkDesign } from '../check/checkDesign';
import { listMaterials, NO_PURCHASING } from '../list/materials';
import { mapOutline } from '../mapOutline';
import { readNetwork } from '../network/network';
import { line, pin, woods } from '../testWoods';
import { materialsCsv } from './csv';
import { orderSheetHtml } from './orderSheet';

const MARKUP = '=<img src=x>, "A"';
const drawn = woods([
  pin(MARKUP, 'tank', [0, 0]),
  line(
    `${MARKUP} line`,
    [
      [0, 0],
      [0, 1000],
    ],
    { taps: 2000 },
  ),
]);
const document = { ...drawn, map: { ...drawn.map, name: MARKUP } };
const network = readNetwork(document);
const purchasing = {
  ...NO_PURCHASING,
  pricesCents: new Map([['pipe-1', 20_050]]),
  onHand: new Map([['anchor', 2]]),
  customItems: [
    unsaved({
      kind: 'bomCustomItem',
      id: 'own',
      mapId: 'woods',
      name: MARKUP,
      quantity: 1,
      priceCents: 500,
      equipment: false,
    } as const),
  ],
};

it('writes metric CSV that reads back, with names kept as text and the total marked incomplete', () => {
  const csv = materialsCsv(listMaterials(network, purchasing, 'metric'));
  const { data: rows, errors } = Papa.parse<Record<string, string>>(csv, {
    header: true,
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  expect(rows[0]).toMatchObject({
    Item: 'Mainline pipe, 1 in',
    Buy: '3',
    'Pack size': '152.4',
    Unit: 'm',
    Needed: '320',
    Cost: '601.50',
  });
  expect(rows.find(({ Group }) => Group === 'Your own items')?.Item).toBe(`'${MARKUP}`);
  expect(rows.at(-1)).toMatchObject({
    Item: 'Total',
    Cost: '606.50',
    Rule: expect.stringMatching(/^Incomplete: \d+ items/),
  });
});

it('prints what to buy, the map and the open problems, with names kept as text', () => {
  const html = orderSheetHtml({
    document,
    materials: listMaterials(network, purchasing),
    findings: checkDesign(network),
    producer: { producerName: MARKUP, address: '' },
    date: 'Mar 1, 2026',
  });
  for (const text of ['3 rolls of 500 ft', '$606.50', 'Incomplete', '<polyline', 'line is too small'])
    expect(html).toContain(text);
  expect(html).not.toMatch(/<img|End anchors/);
});

it('outlines an empty map, a lone pin and a long line inside the frame', () => {
  expect(mapOutline(woods([]))).toMatch(/^<svg[^>]+><\/svg>$/);
  expect(mapOutline(woods([pin('Tank', 'tank', [0, 0])]), { width: 200, height: 100 })).toContain(
    'cx="100" cy="50"',
  );
  expect(mapOutline(drawn, { width: 200, height: 100 })).toContain('points="100,66 100,34"');
});
