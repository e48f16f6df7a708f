import fs from 'node:fs/promises';
import type { HeightUnit, TerrainFacts } from '@sugarhouse/core/terrain/coverage';
import { emptyGrid, paste, recordedHeight, type HeightGrid } from '@sugarhouse/core/terrain/heightGrid';
import type { OnProgress } from '../workers';
import { withElevationFile, type ElevationFile } from './geoTiff';
import { footprintOf } from './placement';
import { BLOCK, PyramidWriter } from './pyramid';
import { refusal } from './refusal';

export interface Conversion {
  geoTiff: string;
  pyramid: string;
  heightUnit?: HeightUnit;
}

/** Smaller than any survey's cell, and larger than any that could give a grade. */
const [MIN_CELL_M, MAX_CELL_M] = [0.02, 2000];
/** The mean change of slope from cell to cell. Lidar of rough, stony woods is about 0.1. */
const MAX_ROUGHNESS = 2;
/** The share of the work that reading takes; the upper levels take the rest. */
const READING = 0.75;

class Survey {
  lowest = Infinity;
  highest = -Infinity;
  private bendSum = 0;
  private bends = 0;

  add({ width, values }: HeightGrid): void {
    for (let at = 0; at < values.length; at++) {
      const value = values[at]!;
      if (value < this.lowest) this.lowest = value;
      if (value > this.highest) this.highest = value;
      const bend = at % width < 2 ? NaN : Math.abs(value - 2 * values[at - 1]! + values[at - 2]!);
      if (Number.isNaN(bend)) continue;
      this.bendSum += bend;
      this.bends++;
    }
  }

  refuseUnlessGround(cellSizeM: number): void {
    if (this.lowest > this.highest) throw refusal('holds no heights: every cell is empty or out of range.');
    if (this.bendSum / this.bends / cellSizeM > MAX_ROUGHNESS) {
      throw refusal(
        'is not elevation: its values jump from cell to cell, as a canopy, aspect or intensity file’s do.',
      );
    }
  }
}

/** Reads one window at a time, a whole number of the file's own chunks where it can, so memory stays flat. */
async function copyCells(
  file: ElevationFile,
  pyramid: PyramidWriter,
  onProgress: OnProgress,
): Promise<Survey> {
  const { columns, rows } = file.placement;
  const inBlocks = (cells: number): number => Math.ceil(cells / BLOCK) * BLOCK;
  const [stepX, stepY] = [inBlocks(Math.max(file.chunk.width, 1024)), inBlocks(file.chunk.height)];
  const survey = new Survey();
  for (let top = 0; top < rows; top += stepY) {
    for (let left = 0; left < columns; left += stepX) {
      const window = await file.read(left, top, Math.min(stepX, columns - left), Math.min(stepY, rows - top));
      survey.add(window);
      for (let y = 0; y < window.height; y += BLOCK) {
        for (let x = 0; x < window.width; x += BLOCK) {
          const block = emptyGrid(BLOCK);
          paste(block, window, -x, -y);
          pyramid.write(0, (left + x) / BLOCK, (top + y) / BLOCK, block);
        }
      }
      onProgress((top * columns + (left + window.width) * window.height) / (rows * columns));
    }
  }
  return survey;
}

function locate({ placement, projection }: ElevationFile): ReturnType<typeof footprintOf> {
  const misplaced = refusal(`has coordinates that do not fit its projection (${projection}).`);
  let footprint;
  try {
    footprint = footprintOf(placement);
  } catch {
    throw misplaced;
  }
  const { bounds, cellSizeM } = footprint;
  if (!(bounds.south >= -85 && bounds.north <= 85 && bounds.west >= -181 && bounds.east <= 181))
    throw misplaced;
  if (!(cellSizeM >= MIN_CELL_M && cellSizeM <= MAX_CELL_M)) throw misplaced;
  return footprint;
}

/** Turns a GeoTIFF into a pyramid. After a failure the caller removes what was written. */
export function convert(
  { geoTiff, pyramid, heightUnit }: Conversion,
  onProgress: OnProgress,
): Promise<TerrainFacts> {
  return withElevationFile(geoTiff, heightUnit, async (file) => {
    const { columns, rows } = file.placement;
    const footprint = locate(file);
    const writer = new PyramidWriter(pyramid, file.placement);
    try {
      const survey = await copyCells(file, writer, (fraction) => onProgress(fraction * READING));
      survey.refuseUnlessGround(footprint.cellSizeM);
      writer.finish((fraction) => onProgress(READING + fraction * (1 - READING)));
      return {
        ...footprint,
        columns,
        rows,
        minElevM: recordedHeight(survey.lowest)!,
        maxElevM: recordedHeight(survey.highest)!,
        projection: file.projection,
        heightUnit: file.heightUnit,
        storedBytes: (await fs.stat(pyramid)).size,
      };
    } finally {
      writer.close();
    }
  });
}
