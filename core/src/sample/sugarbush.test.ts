import { describe, expect, it } from 'vitest';
import { checkDesign } from '../bom/check/checkDesign';
import { severityOf } from '../bom/check/finding';
import { readNetwork } from '../bom/network/network';
import { jonesRatio } from '../calculators/jonesRule';
import { seasonStats } from '../log/stats/seasonStats';
import { areaFigures } from '../maps/areaFigures';
import { groupIntoEpisodes } from '../monitoring/alerts';
import { lastReadingAt, traceOf } from '../monitoring/series';
import { siteStatusAt } from '../monitoring/siteStatus';
import { DAY_MS, HOUR_MS, isWithin, MINUTE_MS } from '../monitoring/time';
import { verdictOf } from '../monitoring/wording';
import { findProblems } from '../records/record';
import { OWN_WOODS_ID } from '../records/supplier';
import { REPLAYED_DAY, replayedAt, sampleTime } from './calendar';
import { brookEastAt, heightAtOffset, HILLSIDE_BOUNDS, hillsideElevationAt } from './hillside';
import { logOf, SYRUP_BRIX } from './logRecords';
import { LAST_SEASON, THIS_SEASON } from './script';
import { simulateSeason } from './season';
import { SAMPLE_SITE, sensorIdOf } from './sensors';
import { alertsOfSugarbush, generateSugarbush, recordsOfSugarbush } from './sugarbush';
import { springDays } from './weather';

const sugarbush = generateSugarbush();
const { map, season, series, moments } = sugarbush;
const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);
const statusAt = (at: number) => siteStatusAt(SAMPLE_SITE, (id) => lastReadingAt(series[id]!, at), at);

describe('the woods', () => {
  it('are about 55 acres and 3,000 taps, on a trunk and ten mainlines', () => {
    const { acres, estTaps } = areaFigures(map.areas[0]!);
    expect(acres).toBeCloseTo(55, 0);
    expect(estTaps / 3000).toBeCloseTo(1, 1);
    expect(map.lines).toHaveLength(11);
    expect(new Set(map.pins.map(({ type }) => type))).toEqual(
      new Set(['pumpHouse', 'tank', 'gateway', 'node', 'sensor']),
    );
  });

  it('pass the design check but for one undersized line, and pass whole once it is resized', () => {
    const faultsOf = (lines: typeof map.lines) =>
      checkDesign(readNetwork({ ...map, lines })).filter((finding) => severityOf(finding) !== 'need');
    const faults = faultsOf(map.lines);
    expect(faults.map(({ kind, resize }) => [kind, resize?.line.name])).toEqual([
      ['undersized', 'Long Bench'],
    ]);
    const { line, diameterIn } = faults[0]!.resize!;
    expect(faultsOf(map.lines.map((each) => (each.id === line.id ? { ...each, diameterIn } : each)))).toEqual(
      [],
    );
  });

  it('have their releaser tank near enough to store the pump house’s sap', () => {
    const { outlets, taps } = readNetwork(map);
    expect(outlets.find(({ pin }) => pin.name === 'Releaser tank')!.servedTaps).toBe(taps);
  });

  it('stand on the hillside, which ends at its bounds', () => {
    for (const [lat, lon, elevM] of map.lines.flatMap(({ points }) => points))
      expect(hillsideElevationAt(lat, lon)).toBeCloseTo(elevM!, 1);
    expect(hillsideElevationAt(HILLSIDE_BOUNDS.north + 0.001, HILLSIDE_BOUNDS.east)).toBeNull();
  });

  it('have a brook that runs downhill all the way', () => {
    const heights = Array.from({ length: 80 }, (_, step) =>
      heightAtOffset(brookEastAt(step * 10 - 100), step * 10 - 100),
    );
    expect(heights).toEqual([...heights].sort((a, b) => a - b));
  });

  it('come out the same every time, as valid records with ids of their own', () => {
    const records = recordsOfSugarbush(sugarbush);
    expect(records.flatMap(findProblems)).toEqual([]);
    expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
    expect(recordsOfSugarbush(generateSugarbush())).toEqual(records);
  });
});

