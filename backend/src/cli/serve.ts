import type { Command } from 'commander';
import { WEB_DIR } from '../paths';
import { openServices, print } from './support';

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the API, the app and the planner')
    .action(async (_options, command: Command) => {
      const { buildApp } = await import('../app');
      const services = await openServices();
      const app = await buildApp({ ...services, webDir: WEB_DIR });
      app.addHook('onClose', () => services.db.destroy());
      const address = await app.listen({ host: services.config.host, port: services.config.port });
      for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
      const url = services.config.publicUrl ?? address;
      print(command, { url }, `Sugarhouse is running at ${url}\nDesktop planner: ${url}/planner/`);
    });
}
