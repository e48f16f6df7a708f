import fs from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { HttpError } from './errors';

const HASHED_FILE = /[\\/](_expo|assets)[\\/]/;
const FILE_EXTENSION = /\.\w+$/;

/** Serves the phone app's web build at `/` and the planner at `/planner`. Both route in the browser. */
export async function serveWebApps(app: FastifyInstance, webDir: string | undefined): Promise<void> {
  const isBuilt = webDir !== undefined && fs.existsSync(webDir);
  if (isBuilt) {
    await app.register(async (files) => {
      files.addHook('onRoute', (route) => {
        route.config = { ...route.config, public: true };
      });
      // The planner's service worker answers only for addresses under the slash.
      files.get('/planner', { schema: { hide: true } }, (_request, reply) => reply.redirect('/planner/'));
      await files.register(fastifyStatic, { root: webDir, preCompressed: true, cacheControl: false });
      files.addHook('onSend', async (request, reply) => {
        const isImmutable = reply.statusCode < 300 && HASHED_FILE.test(request.url);
        reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      });
    });
  }
  app.setNotFoundHandler(async (request, reply) => {
    const [pathname = ''] = request.url.split('?');
    const isPage =
      request.method === 'GET' && !pathname.startsWith('/api/') && !FILE_EXTENSION.test(pathname);
    if (!isBuilt || !isPage) throw new HttpError(404, 'Not found.');
    const page = /^\/planner(\/|$)/.test(pathname) ? 'planner/index.html' : 'index.html';
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(await fs.promises.readFile(path.join(webDir, page)));
  });
}
