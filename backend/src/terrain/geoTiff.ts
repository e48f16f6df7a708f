import fs from 'node:fs/promises';
import type { HeightUnit } from '@sugarhouse/core/terrain/coverage';
import { emptyGrid, type HeightGrid } from '@sugarhouse/core/terrain/heightGrid';
import { formatNumber } from '@sugarhouse/core/units/format';
import { GeoTIFF, type GeoTIFFImage } from 'geotiff';
import { HttpError } from '../http/errors';
import { heightUnitOf, metresPerHeightUnit, readCrs, type GeoKeys } from './geoKeys';
import type { Affine, Placement } from './placement';
import { refusal } from './refusal';

export interface ElevationFile {
  placement: Placement;
  projection: string;
  heightUnit: HeightUnit;
  /** The file's own tile or strip, which is decoded whole. */
  chunk: { width: number; height: number };
  /** Heights in metres. */
  read: (left: number, top: number, width: number, height: number) => Promise<HeightGrid>;
}

const PIXEL_IS_POINT = 2;
const MAX_SIDE_CELLS = 50_000;
const MAX_CHUNK_CELLS = 64e6;
const [LOWEST_M, HIGHEST_M] = [-500, 9000];
/** The reader asks for this much of a header, however short the file. */
const HEADER_BYTES = 8192;
const DAMAGED = 'is damaged or cut short. Download it again.';
const NOT_ELEVATION = 'not elevation. Use the bare-earth model, often named DEM, DTM or MNT.';

async function affineOf(image: GeoTIFFImage, keys: GeoKeys): Promise<Affine> {
  const tags = image.getFileDirectory();
  const numbers = async (
    tag: 'ModelTransformation' | 'ModelTiepoint' | 'ModelPixelScale',
  ): Promise<number[]> => Array.from((await tags.loadValue(tag)) ?? []);
  const [b, c = 0, , a = 0, e = 0, f = 0, , d = 0] = await numbers('ModelTransformation');
  const [column = 0, row = 0, , x, y = 0] = await numbers('ModelTiepoint');
  const [width, height = 0] = await numbers('ModelPixelScale');
  const toCentre = keys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;
  if (x !== undefined && width) {
    return [x + (toCentre - column) * width, width, 0, y - (toCentre - row) * height, 0, -height];
  }
  if (b === undefined) throw refusal('has no coordinates. Export it as a GeoTIFF with its projection.');
  return [a + toCentre * (b + c), b, c, d + toCentre * (e + f), e, f];
}

/** The reader fills in a missing tail with zeros, which would pass for sea level. */
async function refuseCutShort(image: GeoTIFFImage, size: number): Promise<void> {
  const tags = image.getFileDirectory();
  const kind = image.isTiled ? 'Tile' : 'Strip';
  const chunks =
    Math.ceil(image.getWidth() / image.getTileWidth()) * Math.ceil(image.getHeight() / image.getTileHeight());

  for (let at = 0; at < chunks; at++) {
    const start = Number(await tags.loadValueIndexed(`${kind}Offsets`, at));
    const length = Number(await tags.loadValueIndexed(`${kind}ByteCounts`, at));
    if (!(start + length <= size)) throw refusal('is cut short. Download it again.');
  }
}

