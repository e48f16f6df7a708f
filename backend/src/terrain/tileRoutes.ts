import os from 'node:os';
import { coverageSchema, patchesUnder } from '@sugarhouse/core/terrain/coverage';
import { HEIGHT_ZOOM } from '@sugarhouse/core/terrain/heightTiles';
import { MAX_TERRAIN_ZOOM, MIN_TERRAIN_ZOOM } from '@sugarhouse/core/terrain/tiles';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Services } from '../http/routes';
import { JobThread } from '../workers';
import { patchesFor, type TerrainScope } from './catalog';
import type { TileJob } from './drawTile';

export interface TileRouteOptions {
  services: Services;
  /** Such as `/api/shares/:shareId/terrain`. Its parameters reach `scopeOf` as text. */
  path: string;
  /** Decides whose terrain the request sees. It throws an HttpError to refuse. */
  scopeOf: (request: FastifyRequest) => TerrainScope | Promise<TerrainScope>;
}

const MAX_BACKLOG = 200;
const THREADS = Math.min(4, Math.max(1, os.availableParallelism() - 1));
const config = { public: true, rateLimit: { max: 6000, timeWindow: '1 minute' } };

const index = z.coerce.number().int().min(0);
const tileParams = z
  .looseObject({
    layer: z.enum(['heights', 'us', 'metric']),
    z: index.min(MIN_TERRAIN_ZOOM).max(MAX_TERRAIN_ZOOM),
    x: index,
    y: index,
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'There is no such tile.')
  .refine(
    (tile) => tile.layer !== 'heights' || tile.z === HEIGHT_ZOOM,
    `Heights are at zoom ${HEIGHT_ZOOM}.`,
  );

/** Mounts `<path>/coverage` and `<path>/tiles/:layer/:z/:x/:y`. They need no token: `scopeOf` is the guard. */
export const tileRoutes: FastifyPluginAsyncZod<TileRouteOptions> = async (
  app,
  { services, path, scopeOf },
) => {
  const threads = Array.from(
    { length: THREADS },
    () => new JobThread<TileJob, Uint8Array>('terrain/drawTerrain'),
  );
  app.addHook('onClose', () => Promise.all(threads.map((thread) => thread.close())));
  const drawn = new LRUCache<string, Uint8Array, TileJob>({
    maxSize: 48e6,
    sizeCalculation: (bytes) => bytes.length + 500,
    fetchMethod(_key, _stale, { context: job }) {
      const idlest = threads.reduce((best, thread) => (thread.backlog < best.backlog ? thread : best));
      if (idlest.backlog >= MAX_BACKLOG)
        throw new HttpError(503, 'The server is busy drawing terrain. Try again.');
      return idlest.run(job);
    },
  });
  // Devices keep tiles themselves, and no shared cache may hold an account's.
  app.addHook('onSend', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  app.get(
    `${path}/coverage`,
    { config, schema: { summary: 'Where there is terrain', response: { 200: coverageSchema } } },
    async (request) => patchesFor(services, await scopeOf(request)),
  );

  app.get(
    `${path}/tiles/:layer/:z/:x/:y`,
    {
      config,
      compress: false,
      schema: { summary: 'Packed heights, or shaded and contoured WebP', params: tileParams },
    },
    async (request, reply) => {
      const { layer, z: zoom, x, y } = request.params;
      const tile = { z: zoom, x, y };
      const job = {
        layer,
        tile,
        patches: patchesUnder(tile, await patchesFor(services, await scopeOf(request))),
      };
      if (job.patches.length === 0) throw new HttpError(404, 'There is no terrain here.');
      const key = [layer, zoom, x, y, ...job.patches.map(({ id }) => id)].join();
      const bytes = await drawn.forceFetch(key, { context: job });
      return reply
        .type(layer === 'heights' ? 'application/octet-stream' : 'image/webp')
        .send(Buffer.from(bytes));
    },
  );
};
