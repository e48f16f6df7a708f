import fs from 'node:fs';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

/** Writes a request's body to `file`. On failure the rest is still read, since a sender hears no answer until then. */
export async function saveBody(body: Readable, file: string): Promise<void> {
  const output = body.pipe(fs.createWriteStream(file));
  finished(body).catch((error) => output.destroy(error));
  await finished(output).finally(() => body.unpipe().resume());
}
