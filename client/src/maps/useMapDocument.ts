import type { MapDocument } from '@sugarhouse/core/records/map';
import { useMemo } from 'react';
import { useRecord, useRecords } from '../store/hooks';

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
