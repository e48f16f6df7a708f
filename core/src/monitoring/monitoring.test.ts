import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ALERT_REPEAT_MS, describeRule, groupIntoEpisodes, replayAlerts } from './alerts';
import { lastReadingAt, rangeOf, rollUp, seriesOfReadings, traceOf } from './series';
import { siteStatusAt } from './siteStatus';
import { formatAge, isStale } from './staleness';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';
import { LIVE_TIMELINE, moveTimeline, ticksOf, windowOf, ZOOMS, type TimelineAction } from './timeline';
import { formatFreshness, formatLoss, verdictOf } from './wording';

const minutes = (count: number) => count * MINUTE_MS;

/** Readings a minute to an hour apart. */
const anyReadings = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 0, max: 29 })), {
    minLength: 1,
    maxLength: 400,
    size: 'max',
  })
  .map((steps) => {
    let at = 0;
    return steps.map(([gap, value]) => ({ sensorId: 's', at: (at += minutes(gap)), value }));
  });
const seriesOf = (readings: { at: number; value: number }[]) =>
  seriesOfReadings(
    readings.map(({ at }) => at),
    readings.map(({ value }) => value),
  );

describe('alerts', () => {
  const rule = {
    id: 'r',
    sensorId: 's',
    comparator: 'lt',
    threshold: 20,
    enabled: true,
    lastFiredAt: null,
  } as const;
  const reading = (minute: number, value: number) => ({ sensorId: 's', at: minutes(minute), value });

  it('fires past the threshold, and not again for 30 minutes', () => {
    const fired = replayAlerts(rule, [reading(0, 20), reading(1, 18), reading(30, 17), reading(31, 17)]);
    expect(fired.map(({ at }) => at)).toEqual([minutes(1), minutes(31)]);
  });

  it('keeps quiet when off, for another sensor, and for a reading older than its last alert', () => {
    expect(replayAlerts({ ...rule, enabled: false }, [reading(0, 1)])).toEqual([]);
    expect(replayAlerts({ ...rule, sensorId: 'other' }, [reading(0, 1)])).toEqual([]);
    expect(replayAlerts({ ...rule, lastFiredAt: minutes(90) }, [reading(0, 1)])).toEqual([]);
  });

  it('never repeats early, and never leaves a bad reading unannounced', () => {
    fc.assert(
      fc.property(anyReadings, (readings) => {
        const fired = replayAlerts({ ...rule, comparator: 'gt' }, readings);
        fired
          .slice(1)
          .forEach(({ at }, index) => expect(at - fired[index]!.at).toBeGreaterThanOrEqual(ALERT_REPEAT_MS));
        const unannounced = readings.filter(
          ({ at, value }) =>
            value > 20 && !fired.some((alert) => alert.at <= at && at - alert.at < ALERT_REPEAT_MS),
        );
        expect(unannounced).toEqual([]);
      }),
    );
  });

  it('groups repeats into episodes, newest first', () => {
    const fired = replayAlerts(
      rule,
      [0, 30, 60, 300].map((minute) => reading(minute, 5)),
    );
    expect(groupIntoEpisodes(fired).map(({ first, count }) => [first.at, count])).toEqual([
      [minutes(300), 1],
      [0, 3],
    ]);
  });

  it('reads in either system', () => {
    expect(describeRule(rule, 'vacuum', 'us')).toBe('Vacuum below 20 inHg');
    expect(describeRule({ comparator: 'gt', threshold: 32 }, 'temperature', 'metric')).toBe(
      'Temperature above 0 °C',
    );
  });
});

describe('staleness', () => {
  it('starts after 15 minutes', () => {
    expect([isStale(0, minutes(15)), isStale(0, minutes(15) + 1)]).toEqual([false, true]);
    expect([59_000, minutes(16), 47 * HOUR_MS, 3 * DAY_MS].map(formatAge)).toEqual([
      'just now',
      '16 min ago',
      '47 h ago',
      '3 days ago',
    ]);
  });
});

describe('series', () => {
  it('keeps every gap open and every extreme visible at any zoom', () => {
    fc.assert(
      fc.property(anyReadings, fc.integer({ min: 17, max: 200 }), (readings, days) => {
        const trace = traceOf(seriesOf(readings), { from: 0, to: days * DAY_MS });
        const gaps = readings.slice(1).filter(({ at }, index) => isStale(readings[index]!.at, at));
        const values = readings.map(({ value }) => value);
        expect(trace).toHaveLength(gaps.length + 1);
        expect(rangeOf([trace])).toEqual({ min: Math.min(...values), max: Math.max(...values) });
      }),
    );
  });

  it('gives the same last reading from a roll-up, on its steps', () => {
    fc.assert(
      fc.property(anyReadings, fc.nat(200), (readings, hour) => {
        const series = seriesOf(readings.map((each) => ({ ...each, at: each.at + 1 })));
        expect(lastReadingAt(rollUp(series, HOUR_MS), hour * HOUR_MS)).toEqual(
          lastReadingAt(series, hour * HOUR_MS),
        );
      }),
    );
  });

  it('draws no more points for a season than for a day and a half', () => {
    const series = seriesOf(
      Array.from({ length: 100 * 144 }, (_, step) => ({ at: minutes(10 * step), value: 25 })),
    );
    for (const days of [1, 7, 60, 100])
      expect(traceOf(series, { from: 0, to: days * DAY_MS }).flat().length).toBeLessThan(190);
  });
});