describe.each([THIS_SEASON, LAST_SEASON])('the $year season', (script) => {
  const simulated = simulateSeason(script, season.taps);
  const { loads, barrels, payments } = logOf(simulated);
  const stats = seasonStats(loads, barrels, season.taps);

  it.each([
    { month: 'February', from: 0, to: 28, meanC: -9, freezeThawDays: 7 },
    { month: 'March', from: 28, to: 59, meanC: -1, freezeThawDays: 21 },
    { month: 'April', from: 59, to: 89, meanC: 8, freezeThawDays: 9 },
  ])('has a New England $month', ({ from, to, meanC, freezeThawDays }) => {
    const days = springDays(script.year, script.seed, script.spells).slice(from, to);
    expect(Math.abs(sum(days.flat()) / 2 / days.length - meanC)).toBeLessThan(1);
    expect(Math.abs(sum(days.map(([low, high]) => high - low)) / days.length - 10)).toBeLessThan(1.5);
    expect(Math.abs(days.filter(([low, high]) => low < 0 && high > 0).length - freezeThawDays)).toBeLessThan(
      2,
    );
  });

  it('conserves sap from trees through tanks to loads within 1 %', () => {
    const hauled = sum(
      loads.filter(({ supplierId }) => supplierId === OWN_WOODS_ID).map(({ gallons }) => gallons),
    );
    expect(Math.abs(hauled / sum(simulated.sapGal) - 1)).toBeLessThan(0.01);
  });

  it('packs the syrup that the Jones rule gives, within 2 %', () => {
    const byRule = sum(loads.map(({ gallons, brix }) => gallons / jonesRatio(brix!, SYRUP_BRIX)));
    expect(Math.abs(stats.syrup.gallons / byRule - 1)).toBeLessThan(0.02);
  });

  it('makes 0.4 to 0.5 gallons a tap, with bought sap or without', () => {
    expect(stats.ownWoodsGallonsPerTap).toBeGreaterThan(0.4);
    expect(stats.gallonsPerTap).toBeLessThan(0.5);
  });

  it('leaves suppliers owed only while it is the latest', () => {
    const owedCents = stats.sap.valueCents - sum(payments.map(({ amountCents }) => amountCents));
    expect(Math.sign(owedCents)).toBe(script === THIS_SEASON ? 1 : 0);
  });
});

describe('the sensors', () => {
  it('show each load as a drop of the roadside tank, and no tank spills', () => {
    const roadside = series[sensorIdOf('roadside-tank')]!;
    for (const { at } of season.tanks.hauls) expect(lastReadingAt(roadside, at)!.value).toBe(0);
    expect(Math.max(...roadside.max, ...series[sensorIdOf('releaser-tank')]!.max)).toBe(96);
  });

  it('read less vacuum further from the pump', () => {
    const inHg = (key: string) =>
      lastReadingAt(series[sensorIdOf(key)]!, sampleTime(REPLAYED_DAY, '12:00'))!.value;
    const outwards = ['pump', 'stone-wall', 'big-beech', 'top-notch'].map(inHg);
    expect(outwards).toEqual([...new Set(outwards)].sort((a, b) => b - a));
  });

  it('cry leak only on the chewed line, and only while it leaks', () => {
    const cries = season.times.flatMap((at) =>
      statusAt(at).lines.flatMap(({ sensor, condition }) =>
        condition === 'leak' ? [{ at, name: sensor.name }] : [],
      ),
    );
    expect(new Set(cries.map(({ name }) => name))).toEqual(new Set(['Hemlock']));
    expect(cries.filter(({ at }) => !isWithin(at, THIS_SEASON.leak))).toEqual([]);
  });

  it('leave one gap, where the battery died', () => {
    const broken = SAMPLE_SITE.sensors.filter(({ id }) => traceOf(series[id]!, season.span).length > 1);
    expect(broken.map(({ name }) => name)).toEqual(['Top Notch']);
  });

  it('show each moment for what it is', () => {
    expect(moments.map(({ id, at }) => [id, verdictOf(statusAt(at)).text])).toEqual([
      ['first-run', 'Weak vacuum on Long Bench'],
      ['hard-freeze', 'Below freezing'],
      ['squirrel', 'Likely leak on Hemlock'],
      ['repair', 'Every line is tight'],
      ['full-tank', 'Roadside tank nearly full'],
      ['pump-outage', 'No vacuum at the pump'],
      ['dead-sensor', 'No word from Top Notch'],
    ]);
    for (const { at, span } of moments) expect(isWithin(at, span)).toBe(true);
  });

  it('are live, with sap running, at any hour of any date', () => {
    for (let hour = 0; hour < 24; hour++) {
      const at = replayedAt(Date.UTC(2031, 0, 1) + hour * (15 * DAY_MS + HOUR_MS) + 59 * MINUTE_MS);
      expect(verdictOf(statusAt(at)).text).toBe('Every line is tight');
      expect(season.sapGal[season.times.findIndex((time) => time > at)]).toBeGreaterThan(5);
    }
  });

  it('would have raised the alarm within minutes of the chew', () => {
    const episode = groupIntoEpisodes(alertsOfSugarbush(sugarbush)).find(({ lastAt }) =>
      isWithin(lastAt, THIS_SEASON.leak),
    );
    expect(Math.abs(episode!.first.at - THIS_SEASON.leak.from)).toBeLessThan(10 * MINUTE_MS);
  });
});
