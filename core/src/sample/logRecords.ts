import { colorClassOf } from '../calculators/colorClass';
import { jonesRatio } from '../calculators/jonesRule';
import { poundsPerGallon } from '../calculators/sucrose';
import { nextLotCode } from '../log/barrels/lotCode';
import { loadValueCents } from '../log/loadValue';
import { unsaved } from '../maps/makers';
import { DAY_MS, fractionOf, HOUR_MS, wallClockAt } from '../monitoring/time';
import type { Barrel } from '../records/barrel';
import type { Load } from '../records/load';
import type { Payment } from '../records/payment';
import { EMPTY_PROFILE, type Profile } from '../records/profile';
import { seasonIdOfYear, type Season } from '../records/season';
import { OWN_WOODS_ID, type Rate, type Supplier } from '../records/supplier';
import { dayOf } from '../units/dates';
import { sampleTime, sampleUtcOffset } from './calendar';
import { SAMPLE_NAME, SAMPLE_YEAR } from './identity';
import { sampleId } from './plan';
import { seededRandom } from './random';
import { STEP_HOURS, vacuumGain } from './sapFlow';
import type { SimulatedSeason } from './season';

export const SYRUP_BRIX = 66.9;
const DRUM_GALLONS = 40;

interface Neighbour {
  supplier: Supplier;
  taps: number;
  /** Roadside trees with wide crowns are sweeter than woods trees. */
  extraBrix: number;
  deliversAtHour: number;
}

const supplierOf = (key: string, name: string, type: Rate['type'], amount: number): Supplier =>
  unsaved({
    kind: 'supplier',
    id: sampleId('supplier', key),
    name,
    phone: '',
    email: '',
    rate: { type, amount, unit: 'gal' },
  });

const NEIGHBOURS: readonly Neighbour[] = [
  {
    supplier: supplierOf('birch', 'Birch Hollow Farm', 'perGallonBrix', 0.15),
    taps: 280,
    extraBrix: 0,
    deliversAtHour: 17.5,
  },
  {
    supplier: supplierOf('north', 'North Road Lot', 'perGallon', 0.3),
    taps: 170,
    extraBrix: -0.15,
    deliversAtHour: 18,
  },
  {
    supplier: supplierOf('green', 'Village Green Lot', 'perGallonBrix', 0.16),
    taps: 90,
    extraBrix: 0.7,
    deliversAtHour: 16.5,
  },
];

export const SAMPLE_SUPPLIERS = NEIGHBOURS.map(({ supplier }) => supplier);
export const SAMPLE_PROFILE: Profile = unsaved({
  ...EMPTY_PROFILE,
  producerName: `${SAMPLE_NAME} (simulated)`,
  minimumSyrupBrix: SYRUP_BRIX,
});

const localTime = (at: number): string => wallClockAt(at, sampleUtcOffset);
const localDay = (at: number): string => dayOf(localTime(at));
const tenths = (value: number): number => Math.round(value * 10) / 10;

interface Delivery {
  at: number;
  gallons: number;
  neighbour?: Neighbour;
}

/** The neighbours share the weather, have no vacuum, and come over once they have half a gallon a tap. */
function deliveriesFrom(neighbour: Neighbour, { times, flowPerTap }: SimulatedSeason): Delivery[] {
  const deliveries: Delivery[] = [];
  let held = 0;
  times.forEach((at, step) => {
    held += neighbour.taps * flowPerTap[step]! * vacuumGain(0) * STEP_HOURS;
    if (at % DAY_MS !== neighbour.deliversAtHour * HOUR_MS || held < neighbour.taps / 2) return;
    deliveries.push({ at, gallons: Math.round(held / 5) * 5, neighbour });
    held = 0;
  });
  return deliveries;
}

function loadsOf(season: SimulatedSeason, random: () => number): Load[] {
  const { year } = season.script;
  const deliveries: Delivery[] = [
    ...season.tanks.hauls,
    ...NEIGHBOURS.flatMap((each) => deliveriesFrom(each, season)),
  ];
  return deliveries
    .sort((a, b) => a.at - b.at)
    .map(({ at, gallons, neighbour }, index) => {
      // Sugar peaks early in the season and tails off.
      const usualBrix = 2.3 - 1.5 * (fractionOf(at, season.span) - 0.3) ** 2;
      const brix = tenths(usualBrix + (neighbour?.extraBrix ?? 0) + 0.2 * (random() - 0.5));
      const rate = neighbour?.supplier.rate ?? null;
      return unsaved({
        kind: 'load',
        id: sampleId('load', `${year}-${index + 1}`),
        seasonId: seasonIdOfYear(year),
        supplierId: neighbour?.supplier.id ?? OWN_WOODS_ID,
        at: localTime(at),
        gallons,
        brix,
        rate,
        valueCents: loadValueCents(gallons, brix, rate),
        note: '',
      });
    });
}

