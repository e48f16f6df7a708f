import { useUnits } from '@sugarhouse/client/state/hooks';
import type { Terrain } from '@sugarhouse/client/terrain/terrain';
import { latLonOf } from '@sugarhouse/client/views/LeafletScene';
import { formatHeight, formatPosition } from '@sugarhouse/core/maps/wording';
import type { LatLon } from '@sugarhouse/core/records/map';
import { useEffect, useState, type ReactElement } from 'react';
import { useMapEvents } from 'react-leaflet';

/** Heights may have to be fetched, so they are read where the mouse rests and not all along its way. */
const REST_MS = 80;

/** The place and height under the mouse. */
export function CursorReadout({ terrain }: { terrain: Terrain }): ReactElement | null {
  const units = useUnits();
  const [position, setPosition] = useState<LatLon | null>(null);
  const [ground, setGround] = useState<{ position: LatLon; elevM?: number | null }>();
  const map = useMapEvents({
    mousemove: ({ latlng }) => setPosition(latLonOf(latlng)),
    movestart: () => setPosition(null),
  });
  // Leaflet's own mouseout does not fire over a canvas.
  useEffect(() => {
    const watching = new AbortController();
    map.getContainer().addEventListener('mouseleave', () => setPosition(null), watching);
    return () => watching.abort();
  }, [map]);
  useEffect(() => {
    if (!position) return;
    const timer = setTimeout(
      () => void terrain.elevationsAt([position]).then(([elevM]) => setGround({ position, elevM })),
      REST_MS,
    );
    return () => clearTimeout(timer);
  }, [terrain, position]);

  if (!position) return null;
  const elevM = ground?.position === position ? ground.elevM : null;
  return (
    <p className="pointer-events-none absolute top-3 right-3 z-1000 rounded-chip bg-card px-3 py-2 text-xs tabular-nums shadow-md max-xl:hidden">
      {elevM != null && <strong className="mr-2">{formatHeight(elevM, units)}</strong>}
      {formatPosition(position)}
    </p>
  );
}
