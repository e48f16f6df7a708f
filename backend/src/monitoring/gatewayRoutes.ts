import { batchSchema, receiptSchema } from '@sugarhouse/core/monitoring/gateway';
import { GATEWAY_PATHS } from '@sugarhouse/core/monitoring/protocol';
import type { FastifyRequest } from 'fastify';
import { hashSecret } from '../accounts/secrets';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { ingest, UNKNOWN_KEY } from './ingest';
import { readSensors } from './sites';
import type { SiteRow } from './tables';

const MAX_BATCH_BYTES = 1_000_000;
const CALLS_PER_MINUTE = 600;

const keyOf = ({ headers }: FastifyRequest): string => headers.authorization?.replace(/^Bearer /i, '') ?? '';

/** Public in that they take no account's token. The gateway key names the one site that they reach. */
export const gatewayRoutes: Routes = async (app, services) => {
  const { db } = services;
  const config = {
    public: true,
    // By key, since the gateways of a district may share one carrier's address.
    rateLimit: {
      max: CALLS_PER_MINUTE,
      timeWindow: '1 minute',
      keyGenerator: (request: FastifyRequest) => hashSecret(keyOf(request)),
    },
  };

  async function siteOf(request: FastifyRequest): Promise<SiteRow> {
    const site = await db
      .selectFrom('sites')
      .selectAll()
      .where('keyHash', '=', hashSecret(keyOf(request)))
      .executeTakeFirst();
    if (!site) throw new HttpError(401, UNKNOWN_KEY);
    return site;
  }

  app.get(
    GATEWAY_PATHS.site,
    { config, schema: { summary: 'The server’s clock and the channels of a gateway key’s site' } },
    async (request) => {
      const site = await siteOf(request);
      const sensors = (await readSensors(db, site)).map(({ channel, kind, unit, fullAt, atPump }) => ({
        channel,
        kind,
        unit,
        fullAt,
        atPump: atPump === 1,
      }));
      return { name: site.name, now: services.now(), sensors };
    },
  );

  app.post(
    GATEWAY_PATHS.readings,
    {
      config,
      bodyLimit: MAX_BATCH_BYTES,
      schema: {
        summary: 'Store a batch of readings. The bearer token is the site’s gateway key',
        body: batchSchema,
        response: { 200: receiptSchema },
      },
    },
    (request) => ingest(services, keyOf(request), request.body),
  );
};
