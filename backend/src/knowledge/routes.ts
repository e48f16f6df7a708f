import { librarySchema } from '@sugarhouse/core/knowledge/article';
import { BUNDLED_LIBRARY } from '@sugarhouse/core/knowledge/bundled.generated';
import { z } from 'zod';
import type { Routes } from '../http/routes';

export const knowledgeRoutes: Routes = async (app) => {
  app.get(
    '/api/articles',
    {
      config: { public: true, rateLimit: { max: 120, timeWindow: '1 minute' } },
      schema: {
        summary: 'Every knowledge article, or 204 if the caller has this edition already',
        querystring: z.object({ have: librarySchema.shape.edition.optional() }),
        response: { 200: librarySchema, 204: z.undefined() },
      },
    },
    async ({ query }, reply) =>
      query.have === BUNDLED_LIBRARY.edition ? reply.status(204).send() : reply.send(BUNDLED_LIBRARY),
  );
};
