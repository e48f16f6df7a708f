import {
  copyName,
  documentBounds,
  duplicateDocument,
  featuresOf,
  recordsOf,
} from '@sugarhouse/core/maps/document';
import type { MapFile } from '@sugarhouse/core/maps/files/readMapFile';
import { centerOf } from '@sugarhouse/core/maps/geodesy';
import { withoutHeights } from '@sugarhouse/core/maps/heights';
import { newMap } from '@sugarhouse/core/maps/makers';
import type { LatLon, MapDocument, WoodsMap } from '@sugarhouse/core/records/map';
import { isPackedMap } from '@sugarhouse/core/sharing/mapFile';
import { loadCodec } from '../sharing/loadCodec';
import type { RecordStore } from '../store/recordStore';

/** Saves a copy under new ids and returns its id. */
export async function saveCopy(
  store: RecordStore,
  document: MapDocument,
  newId: () => string,
  name = copyName(document.map.name),
): Promise<string> {
  const copy = duplicateDocument(document, newId, name);
  await store.save(recordsOf(copy));
  return copy.map.id;
}

export const deleteMap = (store: RecordStore, document: MapDocument): Promise<void> =>
  store.remove(recordsOf(document));

export const createMap = (
  store: RecordStore,
  id: string,
  name: string,
  center: LatLon | null,
): Promise<void> => store.save([newMap({ id, name, center })]);

/** Changes the map's own fields, on its latest stored version. */
export const changeMap = (
  store: RecordStore,
  id: string,
  change: Partial<Pick<WoodsMap, 'name' | 'center'>>,
): Promise<void> => store.save(() => [{ ...(store.entry(id)!.record as WoodsMap), ...change }]);

/** Saves a map that was read from a file, or only its features onto the map `into`. */
export function saveImport(store: RecordStore, document: MapDocument, into?: WoodsMap): Promise<void> {
  if (!into) return store.save(recordsOf(document));
  // The sample's hillside is simulated, so its heights must not pass for those of real ground.
  const isSimulated = document.map.terrain === 'sample' && into.terrain !== 'sample';
  const features = isSimulated ? featuresOf(document).map(withoutHeights) : featuresOf(document);
  return store.save(features.map((feature) => ({ ...feature, mapId: into.id })));
}

/** A new map opens at the woods last worked on. The sample's woods are not the producer's. */
export function homeCenter(latestFirst: readonly MapDocument[]): LatLon | null {
  const home = latestFirst
    .filter(({ map }) => map.terrain === 'server')
    .map(documentBounds)
    .find(Boolean);
  return home ? centerOf(home) : null;
}

/** What a GPX, KML or GeoJSON file holds, or why it cannot be read. The readers load with the first file. */
export async function openMapFile(
  { name, blob }: { name: string; blob: Blob },
  newId: () => string,
): Promise<MapFile | Error> {
  const { readMapFile, MAX_MAP_FILE_BYTES } = await import('@sugarhouse/core/maps/files/readMapFile');
  if (blob.size > MAX_MAP_FILE_BYTES) return new Error(`${name} is over ${MAX_MAP_FILE_BYTES / 1e6} MB.`);
  try {
    const bytes = new Uint8Array(await blob.arrayBuffer());
    if (!isPackedMap(bytes)) return readMapFile(bytes, name, newId);
    return { document: duplicateDocument((await loadCodec()).readFile(bytes), newId), findings: [] };
  } catch (error) {
    return error as Error;
  }
}
