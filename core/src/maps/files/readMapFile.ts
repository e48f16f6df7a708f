import { strFromU8, unzipSync } from 'fflate';
import { mapSchema, type MapDocument } from '../../records/map';
import { newMap, unsaved } from '../makers';
import { Gatherer, type MapFinding } from './gather';
import { readGeoJson } from './geoJson';
import { numberIn } from './positions';
import { textIn } from './properties';
import { MapFileError, type FileContents } from './shapes';
import { readXml } from './xml';

export { MapFileError, type MapFinding };

export const MAX_MAP_FILE_BYTES = 20_000_000;

export interface MapFile {
  document: MapDocument;
  findings: MapFinding[];
}

const exportedMap = mapSchema.pick({ center: true, terrain: true });

function refuseLarge(bytes: number): void {
  if (bytes > MAX_MAP_FILE_BYTES) {
    throw new MapFileError(`is over ${MAX_MAP_FILE_BYTES / 1e6} MB. Export only the tracks that you need.`);
  }
}

function kmlInside(zip: Uint8Array): Uint8Array {
  let total = 0;
  const files = unzipSync(zip, {
    filter: ({ name, originalSize }) => {
      if (!/\.kml$/i.test(name)) return false;
      refuseLarge((total += originalSize));
      return true;
    },
  });
  const kml = files['doc.kml'] ?? Object.values(files)[0];
  if (!kml) throw new MapFileError('is a zip with no KML inside. Save a shapefile as GeoJSON or KML first.');
  return kml;
}

function textOf(file: Uint8Array): string {
  const bytes = file[0] === 0x50 && file[1] === 0x4b ? kmlInside(file) : file;
  const declaresLatin1 = /encoding=["'](iso-8859-1|windows-1252)/i.test(
    strFromU8(bytes.subarray(0, 100), true),
  );
  return strFromU8(bytes, declaresLatin1);
}

function contentsOf(content: string | Uint8Array): FileContents {
  refuseLarge(content.length);
  const text = (typeof content === 'string' ? content : textOf(content)).trim();
  if (text === '') throw new MapFileError('is empty.');
  if (/^.{0,3}[<{]\0/s.test(text)) throw new MapFileError('is saved as UTF-16. Save it as UTF-8.');
  if (text.startsWith('<')) return readXml(text);
  if (/^[{[]/.test(text)) return readGeoJson(text);
  throw new MapFileError('is not a GPX, KML or GeoJSON file.');
}

function mapFrom({ name, exported, shapes }: FileContents, fileName: string, newId: () => string): MapFile {
  const positions = shapes.flatMap((shape) => shape.positions);
  if (positions.length > 0 && positions.every(([x]) => Math.abs(numberIn(x)) > 180)) {
    throw new MapFileError(
      'is in feet or metres, not latitude and longitude. Export it as WGS 84 (EPSG:4326).',
    );
  }
  const id = newId();
  const own = exportedMap.safeParse(exported).data;
  const gatherer = new Gatherer(id, newId, own !== undefined);
  shapes.forEach((shape, index) => gatherer.add(shape, index));
  const { lines, pins, areas, findings } = gatherer;
  if (!own && lines.length + pins.length + areas.length === 0) {
    throw new MapFileError(`has no lines, pins or areas. ${findings[0]?.message ?? ''}`.trim());
  }
  const names = [name, fileName.replace(/\.\w+$/, '')].map((each) => textIn(each, 120));
  const map = unsaved(newMap({ id, name: names.find((each) => each.trim()) ?? 'Imported map', ...own }));
  return { document: { map, lines, pins, areas }, findings };
}

/**
 * Reads GPX, KML, KMZ or GeoJSON, told apart by content, into a new map with new ids.
 * Throws a MapFileError that names the file when nothing can be read. It brings the XML parser: import it on demand.
 */
export function readMapFile(content: string | Uint8Array, fileName: string, newId: () => string): MapFile {
  try {
    return mapFrom(contentsOf(content), fileName, newId);
  } catch (error) {
    const cause = error instanceof MapFileError ? error.message : `is damaged (${(error as Error).message}).`;
    throw new MapFileError(`${fileName} ${cause}`, { cause: error });
  }
}
