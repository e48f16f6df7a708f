import { afterEach, describe, expect, test, vi } from 'vitest';
import { poundsPerGallon } from '../../calculators/sucrose';
import type { BarrelGrade } from '../../records/barrel';
import { OWN_WOODS_ID } from '../../records/supplier';
import { aBarrel } from '../fixtures/barrels';
import { aLoad } from '../fixtures/records';
import { dailySap } from './dailySap';
import { seasonStats } from './seasonStats';
import { compareYears } from './yearComparison';

const syrup = (gallons: number, grade: BarrelGrade = 'amber') =>
  aBarrel({ grade, brix: 66, tareLb: 40, grossLb: 40 + gallons * poundsPerGallon(66) });
const own = (gallons: number, brix: number | null) => aLoad({ supplierId: OWN_WOODS_ID, gallons, brix });
const bought = (gallons: number, brix: number | null) => aLoad({ gallons, brix });

afterEach(() => vi.unstubAllEnvs());

describe('season stats', () => {
  test('1,000 gal at 1.5 Brix and 100 gal at 3.0 average 1.64', () => {
    expect(seasonStats([own(1000, 1.5), own(100, 3)], [], 0).sap.averageBrix?.toFixed(2)).toBe('1.64');
  });

  test('with bought sap, 0.50 gal per tap from own woods stands beside 0.83', () => {
    const stats = seasonStats([own(132_150, 2), bought(88_100, 2)], [syrup(5000)], 6000);
    expect(stats.gallonsPerTap?.toFixed(2)).toBe('0.83');
    expect(stats.ownWoodsGallonsPerTap?.toFixed(2)).toBe('0.50');
  });

  test('own woods’ share goes by sugar, and a load with no Brix counts as average', () => {
    const perTap = (...loads: ReturnType<typeof own>[]) =>
      seasonStats(loads, [syrup(100)], 100).ownWoodsGallonsPerTap;
    expect(perTap([aLoad()])).toBeNull();
    expect(perTap(own(100, 2), bought(100, 6))).toBeCloseTo(0.25);
    expect(perTap(own(300, null), bought(100, 2))).toBeCloseTo(0.75);
    expect(perTap(own(100, null), bought(100, null))).toBeCloseTo(0.5);
    expect(perTap(own(100, 2))).toBeNull();
  });

  test('gallons per tap is hidden at 0 taps', () => {
    expect(seasonStats([own(1, 2), bought(1, 2)], [syrup(40)], 0)).toMatchObject({
      gallonsPerTap: null,
      ownWoodsGallonsPerTap: null,
    });
  });

  test('syrup is totalled by grade, lightest first', () => {
    const { byGrade } = seasonStats([], [syrup(30, 'dark'), syrup(40, 'golden'), syrup(30, 'dark')], 0);
    expect(byGrade).toMatchObject([
      { grade: 'golden', barrelCount: 1, share: expect.closeTo(0.4) },
      { grade: 'dark', barrelCount: 2, gallons: expect.closeTo(60) },
    ]);
  });
});

describe('daily sap', () => {
  test.each(['UTC', 'America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'field case 10: a load at 23:30 on 14 March is charted on 14 March in %s',
    (zone) => {
      vi.stubEnv('TZ', zone);
      const days = dailySap([
        aLoad({ at: '2026-03-14T23:30:00', gallons: 500 }),
        aLoad({ at: '2026-03-07T00:10:00', gallons: 100 }),
      ]);
      // The clocks change on 8 March, and no day is lost or doubled.
      expect(days.map(({ gallons }) => gallons)).toEqual([100, 0, 0, 0, 0, 0, 0, 500]);
      expect(days[7]?.day).toBe('2026-03-14');
    },
  );
});

describe('year comparison', () => {
  const season = (year: number, amounts: Record<string, number>) => ({
    year,
    amounts: Object.entries(amounts).map(([day, gallons]) => ({ day, gallons })),
  });

  test('lines seasons up by date, leap year or not', () => {
    const { days, curves } = compareYears(
      [
        season(2024, { '2024-02-29': 5, '2024-03-01': 10 }),
        season(2025, { '2025-02-28': 1, '2025-03-01': 2 }),
      ],
      '2026-03-01',
    );
    expect(days.map((day) => day.slice(5))).toEqual(['02-27', '02-28', '02-29', '03-01']);
    expect(curves).toEqual([
      { year: 2024, totals: [0, 0, 5, 15] },
      { year: 2025, totals: [0, 1, 1, 3] },
    ]);
  });

  test('December comes before January, and the season under way stops at today', () => {
    const { days, curves } = compareYears(
      [season(2026, { '2025-12-31': 7 }), season(2025, { '2025-01-03': 4 }), season(2024, {})],
      '2026-01-01',
    );
    expect(days.map((day) => day.slice(5))).toEqual(['12-30', '12-31', '01-01', '01-02', '01-03']);
    expect(curves.map(({ totals }) => totals)).toEqual([
      [0, 7, 7],
      [0, 0, 0, 0, 4],
    ]);
  });
});
