import type { Position } from '@sugarhouse/core/maps/geodesy';
import type { LatLon } from '@sugarhouse/core/records/map';
import {
  divIcon,
  svg,
  type LatLng,
  type LatLngTuple,
  type Marker as LeafletMarker,
  type Renderer,
} from 'leaflet';
import { memo, useMemo, useRef, type ReactElement } from 'react';
import { Marker, Polygon, Polyline } from 'react-leaflet';
import { AREA_FILL_OPACITY, INK } from '../maps/inks';
import { LABEL_HEIGHT, LAYERS, type GlyphMarker, type LabelMarker } from '../maps/markers';
import { type MapScene, type SceneArea, type Stroke } from '../maps/scene';
import type { HandleEvents } from '../maps/surface';
import type { Viewport } from '../maps/viewport';
import { sceneView } from './sceneView';

type Drawn = { layer: Renderer | undefined };

/** The phone app's name for the face, then the planner's. */
const LABEL_FONTS = 'DMSansSemiBold, "DM Sans", sans-serif';
const LAYER_DEPTH = 10_000;

const latLngOf = ([lat, lon]: Position): LatLngTuple => [lat, lon];
export const latLonOf = ({ lat, lng }: LatLng): LatLon => [lat, lng];

const StrokeShape = ({ points, color, width, dashes, layer }: Stroke & Drawn): ReactElement => (
  <Polyline
    positions={points.map(latLngOf)}
    interactive={false}
    renderer={layer}
    pathOptions={{ color, weight: width, dashArray: dashes?.join(' ') }}
  />
);

const AreaShape = ({ polygon, color, layer }: SceneArea & Drawn): ReactElement => (
  <Polygon
    positions={polygon.map(latLngOf)}
    interactive={false}
    renderer={layer}
    pathOptions={{ color, weight: 2, fillOpacity: AREA_FILL_OPACITY }}
  />
);

function GlyphPoint({ events, ...glyph }: GlyphMarker & { events: HandleEvents }): ReactElement {
  const { id, position, svg, size, layer, handleName } = glyph;
  const icon = useMemo(
    // Inline, a small glyph would sink to the text's baseline, away from its place.
    () =>
      divIcon({
        html: `<div style="display: flex">${svg}</div>`,
        iconSize: [size, size],
        className: 'map-glyph',
      }),
    [svg, size],
  );
  // Leaflet ends a drag if the marker's icon changes, and fights it if its place does.
  const held = useRef<{ icon: typeof icon; position: LatLngTuple } | null>(null);
  const shown = held.current ?? { icon, position: latLngOf(position) };
  const placeOf = (marker: LeafletMarker): LatLon => latLonOf(marker.getLatLng());
  return (
    <Marker
      {...shown}
      title={handleName}
      zIndexOffset={layer * LAYER_DEPTH}
      interactive={Boolean(handleName)}
      keyboard={Boolean(handleName)}
      draggable={Boolean(handleName)}
      eventHandlers={{
        click: () => events.onHandlePress?.(id),
        dragstart: () => (held.current = shown),
        drag: ({ target }) => events.onHandleDrag?.(id, placeOf(target)),
        dragend: ({ target }) => {
          held.current = null;
          events.onHandleDrop?.(id, placeOf(target));
        },
      }}
    />
  );
}

function LabelPoint({ position, text, color, below }: LabelMarker): ReactElement {
  const icon = useMemo(() => {
    const chip = document.createElement('span');
    chip.textContent = text;
    Object.assign(chip.style, {
      position: 'absolute',
      transform: `translate(-50%, ${below - LABEL_HEIGHT / 2}px)`,
      padding: '0 6px',
      border: `1.5px solid ${color}`,
      borderRadius: '8px',
      background: INK.paper,
      color: INK.text,
      font: `12px/${LABEL_HEIGHT - 3}px ${LABEL_FONTS}`,
      whiteSpace: 'nowrap',
    });
    return divIcon({ html: chip, iconSize: [0, 0], className: 'map-label' });
  }, [text, color, below]);
  return (
    <Marker
      position={latLngOf(position)}
      icon={icon}
      zIndexOffset={LAYERS.label * LAYER_DEPTH}
      interactive={false}
      keyboard={false}
    />
  );
}

const Painted = sceneView<Drawn['layer'], HandleEvents>({
  Area: AreaShape,
  Stroke: StrokeShape,
  Label: LabelPoint,
  Glyph: GlyphPoint,
});

interface Props extends HandleEvents {
  scene: MapScene;
  viewport: Viewport;
  /** A pane of its own lets a small scene redraw without the large one under it. */
  pane?: string;
}

export const LeafletScene = memo(function LeafletScene({ scene, viewport, pane, ...events }: Props) {
  const renderer = useMemo(() => (pane ? svg({ pane }) : undefined), [pane]);
  return <Painted scene={scene} viewport={viewport} layer={renderer} events={events} />;
});
