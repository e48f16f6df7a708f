import { lastChanged } from '@sugarhouse/core/maps/document';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { useMemo } from 'react';
import { useRecord, useRecordGroups, useRecords } from '../store/hooks';

/** A map and all that is drawn on it, live. Undefined while it loads; null if there is no such map. */
export function useMapDocument(mapId: string): MapDocument | null | undefined {
  const map = useRecord('map', mapId);
  const lines = useRecords('line', mapId);
  const pins = useRecords('pin', mapId);
  const areas = useRecords('area', mapId);
  return useMemo(
    () => map && lines && pins && areas && { map, lines, pins, areas },
    [map, lines, pins, areas],
  );
}

const NONE: readonly never[] = [];

const onMap = <Feature extends { mapId: string }>(
  groups: readonly (readonly Feature[])[],
  mapId: string,
): readonly Feature[] => groups.find((group) => group[0]?.mapId === mapId) ?? NONE;

/** Every map, the one last worked on first. Undefined while they load. */
export function useMapDocuments(): MapDocument[] | undefined {
  const maps = useRecords('map');
  const lines = useRecordGroups('line');
  const pins = useRecordGroups('pin');
  const areas = useRecordGroups('area');
  return useMemo(() => {
    if (!maps || !lines || !pins || !areas) return undefined;
    return maps
      .map((map) => ({
        map,
        lines: onMap(lines, map.id),
        pins: onMap(pins, map.id),
        areas: onMap(areas, map.id),
      }))
      .map((document) => ({ document, at: lastChanged(document).updatedAt }))
      .sort((a, b) => b.at - a.at)
      .map(({ document }) => document);
  }, [maps, lines, pins, areas]);
}
