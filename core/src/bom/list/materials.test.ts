import { describe, expect, it } from 'vitest';
import { sumOf } from '../../arithmetic';
import type { Feature } from '../../maps/document';
import { unsaved } from '../../maps/makers';
import { readNetwork } from '../network/network';
import { area, box, lateral, line, pin, woods } from '../testWoods';
import { listMaterials, NO_PURCHASING, type Materials } from './materials';
import { byLine, placeOf } from './views';

const amounts = ({ items }: Materials) => Object.fromEntries(items.map(({ key, amount }) => [key, amount]));
const list = (...features: Feature[]) => listMaterials(readNetwork(woods(features)));
const joining = (...features: Feature[]) =>
  Object.fromEntries(
    Object.entries(amounts(list(...features))).filter(([key]) =>
      /^(wye|reducer|coupler|plug|inlet)/.test(key),
    ),
  );

const tank = pin('Tank', 'tank', [0, 0]);
const trunk = line(
  'Trunk',
  [
    [0, 0],
    [0, 200],
  ],
  { diameterIn: 1.5 },
);
const side = line('Side', [
  [0, 100],
  [300, 100],
]);
const top = line(
  'Top',
  [
    [0, 200],
    [0, 450],
  ],
  { diameterIn: 1.5 },
);
const existing = <Drawn extends Feature>(feature: Drawn): Drawn => ({ ...feature, status: 'existing' });

describe('fittings', () => {
  it('takes a Y at the larger size and a reducer where a branch joins mid-line', () => {
    expect(joining(tank, trunk, side)).toEqual({
      'wye-1_5': 1,
      'reducer-1_5-1': 1,
      'plug-1': 1,
      'plug-1_5': 1,
      'inlet-1_5': 1,
    });
  });

  it('takes two Ys where two branches join at one place', () => {
    expect(
      joining(
        tank,
        trunk,
        side,
        line('Other', [
          [0, 100],
          [-300, 100],
        ]),
      ),
    ).toMatchObject({ 'wye-1_5': 2, 'reducer-1_5-1': 2 });
  });

  it('takes a coupler or a reducer, not both, where two lines meet end to end', () => {
    expect(joining(tank, trunk, top)).toEqual({ 'coupler-1_5': 1, 'plug-1_5': 1, 'inlet-1_5': 1 });
    expect(joining(tank, trunk, { ...top, diameterIn: 1 })).toEqual({
      'reducer-1_5-1': 1,
      'plug-1': 1,
      'inlet-1_5': 1,
    });
  });

  it('gives each line its own inlet at a tank, and no Y', () => {
    expect(
      joining(
        tank,
        trunk,
        line('Second', [
          [5, 0],
          [300, 0],
        ]),
      ),
    ).toEqual({ 'plug-1': 1, 'plug-1_5': 1, 'inlet-1': 1, 'inlet-1_5': 1 });
  });

  it('counts a wet/dry system twice, and its taps once', () => {
    const lines = [{ ...trunk, taps: 40 }, side, top];
    const double = amounts(list(existing(tank), ...lines.map((each) => ({ ...each, wetDry: true }))));
    for (const { key, amount, group } of list(existing(tank), ...lines).items) {
      expect([key, double[key]]).toEqual([key, group === 'taps' ? amount : amount * 2]);
    }
  });
});

it('counts a line with no elevation at its level length, and says so', () => {
  expect(list(side).items[0]).toMatchObject({
    amount: 300,
    rule: expect.stringContaining('300 ft has no elevation'),
  });
});

it('lists a drawn lateral at its own length and size, in place of the estimate', () => {
  const drawn = lateral(
    'Drawn',
    [
      [0, 50, 0],
      [-400, 50, 300],
    ],
    { diameterIn: 3 / 16, taps: 20 },
  );
  expect(amounts(list(tank, { ...trunk, taps: 70 }, drawn))).toMatchObject({
    'lateral-0_1875': 500,
    'lateral-0_3125': 1250,
    'spout-0_1875': 20,
    'spout-0_3125': 50,
    'tee-0_1875': 19,
    'saddle-0_1875-1_5': 1,
    'saddle-0_3125-1_5': 10,
  });
});

