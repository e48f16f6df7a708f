import type { HeightGrid } from './heightGrid';
import { strokesOf, textWidth } from './lettering';
import { INDEX_EVERY } from './style';
import { TILE_POINTS, type TileLayout } from './tiles';

export interface Contours {
  intervalM: number;
  /** What the contour that many intervals above sea level is called. */
  nameOf: (level: number) => string;
}

/** Coverage from 0 to 255 for each pixel: of the letters, and of the gap that the contours leave for them. */
export interface LabelLayers {
  letters: Uint8Array;
  gap: Uint8Array;
}

interface Placement {
  text: string;
  x: number;
  y: number;
  cos: number;
  sin: number;
  cost: number;
}

// In points.
const EDGE = 32;
const SEARCH_STEP = 6;
const REACH = 3;
const MAX_BEND = 5;
const PEN_RADIUS = 0.58;
const GAP_RADIUS = 6;

/** The straightest, most central stretch of a heavy contour, or of any contour where the tile has no heavy one. */
function place({ width, values }: HeightGrid, layout: TileLayout, contours: Contours): Placement | null {
  const scale = layout.cells / TILE_POINTS;
  const cell = (points: number): number => Math.floor(points * scale) + layout.margin;
  const levelAt = (x: number, y: number): number => values[cell(y) * width + cell(x)]! / contours.intervalM;
  let best: Placement | null = null;
  for (let top = EDGE; top <= TILE_POINTS - EDGE; top += SEARCH_STEP) {
    for (let left = EDGE; left <= TILE_POINTS - EDGE; left += SEARCH_STEP) {
      const riseX = (levelAt(left + REACH, top) - levelAt(left - REACH, top)) / (2 * REACH);
      const riseY = (levelAt(left, top + REACH) - levelAt(left, top - REACH)) / (2 * REACH);
      const rise = Math.hypot(riseX, riseY);
      const level = Math.round(levelAt(left, top));
      const away = (level - levelAt(left, top)) / rise;
      if (!(Math.abs(away) <= REACH)) continue;
      const isIndex = level % INDEX_EVERY === 0;
      const baseCost =
        (isIndex ? 0 : 2 * MAX_BEND) + Math.hypot(left - TILE_POINTS / 2, top - TILE_POINTS / 2) / 40;
      // Among crowded light contours, no one could tell which was meant.
      if ((best && baseCost >= best.cost) || (!isIndex && 1 / rise < 2 * GAP_RADIUS)) continue;

      const [x, y] = [left + (away * riseX) / rise, top + (away * riseY) / rise];
      const upright = riseY < 0 ? -1 : 1;
      const [cos, sin] = [(upright * riseY) / rise, (-upright * riseX) / rise];
      const text = contours.nameOf(level);
      const half = textWidth(text) / 2;
      const offLine = (part: number): number =>
        Math.abs(levelAt(x + cos * half * part, y + sin * half * part) - level) / rise;
      const bend = Math.max(...[-1, -0.5, 0.5, 1].map(offLine));
      const cost = baseCost + bend;
      if (bend <= MAX_BEND && (!best || cost < best.cost)) best = { text, x, y, cos, sin, cost };
    }
  }
  return best;
}

type Pixel = readonly [x: number, y: number];

function drawStroke(layer: Uint8Array, side: number, [x0, y0]: Pixel, [x1, y1]: Pixel, radius: number): void {
  const [runX, runY] = [x1 - x0, y1 - y0];
  const lengthSquared = runX * runX + runY * runY || 1;
  for (let y = Math.floor(Math.min(y0, y1) - radius); y <= Math.max(y0, y1) + radius; y++) {
    for (let x = Math.floor(Math.min(x0, x1) - radius); x <= Math.max(x0, x1) + radius; x++) {
      const offX = x + 0.5 - x0;
      const offY = y + 0.5 - y0;
      const along = Math.min(1, Math.max(0, (offX * runX + offY * runY) / lengthSquared));
      const cover = Math.min(1, radius + 0.5 - Math.hypot(offX - along * runX, offY - along * runY));
      layer[y * side + x] = Math.max(layer[y * side + x]!, 255 * cover);
    }
  }
}

/** At most one label, wholly inside the tile, so that no neighbour has to finish it. */
export function labelContour(grid: HeightGrid, layout: TileLayout, contours: Contours | null): LabelLayers {
  const { cells } = layout;
  const layers = { letters: new Uint8Array(cells * cells), gap: new Uint8Array(cells * cells) };
  const placement = contours && place(grid, layout, contours);
  if (!placement) return layers;
  const { text, x, y, cos, sin } = placement;
  const scale = cells / TILE_POINTS;
  const toPixel = ([along, down]: Pixel): Pixel => [
    (x + along * cos - down * sin) * scale,
    (y + along * sin + down * cos) * scale,
  ];
  const half = textWidth(text) / 2 - GAP_RADIUS / 2;
  drawStroke(layers.gap, cells, toPixel([-half, 0]), toPixel([half, 0]), GAP_RADIUS * scale);
  for (const stroke of strokesOf(text)) {
    const pixels = stroke.map(toPixel);
    pixels
      .slice(1)
      .forEach((to, at) => drawStroke(layers.letters, cells, pixels[at]!, to, PEN_RADIUS * scale));
  }
  return layers;
}
