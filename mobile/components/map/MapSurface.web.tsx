import type { MapSurfaceProps } from '@sugarhouse/client/maps/surface';
import { lazy, Suspense, type ReactElement } from 'react';

// The one way into Leaflet, which keeps it out of the first screen's download.
const LeafletMap = lazy(async () => ({
  default: (await import('@sugarhouse/client/views/LeafletMap')).LeafletMap,
}));

export function MapSurface(props: MapSurfaceProps): ReactElement {
  return (
    <Suspense>
      <LeafletMap {...props} />
    </Suspense>
  );
}
