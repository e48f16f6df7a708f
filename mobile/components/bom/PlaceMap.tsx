import { placeScene } from '@sugarhouse/client/bom/placeScene';
import type { Place } from '@sugarhouse/core/bom/place';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { useMemo, type ReactElement } from 'react';
import { MapCanvas } from '@/components/map/MapCanvas';
import { radii } from '@/constants/theme';

const PADDING = { top: 22, right: 22, bottom: 22, left: 22 };

export function PlaceMap({
  document,
  place,
  height,
}: {
  document: MapDocument;
  place: Place;
  height: number;
}): ReactElement {
  const scene = useMemo(() => placeScene(document, place), [document, place]);
  return (
    <MapCanvas
      map={document.map}
      scene={scene}
      padding={PADDING}
      style={{ height, flexGrow: 0, borderRadius: radii.row }}
    />
  );
}
