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
import { AREA_FILL_OPACITY, CASING_WIDTH, DASHES, INK } from '../maps/inks';
import { LABEL_HEIGHT, LAYERS, placeMarkers, type GlyphMarker, type LabelMarker } from '../maps/markers';
import { strokesOf, type MapScene, type SceneArea, type SceneLine } from '../maps/scene';
import type { HandleEvents } from '../maps/surface';
import type { Viewport } from '../maps/viewport';

type Drawn = { renderer?: Renderer };

/** The phone app's name for the face, then the planner's. */
const LABEL_FONTS = 'DMSansSemiBold, "DM Sans", sans-serif';
const LAYER_DEPTH = 10_000;

const latLngOf = ([lat, lon]: Position): LatLngTuple => [lat, lon];
export const latLonOf = ({ lat, lng }: LatLng): LatLon => [lat, lng];

const LineShape = memo(function LineShape({
  points,
  gaps,
  dashed,
  color,
  width,
  renderer,
}: SceneLine & Drawn) {
  const shared = { interactive: false, renderer };
  return (
    <>
      <Polyline
        {...shared}
        positions={points.map(latLngOf)}
        pathOptions={{ color: INK.paper, weight: width + CASING_WIDTH }}
      />
      {strokesOf({ points, gaps, dashed }).map((stroke, at) => (
        <Polyline
          key={at}
          {...shared}
          positions={stroke.points.map(latLngOf)}
          pathOptions={{ color, weight: width, dashArray: stroke.dashed ? DASHES.join(' ') : undefined }}
        />
      ))}
    </>
  );
});

const AreaShape = memo(function AreaShape({ polygon, color, renderer }: SceneArea & Drawn) {
  return (
    <Polygon
      positions={polygon.map(latLngOf)}
      interactive={false}
      renderer={renderer}
      pathOptions={{ color, weight: 2, fillOpacity: AREA_FILL_OPACITY }}
    />
  );
});

function GlyphPoint({
  id,
  position,
  svg,
  size,
  layer,
  handleName,
  ...events
}: GlyphMarker & HandleEvents): ReactElement {
  const icon = useMemo(
    () => divIcon({ html: svg, iconSize: [size, size], className: 'map-glyph' }),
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

interface Props extends HandleEvents {
  scene: MapScene;
  viewport: Viewport;
  /** A pane of its own lets a small scene redraw without the large one under it. */
  pane?: string;
}

export const LeafletScene = memo(function LeafletScene({ scene, viewport, pane, ...events }: Props) {
  const renderer = useMemo(() => (pane ? svg({ pane }) : undefined), [pane]);
  const { glyphs, labels } = useMemo(() => placeMarkers(scene, viewport), [scene, viewport]);
  return (
    <>
      {scene.areas.map((area) => (
        <AreaShape key={area.id} {...area} renderer={renderer} />
      ))}
      {scene.lines.map((line) => (
        <LineShape key={line.id} {...line} renderer={renderer} />
      ))}
      {labels.map((label) => (
        <LabelPoint key={label.id} {...label} />
      ))}
      {glyphs.map((glyph) => (
        <GlyphPoint key={glyph.id} {...glyph} {...events} />
      ))}
    </>
  );
});
