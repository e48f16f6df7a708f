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

/** A little-endian TIFF: its header, its tags, their longer values, then one strip of `pixels`. */
function tiffOf(given: Tag[], pixels: Buffer): Buffer {
  const stripOffset = new Uint32Array(1);
  const tags = [...given, [273, stripOffset] as Tag, [279, Uint32Array.of(pixels.length)] as Tag].sort(
    ([one], [other]) => one - other,
  );
  const head = Buffer.alloc(14 + 12 * tags.length);
  const long = tags.map(([, values]) => values).filter((values) => values.byteLength > 4);
  stripOffset[0] = long.reduce((size, values) => size + values.byteLength, head.length);
  head.write('II*\0\x08', 'latin1');
  head.writeUInt16LE(tags.length, 8);
  const bytesOf = (values: Tag[1]): Buffer =>
    Buffer.from(values.buffer, values.byteOffset, values.byteLength);
  let next = head.length;
  tags.forEach(([tag, values], index) => {
    const at = 10 + 12 * index;
    head.writeUInt16LE(tag, at);
    head.writeUInt16LE(TIFF_TYPES[values.constructor.name]!, at + 2);
    head.writeUInt32LE(values.length, at + 4);
    if (values.byteLength <= 4) bytesOf(values).copy(head, at + 8);
    else head.writeUInt32LE((next += values.byteLength) - values.byteLength, at + 8);
  });
  return Buffer.concat([head, ...long.map(bytesOf), pixels]);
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
    278: cells,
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
  return Buffer.from(tiffOf(tags, Buffer.from(values.buffer)));
}
