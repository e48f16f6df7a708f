import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { brixWarning, lastFillByDrum } from './advice';
import { barrelValueCents, netLb, syrupGallons } from './figures';
import { labelCodeOf, lookUpLabel } from './labelCode';
import { nextLotCode, withNewLotCode } from './lotCode';
import { countByStatus, latestFilledFirst, recentDestinations, searchBarrels } from './search';
import { aBarrel } from '../fixtures/barrels';

const codes = (...lotCodes: string[]) => lotCodes.map((lotCode) => aBarrel({ lotCode }));

describe('figures', () => {
  test('gallons come from net weight at the barrel’s own Brix', () => {
    expect(netLb(aBarrel({ grossLb: 486.3, tareLb: 42.1 }))).toBe(444.2);
    expect(syrupGallons({ grossLb: 1103, tareLb: 0, brix: 66 })).toBeCloseTo(100, 0);
    expect(syrupGallons({ grossLb: 1118, tareLb: 0, brix: 68.9 })).toBeCloseTo(100, 0);
  });

  test('a value equals whole-number arithmetic, half a cent upwards', () => {
    const tenths = fc.integer({ min: 1, max: 9000 });
    fc.assert(
      fc.property(tenths, tenths, fc.integer({ min: 0, max: 2000 }), (tare, net, priceCents) => {
        const barrel = { grossLb: (tare + net) / 10, tareLb: tare / 10, pricePerLb: priceCents / 100 };
        expect(barrelValueCents(barrel)).toBe(Math.floor((net * priceCents + 5) / 10));
      }),
      { numRuns: 2000 },
    );
    expect(barrelValueCents(aBarrel())).toBeNull();
  });

  test('Brix warns outside the band, whose minimum is a setting', () => {
    expect([66, 68.9].map((brix) => brixWarning(brix, 66))).toEqual([null, null]);
    expect(brixWarning(65.9, 66)).toMatch(/Outside 66–68.9.*ferment/);
    expect(brixWarning(69, 66)).toMatch(/crystallize/);
    expect(brixWarning(66.5, 66.9)).toMatch(/Outside 66.9–68.9/);
  });
});

describe('lot codes', () => {
  test('count on from the highest of the year, with the device’s letter', () => {
    expect(nextLotCode(2026, [], '')).toBe('2026-001');
    expect(nextLotCode(2026, codes('2026-014', '2025-090'), 'B')).toBe('2026-015-B');
    expect(nextLotCode(2026, codes('2026-002', '2026-015-b '), '')).toBe('2026-016');
    expect(nextLotCode(2026, codes('2026-999'), '')).toBe('2026-1000');
  });

  test('ignore imported codes of another shape', () => {
    expect(nextLotCode(2026, codes('2026-0314', '2026-03-14', 'A17', '2026-7'), '')).toBe('2026-001');
  });

  test('never collide, however devices pack and sync', () => {
    const step = fc.record({ device: fc.nat(2), syncs: fc.boolean() });
    fc.assert(
      fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
        const known = [new Set<string>(), new Set<string>(), new Set<string>()];
        const issued: string[] = [];
        for (const { device, syncs } of steps) {
          const held = known[device]!;
          if (syncs) issued.forEach((code) => held.add(code));
          const code = nextLotCode(2026, codes(...held), ['', 'B', 'C'][device]!);
          held.add(code);
          issued.push(code);
        }
        expect(new Set(issued).size).toBe(issued.length);
      }),
    );
  });

  test('a relabelled barrel is still found by the code on its first label', () => {
    const barrel = withNewLotCode(aBarrel({ lotCode: '2026-004', needsNewLabel: true }), '2026-009-B');
    expect(barrel).toMatchObject({ lotCode: '2026-009-B', needsNewLabel: false });
    expect(searchBarrels([barrel], '2026-004')).toEqual([barrel]);
  });
});

describe('finding barrels', () => {
  const early = aBarrel({ lotCode: '2026-999', drumNumber: 'D-17', tareLb: 40, filledOn: '2026-03-01' });
  const sold = aBarrel({
    lotCode: '2026-1000',
    destination: 'Érablière Run',
    status: 'shipped',
    filledOn: '2026-03-01',
  });
  const refill = aBarrel({ lotCode: '2026-1001', drumNumber: ' d-17', tareLb: 41 });
  const all = [sold, refill, early];

  test('by lot, drum and destination, whatever the case and accents', () => {
    expect(searchBarrels(all, '999')).toEqual([early]);
    expect(searchBarrels(all, 'd-17')).toEqual([refill, early]);
    expect(searchBarrels(all, 'run erabliere')).toEqual([sold]);
    expect(searchBarrels(all, '(')).toEqual([]);
  });

  test('in order, with counts and known buyers', () => {
    expect(latestFilledFirst(all)).toEqual([refill, sold, early]);
    expect(countByStatus(all)).toEqual({ all: 3, packed: 2, stored: 0, shipped: 1 });
    expect(recentDestinations(all)).toEqual(['Érablière Run']);
  });

  test('a drum remembers the tare of its latest filling', () => {
    expect([...lastFillByDrum(all)]).toEqual([['D-17', refill]]);
  });

  test('by a scanned label or a typed code, saying why not', () => {
    const deleted = aBarrel({ lotCode: '2026-003-B', deleted: true });
    expect(lookUpLabel(labelCodeOf(sold), all)).toEqual({ barrel: sold });
    expect(lookUpLabel(' 2026-999 ', all)).toEqual({ barrel: early });
    expect(lookUpLabel('2026-003-b', [deleted])).toEqual({ problem: 'Barrel 2026-003-B was deleted.' });
    expect(lookUpLabel(labelCodeOf(deleted), all)).toEqual({ problem: expect.stringMatching(/sync/) });
    expect(lookUpLabel(labelCodeOf({ id: 'sample-barrel-3' }), all)).toEqual({
      problem: expect.stringMatching(/simulated/),
    });
    expect(lookUpLabel('https://shop.example', all)).toEqual({
      problem: expect.stringMatching(/not one of/),
    });
  });
});
