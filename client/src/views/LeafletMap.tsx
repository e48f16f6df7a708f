import 'leaflet/dist/leaflet.css';
import type { Bounds } from '@sugarhouse/core/maps/geodesy';
import { GridLayer, type LatLngBoundsLiteral } from 'leaflet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { MapContainer, Pane, useMap, useMapEvents } from 'react-leaflet';
import { INK } from '../maps/inks';
import { hitTest, useFraming, type MapSurfaceProps } from '../maps/surface';
import { FIT_PADDING, MAPLE_COUNTRY, MAX_ZOOM, MIN_ZOOM, viewportOf, type Viewport } from '../maps/viewport';
import { LeafletScene, latLonOf } from './LeafletScene';
import { TerrainLayer } from './TerrainLayer';

const corners = ({ south, west, north, east }: Bounds): LatLngBoundsLiteral => [
  [south, west],
  [north, east],
];

const WORLD = corners({ south: -85, west: -180, north: 85, east: 180 });
// Isolated, so that Leaflet's panes do not rise above the controls that lie over the map.
const FILL = {
  position: 'absolute',
  inset: 0,
  isolation: 'isolate',
  background: INK.ground,
  font: 'inherit',
} as const;

/** Where there is no terrain, ruled ground shows that the map is moving. */
class RuledGround extends GridLayer {
  protected override createTile(): HTMLElement {
    const tile = document.createElement('div');
    const rule = `${INK.grid} 1px, transparent 0) 0 0 / 25% 25%`;
    tile.style.background = `linear-gradient(${rule}, linear-gradient(90deg, ${rule}`;
    return tile;
  }
}

function Contents(props: MapSurfaceProps): ReactElement | null {
  const { scene, overlay, padding = FIT_PADDING, onSelect, onViewportChange, ...handlers } = props;
  const leaflet = useMap();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [sized, setSized] = useState(false);

  const readViewport = (): void => {
    const [view, size] = [leaflet.getBounds(), leaflet.getSize()];
    if (size.x === 0) return;
    const bounds = {
      south: view.getSouth(),
      west: view.getWest(),
      north: view.getNorth(),
      east: view.getEast(),
    };
    const next = viewportOf(bounds, size.x, size.y);
    setViewport(next);
    onViewportChange?.(next);
  };
  useMapEvents({
    moveend: readViewport,
    click: ({ latlng }) => {
      if (viewport) onSelect?.(hitTest(scene, latLonOf(latlng), viewport), latLonOf(latlng));
    },
  });

  useEffect(() => {
    const ground = new RuledGround({ zIndex: 0, updateWhenIdle: false }).addTo(leaflet);
    return () => void ground.remove();
  }, [leaflet]);

  // Leaflet watches only the window. A screen that is hidden behind another has no size, and keeps its last view.
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      if (!entry?.contentRect.width || !entry.contentRect.height) return;
      leaflet.invalidateSize({ pan: false });
      setSized(true);
    });
    observer.observe(leaflet.getContainer());
    return () => observer.disconnect();
  }, [leaflet]);

  useFraming(props, sized, {
    zoom: (level) => leaflet.setZoom(level, { animate: false }),
    pan: ([lat, lon]) => leaflet.panTo([lat, lon], { animate: false }),
    fit: (bounds) =>
      leaflet.fitBounds(corners(bounds), {
        paddingTopLeft: [padding.left, padding.top],
        paddingBottomRight: [padding.right, padding.bottom],
        animate: false,
      }),
  });
  const started = useRef(false);
  useEffect(() => {
    if (sized && !started.current) readViewport();
    started.current = sized;
  });

  return (
    viewport && (
      <>
        <LeafletScene scene={scene} viewport={viewport} />
        <Pane name="sketch" style={{ zIndex: 450 }} />
        {overlay && <LeafletScene {...handlers} scene={overlay} viewport={viewport} pane="sketch" />}
      </>
    )
  );
}

/** A scene on Leaflet. It fills its nearest positioned ancestor; children can reach the map with `useMap`. */
export function LeafletMap({ children, ...props }: MapSurfaceProps & { children?: ReactNode }): ReactElement {
  return (
    <MapContainer
      bounds={corners(MAPLE_COUNTRY)}
      maxBounds={WORLD}
      maxBoundsViscosity={1}
      minZoom={MIN_ZOOM}
      maxZoom={MAX_ZOOM}
      zoomSnap={0.25}
      zoomControl={false}
      attributionControl={false}
      doubleClickZoom={false}
      trackResize={false}
      preferCanvas
      style={FILL}
    >
      <TerrainLayer map={props.map} />
      <Contents {...props} />
      {children}
    </MapContainer>
  );
}