async function describe(tiff: GeoTIFF, size: number, givenUnit?: HeightUnit): Promise<ElevationFile> {
  // geotiff reads a list that it has put off in the wrong byte order, if the file is big-endian.
  tiff.parser.eager = !tiff.littleEndian;
  const image = await tiff.getImage();
  if (!(image.getWidth() > 0 && image.getHeight() > 0)) throw refusal(DAMAGED);
  if (image.getSamplesPerPixel() > 2) throw refusal(`is a colour picture, ${NOT_ELEVATION}`);
  if (image.getBitsPerSample() <= 8)
    throw refusal(`is an 8-bit picture, such as a hillshade, ${NOT_ELEVATION}`);
  const chunk = { width: image.getTileWidth(), height: image.getTileHeight() };
  if (!(chunk.width > 0 && chunk.height > 0)) throw refusal(DAMAGED);
  if (chunk.width * chunk.height > MAX_CHUNK_CELLS) {
    throw refusal('is stored in one huge piece. Save it as a tiled or cloud-optimized GeoTIFF.');
  }
  if (Math.max(image.getWidth(), image.getHeight()) > MAX_SIDE_CELLS) {
    throw refusal(`is over ${formatNumber(MAX_SIDE_CELLS)} cells on a side. Crop it to your area.`);
  }
  if (!tiff.littleEndian && ((await image.getFileDirectory().loadValue('Predictor')) ?? 1) > 1) {
    throw refusal('is big-endian and has a predictor, which cannot be read. Save it with no predictor.');
  }
  await refuseCutShort(image, size);

  const keys = (image.getGeoKeys() ?? {}) as GeoKeys;
  const fileAffine = await affineOf(image, keys);
  const crs = readCrs(keys);
  const affine = fileAffine.map((term) => term * crs.scale) as Affine;
  const band = (await image.getGDALMetadata(0)) ?? {};
  const metres = metresPerHeightUnit(keys, crs, String(band.UNITTYPE ?? ''), givenUnit);
  // With a vertical CRS, GDAL keeps the band's scale and offset in the placement tags.
  const tags = image.getFileDirectory();
  const zScale = keys.VerticalCSTypeGeoKey ? tags.getValue('ModelPixelScale')?.[2] : 0;
  const scale = Number(band.SCALE ?? (zScale || 1));
  const offset = Number(band.OFFSET ?? (zScale ? (tags.getValue('ModelTiepoint')?.[5] ?? 0) : 0));
  // A file that names no empty value has 0 wherever a warp or a crop left nothing.
  const noData = Math.fround(image.getGDALNoData() || 0);

  return {
    placement: { columns: image.getWidth(), rows: image.getHeight(), crs: crs.definition, affine },
    projection: crs.name,
    heightUnit: heightUnitOf(metres),
    chunk,
    async read(left, top, width, height) {
      const window = [left, top, left + width, top + height];
      const cells = await image.readRasters({ window, samples: [0], interleave: true }).catch(() => {
        throw refusal('is damaged, or compressed in a way that cannot be read. Save it with DEFLATE or LZW.');
      });
      const grid = emptyGrid(width, height);
      for (let at = 0; at < cells.length; at++) {
        const elevM = (cells[at]! * scale + offset) * metres;
        if (Math.fround(cells[at]!) !== noData && elevM >= LOWEST_M && elevM <= HIGHEST_M)
          grid.values[at] = elevM;
      }
      return grid;
    },
  };
}

/** Opens a GeoTIFF of heights for the length of `job`, or refuses it with the cause. */
export async function withElevationFile<Result>(
  file: string,
  givenUnit: HeightUnit | undefined,
  job: (elevations: ElevationFile) => Promise<Result>,
): Promise<Result> {
  const handle = await fs.open(file);
  try {
    const { size } = await handle.stat();
    // geotiff's own file source believes any length that a damaged header states, up to gigabytes.
    async function slice({ offset, length }: { offset: number; length: number }): Promise<ArrayBuffer> {
      if (length > size + HEADER_BYTES) throw refusal(DAMAGED);
      return (await handle.read(new Uint8Array(length), 0, length, offset)).buffer.buffer;
    }
    const start = Buffer.from(await slice({ offset: 0, length: 4 })).toString('latin1');
    if (start.startsWith('PK')) throw refusal('is a zip. Unzip it and add the .tif inside.');
    if (!['II*\0', 'MM\0*', 'II+\0', 'MM\0+'].includes(start)) throw refusal('is not a GeoTIFF.');

    const source = { fetch: (slices) => Promise.all(slices.map(slice)) } as GeoTIFF['source'];
    const elevations = await GeoTIFF.fromSource(source)
      .then((tiff) => describe(tiff, size, givenUnit))
      .catch((error) => Promise.reject(error instanceof HttpError ? error : refusal(DAMAGED)));
    return await job(elevations);
  } finally {
    await handle.close();
  }
}
