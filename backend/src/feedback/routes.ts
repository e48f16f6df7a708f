import { FEEDBACK_PATH, feedbackSchema } from '@sugarhouse/core/feedback/feedback';
import { MAX_SCREENSHOT_BYTES, SCREENSHOT_WRONG_TYPE } from '@sugarhouse/core/feedback/screenshot';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { storeScreenshot } from './screenshots';

export const CALLS_PER_HOUR = 30;
const MAX_MESSAGE_BYTES = 32 * 1024;

const config = {
  public: true,
  rateLimit: {
    max: CALLS_PER_HOUR,
    timeWindow: '1 hour',
    errorResponseBuilder: () =>
      new HttpError(429, 'The server has had a lot of feedback from here this hour.'),
  },
};

/** Anyone may send as a guest. */
function requireWriter(request: FastifyRequest, accountId: string | null): void {
  if (accountId !== null && accountId !== request.accountId)
    throw new HttpError(401, 'Sign in to send this.');
}

export const feedbackRoutes: Routes = async (app, services) => {
  const { db, now } = services;
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.post(
    FEEDBACK_PATH,
    {
      config,
      bodyLimit: MAX_MESSAGE_BYTES,
      schema: { summary: 'Send feedback. A repeat of its id changes nothing', body: feedbackSchema },
    },
    async (request) => {
      requireWriter(request, request.body.accountId);
      await db
        .insertInto('feedback')
        .values({ ...request.body, hasScreenshot: 0, receivedAt: now() })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .execute();
      return {};
    },
  );

  app.post(
    `${FEEDBACK_PATH}/:id/screenshot`,
    {
      config,
      bodyLimit: MAX_SCREENSHOT_BYTES,
      schema: {
        summary: 'Attach a PNG, JPEG or WebP file, sent as application/octet-stream. The first one is kept',
        params: feedbackSchema.pick({ id: true }),
      },
    },
    async (request) => {
      const message = await db
        .selectFrom('feedback')
        .select(['id', 'accountId', 'hasScreenshot'])
        .where('id', '=', request.params.id)
        .executeTakeFirst();
      if (!message) throw new HttpError(404, 'The server no longer has this message.');
      requireWriter(request, message.accountId);
      if (!Buffer.isBuffer(request.body)) throw new HttpError(415, SCREENSHOT_WRONG_TYPE);
      if (!message.hasScreenshot) await storeScreenshot(services, message, request.body);
      return {};
    },
  );
};
