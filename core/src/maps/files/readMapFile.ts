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

/** GDAL's `doc.kml` only links to one more for each layer. */
function kmlsInside(zip: Uint8Array): Uint8Array[] {
  let total = 0;
  const files = unzipSync(zip, {
    filter: ({ name, originalSize }) => {
      if (!/\.kml$/i.test(name) || name.startsWith('__MACOSX/')) return false;
      refuseLarge((total += originalSize));
      return true;
    },
  });
  const kmls = Object.values(files);
  if (kmls.length === 0)
    throw new MapFileError('is a zip with no KML inside. Save a shapefile as GeoJSON or KML first.');
  return kmls;
}

function textOf(bytes: Uint8Array): string {
  const declaresLatin1 = /encoding=["'](iso-8859-1|windows-1252)/i.test(
    strFromU8(bytes.subarray(0, 100), true),
  );
  return strFromU8(bytes, declaresLatin1);
}

function contentsOf(content: string | Uint8Array): FileContents {
  refuseLarge(content.length);
  if (typeof content === 'string' || content[0] !== 0x50 || content[1] !== 0x4b)
    return contentsOfText(content);
  const layers = kmlsInside(content).map(contentsOfText);
  return { ...layers[0]!, shapes: layers.flatMap(({ shapes }) => shapes) };
}

function contentsOfText(content: string | Uint8Array): FileContents {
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
  // North America with its latitude first lands in Antarctica, where every length is wrong.
  if (
    positions.length > 0 &&
    positions.every(([x, y]) => numberIn(y) < -60 && numberIn(x) > 30 && numberIn(x) < 60)
  ) {
    throw new MapFileError('has its latitudes and longitudes exchanged. Export it with the longitude first.');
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
