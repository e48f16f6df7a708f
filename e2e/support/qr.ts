import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without the binary in hand, the library would fetch it from a CDN.
const wasm = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

/** The text of the QR code in a PNG, or undefined if none can be read. */
export async function decodeQr(png: Buffer): Promise<string | undefined> {
  const [code] = await readBarcodes(new Uint8Array(png), { formats: ['QRCode'] });
  return code?.text;
}

const FRAME_SIDE = 720;
const NO_COLOR = Buffer.alloc((FRAME_SIDE * FRAME_SIDE) / 2, 128);

/** Chromium arguments for a camera that films `file`. The file is read each time a page opens the camera. */
export const fakeCameraArgs = (file: string): string[] => [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

/** Writes a Y4M film that shows each image in turn and then starts again. `file` must end in `.y4m`. */
export async function filmImages(file: string, images: Buffer[], millisecondsEach = 700): Promise<void> {
  const framesEach = Math.max(1, Math.round(millisecondsEach / 100));
  const parts: Buffer[] = [Buffer.from(`YUV4MPEG2 W${FRAME_SIDE} H${FRAME_SIDE} F10:1 Ip A1:1 C420jpeg\n`)];
  for (const image of images) {
    const brightness = await sharp(image)
      .resize(FRAME_SIDE, FRAME_SIDE, { fit: 'contain', background: 'white' })
      .flatten({ background: 'white' })
      .greyscale()
      .raw()
      .toBuffer();
    for (let frame = 0; frame < framesEach; frame += 1)
      parts.push(Buffer.from('FRAME\n'), brightness, NO_COLOR);
  }
  writeFileSync(file, Buffer.concat(parts));
}
