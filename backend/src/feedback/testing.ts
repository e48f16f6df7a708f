import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { PRIVATE_TEXT, type DomainTesting } from '../testing/domainTesting';
import { storeScreenshot } from './screenshots';

/** A PNG that records who made it and where, as a phone's pictures do. */
export const aScreenshot = (width = 390, height = 844): Promise<Buffer> =>
  sharp({ create: { width, height, channels: 3, background: '#0F4A2F' } })
    .withExif({ IFD0: { Artist: PRIVATE_TEXT }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '44/1 30/1 0/1' } })
    .png()
    .toBuffer();

export const feedbackTesting: DomainTesting = {
  publicRoutes: ['POST /api/feedback', 'POST /api/feedback/{id}/screenshot'],
  async fill({ server, accountId, call }) {
    const message = { id: randomUUID(), accountId, text: PRIVATE_TEXT, createdAt: 1, app: '0.1.0 web' };
    await call('POST', '/api/feedback', message);
    await storeScreenshot(server, message, await aScreenshot(8, 8));
    return { ids: [message.id] };
  },
};
