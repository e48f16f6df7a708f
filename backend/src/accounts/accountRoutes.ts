import { Readable } from 'node:stream';
import { passwordChangeSchema, typedPasswordSchema } from '@sugarhouse/core/accounts/credentials';
import { deviceSchema } from '@sugarhouse/core/accounts/device';
import { recordId } from '@sugarhouse/core/records/fields';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { deleteAccount } from './deleteAccount';
import { listDevices, readSession, removeDevice } from './devices';
import { exportAccount } from './exportAccount';
import { checkPassword, describeAttemptsLeft, describeLock, replacePassword } from './passwords';

const EXPORTS_PER_HOUR = 20;

export const accountRoutes: Routes = async (app, services) => {
  const { db } = services;

  /** An unlocked phone left on the tank is not enough to take or destroy an account. */
  async function requirePassword(request: FastifyRequest, password: string): Promise<void> {
    const { email } = await readSession(db, request.deviceId);
    const check = await checkPassword(services, { email, password, address: request.ip });
    if (check.outcome === 'locked') throw new HttpError(429, describeLock(check.waitMs));
    if (check.outcome === 'wrong')
      throw new HttpError(403, `That is not your password. ${describeAttemptsLeft(check.attemptsLeft)}`);
  }

  app.get(
    '/api/account/devices',
    { schema: { summary: 'The account’s devices', response: { 200: z.array(deviceSchema) } } },
    (request) => listDevices(db, request.accountId),
  );

  app.delete(
    '/api/account/devices/:id',
    { schema: { summary: 'Sign a device out and free its lot letter', params: z.object({ id: recordId }) } },
    async ({ accountId, params }) => {
      if (!(await removeDevice(db, accountId, params.id)))
        throw new HttpError(404, 'That device has been removed already.');
      return {};
    },
  );

  app.post(
    '/api/account/password',
    { schema: { summary: 'Change the password and sign out the other devices', body: passwordChangeSchema } },
    async (request) => {
      await requirePassword(request, request.body.currentPassword);
      await replacePassword(services, request.accountId, request.body.newPassword, request.deviceId);
      return {};
    },
  );

  app.get(
    '/api/account/export',
    {
      compress: false,
      config: {
        rateLimit: {
          max: EXPORTS_PER_HOUR,
          timeWindow: '1 hour',
          keyGenerator: ({ accountId }) => accountId,
        },
      },
      schema: { summary: 'All of the account’s rows and files, as a ZIP file' },
    },
    (request, reply) =>
      reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="sugarhouse-data.zip"')
        .send(Readable.from(exportAccount(services, request.accountId), { objectMode: false })),
  );

  app.post(
    '/api/account/delete',
    {
      schema: {
        summary: 'Delete the account with every record, link, upload and token',
        body: z.object({ password: typedPasswordSchema }),
      },
    },
    async (request) => {
      await requirePassword(request, request.body.password);
      await deleteAccount(services, request.accountId);
      return {};
    },
  );
};
