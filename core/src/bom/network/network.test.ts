import { describe, expect, it } from 'vitest';
import { sumOf } from '../../arithmetic';
import type { Feature } from '../../maps/document';
import { area, box, largeWoods, lateral, line, pin, woods } from '../testWoods';
import { readNetwork, tapsCarried } from './network';

function read(...features: Feature[]) {
  const network = readNetwork(woods(features));
  return {
    ...network,
    carried: Object.fromEntries(network.mainlines.map((each) => [each.track.line.name, tapsCarried(each)])),
    arriving: Object.fromEntries(network.outlets.map(({ pin, taps }) => [pin.name, taps])),
  };
}

const tank = pin('Tank', 'tank', [0, 0]);
const trunk = line('Trunk', [
  [0, 0],
  [0, 1000],
]);
const tenAcres = area('Ten acres', box(-330, 200, 330, 860));

describe('joining', () => {
  it('joins at ends and mid-line within 15 ft, and adds taps downstream', () => {
    const { carried, arriving, mainlines } = read(
      tank,
      { ...trunk, taps: 100 },
      line(
        'Side',
        [
          [14, 500],
          [400, 500],
        ],
        { taps: 30 },
      ),
      line(
        'Top',
        [
          [0, 1400],
          [0, 1014],
        ],
        { taps: 7 },
      ),
      line(
        'Too far',
        [
          [-16, 700],
          [-400, 700],
        ],
        { taps: 11 },
      ),
      line(
        'Crossing',
        [
          [-200, 300],
          [200, 300],
        ],
        { taps: 13 },
      ),
    );
    expect(carried).toMatchObject({ Trunk: 137, Side: 30, Top: 7 });
    expect(arriving).toEqual({ Tank: 137 });
    expect(
      mainlines.find(({ track }) => track.line.name === 'Trunk')?.reaches.map(({ taps }) => taps),
    ).toEqual([137, 57]);
  });

  it('sends each side of a ridge to the tank that it falls to', () => {
    const { arriving, loops } = read(
      tank,
      pin('Far tank', 'tank', [0, 2000]),
      line(
        'Near',
        [
          [0, 0, 0],
          [0, 200, 30],
        ],
        { taps: 10 },
      ),
      line(
        'Upper far',
        [
          [0, 200, 30],
          [0, 900, 20],
        ],
        { taps: 20 },
      ),
      line(
        'Lower far',
        [
          [0, 900, 20],
          [0, 2000, 0],
        ],
        { taps: 40 },
      ),
    );
    expect(arriving).toEqual({ Tank: 10, 'Far tank': 60 });
    expect(loops).toEqual([]);
  });

  it('drains to a tank beside the middle of a line, but not one passed on the way to the pump house', () => {
    const beside = pin('Beside', 'tank', [5, 400]);
    expect(read(beside, { ...trunk, taps: 50 }).arriving).toEqual({ Beside: 50 });
    expect(read(beside, pin('Pump', 'pumpHouse', [0, 0]), { ...trunk, taps: 50 }).arriving).toEqual({
      Beside: 0,
      Pump: 50,
    });
  });

  it('ignores a road, and a line with no length', () => {
    const road = line(
      'Road',
      [
        [100, 0],
        [100, 1000],
      ],
      { status: 'notTubing' },
    );
    expect(
      read(
        tank,
        trunk,
        road,
        line('Dot', [
          [9, 9],
          [9, 9],
        ]),
        tenAcres,
      ).carried,
    ).toEqual({ Trunk: 600 });
  });
});

describe('sharing taps', () => {
  it('gives each tree to its nearest mainline', () => {
    const { carried } = read(
      trunk,
      line('East', [
        [220, 0],
        [220, 1000],
      ]),
      tenAcres,
    );
    expect(carried).toEqual({ Trunk: expect.closeTo(400, -1.4), East: expect.closeTo(200, -1.4) });
  });

  it('counts an overlap once, at the higher density', () => {
    const shifted = area('Shifted', box(0, 200, 660, 860), 100);
    const { taps, stands } = read(trunk, tenAcres, shifted, { ...tenAcres, id: 'again' });
    expect(taps).toBe(1000 + 300);
    expect(sumOf(stands, ({ acres }) => acres)).toBeCloseTo(15, 2);
  });

  it('measures a scribble under a stack of areas as the ground that they cover', () => {
    const scribble = area(
      'Scribble',
      Array.from({ length: 300 }, (_, at) => [300 * Math.sin(at * at), 530 + 300 * Math.cos(7 * at)]),
    );
    const stack = Array.from({ length: 40 }, (_, at) => area(`Copy ${at}`, box(-330 + at, 200, 330, 860)));
    expect(Math.abs(read(trunk, scribble, ...stack).taps - 600)).toBeLessThanOrEqual(1);
  });

  it("lets a typed count override that line's share alone", () => {
    const west = line(
      'West',
      [
        [-165, 0],
        [-165, 1000],
      ],
      { taps: 50 },
    );
    const { carried } = read(
      west,
      line('East', [
        [165, 0],
        [165, 1000],
      ]),
      tenAcres,
    );
    expect(carried).toEqual({ West: 50, East: expect.closeTo(300, -1.4) });
  });

  it('keeps the taps of an area with no mainline near, on no line', () => {
    const { carried, taps } = read(
      line('Far', [
        [2000, 0],
        [2000, 900],
      ]),
      tenAcres,
    );
    expect([carried, taps]).toEqual([{ Far: 0 }, 600]);
  });
});

describe('drawn laterals', () => {
  const drawn = (north: number, taps: number | null) =>
    lateral(
      `L${north}`,
      [
        [0, north],
        [100, north],
      ],
      { taps },
    );

  it('take their taps out of the estimate', () => {
    const { taps, shares, arriving } = read(tank, trunk, tenAcres, drawn(300, 8), drawn(400, null));
    expect([taps, sumOf(shares, (share) => share.taps), arriving.Tank]).toEqual([600, 587, 600]);
  });

  it("take from a neighbour's share before adding taps to the map", () => {
    const east = line('East', [
      [220, 0],
      [220, 1000],
    ]);
    expect(read(trunk, east, tenAcres, drawn(300, 550)).carried).toEqual({ Trunk: 550, East: 50 });
    expect(read(trunk, east, tenAcres, drawn(300, 700)).carried).toEqual({ Trunk: 700, East: 0 });
  });

  it("stay within their mainline's typed count unless they have counts of their own", () => {
    expect(read({ ...trunk, taps: 7 }, drawn(300, null), drawn(400, null)).taps).toBe(7);
    expect(read({ ...trunk, taps: 7 }, drawn(300, 9), drawn(400, null)).taps).toBe(9);
  });

  it('may run straight to a tank, or through another lateral', () => {
    const first = lateral(
      'First',
      [
        [0, 0],
        [0, 400],
      ],
      { diameterIn: 3 / 16 },
    );
    expect(
      read(
        tank,
        first,
        lateral(
          'Branch',
          [
            [200, 300],
            [0, 200],
          ],
          { taps: 4 },
        ),
      ).arriving,
    ).toEqual({ Tank: 29 });
  });
});

it('reads 3,000 taps on 30 mainlines and 600 laterals', () => {
  const { taps, mainlines, laterals, outlets } = readNetwork(largeWoods(3));
  expect([taps, mainlines.length, laterals.length]).toEqual([3000, 30, 600]);
  expect(outlets.map((outlet) => outlet.taps)).toEqual([1000, 1000, 1000]);
});
