import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumOf } from '../arithmetic';
import type { MapDocument } from '../records/map';
import { checkDesign } from './check/checkDesign';
import { summarise } from './export/summary';
import { listMaterials, NO_PURCHASING } from './list/materials';
import { readNetwork } from './network/network';
import { area, line, pin, woods, type FeetPoint } from './testWoods';

// A coarse grid makes lines meet, cross, loop and repeat; the nudge makes some of them nearly do so.
const coordinate = fc
  .tuple(fc.integer({ min: 0, max: 4 }), fc.constantFrom(0, 0, 0, 6, 21))
  .map(([step, nudge]) => step * 200 + nudge);
const spot = fc.tuple(coordinate, coordinate);
const onHill = ([east, north]: FeetPoint): FeetPoint => [
  east,
  north,
  0.04 * north + 9 * Math.sin(east / 130),
];

const lines = fc.array(
  fc.record({
    path: fc.array(spot, { minLength: 2, maxLength: 4 }),
    elevated: fc.boolean(),
    lineKind: fc.constantFrom('mainline', 'mainline', 'mainline', 'lateral'),
    diameterIn: fc.constantFrom(0.75, 1, 1.5),
    taps: fc.option(fc.nat(900), { freq: 2 }),
    wetDry: fc.boolean(),
    status: fc.constantFrom('planned', 'planned', 'existing', 'notTubing'),
  }),
  { maxLength: 12 },
);
const pins = fc.array(fc.tuple(fc.constantFrom('tank', 'pumpHouse', 'sensor'), spot), { maxLength: 3 });
const areas = fc.array(fc.tuple(fc.array(spot, { minLength: 3, maxLength: 6 }), fc.constantFrom(0, 45, 60)), {
  maxLength: 3,
});

const maps = fc
  .tuple(lines, pins, areas)
  .map(([lines, pins, areas]) =>
    woods([
      ...lines.map(({ path, elevated, ...given }, index) =>
        line(`Line ${index}`, elevated ? path.map(onHill) : path, given),
      ),
      ...pins.map(([type, at], index) => pin(`Pin ${index}`, type, at)),
      ...areas.map(([corners, density], index) => area(`Area ${index}`, corners, density)),
    ]),
  );

function resultOf(document: MapDocument) {
  const network = readNetwork(document);
  return summarise(listMaterials(network), checkDesign(network));
}

it('gives the same list and findings whatever the order and direction of drawing', () => {
  fc.assert(
    fc.property(maps, fc.infiniteStream(fc.nat()), (document, dice) => {
      const roll = () => dice.next().value as number;
      const shuffled = <Item>(items: readonly Item[]) =>
        items
          .map((item) => ({ item, key: roll() }))
          .sort((one, other) => one.key - other.key)
          .map(({ item }) => item);
      const either = <Item>(items: Item[]) => (roll() % 2 ? items : [...items].reverse());
      const redrawn = {
        ...document,
        lines: shuffled(document.lines).map((each) => ({ ...each, points: either(each.points) })),
        pins: shuffled(document.pins),
        areas: shuffled(document.areas).map((each) => ({ ...each, polygon: either(each.polygon) })),
      };
      expect(resultOf(redrawn)).toEqual(resultOf(document));
    }),
  );
});

it('delivers every tap to an outlet, or reports it', () => {
  fc.assert(
    fc.property(maps, (document) => {
      const network = readNetwork(document);
      const reaches = network.mainlines.flatMap((mainline) => mainline.reaches);
      const lost = [
        ...reaches.filter(({ lower }) => !lower.joint.drain && !lower.joint.outlet),
        ...network.shares.filter(({ reach }) => !reach),
        ...network.laterals.filter(({ reach, outlet }) => !reach && !outlet),
      ];
      expect(sumOf([...network.outlets, ...lost], ({ taps }) => taps)).toBe(network.taps);
      expect(checkDesign(network).some(({ kind }) => kind === 'noOutlet' || kind === 'unserved')).toBe(
        lost.length > 0,
      );
    }),
  );
});

it("shares out exactly the areas' taps, and buys a spout for each", () => {
  fc.assert(
    fc.property(maps, (document) => {
      const mainlines = document.lines.map(
        (each) => ({ ...each, lineKind: 'mainline', taps: null, status: 'planned' }) as const,
      );
      const network = readNetwork({ ...document, lines: mainlines });
      const spouts = listMaterials(network).items.filter(({ kind }) => kind === 'spout');
      expect(sumOf(spouts, ({ amount }) => amount)).toBe(sumOf(network.stands, ({ taps }) => taps));
    }),
  );
});

it('buys the fewest packs that cover the need', () => {
  fc.assert(
    fc.property(maps, fc.integer({ min: 1, max: 700 }), fc.nat(400), (document, size, stock) => {
      const network = readNetwork(document);
      const forAll = (value: number) => new Map(listMaterials(network).items.map(({ key }) => [key, value]));
      const { items } = listMaterials(network, {
        ...NO_PURCHASING,
        packSizes: forAll(size),
        onHand: forAll(stock),
      });
      for (const { packs, pack, needed, onHand, amount } of items) {
        expect(Number.isInteger(packs) && needed >= amount).toBe(true);
        expect(packs * pack.size + onHand).toBeGreaterThanOrEqual(needed);
        if (packs > 0) expect((packs - 1) * pack.size + onHand).toBeLessThan(needed);
      }
    }),
  );
});

it('leaves no line too small once the offered sizes are applied', () => {
  fc.assert(
    fc.property(maps, (document) => {
      const network = readNetwork(document);
      fc.pre(network.duplicates.length === 0 && network.joints.every(({ drain, outlet }) => drain || outlet));
      const sizes = new Map(checkDesign(network).map(({ resize }) => [resize?.line, resize?.diameterIn]));
      const resized = document.lines.map((each) => ({
        ...each,
        diameterIn: sizes.get(each) ?? each.diameterIn,
      }));
      expect(
        checkDesign(readNetwork({ ...document, lines: resized })).filter(({ resize }) => resize),
      ).toEqual([]);
    }),
    { numRuns: 30 },
  );
});

it('reports a ring of any number of lines as one loop, and any crossed outline', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 40 }), (sides) => {
      const corner = (index: number, of = sides): FeetPoint => [
        900 * Math.cos((2 * Math.PI * index) / of),
        900 * Math.sin((2 * Math.PI * index) / of),
      ];
      const ring = Array.from({ length: sides }, (_, index) =>
        line(`Side ${index}`, [corner(index), corner(index + 1)]),
      );
      const points = 2 * sides - 1;
      const star = area(
        'Star',
        Array.from({ length: points }, (_, index) => corner(2 * index, points)),
      );
      const kinds = resultOf(woods([...ring, star, pin('Tank', 'tank', corner(0))])).findings.map(
        ({ kind }) => kind,
      );
      expect(kinds.filter((kind) => kind === 'loop' || kind === 'crossedArea')).toEqual([
        'loop',
        'crossedArea',
      ]);
    }),
    { numRuns: 12 },
  );
});
