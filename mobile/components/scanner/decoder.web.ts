// One object, since the decoder loads its binary again whenever it is given different overrides.
const overrides = { locateFile: (): string => '/zxing_reader.wasm' };

/** Left alone, the decoder fetches its binary from a CDN, and never scans offline. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
