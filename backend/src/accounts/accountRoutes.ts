import { deviceSchema } from '@sugarhouse/core/accounts/device';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { listDevices } from './devices';

export const accountRoutes: Routes = async (app, { db }) => {
  app.get(
    '/api/account/devices',
    { schema: { summary: 'The account’s devices', response: { 200: z.array(deviceSchema) } } },
    (request) => listDevices(db, request.accountId),
  );
};
