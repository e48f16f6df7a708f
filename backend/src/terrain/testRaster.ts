import proj4 from 'proj4';

export interface RasterOptions {
  /** The middle of the raster. */
  center: [lat: number, lon: number];
  /** Each cell's value as stored, from the position of its centre. */
  valueAt: (lat: number, lon: number) => number;
  /** Written out apart from `geoKeys`, so that the reader's idea of a code is checked and not assumed. */
  crs?: string;
  /** By key number. */
  geoKeys?: Record<number, number>;
  /** In the units of `crs`. */
  cellSize?: number;
  cells?: number;
  /** Moves the raster east by this many cells. */
  shift?: number;
  bits?: 8 | 32;
  /** Written as Java tools do: big-endian, with a strip for each row. */
  isBigEndian?: boolean;
  noData?: string;
  /** GDAL's band metadata, such as `{ UNITTYPE: 'ft' }`. */
  band?: Record<string, string>;
}

export const GEO_KEY = {
  model: 1024,
  raster: 1025,
  geographic: 2048,
  projected: 3072,
  linearUnit: 3076,
  vertical: 4096,
  verticalUnit: 4099,
};
const UTM_18 = {
  crs: '+proj=utm +zone=18 +datum=NAD83',
  geoKeys: { [GEO_KEY.model]: 1, [GEO_KEY.projected]: 26918 },
};
const TIFF_TYPES: Record<string, number> = { Buffer: 2, Uint16Array: 3, Uint32Array: 4, Float64Array: 12 };

type Tag = [number, Buffer | Uint16Array | Uint32Array | Float64Array];

/** A TIFF: its header, its tags, their longer values, then `pixels` in strips of equal size. */
function tiffOf(
  given: Tag[],
  pixels: Uint8Array | Float32Array,
  strips: number,
  isBigEndian: boolean,
): Buffer {
  function bytesOf(values: Tag[1] | typeof pixels): Buffer {
    const bytes = Buffer.copyBytesFrom(values);
    const size = values.BYTES_PER_ELEMENT;
    return isBigEndian && size > 1 ? bytes[`swap${(size * 8) as 16 | 32 | 64}`]() : bytes;
  }
  const short = (...values: number[]): Buffer => bytesOf(Uint16Array.from(values));
  const word = (value: number): Buffer => bytesOf(Uint32Array.of(value));
  const stripBytes = pixels.byteLength / strips;
  const offsets = new Uint32Array(strips);
  const tags = [...given, [273, offsets] as Tag, [279, new Uint32Array(strips).fill(stripBytes)] as Tag].sort(
    ([one], [other]) => one - other,
  );
  const long = tags.map(([, values]) => values).filter((values) => values.byteLength > 4);
  let next = 14 + 12 * tags.length;
  const start = long.reduce((size, values) => size + values.byteLength, next);
  offsets.set(offsets.map((_, index) => start + index * stripBytes));
  const entries = tags.flatMap(([tag, values]) => [
    short(tag, TIFF_TYPES[values.constructor.name]!),
    word(values.length),
    values.byteLength <= 4
      ? Buffer.concat([bytesOf(values)], 4)
      : word((next += values.byteLength) - values.byteLength),
  ]);
  const header = [Buffer.from(isBigEndian ? 'MM' : 'II'), short(42), word(8), short(tags.length)];
  return Buffer.concat([...header, ...entries, word(0), ...long.map(bytesOf), bytesOf(pixels)]);
}

/** A made-up GeoTIFF for tests and benchmarks: 200 cells of 2 m in UTM unless told otherwise. */
export function testRaster(options: RasterOptions): Buffer<ArrayBuffer> {
  const {
    center,
    valueAt,
    crs,
    geoKeys,
    cellSize = 2,
    cells = 200,
    shift = 0,
    bits = 32,
    isBigEndian = false,
    noData = '-9999',
    band = {},
  } = { ...UTM_18, ...options };
  const projection = proj4('WGS84', crs);
  const [middleX = 0, middleY = 0] = projection.forward([center[1], center[0]]);
  const [firstX, firstY] = [
    middleX + (shift - (cells - 1) / 2) * cellSize,
    middleY + ((cells - 1) / 2) * cellSize,
  ];
  const values = bits === 8 ? new Uint8Array(cells * cells) : new Float32Array(cells * cells);
  for (let at = 0; at < values.length; at++) {
    const [lon = 0, lat = 0] = projection.inverse([
      firstX + (at % cells) * cellSize,
      firstY - Math.floor(at / cells) * cellSize,
    ]);
    values[at] = valueAt(lat, lon);
  }
  const toCorner = geoKeys[GEO_KEY.raster] === 2 ? 0 : cellSize / 2;
  const keys = Object.entries(geoKeys).flatMap(([key, value]) => [Number(key), 0, 1, value]);
  const items = Object.entries(band).map(
    ([name, value]) => `<Item name="${name}" sample="0">${value}</Item>`,
  );
  const shorts = {
    256: cells,
    257: cells,
    258: bits,
    259: 1,
    262: 1,
    277: 1,
    278: isBigEndian ? 1 : cells,
    339: bits === 8 ? 1 : 3,
  };
  const tags: Tag[] = [
    ...Object.entries(shorts).map(([tag, value]): Tag => [Number(tag), Uint16Array.of(value)]),
    [33550, Float64Array.of(cellSize, cellSize, 0)],
    [33922, Float64Array.of(0, 0, 0, firstX - toCorner, firstY + toCorner, 0)],
    [34735, Uint16Array.of(1, 1, 0, keys.length / 4, ...keys)],
    [42112, Buffer.from(`<GDALMetadata>${items.join('')}</GDALMetadata>\0`)],
    [42113, Buffer.from(`${noData}\0`)],
  ];
  return Buffer.from(tiffOf(tags, values, isBigEndian ? cells : 1, isBigEndian));
}
