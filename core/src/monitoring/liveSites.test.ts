import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SAMPLE_SITE } from '../sample/sensors';
import { generateSugarbush } from '../sample/sugarbush';
import { describeRule } from './alerts';
import { findMoments } from './foundMoments';
import { checkReading, PLAUSIBLE } from './gateway';
import { withLatest } from './history';
import { rollUp, seriesOfReadings } from './series';
import { DAY_MS, HOUR_MS, isWithin } from './time';
import { LIVE_TIMELINE, moveTimeline } from './timeline';

const NOW = Date.UTC(2026, 2, 20);

test('whatever is posted gives a plausible reading of a known sensor, or a reason', () => {
  const channels = new Map([
    ['air', { id: 'id', channel: 'air', kind: 'temperature', unit: 'C', fullAt: null }],
  ]);
  const nearlyRight = fc.record({
    sensor: fc.constantFrom('air', 'constructor'),
    at: fc.oneof(fc.integer({ min: NOW - DAY_MS, max: NOW + HOUR_MS }), fc.jsonValue()),
    value: fc.oneof(fc.double(), fc.integer({ min: -100, max: 200 })),
  });
  fc.assert(
    fc.property(fc.oneof(nearlyRight, fc.jsonValue()), (posted) => {
      const checked = checkReading(posted, channels, NOW);
      if (typeof checked === 'string') return checked.endsWith('.');
      const { min, max } = PLAUSIBLE.temperature;
      return (
        checked.sensorId === 'id' &&
        checked.at <= NOW + 120_000 &&
        checked.value >= min &&
        checked.value <= max
      );
    }),
    { numRuns: 1000 },
  );
});

test('moments found in a season’s roll-ups are the ones that the sample was scripted with', () => {
  const { series, season, moments: scripted } = generateSugarbush();
  const stepMs = 2 * HOUR_MS;
  const rolled = Object.fromEntries(Object.entries(series).map(([id, each]) => [id, rollUp(each, stepMs)]));
  const found = findMoments(SAMPLE_SITE, { span: season.span, stepMs, series: rolled });
  for (const topic of ['leak', 'outage', 'sensor']) {
    const [mine, theirs] = [found, scripted].map((all) => all.find((moment) => moment.topic === topic));
    expect([topic, mine.sensorId, isWithin(mine.at, theirs.span)]).toEqual([topic, theirs.sensorId, true]);
  }
  expect(found.map(({ explain }) => explain('metric')).join()).not.toMatch(/inHg|°F|NaN|Infinity/);
  expect(findMoments(SAMPLE_SITE, { span: season.span, stepMs, series: {} })).toEqual([]);
});

test('a history takes on newer readings, and no others', () => {
  const history = {
    span: { from: NOW - DAY_MS, to: NOW },
    stepMs: HOUR_MS,
    series: { a: seriesOfReadings([NOW - 5], [1]) },
  };
  const reading = (at) => [{ sensorId: 'a', at, value: 2 }];
  expect(withLatest(history, reading(NOW)).series.a.last).toEqual([1, 2]);
  for (const at of [NOW - 5, NOW + 3 * DAY_MS]) expect(withLatest(history, reading(at))).toBe(history);
});

test('a rule reads as it was typed', () => {
  expect(describeRule({ comparator: 'gt', threshold: 92.5 }, 'tankLevel', 'us')).toBe(
    'Tank level above 92.5 %',
  );
});

test('moving past the present of a running season returns to Live', () => {
  const bounds = { season: { from: NOW - 9 * DAY_MS, to: NOW }, now: NOW - 60_000 };
  const earlier = moveTimeline(LIVE_TIMELINE, { type: 'step', steps: -1 }, bounds);
  expect(earlier.cursor).toBe(NOW - DAY_MS);
  expect(moveTimeline(earlier, { type: 'jump', at: NOW, zoom: 'day' }, bounds)).toMatchObject({
    cursor: null,
    zoom: 'day',
  });
});
