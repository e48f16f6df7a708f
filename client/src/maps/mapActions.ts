import { totalAcres } from '@sugarhouse/core/maps/areaFigures';
import { copyName, duplicateDocument, featuresOf, recordsOf } from '@sugarhouse/core/maps/document';
import type { MapDocument } from '@sugarhouse/core/records/map';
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

export interface MapSummary {
  acres: number;
  /** When anything on the map was last drawn or changed. */
  updatedAt: number;
}

const acresByList = new WeakMap<MapDocument['areas'], number>();

export function summaryOf(document: MapDocument): MapSummary {
  const acres = acresByList.get(document.areas) ?? totalAcres(document.areas);
  acresByList.set(document.areas, acres);
  const updatedAt = featuresOf(document).reduce(
    (latest, feature) => Math.max(latest, feature.updatedAt),
    document.map.updatedAt,
  );
  return { acres, updatedAt };
}
