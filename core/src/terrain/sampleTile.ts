import { hillsideElevationAt } from '../sample/hillside';
import type { UnitSystem } from '../units/measures';
import { emptyGrid, smooth, type HeightGrid } from './heightGrid';
import { encodePng } from './png';
import { shadeTile, shadingLayout } from './shading';
import { cellCentres, type Tile } from './tiles';

/** Working out the hillside is slow with no JIT, so it is sampled coarsely and enlarged. */
const COARSE = { cells: 64, margin: 3 };

/** Enlarges each row to `length` cells about the same middle, and turns rows into columns. */
function stretchAndTurn({ width, height, values }: HeightGrid, factor: number, length: number): HeightGrid {
  const turned = emptyGrid(height, length);
  const weights = new Float64Array(4);
  for (let cell = 0, to = 0; cell < length; cell++) {
    const x = (cell + 0.5 - length / 2) / factor + width / 2 - 0.5;
    smooth(x % 1, weights);
    const [a, b, c, d] = weights;
    for (let at = Math.floor(x) - 1; at < values.length; at += width) {
      turned.values[to++] =
        a! * values[at]! + b! * values[at + 1]! + c! * values[at + 2]! + d! * values[at + 3]!;
    }
  }
  return turned;
}

/** One tile of the sample's hillside as a PNG, `pixels` wide. */
export function drawSampleTile(tile: Tile, pixels: number, system: UnitSystem): Uint8Array<ArrayBuffer> {
  const { lats, lons } = cellCentres(tile, COARSE);
  const coarse = emptyGrid(lats.length);
  lats.forEach((lat, row) => {
    coarse.values.set(
      lons.map((lon) => hillsideElevationAt(lat, lon) ?? NaN),
      row * coarse.width,
    );
  });
  const layout = shadingLayout(pixels);
  const [factor, length] = [pixels / COARSE.cells, pixels + 2 * layout.margin];
  const fine = stretchAndTurn(stretchAndTurn(coarse, factor, length), factor, length);
  return encodePng(shadeTile(fine, tile, layout, system), pixels);
}
