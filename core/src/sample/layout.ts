import { newArea, newLine, newMap, newPin, unsaved } from '../maps/makers';
import type { Line, LinePoint, MapDocument, Pin } from '../records/map';
import { brookEastAt, heightAtOffset, toLatLon, type Offset } from './hillside';
import { SAMPLE_MAP_ID, SAMPLE_NAME } from './identity';
import { BRANCHES, sampleId, TANKS, type BranchPlan } from './plan';

const TRUNK_SPACING_M = 30;
const BRANCH_SPACING_M = 20;
const BRANCH_GRADE = 0.06;
/** Radians above or below due east or west. */
const HEADINGS = Array.from({ length: 25 }, (_, index) => (index - 12) * 0.06);
/** How far the laterals reach beyond the outermost mainlines. */
const REACH_M = 30;
const TAPS_PER_ACRE = 55;

const mapId = SAMPLE_MAP_ID;
const heightOf = (offset: Offset): number => Number(heightAtOffset(...offset).toFixed(2));
const pointAt = (offset: Offset): LinePoint => [...toLatLon(offset), heightOf(offset)];
const onTrunk = (northM: number): Offset => [brookEastAt(northM) + 10, northM];

/** Walks out from the trunk as an installer would, holding a steady rise and avoiding sharp bends. */
function traceBranch({ side, northM, lengthM }: BranchPlan): Offset[] {
  const outwards = side === 'east' ? 1 : -1;
  let here = onTrunk(northM);
  let heading = 0;
  const path = [here];
  for (let walked = 0; walked < lengthM; walked += BRANCH_SPACING_M) {
    const height = heightOf(here);
    const choices = HEADINGS.map((next) => {
      const to: Offset = [
        here[0] + outwards * BRANCH_SPACING_M * Math.cos(next),
        here[1] + BRANCH_SPACING_M * Math.sin(next),
      ];
      const offGrade = (heightOf(to) - height) / BRANCH_SPACING_M - BRANCH_GRADE;
      const cost =
        (offGrade < 0 ? -3 * offGrade : offGrade) + 0.06 * Math.abs(next - heading) + 0.2 * next * next;
      return { next, to, cost };
    });
    const best = choices.reduce((least, choice) => (choice.cost < least.cost ? choice : least));
    heading = best.next;
    path.push((here = best.to));
  }
  return path;
}

/** `path` runs up from the outlet; a line is drawn from its top, the way that sap runs. */
const mainline = (key: string, name: string, diameterIn: number, path: Offset[], wetDry = false): Line =>
  unsaved(
    newLine({
      id: sampleId('line', key),
      mapId,
      name,
      diameterIn,
      wetDry,
      points: path.map(pointAt).reverse(),
      heightSource: 'terrain',
    }),
  );

function pin(key: string, type: Pin['type'], name: string, offset: Offset, note: string): Pin {
  const [lat, lon, elevM] = pointAt(offset);
  return unsaved(newPin({ id: sampleId('pin', key), mapId, type, name, lat, lon, elevM, note }));
}

const shifted = ([east, north]: Offset, eastM: number, northM: number): Offset => [
  east + eastM,
  north + northM,
];

/** Up the western line ends, over the top and down the eastern ones. */
function boundaryAround(ends: Record<BranchPlan['side'], Offset[]>, topM: number): Offset[] {
  const west = ends.west.map((end) => shifted(end, -REACH_M, 0));
  const east = ends.east.map((end) => shifted(end, REACH_M, 0)).reverse();
  return [
    onTrunk(8),
    shifted(west[0]!, 45, -REACH_M),
    ...west,
    shifted(west.at(-1)!, 50, 2.5 * REACH_M),
    onTrunk(topM + 2 * REACH_M),
    shifted(east[0]!, -50, 2.5 * REACH_M),
    ...east,
    shifted(east.at(-1)!, -45, -REACH_M),
  ];
}

export function sampleMap(): MapDocument {
  const topM = Math.max(...BRANCHES.map(({ northM }) => northM));
  const trunk = Array.from({ length: topM / TRUNK_SPACING_M + 1 }, (_, index) =>
    onTrunk(index * TRUNK_SPACING_M),
  );
  const branches = BRANCHES.map((plan) => ({ ...plan, path: traceBranch(plan) }));
  const endsOn = (side: BranchPlan['side']): Offset[] =>
    branches.filter((each) => each.side === side).map(({ path }) => path.at(-1)!);
  const boundary = boundaryAround({ west: endsOn('west'), east: endsOn('east') }, topM);
  const pumpHouse = onTrunk(0);

  return {
    map: unsaved(
      newMap({ id: mapId, name: SAMPLE_NAME, center: toLatLon(onTrunk(topM / 2)), terrain: 'sample' }),
    ),
    lines: [
      mainline('trunk', 'Trunk', 3, trunk),
      ...branches.map(({ key, name, diameterIn, path }) => mainline(key, name, diameterIn, path)),
    ],
    pins: [
      pin(
        'pump',
        'pumpHouse',
        'Pump house',
        pumpHouse,
        'Vacuum pump and releaser, at the low point of the woods.',
      ),
      pin(
        TANKS.pumpHouse.key,
        'tank',
        TANKS.pumpHouse.name,
        shifted(pumpHouse, 39, -18),
        'A float switch pumps it out to the road, so the two tanks share a day’s run.',
      ),
      pin(
        TANKS.roadside.key,
        'tank',
        TANKS.roadside.name,
        shifted(pumpHouse, 130, -60),
        'The truck loads here.',
      ),
      pin(
        'gateway',
        'gateway',
        'Gateway',
        shifted(pumpHouse, -60, -40),
        'Sends every reading out of the woods.',
      ),
      pin('lower-node', 'node', 'Lower node', shifted(onTrunk(210), -30, -8), 'Relays the six lower lines.'),
      pin('upper-node', 'node', 'Upper node', shifted(onTrunk(420), 36, 12), 'Relays the four upper lines.'),
      ...branches.map(({ key, name, path }) =>
        pin(key, 'sensor', `${name} end`, path.at(-1)!, 'Vacuum at the far end, where a leak shows most.'),
      ),
    ],
    areas: [
      unsaved(
        newArea({
          id: sampleId('area', 'woods'),
          mapId,
          name: 'Home woods',
          polygon: boundary.map(toLatLon),
          tapsPerAcre: TAPS_PER_ACRE,
        }),
      ),
    ],
  };
}
