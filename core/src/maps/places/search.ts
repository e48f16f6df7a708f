import type { LatLon } from '../../records/map';
import { formatCoordinates, readCoordinates } from './coordinates';
import { nameKey } from './nameKey';
import { TOWNS_BY_REGION } from './places.generated';
import { REGIONS } from './regions';

export interface Place {
  kind: 'town' | 'coordinates';
  name: string;
  /** The state or province; empty for coordinates. */
  region: string;
  position: LatLon;
}

const MAX_RESULTS = 6;
const MAX_QUERY_LENGTH = 80;
const LONGEST_REGION_WORDS = 3;

interface Town {
  key: string;
  code: string;
  row: string;
}

let towns: Town[] | undefined;

const allTowns = (): Town[] =>
  (towns ??= Object.entries(TOWNS_BY_REGION).flatMap(([code, rows]) =>
    rows.split('|').map((row) => ({ key: nameKey(row.slice(0, row.indexOf(';'))), code, row })),
  ));

/** The query as a name alone, and as a name followed by a state or province, perhaps half typed. */
function readingsOf(query: string): { name: string; codes?: Set<string> }[] {
  const words = query.split(' ');
  const readings: ReturnType<typeof readingsOf> = [{ name: query }];
  for (let count = 1; count <= LONGEST_REGION_WORDS && count < words.length; count++) {
    const ending = words.slice(-count).join(' ');
    const isCode = ending.toUpperCase() in REGIONS;
    const codes = isCode
      ? [ending.toUpperCase()]
      : Object.keys(REGIONS).filter((code) => nameKey(REGIONS[code]!).startsWith(ending));
    if (codes.length > 0) readings.push({ name: words.slice(0, -count).join(' '), codes: new Set(codes) });
  }
  return readings;
}

function closeness(key: string, name: string): number {
  if (!key.includes(name)) return 0;
  if (key.startsWith(name)) return key === name ? 3 : 2;
  return key.includes(` ${name}`) ? 1 : 0;
}

function placeOf({ code, row }: Town): Place {
  const [name = '', north, west] = row.split(';');
  return {
    kind: 'town',
    name,
    region: REGIONS[code]!,
    position: [Number(north) / 1000, -Number(west) / 1000],
  };
}

/** Typed coordinates, or the towns that best match, the larger first. It brings the gazetteer: import it on demand. */
export function searchPlaces(typed: string): Place[] {
  const coordinates = readCoordinates(typed);
  if (coordinates.length > 0) {
    return coordinates.map((position) => ({
      kind: 'coordinates',
      name: formatCoordinates(position),
      region: '',
      position,
    }));
  }
  const query = nameKey(typed.slice(0, MAX_QUERY_LENGTH));
  if (query.length < 2) return [];
  const scores = new Map<Town, number>();
  for (const { name, codes } of readingsOf(query)) {
    for (const town of allTowns()) {
      const match = codes && !codes.has(town.code) ? 0 : closeness(town.key, name);
      if (match === 0 || scores.has(town)) continue;
      // "West Ne" is on its way to West Newbury before it is a West in New York.
      scores.set(town, (codes ? match - 2 : match) * 10 + Number(town.row[town.row.length - 1]));
    }
  }
  return [...scores]
    .sort((one, other) => other[1] - one[1])
    .slice(0, MAX_RESULTS)
    .map(([town]) => placeOf(town));
}
