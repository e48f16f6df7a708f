import type { Command } from 'commander';
import { onSite } from './site';
import { print, withServices } from './support';

export function addSampleCommand(program: Command): void {
  const sample = program.command('sample').description('show one real sugarbush to guests');
  sample
    .command('publish <site>')
    .description('show a site and its map to guests, read-only, once its owner has consented in the app')
    .action((_site, _options, command: Command) =>
      onSite(command, async (site, { db }) => {
        const { publish, readSiteGaps } = await import('../monitoring/publication');
        await publish(db, site);
        const warnings = await readSiteGaps(db, site);
        return [
          { id: site.id, publicName: site.publicName, warnings },
          [`Guests now see ${site.name} as "${site.publicName}".`, ...warnings].join('\n'),
        ];
      }),
    );
  sample
    .command('withdraw')
    .description('stop showing the published site')
    .action(async (_options, command: Command) => {
      const { withdraw } = await import('../monitoring/publication');
      const withdrawn = await withServices(({ db }) => withdraw(db));
      print(
        command,
        { withdrawn },
        withdrawn ? 'Guests now see only the simulated sugarbush.' : 'No site was published.',
      );
    });
}
