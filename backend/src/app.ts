import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { requireBearerToken } from './accounts/bearer';
import { accountsRoutes } from './accounts/routes';
import { syncRoutes } from './sync/routes';
import { statementsRoutes } from './statements/routes';
import { sharesRoutes } from './shares/routes';
import { terrainRoutes } from './terrain/routes';
import { monitoringRoutes } from './monitoring/routes';
import { importsRoutes } from './imports/routes';
import { knowledgeRoutes } from './knowledge/routes';
import { feedbackRoutes } from './feedback/routes';
import { sendError } from './http/errors';
import type { Services } from './http/routes';
import { takeTurns } from './http/takeTurns';
import { serveWebApps } from './http/webApps';

const DOMAINS = [
  accountsRoutes,
  syncRoutes,
  statementsRoutes,
  sharesRoutes,
  terrainRoutes,
  monitoringRoutes,
  importsRoutes,
  knowledgeRoutes,
  feedbackRoutes,
];

// Browsers may load nothing from another host. WebAssembly draws the charts and reads QR codes.
const CONTENT_SECURITY_POLICY = {
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  'style-src': ["'self'", "'unsafe-inline'"],
  'font-src': ["'self'", 'data:'],
  'img-src': ["'self'", 'data:', 'blob:'],
  'media-src': ["'self'", 'blob:'],
  'connect-src': ["'self'", 'data:', 'blob:'],
  'upgrade-insecure-requests': null,
};

export interface AppOptions extends Services {
  /** The folder of the built web apps. Without it only the API is served. */
  webDir?: string;
}

export async function buildApp({ webDir, ...services }: AppOptions): Promise<FastifyInstance> {
  // No request log: statement and share addresses hold their secret.
  const app = Fastify({
    logger: false,
    forceCloseConnections: true,
    trustProxy: services.config.trustProxy ?? false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  // Node remembers an address once it is read. Rate limits and lockouts need it even if the caller has hung up.
  app.server.on('connection', (socket) => void socket.remoteAddress);
  takeTurns(app);

  await app.register(helmet, {
    contentSecurityPolicy: { directives: CONTENT_SECURITY_POLICY },
    // The sign-in pop-up answers through window.opener, which this policy would clear.
    crossOriginOpenerPolicy: false,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip'],
    zlibOptions: { level: 3 },
  });
  await app.register(rateLimit, { global: false });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sugarhouse', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (operation) => {
      const { schema, url } = jsonSchemaTransform(operation);
      return { url, schema: { ...schema, security: operation.route.config?.public ? [] : [{ bearer: [] }] } };
    },
  });
  requireBearerToken(app, services);

  app.get('/api/health', { config: { public: true } }, async () => ({ status: 'ok' }));
  app.get('/api/openapi.json', { config: { public: true } }, async () => app.swagger());
  for (const routes of DOMAINS) await app.register(routes, services);
  await serveWebApps(app, webDir);
  return app;
}
