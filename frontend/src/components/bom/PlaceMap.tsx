import { placeScene } from '@sugarhouse/client/bom/placeScene';
import { LeafletMap } from '@sugarhouse/client/views/LeafletMap';
import type { Place } from '@sugarhouse/core/bom/place';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { useMemo, type ReactElement } from 'react';

export function PlaceMap({ document, place }: { document: MapDocument; place: Place }): ReactElement {
  const scene = useMemo(() => placeScene(document, place), [document, place]);
  return (
    <div className="relative min-h-72 overflow-hidden rounded-control">
      <LeafletMap map={document.map} scene={scene} />
    </div>
  );
}
