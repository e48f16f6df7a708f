import { localPlane } from '../maps/geodesy';
import { newArea, newLine, newMap, newPin, unsaved } from '../maps/makers';
import { PIN_TYPES, type LinePoint, type MapDocument } from '../records/map';
import { seededRandom } from '../sample/random';

const plane = localPlane([44.5, -72.8]);
const PLACES = ['Ridge', 'Brook', 'Hemlock', 'Ledge', 'Spring', 'Orchard', 'Stone wall', 'Back lot', 'Birch'];
const SIDES = ['north', 'south', 'upper', 'lower'];

/**
 * A generated map for tests and benchmarks: named mainlines of 20 points about 20 m apart, which wander by up to
 * 20 degrees a point over rolling, rough ground, with 15 named pins and 2 areas of 12 corners.
 */
export function wanderingWoods(lineCount = 25, seed = 1): MapDocument {
  const random = seededRandom(seed);
  const between = (low: number, high: number): number => low + random() * (high - low);
  const times = <Item>(length: number, make: (index: number) => Item): Item[] =>
    Array.from({ length }, (_, index) => make(index));
  const mapId = `woods-${seed}`;
  const nameAt = (index: number): string => `${PLACES[index % PLACES.length]} ${SIDES[index % SIDES.length]}`;

  function onGround(x: number, y: number): LinePoint {
    const elevM = 400 + 0.07 * y + 5 * Math.sin(x / 90) + 2 * Math.sin(y / 45) + between(-0.25, 0.25);
    return [...plane.toLatLon([x, y]), Math.round(elevM * 100) / 100];
  }

  const lines = times(lineCount, (index) => {
    let [x, y, heading] = [between(0, 900), between(0, 500), between(-1, 1)];
    const points = times(20, () => {
      const step = between(15, 25);
      heading += between(-0.35, 0.35);
      return onGround((x += step * Math.sin(heading)), (y += step * Math.cos(heading)));
    });
    const name = index < 36 ? nameAt(index) : `${nameAt(index)} ${index}`;
    const diameterIn = [0.75, 1, 1.25, 1.5][Math.floor(between(0, 4))];
    return unsaved(
      newLine({ id: `line-${1000 + index}`, mapId, name, points, diameterIn, heightSource: 'terrain' }),
    );
  });
  const pins = times(15, (index) => {
    const [lat, lon, elevM] = onGround(between(0, 900), between(0, 900));
    const type = PIN_TYPES[index % PIN_TYPES.length];
    const name = `${PLACES[index % PLACES.length]} ${index + 1}`;
    return unsaved(newPin({ id: `pin-${100 + index}`, mapId, name, type, lat, lon, elevM }));
  });
  const areas = times(2, (index) => {
    const polygon = times(12, (corner) => {
      const [angle, radius] = [(corner * Math.PI) / 6, between(150, 220)];
      return plane.toLatLon([220 + 460 * index + radius * Math.sin(angle), 450 + radius * Math.cos(angle)]);
    });
    return unsaved(newArea({ id: `area-${index}`, mapId, name: `${PLACES[index]} stand`, polygon }));
  });
  return { map: unsaved(newMap({ id: mapId, name: 'North woods' })), lines, pins, areas };
}
