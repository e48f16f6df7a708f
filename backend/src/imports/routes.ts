import {
  IMPORT_LIMITS,
  IMPORTS_PATH,
  importRequestSchema,
  pastImportSchema,
  previewRequestSchema,
  previewSchema,
  TOO_LARGE,
} from '@sugarhouse/core/imports/protocol';
import { recordId } from '@sugarhouse/core/records/fields';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { Importer } from './importer';
import { listImports, undoImport } from './storedImports';

const ANSWERS_BYTES = 500_000;
const bodyLimit = Math.ceil((IMPORT_LIMITS.bytes * 4) / 3) + ANSWERS_BYTES;

const WITH_FILE = {
  bodyLimit,
  config: { rateLimit: { max: 240, timeWindow: '1 minute' } },
  async preParsing({ headers }: FastifyRequest): Promise<void> {
    if (Number(headers['content-length']) > bodyLimit) throw new HttpError(413, `The file ${TOO_LARGE}`);
  },
};

export const importsRoutes: Routes = async (app, services) => {
  const importer = new Importer(services);
  app.addHook('preClose', () => importer.close());

  app.post(
    `${IMPORTS_PATH}/preview`,
    {
      ...WITH_FILE,
      schema: {
        summary: 'What importing a CSV, TSV or xlsx file would add. Nothing is stored',
        body: previewRequestSchema,
        response: { 200: previewSchema },
      },
    },
    ({ accountId, body }) => importer.preview(accountId, body),
  );

  app.post(
    IMPORTS_PATH,
    {
      ...WITH_FILE,
      schema: {
        summary: 'Import a previewed file in one transaction. Safe to repeat with the same id',
        body: importRequestSchema,
        response: { 200: pastImportSchema },
      },
    },
    ({ accountId, body }) => importer.import(accountId, body),
  );

  app.get(
    IMPORTS_PATH,
    {
      schema: {
        summary: 'The account’s imports, newest first',
        response: { 200: z.array(pastImportSchema) },
      },
    },
    ({ accountId }) => listImports(services.db, accountId),
  );

  app.delete(
    `${IMPORTS_PATH}/:id`,
    {
      schema: {
        summary: 'Undo an import whole',
        params: z.object({ id: recordId }),
        response: { 200: pastImportSchema },
      },
    },
    ({ accountId, params }) => undoImport(services, accountId, params.id),
  );
};