describe('an expansion', () => {
  const network = readNetwork(
    woods([existing(tank), existing({ ...trunk, taps: 260 }), { ...side, taps: 40 }]),
  );

  it('lists the new line, its taps and the fittings that tie it in', () => {
    const materials = listMaterials(network);
    expect(materials).toMatchObject({ taps: 40, existingTaps: 260 });
    expect(Object.keys(amounts(materials)).filter((key) => /1_5|tank/.test(key))).toEqual([
      'wye-1_5',
      'reducer-1_5-1',
      'clamp-1_5',
    ]);
  });

  it('re-orders every spout and a third of all the drops', () => {
    expect(amounts(listMaterials(network, NO_PURCHASING, 'us', 'reorder'))).toEqual({
      'drop-0_3125': 300,
      'spout-0_3125': 300,
    });
  });
});

it('equips each type of pin, and sizes the tanks beside a pump house for its taps', () => {
  const { items } = list(
    pin('Pump', 'pumpHouse', [0, 0]),
    pin('Tank 1', 'tank', [40, -40]),
    pin('Tank 2', 'tank', [-40, -40]),
    { ...trunk, taps: 450 },
    pin('Level', 'sensor', [45, -40]),
    pin('Vacuum', 'sensor', [0, 195]),
    pin('Node', 'node', [9, 150]),
    pin('Gateway', 'gateway', [90, 0]),
    pin('Old gateway', 'gateway', [99, 0], { status: 'existing' }),
    pin('Gate', 'other', [500, 0]),
  );
  expect(
    items
      .filter(({ group }) => group === 'equipment')
      .map(({ key, amount }) => `${amount} ${key}`)
      .join(', '),
  ).toBe(
    '1 pump-5, 1 releaser, 1 moistureTrap, 1 checkValve, 2 tank-450, 2 tankValve, 1 vacuumSensor, 1 sensorSaddle-1_5, ' +
      '1 sensorShutOff, 6 sensorTubing, 1 levelSensor, 1 sensorBracket, 1 node, 1 treeMount, 1 battery, 1 gateway, ' +
      '1 antennaMount, 1 powerSupply',
  );
});

it("buys in the producer's packs, less what is on hand, and adds their own items", () => {
  const custom = {
    kind: 'bomCustomItem',
    id: 'tool',
    mapId: 'woods',
    name: 'Tubing tool',
    quantity: 2,
    priceCents: 9000,
    equipment: true,
  } as const;
  const materials = listMaterials(readNetwork(woods([side])), {
    packSizes: new Map([['pipe-1', 100]]),
    pricesCents: new Map([['pipe-1', 4000]]),
    onHand: new Map([
      ['pipe-1', 120],
      ['anchor', 5],
    ]),
    customItems: [unsaved(custom)],
  });
  const item = (key: string) => materials.items.find((each) => each.key === key);
  expect(item('pipe-1')).toMatchObject({ needed: 315, packs: 2, costCents: 8000 });
  expect(item('coupler-1')?.needed).toBe(3);
  expect(item('anchor')).toMatchObject({ packs: 0, costCents: 0 });
  expect(item('grip')?.costCents).toBeNull();
  expect([materials.tubing.cents, materials.equipment.cents, materials.total.cents]).toEqual([
    8000, 18_000, 26_000,
  ]);
});

it('splits the list by line without losing any of it, and places each item', () => {
  const network = readNetwork(
    woods([
      tank,
      trunk,
      side,
      area('Hill', box(0, 0, 330, 264)),
      lateral('Drawn', [
        [90, 100],
        [90, 190],
      ]),
    ]),
  );
  const materials = listMaterials(network);
  const sections = byLine(materials, network);
  expect(sections.map(({ title }) => title)).toEqual(['Side', 'Trunk', 'Tank']);
  expect(sections[1]?.summary).toBe('1.5 in · 200 ft level, no elevation · carries 120 taps to Tank');
  for (const item of materials.items) {
    const shares = sections.flatMap((section) => section.shares).filter((share) => share.item === item);
    expect(Math.abs(sumOf(shares, ({ amount }) => amount) - item.amount)).toBeLessThan(1);
  }
  const wye = materials.items.find(({ kind }) => kind === 'wye')!;
  expect(placeOf(wye.parts, network).spots).toEqual([
    [expect.closeTo(side.points[0]![0], 7), expect.closeTo(-72.8, 7)],
  ]);
});
