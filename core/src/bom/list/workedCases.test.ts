import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { sumOf } from '../../arithmetic';
import { readMapFile } from '../../maps/files/readMapFile';
import { checkDesign } from '../check/checkDesign';
import { summarise } from '../export/summary';
import { readNetwork } from '../network/network';
import { DEFAULT_SETTINGS } from '../settings';
import { area, box, line, pin, woods } from '../testWoods';
import { costLines, costLineText } from './itemText';
import { listMaterials, NO_PURCHASING } from './materials';

// Item, needed, packs to buy, placeholder price and cost. A row without a size covers every size.
const CASE_C = [
  ['pipe-1', 2520, 6, 200, 1200],
  ['pipe-1_25', 630, 3, 195, 585],
  ['wire', 3210, 2, 90, 180],
  ['wireTie', 2000, 2, 20, 40],
  ['sideTieWire', 900, 1, 45, 45],
  ['anchor', 6, 6, 4, 24],
  ['grip', 6, 6, 12, 72],
  ['tensioner', 3, 3, 6, 18],
  ['coupler-1', 4, 4, 7, 28],
  ['coupler-1_25', 2, 2, 7, 14],
  ['wye-1_25', 1, 1, 30, 30],
  ['reducer-1_25-1', 2, 2, 9, 18],
  ['valve', 3, 3, 25, 75],
  ['plug-1', 2, 2, 3, 6],
  ['gauge', 3, 3, 12, 36],
  ['inlet-1_25', 1, 1, 8, 8],
  ['clamp', 28, 28, 1.5, 42],
  ['lateral', 16500, 33, 50, 1650],
  ['drop', 1980, 4, 50, 200],
  ['spout', 630, 7, 25, 175],
  ['tee', 480, 480, 0.35, 168],
  ['saddle', 120, 120, 4, 480],
  ['hook', 120, 120, 0.5, 60],
  ['endFitting', 120, 120, 0.6, 72],
] as const;

const inRow = (row: string) => (item: { key: string; kind: string }) => item.key === row || item.kind === row;

describe('case C: a 600 ft trunk and two 1,200 ft lines on ten acres', () => {
  const top = Math.sqrt(600 ** 2 - 24 ** 2);
  const run = Math.sqrt(1200 ** 2 - 36 ** 2);
  const network = readNetwork(
    woods([
      pin('Pump house', 'pumpHouse', [0, 0, 0]),
      line(
        'Trunk',
        [
          [0, 0, 0],
          [0, top, 24],
        ],
        { diameterIn: 1.25 },
      ),
      line('West', [
        [-0.6 * run, top + 0.8 * run, 60],
        [0, top, 24],
      ]),
      line('East', [
        [0, top, 24],
        [0.6 * run, top + 0.8 * run, 60],
      ]),
      area('Ten acres', box(-330, top, 330, top + 660)),
    ]),
  );
  const pricesCents = new Map(
    CASE_C.flatMap(([row, , , price]) =>
      listMaterials(network)
        .items.filter(inRow(row))
        .map(({ key }) => [key, Math.round(price * 100)] as const),
    ),
  );
  const materials = listMaterials(network, { ...NO_PURCHASING, pricesCents });

  it.each(CASE_C)('%s: needs %d, buys %d', (row, needed, packs, _price, cost) => {
    const items = materials.items.filter(inRow(row));
    expect(sumOf(items, (item) => item.needed)).toBe(needed);
    expect(sumOf(items, (item) => item.packs)).toBe(packs);
    expect(sumOf(items, (item) => item.costCents ?? NaN)).toBe(cost * 100);
  });

  it('totals 5,226.00 with no other tubing, and keeps the unpriced equipment apart', () => {
    expect(materials.tubing).toMatchObject({ cents: 522_600, unpriced: 0 });
    expect(costLines(materials).map((sum) => [sum.label, costLineText(sum), sum.incomplete])).toEqual([
      ['Tubing', '$5,226.00', ''],
      ['Tubing per tap', '$8.71', ''],
      ['Tubing per acre', '$522.60', ''],
      ['Equipment', 'no price', 'Incomplete: 4 items have no price'],
      ['Total', '$5,226.00', 'Incomplete: 4 items have no price'],
    ]);
  });

  it('buys 33 rolls for exactly 33 rolls, and 34 for a little more', () => {
    const rolls = (tubingAllowancePct: number) =>
      listMaterials({ ...network, settings: { ...DEFAULT_SETTINGS, tubingAllowancePct } }).items.find(
        inRow('lateral'),
      )?.packs;
    expect([rolls(10), rolls(10.01)]).toEqual([33, 34]);
  });

  it('words each rule with the numbers of this map', () => {
    const rule = (row: string) => materials.items.find(inRow(row))?.rule;
    expect(rule('pipe-1')).toBe('2,400 ft along the slope in 2 lines, plus 5 %.');
    expect(rule('wire')).toBe('3,000 ft of mainline, plus 5 %, plus 10 ft at each of 6 ends.');
    expect(rule('lateral')).toBe('600 taps × 25 ft, plus 10 %.');
    expect(listMaterials(network, NO_PURCHASING, 'metric').items[0]?.rule).toMatch(/^732 m along the slope/);
  });
});

it('field case 19: the ten-acre file gives 600 taps, its pipe and the packs of case C', () => {
  const file = readFileSync(new URL('../../maps/files/fixtures/ten-acres.geojson', import.meta.url));
  let ids = 0;
  const network = readNetwork(readMapFile(file, 'ten-acres.geojson', () => `id${ids++}`).document);
  const materials = listMaterials(network);
  const { taps, mainlineFt, findings } = summarise(materials, checkDesign(network));
  expect(taps).toBe(600);
  expect(mainlineFt).toEqual({ '1': expect.closeTo(2390, 0), '1.25': expect.closeTo(598, 0) });
  expect(
    CASE_C.map(([row]) => [row, sumOf(materials.items.filter(inRow(row)), ({ packs }) => packs)]),
  ).toEqual(CASE_C.map(([row, , packs]) => [row, packs]));
  expect(findings.map(({ title }) => title)).toEqual([
    'Pump house needs a 6 CFM pump',
    'Pump house needs 1,200 gal of storage',
  ]);
});

it('case A: 100 taps on 3/16 with no allowance take 3,000 ft in 4 laterals', () => {
  const settings = { ...DEFAULT_SETTINGS, lateralSizeIn: 3 / 16, tubingAllowancePct: 0 };
  const { items } = listMaterials(
    readNetwork(
      woods([
        line(
          'Main',
          [
            [0, 0],
            [0, 300],
          ],
          { taps: 100 },
        ),
      ]),
      settings,
    ),
  );
  expect(items.find(inRow('lateral'))).toMatchObject({
    name: 'Lateral tubing, 3/16 in',
    needed: 3000,
    packs: 4,
  });
  expect(items.find(inRow('endFitting'))?.needed).toBe(4);
});

it('case B: 1,000 ft of 1 in on vacuum carries 800 taps, and 6,000 taps need 60 CFM', () => {
  const titles = (taps: number) =>
    checkDesign(
      readNetwork(
        woods([
          pin('Pump', 'pumpHouse', [0, 0]),
          line(
            'Main',
            [
              [0, 0, 0],
              [0, 998.7, 50],
            ],
            { taps },
          ),
        ]),
      ),
    ).map(({ title }) => title);
  expect(titles(800)).not.toContain('Main is too small');
  expect(titles(801)).toContain('Main is too small');
  expect(titles(6000)).toContain('Pump needs a 60 CFM pump');
});
