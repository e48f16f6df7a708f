import { recordId } from '@sugarhouse/core/records/fields';
import {
  shareApiPath,
  sharedMapIdsSchema,
  sharedMapSchema,
  shareRequestSchema,
  shareSchema,
  shareTerrainPath,
} from '@sugarhouse/core/sharing/protocol';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { Commit } from '../sync/commit';
import { readRecord } from '../sync/records';
import { tileRoutes } from '../terrain/tileRoutes';
import { endShare, settleShare } from './codes';
import { createLookUp } from './lookUp';

export const CALLS_PER_MINUTE = 120;

const rateLimit = { max: CALLS_PER_MINUTE, timeWindow: '1 minute' };
const ofMap = z.object({ id: recordId });
const ofShare = z.object({ shareId: z.string() });

export const sharesRoutes: Routes = async (app, services) => {
  const { db, config, now } = services;
  const lookUp = createLookUp(db);

  /** Under the lock that sync takes, so that a code is never started for a map being deleted. */
  const withMap = <Result>(accountId: string, mapId: string, job: (commit: Commit) => Promise<Result>) =>
    Commit.run(db, accountId, now(), async (commit) => {
      if (!(await readRecord(commit.db, accountId, 'map', mapId)))
        throw new HttpError(404, 'The server does not have this map.');
      return job(commit);
    });

  app.get(
    '/api/shares',
    { schema: { summary: 'The maps that have a live share code', response: { 200: sharedMapIdsSchema } } },
    async ({ accountId }) => {
      const live = await db
        .selectFrom('shares')
        .select('mapId')
        .where('accountId', '=', accountId)
        .where('isLive', '=', 1)
        .orderBy('mapId')
        .execute();
      return { mapIds: live.map(({ mapId }) => mapId) };
    },
  );

  app.post(
    '/api/maps/:id/share',
    {
      config: { rateLimit },
      schema: {
        summary: 'Read, start or replace a map’s share code, or choose whether it shows pin notes',
        params: ofMap,
        body: shareRequestSchema,
        response: { 200: shareSchema },
      },
    },
    async ({ accountId, params, body }) => ({
      ...(await withMap(accountId, params.id, (commit) =>
        settleShare(commit.db, accountId, params.id, body),
      )),
      origin: config.publicUrl ?? null,
    }),
  );

  app.delete(
    '/api/maps/:id/share',
    { schema: { summary: 'Stop sharing a map', params: ofMap } },
    async ({ accountId, params }, reply) => {
      await withMap(accountId, params.id, (commit) => endShare(commit.db, accountId, params.id));
      return reply.status(204).send();
    },
  );

  app.get(
    shareApiPath(':shareId'),
    {
      config: { public: true, rateLimit },
      schema: {
        summary: 'The read-only copy of a shared map: 404 if unknown, 410 if ended',
        params: ofShare,
        querystring: z.object({ known: z.string().optional() }),
        response: { 200: sharedMapSchema },
      },
    },
    async ({ params, query }, reply) => {
      reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
      const { version, document } = await lookUp(params.shareId);
      return version === query.known ? { version } : { version, document };
    },
  );

  await app.register(tileRoutes, {
    services,
    path: shareTerrainPath(':shareId'),
    scopeOf: async ({ params }) => (await lookUp(ofShare.parse(params).shareId)).terrain,
  });
};
