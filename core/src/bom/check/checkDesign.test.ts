import { describe, expect, it } from 'vitest';
import type { Feature } from '../../maps/document';
import { readNetwork } from '../network/network';
import { area, box, lateral, line, pin, woods } from '../testWoods';
import { checkDesign } from './checkDesign';
import { severityOf } from './finding';

const check = (...features: Feature[]) =>
  checkDesign(readNetwork(woods(features))).filter((finding) => severityOf(finding) !== 'need');
const titles = (...features: Feature[]) => check(...features).map(({ title }) => title);

const tank = pin('Tank', 'tank', [0, 0]);
const trunk = line(
  'Trunk',
  [
    [0, 0, 0],
    [0, 1000, 20],
  ],
  { taps: 100 },
);

it('passes a sound layout and an empty map', () => {
  expect([check(tank, trunk), check()]).toEqual([[], []]);
});

describe('size', () => {
  const branch = line(
    'Branch',
    [
      [0, 1000, 20],
      [0, 1500, 70],
    ],
    { taps: 600 },
  );

  it('counts the taps above a line, and offers the size that cures it', () => {
    const [finding, ...others] = check(tank, trunk, branch);
    expect(others).toEqual([]);
    expect(finding?.detail).toContain(
      'It carries 700 taps, but 1 in pipe takes about 663 taps at 2.0 % on gravity',
    );
    expect(finding?.resize).toEqual({ line: trunk, diameterIn: 1.25 });
    expect(check(tank, { ...trunk, diameterIn: 1.25 }, branch)).toEqual([]);
  });

  it('checks an existing line that an expansion overloads', () => {
    expect(titles(tank, { ...trunk, status: 'existing' }, branch)).toEqual(['Trunk is too small']);
  });

  it('offers no size when none is enough', () => {
    expect(check(tank, { ...trunk, taps: 50_000 })).toMatchObject([
      { kind: 'undersized', resize: undefined },
    ]);
  });
});

describe('grade', () => {
  const withPath = (...path: [number, number, number][]) => line('Trunk', path, { taps: 10 });

  it('finds a flat stretch or a sag inside a line whose ends are fine', () => {
    expect(titles(tank, withPath([0, 0, 0], [0, 400, 2], [0, 1000, 50]))).toEqual(['Trunk is too flat']);
    expect(check(tank, withPath([0, 0, 0], [0, 400, 30], [0, 600, 26], [0, 1000, 50]))).toMatchObject([
      { kind: 'uphill', detail: expect.stringContaining('climb at 2.0 % for 200 ft') },
    ]);
  });

  it('passes exactly 1 %, and a hummock that the wire spans', () => {
    expect(check(tank, withPath([0, 0, 0], [0, 1000, 10]))).toEqual([]);
    expect(check(tank, withPath([0, 0, 0], [0, 400, 20], [0, 410, 19], [0, 1000, 50]))).toEqual([]);
  });

  it('finds a tank at the top of its line', () => {
    expect(titles(tank, withPath([0, 0, 40], [0, 1000, 0]))).toEqual(['Trunk runs uphill']);
  });

  it('does not trust GPS heights within their error', () => {
    expect(check(tank, { ...trunk, heightSource: 'gps', heightErrorM: 10 })).toMatchObject([
      { kind: 'noElevation', detail: expect.stringContaining('is taken to drain to Tank') },
    ]);
  });
});

describe('layout', () => {
  it('says how far a line stops short', () => {
    expect(check(pin('Tank', 'tank', [0, -40]), trunk)).toMatchObject([
      {
        kind: 'noOutlet',
        detail: expect.stringContaining('It ends 40 ft from Tank'),
        place: { featureIds: ['Trunk'] },
      },
    ]);
  });

  it('counts a line drawn twice once, but not a neighbour between the same ends', () => {
    const again = line('Again', [
      [3, 1000, 20],
      [-2, 500, 10],
      [3, 0, 0],
    ]);
    expect(titles(tank, trunk, again)).toEqual(['Again duplicates Trunk']);
    expect(readNetwork(woods([trunk, again])).mainlines).toHaveLength(1);
    expect(
      check(
        tank,
        trunk,
        line('Bowed', [
          [0, 1000, 20],
          [90, 500, 10],
          [0, 0, 0],
        ]),
      ),
    ).toMatchObject([{ kind: 'loop' }]);
  });

  it('finds a ring and a lasso', () => {
    const ring = line('Ring', [
      [0, 500],
      [300, 500],
      [300, 800],
      [0, 500],
    ]);
    const lasso = line('Lasso', [
      [0, 500],
      [600, 500],
      [600, 800],
      [300, 500],
    ]);
    expect(titles(tank, trunk, ring)).toContain('Ring closes a loop');
    expect(titles(tank, trunk, lasso)).toContain('Lasso closes a loop');
  });

  it('counts both loops of a crossed area', () => {
    const bowTie = area('Bow tie', [
      [-330, 0],
      [330, 660],
      [330, 0],
      [-330, 660],
    ]);
    expect(check(tank, trunk, bowTie)).toMatchObject([
      { kind: 'crossedArea', detail: expect.stringContaining('300 taps') },
    ]);
  });

  it('finds taps with nowhere to go, and a map with none', () => {
    const loose = lateral('Loose', [
      [200, 200, 9],
      [300, 200, 19],
    ]);
    expect(titles(tank, trunk, loose, area('Far', box(3000, 0, 3300, 300)))).toEqual([
      'Loose reaches no mainline or tank',
      'No mainline serves Far',
    ]);
    expect(titles(tank, { ...trunk, taps: null })).toEqual(['No taps yet']);
  });
});
