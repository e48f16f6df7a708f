import { expect, test } from 'vitest';
import { checkConvergence } from '../client/test/convergence';
import { scaled } from './support/scale';
import { newData, serve } from './support/servers';

test('two server processes on one database converge', async () => {
  const data = await newData();
  // On PostgreSQL they also race to make the tables.
  const first = data.databaseUrl ? serve(data) : await serve(data);
  const servers = await Promise.all([first, serve(data)]);
  await checkConvergence(
    servers.map(({ url }) => url),
    scaled(100, 10),
  );
  for (const server of servers) expect(server.errors()).toBe('');
});
