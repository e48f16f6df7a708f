import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { SCREENSHOT_WRONG_TYPE, screenshotTypeOf } from '@sugarhouse/core/feedback/screenshot';
import { accountFolder } from '../accounts/accountFolder';
import type { Config } from '../config';
import { HttpError } from '../http/errors';
import type { Services } from '../http/routes';

const MAX_MEGAPIXELS = 30;
/** Tall enough for a scrolling screenshot to stay readable. */
const KEPT_SIZE = { width: 2000, height: 8000, fit: 'inside', withoutEnlargement: true } as const;

interface Message {
  id: string;
  accountId: string | null;
}

export const screenshotFile = (config: Config, { id, accountId }: Message): string =>
  path.join(accountId ? accountFolder(config, accountId) : config.dataDir, 'feedback', `${id}.jpg`);

/** Only the pixels are carried over, so no location, comment or appended file is kept. */
async function redraw(upload: Buffer): Promise<Buffer> {
  // Checked first, since sharp would also open SVG, TIFF and more.
  if (!screenshotTypeOf(upload)) throw new HttpError(415, SCREENSHOT_WRONG_TYPE);
  const { default: sharp } = await import('sharp');
  return sharp(upload, { limitInputPixels: MAX_MEGAPIXELS * 1e6, autoOrient: true, failOn: 'error' })
    .resize(KEPT_SIZE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 85, chromaSubsampling: '4:4:4' })
    .toBuffer()
    .catch(() => {
      throw new HttpError(400, `That picture is damaged, or has over ${MAX_MEGAPIXELS} million pixels.`);
    });
}

export async function storeScreenshot(
  { db, config }: Services,
  message: Message,
  upload: Buffer,
): Promise<void> {
  const picture = await redraw(upload);
  const file = screenshotFile(config, message);
  const partial = `${file}.${randomUUID()}`;
  await fs.mkdir(path.dirname(file), { recursive: true });
  try {
    await fs.writeFile(partial, picture, { flush: true });
    await fs.rename(partial, file);
  } finally {
    await fs.rm(partial, { force: true });
  }
  const { numUpdatedRows } = await db
    .updateTable('feedback')
    .set({ hasScreenshot: 1 })
    .where('id', '=', message.id)
    .executeTakeFirstOrThrow();
  const wasAccountDeleted = numUpdatedRows === 0n;
  if (wasAccountDeleted && message.accountId)
    await fs.rm(accountFolder(config, message.accountId), { recursive: true, force: true });
}