describe('site status', () => {
  const sensor = (id: string, kind: 'vacuum' | 'tankLevel' | 'temperature' = 'vacuum') => ({
    id,
    siteId: 'x',
    name: id,
    kind,
    atPump: id === 'Pump',
  });
  const site = {
    id: 'x',
    name: 'x',
    sensors: [
      sensor('Pump'),
      sensor('A'),
      sensor('B'),
      sensor('Tank', 'tankLevel'),
      sensor('Air', 'temperature'),
    ],
  };
  const statusWith = (changes: Record<string, number>, quiet = '') => {
    const values: Record<string, number> = { Pump: 26, A: 25, B: 24, Tank: 40, Air: 41, ...changes };
    return siteStatusAt(
      site,
      (id) => ({ at: id === quiet ? 0 : minutes(15), value: values[id]! }),
      minutes(20),
    );
  };

  it('puts the worst line first', () => {
    const { lines } = statusWith({ A: 15 });
    expect(lines.map((line) => [line.sensor.id, line.condition, line.lossInHg])).toEqual([
      ['A', 'leak', 11],
      ['B', 'tight', 2],
    ]);
    expect(formatLoss(11, 'metric')).toBe('37.3 kPa under the pump');
  });

  it.each([
    [{}, '', 'Every line is tight'],
    [{ B: 22 }, '', 'Weak vacuum on B'],
    [{ A: 10, B: 12 }, '', 'Likely leak on 2 lines'],
    [{ A: 10, Air: 20 }, '', 'Below freezing'],
    [{ Pump: 0, A: 0, B: 0 }, '', 'No vacuum at the pump'],
    [{ Tank: 95 }, '', 'Tank nearly full'],
    [{ A: 10 }, 'A', 'No word from A'],
    [{ A: 10 }, 'Pump', 'No word from Pump'],
  ])('judges %o with "%s" quiet', (changes, quiet, text) => {
    expect(verdictOf(statusWith(changes, quiet)).text).toBe(text);
  });

  it('keeps a stale value, with its age', () => {
    const [line] = statusWith({}, 'A').lines;
    expect([line!.value, line!.lossInHg, formatFreshness(line!)]).toEqual([25, null, 'Stale · 20 min ago']);
  });
});

describe('timeline', () => {
  const bounds = { season: { from: 10 * DAY_MS, to: 70 * DAY_MS }, now: 40 * DAY_MS + minutes(7) };
  const after = (...actions: TimelineAction[]) =>
    actions.reduce((timeline, action) => moveTimeline(timeline, action, bounds), LIVE_TIMELINE);
  const anyAction = fc.oneof(
    fc.record({
      type: fc.constant('drag' as const),
      fraction: fc.double({ min: -0.5, max: 1.5, noNaN: true }),
    }),
    fc.record({ type: fc.constant('step' as const), steps: fc.integer({ min: -99, max: 99 }) }),
    fc.record({ type: fc.constant('jump' as const), at: fc.integer({ min: 0, max: 99 * DAY_MS }) }),
    fc.record({ type: fc.constant('zoom' as const), zoom: fc.constantFrom(...ZOOMS) }),
    fc.record({ type: fc.constant('slide' as const), direction: fc.constantFrom(1 as const, -1 as const) }),
    fc.record({ type: fc.constantFrom('play' as const, 'pause' as const, 'tick' as const, 'live' as const) }),
  );

  it('keeps the cursor in the window and the window in the season', () => {
    fc.assert(
      fc.property(fc.array(anyAction, { maxLength: 30 }), (actions) => {
        const timeline = after(...actions);
        const window = windowOf(timeline, bounds);
        const inOrder = [
          bounds.season.from,
          window.from,
          timeline.cursor ?? bounds.now,
          window.to,
          bounds.season.to,
        ];
        expect(inOrder).toEqual([...inOrder].sort((a, b) => a - b));
      }),
    );
  });

  it('holds the window still under a finger', () => {
    const zoomed: TimelineAction = { type: 'zoom', zoom: 'day' };
    expect(
      windowOf(after(zoomed, { type: 'drag', fraction: 0.9 }, { type: 'drag', fraction: 0 }), bounds),
    ).toEqual(windowOf(after(zoomed), bounds));
  });

  it('plays to the end, stops, and starts over', () => {
    const nearEnd: TimelineAction[] = [
      { type: 'jump', at: bounds.season.to - 2 * HOUR_MS },
      { type: 'play' },
      { type: 'tick' },
    ];
    expect(after(...nearEnd)).toMatchObject({ cursor: bounds.season.to, playing: false });
    expect(after(...nearEnd, { type: 'play' })).toMatchObject({ cursor: bounds.season.from, playing: true });
  });

  it('ticks on the wall clock, across a change to summer time', () => {
    const offsetAt = (at: number) => (at < 2 * DAY_MS + 7 * HOUR_MS ? -5 : -4) * HOUR_MS;
    const ticks = ticksOf({ from: 0, to: 4 * DAY_MS }, 4, offsetAt);
    expect(ticks.map(({ at }) => (at % DAY_MS) / HOUR_MS)).toEqual([5, 5, 5, 4]);
  });
});
