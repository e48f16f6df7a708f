import type { Command } from 'commander';
import { WEB_DIR } from '../paths';
import { openServices, print } from './support';

/** Past Node's usual 511, a burst of devices is dropped unanswered and tries again seconds later. */
const WAITING_CONNECTIONS = 4096;

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the API, the app and the planner')
    .action(async (_options, command: Command) => {
      const { buildApp } = await import('../app');
      const services = await openServices();
      const app = await buildApp({ ...services, webDir: WEB_DIR });
      app.addHook('onClose', () => services.db.destroy());
      const { host, port } = services.config;
      const address = await app.listen({ host, port, backlog: WAITING_CONNECTIONS });
      for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
      const url = services.config.publicUrl ?? address;
      print(command, { url }, `Sugarhouse is running at ${url}\nDesktop planner: ${url}/planner/`);
    });
}
