import type { MapDocument, Pin } from '../records/map';
import type { Consent, ServedSite } from './protocol';
import type { Sensor } from './site';

// Every field that a guest gets is named here, so that one added to a record later stays private.

export const PUBLISHED_MAP_ID = 'published-map';

const NO_HISTORY = { updatedAt: 0, rev: 'published', deleted: false };
/** A pin of type "other" may be the owner's house. */
const isEquipment = ({ type }: Pin): boolean => type !== 'other';
const byId = <Item extends { id: string }>(items: readonly Item[]): Item[] =>
  [...items].sort((one, other) => (one.id < other.id ? -1 : 1));

/** Counts each noun by itself: Line 1, Tank 1, Line 2. */
function numbering(): (noun: string) => string {
  const counts = new Map<string, number>();
  return (noun) => `${noun} ${counts.set(noun, (counts.get(noun) ?? 0) + 1).get(noun)}`;
}

/** A map as guests see it: its lines, equipment and areas, with no note and no time of editing. */
export function publishedMap(document: MapDocument, { publicName, showsNames }: Consent): MapDocument {
  const number = numbering();
  const common = { ...NO_HISTORY, mapId: PUBLISHED_MAP_ID };
  return {
    map: {
      ...NO_HISTORY,
      kind: 'map',
      id: PUBLISHED_MAP_ID,
      name: publicName,
      center: null,
      terrain: document.map.terrain,
    },
    lines: byId(document.lines).map((line) => ({
      ...common,
      kind: 'line',
      id: line.id,
      name: showsNames ? line.name : number(line.lineKind === 'mainline' ? 'Line' : 'Lateral'),
      lineKind: line.lineKind,
      diameterIn: line.diameterIn,
      points: line.points,
      heightSource: line.heightSource,
      heightErrorM: line.heightErrorM,
      gaps: line.gaps,
      taps: line.taps,
      wetDry: line.wetDry,
      status: line.status,
    })),
    pins: byId(document.pins.filter(isEquipment)).map(({ id, type, lat, lon, elevM, name, status }) => ({
      ...common,
      kind: 'pin',
      id,
      type,
      lat,
      lon,
      elevM,
      name: showsNames ? name : '',
      note: '',
      status,
    })),
    areas: byId(document.areas).map(({ id, name, polygon, tapsPerAcre }) => ({
      ...common,
      kind: 'area',
      id,
      name: showsNames ? name : number('Area'),
      polygon,
      tapsPerAcre,
    })),
  };
}

const SENSOR_NOUNS: Record<Sensor['kind'], string> = {
  vacuum: 'Vacuum',
  tankLevel: 'Tank',
  temperature: 'Thermometer',
};

/** A site as guests see it. `map` is its published map, whose line names a numbered sensor takes. */
export function publishedSite(site: ServedSite, consent: Consent, map?: MapDocument): ServedSite {
  const number = numbering();
  const unusedNames = new Map(map?.lines.map(({ id, name }) => [id, name]));
  function plainName({ kind, atPump, lineId }: Sensor): string {
    if (atPump) return 'Pump';
    const lineName = kind === 'vacuum' ? unusedNames.get(lineId ?? '') : undefined;
    if (lineName) unusedNames.delete(lineId!);
    return lineName ?? number(SENSOR_NOUNS[kind]);
  }
  return {
    id: site.id,
    name: consent.publicName,
    sensors: site.sensors.map((sensor) => ({
      id: sensor.id,
      siteId: site.id,
      name: consent.showsNames ? sensor.name : plainName(sensor),
      kind: sensor.kind,
      atPump: sensor.atPump,
      lineId: sensor.lineId,
      pinId: sensor.pinId,
    })),
    latest: site.latest,
    season: site.season,
    hasMap: map !== undefined,
    simulated: site.simulated,
  };
}
