import {
  distanceM,
  nearestOnPath,
  polygonAreaM2,
  ringContains,
  type Bounds,
  type Position,
} from '@sugarhouse/core/maps/geodesy';
import type { LatLon, WoodsMap } from '@sugarhouse/core/records/map';
import { useEffect, useRef } from 'react';
import type { MapScene } from './scene';
import { roomyBounds, type Padding, type Viewport } from './viewport';

/** How far from a line or pin a thumb may land. */
export const TOUCH_RADIUS_PX = 24;

/** Bounds to fit, a place to centre on at the same zoom, or a zoom for the same place. */
export type Focus = Bounds | Position | { zoom: number };

export interface HandleEvents {
  onHandlePress?(id: string): void;
  onHandleDrag?(id: string, position: LatLon): void;
  onHandleDrop?(id: string, position: LatLon): void;
}

/** What both map views take. */
export interface MapSurfaceProps extends HandleEvents {
  /** Decides the terrain under the scene. */
  map: Pick<WoodsMap, 'terrain'>;
  scene: MapScene;
  /** A small scene on top, for what changes while a finger moves. */
  overlay?: MapScene;
  /** The view goes here each time this is a new object. */
  focus?: Focus | null;
  /** Room kept clear when fitting, for controls that lie over the map. */
  padding?: Padding;
  /** A tap, with the id of the pin, line or area under it. */
  onSelect?(id: string | null, position: LatLon): void;
  onViewportChange?(viewport: Viewport): void;
}

function least<Item>(items: readonly Item[], size: (item: Item) => number, limit: number): Item | undefined {
  let found: Item | undefined;
  for (const item of items) {
    const itemSize = size(item);
    if (itemSize <= limit) [found, limit] = [item, itemSize];
  }
  return found;
}

/** What a tap lands on: the nearest pin, else the nearest line, else the smallest area around it. */
export function hitTest({ pins, lines, areas }: MapScene, tap: Position, viewport: Viewport): string | null {
  const reachM = TOUCH_RADIUS_PX * viewport.metresPerPixel;
  const hit =
    least(pins, ({ position }) => distanceM(position, tap), reachM) ??
    least(lines, ({ points }) => nearestOnPath(points, tap).distanceM, reachM) ??
    least(
      areas.filter(({ polygon }) => ringContains(polygon, tap)),
      ({ polygon }) => polygonAreaM2(polygon),
      Infinity,
    );
  return hit?.id ?? null;
}

const isPosition = (focus: Focus): focus is Position => Array.isArray(focus);

/** Moves the view when it is first `ready`, and then whenever it is asked to go somewhere else. */
export function useFraming(
  { scene, focus }: Pick<MapSurfaceProps, 'scene' | 'focus'>,
  ready: boolean,
  view: { fit(bounds: Bounds): void; pan(center: Position): void; zoom(level: number): void },
): void {
  const shown = useRef<{ fit?: string; focus?: Focus | null }>({});
  useEffect(() => {
    if (!ready) return;
    const fit = JSON.stringify(scene.fit);
    const target =
      focus && focus !== shown.current.focus ? focus : fit !== shown.current.fit ? scene.fit : null;
    shown.current = { fit, focus };
    if (target && isPosition(target)) view.pan(target);
    else if (target && 'zoom' in target) view.zoom(target.zoom);
    else if (target) view.fit(roomyBounds(target));
  });
}
