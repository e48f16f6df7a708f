import { requiredName } from '@sugarhouse/core/records/fields';
import {
  HEIGHT_UNITS,
  MAX_UPLOAD_BYTES,
  terrainFileSchema,
  type TerrainFacts,
  type TerrainFile,
} from '@sugarhouse/core/terrain/coverage';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { saveBody } from '../http/saveBody';
import { JobThread } from '../workers';
import { listFiles, removeFile } from './catalog';
import type { Conversion } from './convert';
import { Intake } from './intake';

const MAX_FILES = 100;
const MAX_AT_ONCE = 4;
const MAX_STORED_BYTES = 5e9;

function refuseOverQuota(files: TerrainFile[]): void {
  const own = files.filter(({ owner }) => owner === 'account');
  const storedBytes = own.reduce((sum, { facts }) => sum + (facts?.storedBytes ?? 0), 0);
  if (own.length >= MAX_FILES || storedBytes >= MAX_STORED_BYTES) {
    throw new HttpError(
      413,
      `An account holds ${MAX_FILES} terrain files and ${MAX_STORED_BYTES / 1e9} GB. Remove one first.`,
    );
  }
  if (own.filter(({ status }) => status === 'reading').length >= MAX_AT_ONCE) {
    throw new HttpError(429, 'Wait for your other terrain files to finish.');
  }
}

export const fileRoutes: Routes = async (app, services) => {
  const thread = new JobThread<Conversion, TerrainFacts>('terrain/convertTerrain');
  const readings = new Set<Promise<unknown>>();
  app.addHook('preClose', async () => {
    await thread.close();
    await Promise.all(readings);
  });
  // The body is the file itself, whatever it is labelled, and goes to disk as it arrives.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.get(
    '/api/terrain/files',
    {
      schema: {
        summary: 'The account’s terrain files and the server’s',
        response: { 200: z.array(terrainFileSchema) },
      },
    },
    (request) => listFiles(services, request.accountId),
  );

  app.post(
    '/api/terrain/files',
    {
      config: { rateLimit: { max: 60, timeWindow: '1 minute' } },
      schema: {
        summary: 'Upload a GeoTIFF as the body, then follow its progress in the list',
        querystring: z.object({ name: requiredName, heights: z.enum(HEIGHT_UNITS).optional() }),
        response: { 202: terrainFileSchema },
      },
    },
    async ({ accountId, query: { name, heights }, headers, raw }, reply) => {
      // Node reads no more of a body than its stated length.
      if (!headers['content-length']) throw new HttpError(411, 'Send the file with its length.');
      if (Number(headers['content-length']) > MAX_UPLOAD_BYTES) {
        throw new HttpError(413, `${name} is over ${MAX_UPLOAD_BYTES / 1e9} GB. Crop it to your area.`);
      }
      refuseOverQuota(await listFiles(services, accountId));

      const intake = new Intake(services, accountId, name);
      const file = await intake.begin();
      try {
        await saveBody(raw, intake.paths.upload);
      } catch (error) {
        await intake.abandon();
        await removeFile(services, accountId, intake.id);
        throw (error as NodeJS.ErrnoException).code === 'ECONNRESET'
          ? new HttpError(400, 'The upload was cut off.')
          : error;
      }
      const reading = intake
        .read((conversion, onProgress) => thread.run(conversion, onProgress), intake.paths.upload, heights)
        .catch(
          (error) => error instanceof HttpError || console.error('Reading a terrain file failed:', error),
        )
        .finally(() => readings.delete(reading));
      readings.add(reading);
      return reply.status(202).send(file);
    },
  );

  app.delete(
    '/api/terrain/files/:id',
    { schema: { summary: 'Remove one of the account’s terrain files', params: z.object({ id: z.uuid() }) } },
    async ({ accountId, params }, reply) => {
      if (!(await removeFile(services, accountId, params.id)))
        throw new HttpError(404, 'That terrain file is gone.');
      return reply.status(204).send();
    },
  );
};
