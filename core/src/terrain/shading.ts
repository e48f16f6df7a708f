import { METRES, toStored, type UnitSystem } from '../units/measures';
import { labelContour, type Contours } from './contourLabel';
import type { HeightGrid } from './heightGrid';
import { CONTOUR_COLOR, contourInterval, INDEX_EVERY, LABEL_COLOR, SLOPE_TINTS } from './style';
import { cellCentres, TILE_POINTS, tileSideM, type Tile, type TileLayout } from './tiles';

/** The grid that `shadeTile` needs for a picture `pixels` wide. */
export const shadingLayout = (pixels: number): TileLayout => ({ cells: pixels, margin: pixels / 64 });

const STEEPEST_PCT = SLOPE_TINTS[SLOPE_TINTS.length - 1]!.gradePct;
const TINT_STEPS_PER_PCT = 4;
/** Red, green and blue for each step of grade. */
const TINTS = Float32Array.from({ length: (STEEPEST_PCT * TINT_STEPS_PER_PCT + 1) * 3 }, (_, at) => {
  const gradePct = Math.floor(at / 3) / TINT_STEPS_PER_PCT;
  const next = Math.max(
    1,
    SLOPE_TINTS.findIndex((tint) => tint.gradePct >= gradePct),
  );
  const [from, to] = [SLOPE_TINTS[next - 1]!, SLOPE_TINTS[next]!];
  const part = (gradePct - from.gradePct) / (to.gradePct - from.gradePct);
  return from.color[at % 3]! * (1 - part) + to.color[at % 3]! * part;
});

/** Gentle woods need their relief exaggerated to show at all. */
const RELIEF = 2;
const SHADOW_DEPTH = 0.26;
const HIGHLIGHT = 0.9;
const LIGHT_LINE = { halfWidth: 0.33, opacity: 0.55 };
const HEAVY_LINE = { halfWidth: 0.6, opacity: 0.8 };
/** Contours nearer together than this many points fade, rather than blacken a cliff. */
const CROWDED = 4;

function contoursFor(zoom: number, system: UnitSystem): Contours | null {
  const interval = contourInterval(zoom, system);
  const unit = METRES[system];
  if (interval === null) return null;
  return { intervalM: toStored(interval, unit), nameOf: (level) => `${level * interval} ${unit.symbol}` };
}

/**
 * Draws hillshade, slope tint and labelled contours as RGBA, clear where there is no ground. Each pixel depends only
 * on the heights around it, so tiles meet without seams. The loop makes no objects: phones run it with no JIT.
 */
export function shadeTile(
  grid: HeightGrid,
  tile: Tile,
  layout: TileLayout,
  system: UnitSystem,
): Uint8ClampedArray<ArrayBuffer> {
  const { cells, margin } = layout;
  const { width, values } = grid;
  const { abs, min, round, sqrt } = Math;
  const scale = cells / TILE_POINTS;
  const contours = contoursFor(tile.z, system);
  const intervalM = contours?.intervalM ?? NaN;
  const { letters, gap } = labelContour(grid, layout, contours);
  const { lats } = cellCentres(tile, layout);
  const [inkRed, inkGreen, inkBlue] = CONTOUR_COLOR;
  const pixels = new Uint8ClampedArray(cells * cells * 4);

  for (let row = 0, pixel = 0; row < cells; row++) {
    const cellM = tileSideM(lats[row + margin]!, tile.z) / cells;
    for (let at = (row + margin) * width + margin, end = at + cells; at < end; at++, pixel++) {
      const here = values[at]!;
      if (here !== here) continue;
      // Rise per pixel to the east and to the south. Beside an empty cell it is taken as level.
      const east = (values[at + 1]! - values[at - 1]!) / 2 || 0;
      const south = (values[at + width]! - values[at - width]!) / 2 || 0;
      const rise = sqrt(east * east + south * south);

      // The tint looks further, so that it shows the hillside's grade and not each stump's.
      const farEast = values[at + margin]! - values[at - margin]!;
      const farSouth = values[at + margin * width]! - values[at - margin * width]!;
      const grade = (sqrt(farEast * farEast + farSouth * farSouth) / (2 * margin) || rise) / cellM;
      const tint = 3 * round(min(grade * 100, STEEPEST_PCT) * TINT_STEPS_PER_PCT);
      let red = TINTS[tint]!;
      let green = TINTS[tint + 1]!;
      let blue = TINTS[tint + 2]!;

      // Sun in the north-west, 45° up. Level ground is 0.
      const steepness = (RELIEF * rise) / cellM;
      const light =
        (1 + (Math.SQRT1_2 * RELIEF * (east + south)) / cellM) / sqrt(1 + steepness * steepness) - 1;
      if (light > 0) {
        red += (255 - red) * light * HIGHLIGHT;
        green += (255 - green) * light * HIGHLIGHT;
        blue += (250 - blue) * light * HIGHLIGHT;
      } else {
        red *= 1 + light * SHADOW_DEPTH;
        green *= 1 + light * SHADOW_DEPTH * 0.95;
        blue *= 1 + light * SHADOW_DEPTH * 0.75;
      }

      const level = round(here / intervalM);
      const pixelsOff = abs(here - level * intervalM) / rise;
      if (pixelsOff < 2) {
        const isHeavy = level % INDEX_EVERY === 0;
        const line = isHeavy ? HEAVY_LINE : LIGHT_LINE;
        const room = ((isHeavy ? INDEX_EVERY : 1) * intervalM) / (rise * scale * CROWDED);
        const cover = min(1, line.halfWidth * scale + 0.5 - pixelsOff);
        const ink = cover > 0 ? cover * line.opacity * min(1, room) * (1 - gap[pixel]! / 255) : 0;
        red += (inkRed - red) * ink;
        green += (inkGreen - green) * ink;
        blue += (inkBlue - blue) * ink;
      }
      if (letters[pixel]) {
        const ink = letters[pixel]! / 255;
        red += (LABEL_COLOR[0] - red) * ink;
        green += (LABEL_COLOR[1] - green) * ink;
        blue += (LABEL_COLOR[2] - blue) * ink;
      }
      pixels[4 * pixel] = red;
      pixels[4 * pixel + 1] = green;
      pixels[4 * pixel + 2] = blue;
      pixels[4 * pixel + 3] = 255;
    }
  }
  return pixels;
}