/** Each load is boiled on its day, by the Jones rule. The last drum is part full. */
function drumFills(loads: readonly Load[]): { day: string; gallons: number }[] {
  const fills = [];
  let syrup = 0;
  for (const { at, gallons, brix } of loads) {
    syrup += gallons / jonesRatio(brix!, SYRUP_BRIX);
    for (; syrup >= DRUM_GALLONS; syrup -= DRUM_GALLONS)
      fills.push({ day: dayOf(at), gallons: DRUM_GALLONS });
  }
  return syrup >= 1 ? [...fills, { day: dayOf(loads.at(-1)!.at), gallons: syrup }] : fills;
}

function barrelsOf(loads: readonly Load[], year: number, random: () => number): Barrel[] {
  const fills = drumFills(loads);
  const barrels: Barrel[] = [];
  fills.forEach(({ day, gallons }, index) => {
    const progress = index / (fills.length - 1);
    const brix = tenths(SYRUP_BRIX + 0.4 * random());
    const tareLb = tenths(38 + 5 * random());
    const lightTransPct = Math.round(82 - 30 * progress - 34 * progress ** 3 + 6 * (random() - 0.5));
    const shipped = year < SAMPLE_YEAR || progress < 0.45;
    const stored = shipped || progress < 0.9;
    const dayAfter = (days: number): string => localDay(Date.parse(day) + days * DAY_MS);
    barrels.push(
      unsaved({
        kind: 'barrel',
        id: sampleId('barrel', `${year}-${index + 1}`),
        seasonId: seasonIdOfYear(year),
        lotCode: nextLotCode(year, barrels.slice(-1), ''),
        grade: colorClassOf(lightTransPct),
        lightTransPct,
        brix,
        grossLb: tenths(tareLb + gallons * poundsPerGallon(brix)),
        tareLb,
        drumNumber: `D${101 + index}`,
        filledOn: day,
        status: shipped ? 'shipped' : stored ? 'stored' : 'packed',
        storedOn: stored ? dayAfter(1) : null,
        shippedOn: shipped ? dayAfter(14) : null,
        destination: !shipped ? '' : index % 5 === 0 ? 'Farm stand' : 'Bulk packer',
        pricePerLb: null,
        note: '',
      }),
    );
  });
  return barrels;
}

/** Suppliers are paid up in late March, and the rest in May. This season's May has not come. */
function paymentsOf(loads: readonly Load[], year: number): Payment[] {
  const paydays = (year < SAMPLE_YEAR ? ['03-24', '05-01'] : ['03-24']).map((day) =>
    localDay(sampleTime(day, '00:00', year)),
  );
  return SAMPLE_SUPPLIERS.flatMap(({ id: supplierId }) =>
    paydays.map((payday, index): Payment => {
      const due = loads.filter(
        (load) => load.supplierId === supplierId && load.at < payday && load.at > (paydays[index - 1] ?? ''),
      );
      return unsaved({
        kind: 'payment',
        id: `${supplierId}-paid-${payday}`,
        seasonId: seasonIdOfYear(year),
        supplierId,
        at: payday,
        amountCents: due.reduce((sum, load) => sum + load.valueCents!, 0),
        method: 'Check',
      });
    }),
  );
}

export interface SeasonLog {
  season: Season;
  loads: Load[];
  barrels: Barrel[];
  payments: Payment[];
}

/** The sugarhouse log that a simulated season leaves behind. */
export function logOf(simulated: SimulatedSeason): SeasonLog {
  const { year, seed } = simulated.script;
  const random = seededRandom(seed + 300);
  const loads = loadsOf(simulated, random);
  return {
    season: unsaved({ kind: 'season', id: seasonIdOfYear(year), year, tapCount: simulated.taps }),
    loads,
    barrels: barrelsOf(loads, year, random),
    payments: paymentsOf(loads, year),
  };
}
