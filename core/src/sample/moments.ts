import type { Moment } from '../monitoring/moment';
import { TANK_NEARLY_FULL_PCT } from '../monitoring/siteStatus';
import { DAY_MS, HOUR_MS, type Span } from '../monitoring/time';
import { formatMeasure } from '../units/format';
import { FAHRENHEIT, GALLONS, toStored, type UnitSystem } from '../units/measures';
import { BRANCHES, TANKS } from './plan';
import { HARD_FREEZE, THIS_SEASON } from './script';
import { simulateSeason, type SimulatedSeason } from './season';
import { sensorIdOf } from './sensors';

const { leak, pumpOutage, deadSensor } = THIS_SEASON;

const nameOf = (branch: string): string => BRANCHES.find(({ key }) => key === branch)!.name;
const hoursAfter = (at: number, hours: number): number => at + hours * HOUR_MS;

const totalSap = ({ times, sapGal }: SimulatedSeason, { from, to }: Span): number =>
  sapGal.reduce(
    (sum, gallons, step) => (times[step]! >= from && times[step]! <= to ? sum + gallons : sum),
    0,
  );

function firstRun(season: SimulatedSeason): Span {
  const from = season.times[season.sapGal.findIndex((gallons) => gallons > 0)]!;
  return { from, to: from - (from % DAY_MS) + DAY_MS };
}

function nearlyOverflowing({ times, tanks }: SimulatedSeason): Span {
  const high = times.filter(
    (_, step) => tanks.roadside[step]! >= (TANKS.roadside.gallons * TANK_NEARLY_FULL_PCT) / 100,
  );
  return { from: high[0]!, to: high.at(-1)! };
}

/** The season's lessons, in order. Their figures come from the simulation. */
export function momentsOf(season: SimulatedSeason): Moment[] {
  const untroubled = simulateSeason({ ...THIS_SEASON, leak: undefined, pumpOutage: undefined }, season.taps);
  const lostIn = (span: Span): number => totalSap(untroubled, span) - totalSap(season, span);
  const [lostToLeak, lostToOutage] = [lostIn(leak), lostIn(pumpOutage)];
  const volume = (gallons: number, system: UnitSystem): string => formatMeasure(gallons, GALLONS, system, 0);

  const run = firstRun(season);
  const runGal = totalSap(season, run);
  const fullTank = nearlyOverflowing(season);
  const coldestC = season.airC.reduce((coldest, air) => Math.min(coldest, air));
  const coldestF = toStored(coldestC, FAHRENHEIT.metric);

  return [
    {
      id: 'first-run',
      topic: 'run',
      title: 'The first run',
      at: hoursAfter(run.from, 7),
      span: run,
      sensorId: sensorIdOf(TANKS.pumpHouse.key),
      view: 'charts',
      zoom: 'day',
      explain: (system) =>
        `The air climbs past freezing, the trunks thaw, and ${volume(runGal, system)} of sap runs before the night freezes it off. Each drop is the tank being pumped out.`,
    },
    {
      id: 'hard-freeze',
      topic: 'freeze',
      title: 'A hard freeze',
      at: season.times[season.airC.indexOf(coldestC)]!,
      span: HARD_FREEZE,
      sensorId: sensorIdOf('gateway'),
      view: 'charts',
      zoom: 'week',
      explain: (system) =>
        `It drops to ${formatMeasure(coldestF, FAHRENHEIT, system, 0)} and no sap moves for days. Ice cuts the line ends off from the pump, so their readings say nothing about leaks until the thaw.`,
    },
    {
      id: 'squirrel',
      topic: 'leak',
      title: 'A squirrel chews a line',
      at: hoursAfter(leak.from, 1),
      span: leak,
      sensorId: sensorIdOf(leak.branch),
      view: 'map',
      zoom: 'day',
      explain: () =>
        `Every line dips a little, but ${nameOf(leak.branch)} falls far under the pump. That is the one to walk, listening for a hiss. Drag back an hour to see it happen.`,
    },
    {
      id: 'repair',
      topic: 'repair',
      title: 'The leak is repaired',
      at: hoursAfter(leak.to, 0.5),
      span: { from: hoursAfter(leak.to, 0.1), to: hoursAfter(leak.to, 4) },
      sensorId: sensorIdOf(leak.branch),
      view: 'charts',
      zoom: 'week',
      explain: (system) =>
        `The chewed piece is cut out, and ${nameOf(leak.branch)} is back beside the pump in minutes. Leaving it for two days cost ${volume(lostToLeak, system)} of sap.`,
    },
    {
      id: 'full-tank',
      topic: 'tank',
      title: 'A tank nearly overflows',
      at: fullTank.to,
      span: fullTank,
      sensorId: sensorIdOf(TANKS.roadside.key),
      view: 'charts',
      zoom: 'week',
      explain: () =>
        'Sap runs all night and mud keeps the truck away. Each step up is a transfer from the releaser tank; each drop to empty is a load in the log.',
    },
    {
      id: 'pump-outage',
      topic: 'outage',
      title: 'The pump stops',
      at: hoursAfter(pumpOutage.from, 2),
      span: pumpOutage,
      sensorId: sensorIdOf('pump'),
      view: 'readings',
      zoom: 'day',
      explain: (system) =>
        `Every line falls at once, and so does the pump: go to the pump house, not the woods. A broken belt costs ${volume(lostToOutage, system)} of sap in one afternoon.`,
    },
    {
      id: 'dead-sensor',
      topic: 'sensor',
      title: 'A sensor goes quiet',
      at: hoursAfter(deadSensor.from, 5),
      span: deadSensor,
      sensorId: sensorIdOf(deadSensor.branch),
      view: 'charts',
      zoom: 'week',
      explain: () =>
        `The battery on ${nameOf(deadSensor.branch)} is flat. Its last figure looks healthy, but after 15 minutes it is marked stale, and its chart shows a gap instead of a guess.`,
    },
  ];
}
