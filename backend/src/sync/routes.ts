import { recordId } from '@sugarhouse/core/records/fields';
import type { SyncedRecord } from '@sugarhouse/core/records/record';
import { MAX_BATCH_RECORDS, SERVER_RESTORED_STATUS, type SyncReply } from '@sugarhouse/core/sync/protocol';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { isKnownCommit, pull } from './pull';
import { push } from './push';

const BODY_LIMIT_BYTES = 4 * 1024 * 1024;
const MAX_ID_LENGTH = 200;
const MAX_HISTORY_VERSIONS = 100;

// Each record is checked by itself later, so that a bad one is refused alone. An object schema would also copy it.
const pushedRecord = z
  .any()
  .refine((record) => typeof record?.id === 'string' && record.id.length <= MAX_ID_LENGTH, {
    error: 'Each record needs an id.',
    abort: true,
  })
  .meta({
    type: 'object',
    required: ['id'],
    properties: { id: { type: 'string', maxLength: MAX_ID_LENGTH } },
  });

const syncRequest = z.object({
  accountId: z.string().max(64),
  position: z.object({ cursor: z.int().nonnegative(), commit: z.uuid().nullable() }),
  limit: z.int().min(1).max(MAX_BATCH_RECORDS),
  push: z
    .array(pushedRecord)
    .max(MAX_BATCH_RECORDS)
    .refine((records) => new Set(records.map(({ id }) => id)).size === records.length, 'Send each id once.'),
});

export const syncRoutes: Routes = async (app, services) => {
  const { db } = services;

  app.post(
    '/api/sync',
    {
      bodyLimit: BODY_LIMIT_BYTES,
      schema: { summary: 'Push changed records and pull the changes of other devices', body: syncRequest },
    },
    async ({ accountId, body }, reply) => {
      if (body.accountId !== accountId) throw new HttpError(403, 'These records belong to another account.');
      const { cursor, commit } = body.position;
      if (commit !== null && !(await isKnownCommit(db, accountId, commit))) {
        throw new HttpError(
          SERVER_RESTORED_STATUS,
          'The server was restored from a backup. Send every record again.',
        );
      }
      const { refused, early, winners, ownSeqs } = await push(services, accountId, body.push);
      const { position, more, bodies } = await pull(db, accountId, cursor, body.limit, ownSeqs);
      const summary: Omit<SyncReply, 'records'> = { now: services.now(), position, more, refused, early };
      const records = [...winners.map((winner) => JSON.stringify(winner)), ...bodies];
      return reply
        .type('application/json')
        .send(`${JSON.stringify(summary).slice(0, -1)},"records":[${records.join()}]}`);
    },
  );

  app.get(
    '/api/records/:id/history',
    {
      schema: {
        summary: 'Earlier versions of a load, payment or barrel, newest first',
        params: z.object({ id: recordId }),
      },
    },
    async ({ accountId, params }): Promise<{ versions: SyncedRecord[] }> => {
      const rows = await db
        .selectFrom('recordHistory')
        .select('body')
        .where('accountId', '=', accountId)
        .where('id', '=', params.id)
        .orderBy('updatedAt', 'desc')
        .limit(MAX_HISTORY_VERSIONS)
        .execute();
      return { versions: rows.map(({ body }) => JSON.parse(body)) };
    },
  );
};
