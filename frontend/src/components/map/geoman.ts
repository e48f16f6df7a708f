// Geoman extends the global that Leaflet sets, so the order of these two matters.
import 'leaflet';
import '@geoman-io/leaflet-geoman-free';
import '@geoman-io/leaflet-geoman-free/dist/leaflet-geoman.css';
import { INK } from '@sugarhouse/client/maps/inks';
import type { Handle, MapEditor } from '@sugarhouse/client/maps/mapEditor';
import { latLonOf } from '@sugarhouse/client/views/LeafletScene';
import { positionsOf, type Feature } from '@sugarhouse/core/maps/document';
import type { Position } from '@sugarhouse/core/maps/geodesy';
import { canDeletePoint, canInsertPoint } from '@sugarhouse/core/maps/reshape';
import {
  divIcon,
  marker,
  Marker,
  Polygon,
  Polyline,
  type LatLngTuple,
  type LayerEvent,
  type Map,
} from 'leaflet';

// Geoman reads the mouse and shows the handles. The editor snaps, saves and undoes, and its scene is the picture.
const UNSEEN = { opacity: 0, fillOpacity: 0, interactive: false };
const PIN_HANDLE_PX = 44;
/** A walked line can have thousands of points. Only the handles nearest the mouse are shown. */
const MOST_HANDLES = 150;

const latLngOf = ([lat, lon]: Position): LatLngTuple => [lat, lon];

/** Geoman's markers claim to be buttons, but no key works them. */
export function hideHandlesFromKeyboard(map: Map): () => void {
  const hide = ({ layer }: LayerEvent): void => {
    if (!(layer instanceof Marker)) return;
    layer.options.keyboard = false;
    for (const name of ['role', 'tabindex']) layer.getElement()?.removeAttribute(name);
  };
  map.on('layeradd', hide);
  return () => void map.off('layeradd', hide);
}

/** Feeds the editor each click until the returned function is called. `onClosed` is Geoman's end of the shape. */
export function drawInto(
  map: Map,
  editor: MapEditor,
  shape: 'Line' | 'Polygon',
  onClosed: () => void,
): () => void {
  const corners: Marker[] = [];
  let path: Polyline | undefined;
  // The editor may snap a point, drop it as a bounce or undo it.
  function followSketch(): void {
    const points = editor.state.sketch.map(latLngOf);
    corners.splice(points.length).forEach((corner) => corner.remove());
    corners.forEach((corner, at) => corner.setLatLng(points[at]!));
    path?.setLatLngs(points);
  }

  map.on('pm:drawstart', ({ workingLayer }) => {
    path = workingLayer as Polyline;
    path.on('pm:vertexadded', ({ marker: corner, latlng }) => {
      corners[editor.state.sketch.length] = corner;
      void editor.tap(latLonOf(latlng));
      followSketch();
    });
  });
  map.on('pm:create', ({ layer }) => {
    layer.remove();
    onClosed();
  });
  map.pm.enableDraw(shape, {
    snappable: false,
    tooltips: false,
    finishOn: 'dblclick',
    templineStyle: UNSEEN,
    hintlineStyle: { color: INK.selected, weight: 2, dashArray: [5, 5], interactive: false },
  });
  followSketch();
  const unsubscribe = editor.subscribe(followSketch);
  return () => {
    unsubscribe();
    map.off('pm:drawstart pm:create').pm.disableDraw();
  };
}

function pinHandle(
  map: Map,
  editor: MapEditor,
  position: Position,
  onEdit: (saving: Promise<void>) => void,
): Marker {
  const icon = divIcon({ className: 'pin-handle', iconSize: [PIN_HANDLE_PX, PIN_HANDLE_PX] });
  const handle = marker(latLngOf(position), { icon, draggable: true, zIndexOffset: 1e6 }).addTo(map);
  const point = { at: 0, isNew: false };
  return handle
    .on('drag', () => editor.drag(point, latLonOf(handle.getLatLng())))
    .on('dragend', () => onEdit(editor.drop(point, latLonOf(handle.getLatLng()))));
}

/** Puts handles on a feature until the returned function is called. Each edit is passed on while it is being saved. */
export function reshapeIn(
  map: Map,
  editor: MapEditor,
  feature: Feature,
  onEdit: (saving: Promise<void>) => void,
): () => void {
  const points = positionsOf(feature);
  if (feature.kind === 'pin') {
    const handle = pinHandle(map, editor, points[0]!, onEdit);
    return () => void handle.remove();
  }
  const path = points.map(latLngOf);
  const layer = (feature.kind === 'area' ? new Polygon(path, UNSEEN) : new Polyline(path, UNSEEN)).addTo(map);
  let held: { handle: Handle; marker: Marker } | undefined;
  let isAdding = false;
  const indexOf = (indexPath: unknown): number => (indexPath as number[]).at(-1)!;

  // A middle handle adds its point when it is clicked, and also just before it starts to be dragged.
  layer.on('pm:vertexadded', ({ indexPath, latlng }) => {
    isAdding = true;
    queueMicrotask(
      () => held ?? onEdit(editor.drop({ at: indexOf(indexPath), isNew: true }, latLonOf(latlng))),
    );
  });
  layer.on('pm:markerdragstart', ({ indexPath, markerEvent }) => {
    held = { handle: { at: indexOf(indexPath), isNew: isAdding }, marker: markerEvent.target };
  });
  layer.on('pm:markerdrag', () => held && editor.drag(held.handle, latLonOf(held.marker.getLatLng())));
  layer.on(
    'pm:markerdragend',
    () => held && onEdit(editor.drop(held.handle, latLonOf(held.marker.getLatLng()))),
  );
  layer.on('pm:vertexremoved', ({ indexPath }) => {
    editor.activatePoint(indexOf(indexPath));
    onEdit(editor.deleteActivePoint());
  });
  layer.pm.enable({
    snappable: false,
    hideMiddleMarkers: !canInsertPoint(feature),
    removeVertexValidation: () => canDeletePoint(feature),
    limitMarkersToCount: points.length * 2 > MOST_HANDLES ? MOST_HANDLES : -1,
  });
  return () => void layer.remove();
}
