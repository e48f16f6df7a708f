import { SENSOR_KINDS } from '@sugarhouse/core/monitoring/site';
import { formatCount } from '@sugarhouse/core/units/format';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { Services } from '../http/routes';
import type { NewSensor } from '../monitoring/operator';
import type { Simulation } from '../monitoring/simulate';
import type { SiteRow } from '../monitoring/tables';
import { loadConfig, print, withServices } from './support';

type Operator = typeof import('../monitoring/operator');
type Outcome = [result: unknown, text: string];

/** Runs a job on the site that a command names first, and prints its outcome. */
export async function onSite(
  command: Command,
  job: (site: SiteRow, services: Services, operator: Operator) => Promise<Outcome>,
): Promise<void> {
  const operator = await import('../monitoring/operator');
  const outcome = await withServices(async (services) =>
    job(await operator.findSite(services.db, command.args[0]!), services, operator),
  );
  print(command, ...outcome);
}

async function accountIdOf(services: Services, email: string): Promise<string> {
  return (await import('../accounts/resetPassword')).requireAccountId(services, email);
}

const wholeNumber =
  (min: number, max: number) =>
  (typed: string): number => {
    if (/^\d+$/.test(typed) && Number(typed) >= min && Number(typed) <= max) return Number(typed);
    throw new InvalidArgumentError(`Use a whole number from ${min} to ${max}.`);
  };

async function create(name: string, { account }: { account: string }, command: Command): Promise<void> {
  const { createSite } = await import('../monitoring/operator');
  const site = await withServices(async (services) =>
    createSite(services, await accountIdOf(services, account), name),
  );
  print(
    command,
    { id: site.id, name: site.name, account },
    `Created ${site.name} for ${account}. Its id is ${site.id}.`,
  );
}

async function list(_options: unknown, command: Command): Promise<void> {
  const { listSites, describeSite } = await import('../monitoring/siteReport');
  const sites = await withServices(({ db }) => listSites(db));
  const hint = 'No sites yet. Make one with: sugarhouse site create NAME --account EMAIL';
  print(command, sites, sites.map(describeSite).join('\n\n') || hint);
}

async function postSimulated(
  options: Omit<Simulation, 'url'> & { url?: string },
  command: Command,
): Promise<void> {
  const { simulate } = await import('../monitoring/simulate');
  if (options.every && command.optsWithGlobals().json)
    throw new Error('--every never ends, so it cannot print JSON.');
  const url = options.url ?? `http://127.0.0.1:${(await loadConfig()).port}`;
  for await (const stored of simulate({ ...options, url }))
    print(command, { stored }, `Stored ${formatCount(stored, 'simulated reading')}.`);
}

function addSensorCommands(site: Command): void {
  site
    .command('add-sensor <site> <name>')
    .description('add a sensor to a site, which is named by its id or its name')
    .addOption(new Option('--kind <kind>', 'what it measures').choices(SENSOR_KINDS).makeOptionMandatory())
    .option('--channel <channel>', 'what the gateway calls it (default: made from the name)')
    .option('--unit <unit>', 'what it reports in: inHg or kPa; %, gal or L; F or C (default: the first)')
    .option('--full <volume>', 'a full tank, for gal or L', Number)
    .option('--pump', 'it is the vacuum at the pump, which lines are compared with')
    .action((_site, name: string, options: Omit<NewSensor, 'name'>, command: Command) =>
      onSite(command, async (found, { db }, { addSensor }) => {
        const { id, channel, kind, unit } = await addSensor(db, found, { ...options, name });
        return [
          { id, channel, kind, unit },
          `Added ${name}. The gateway posts it as "${channel}", in ${unit}.`,
        ];
      }),
    );
  site
    .command('remove-sensor <site> <channel>')
    .description('delete a sensor with its readings and alerts')
    .requiredOption('--yes', 'confirm that its readings are to be deleted')
    .action((_site, channel: string, _options, command: Command) =>
      onSite(command, async (found, { db }, { removeSensor }) => {
        await removeSensor(db, found, channel);
        return [{ removed: channel }, 'Removed.'];
      }),
    );
}

function addKeyCommands(site: Command): void {
  site
    .command('issue-key <site>')
    .description('print a new gateway key, which replaces any earlier one')
    .action((_site, _options, command: Command) =>
      onSite(command, async (found, { db }, { issueKey }) => {
        const key = await issueKey(db, found);
        return [{ id: found.id, key }, `Gateway key for ${found.name}, shown only now:\n${key}`];
      }),
    );
  site
    .command('revoke-key <site>')
    .description('stop a site’s gateway key working')
    .action((_site, _options, command: Command) =>
      onSite(command, async (found, { db }, { revokeKey }) => {
        await revokeKey(db, found);
        return [{ revoked: found.id }, `${found.name} takes no readings until a new key is issued.`];
      }),
    );
}

export function addSiteCommand(program: Command): void {
  const site = program.command('site').description('set up monitored sites, their sensors and gateway keys');
  site
    .command('create <name>')
    .description('create a site, linked to an account')
    .requiredOption('--account <email>', 'its owner')
    .action(create);
  site.command('list').description('list every site with its sensors').action(list);
  addSensorCommands(site);
  addKeyCommands(site);
  site
    .command('link <site> <email>')
    .description('hand a site and its readings to another account')
    .action((_site, email: string, _options, command: Command) =>
      onSite(command, async (found, services, { linkSite }) => {
        await linkSite(services.db, found, await accountIdOf(services, email));
        return [{ id: found.id, account: email }, `${found.name} belongs to ${email}.`];
      }),
    );
  site
    .command('remove <site>')
    .description('delete a site with its readings and alerts')
    .requiredOption('--yes', 'confirm that its readings are to be deleted')
    .action((_site, _options, command: Command) =>
      onSite(command, async ({ id }, { db }) => {
        await db.deleteFrom('sites').where('id', '=', id).execute();
        return [{ removed: id }, 'Removed.'];
      }),
    );
  site
    .command('simulate')
    .description('post simulated readings to a running server, as a gateway would')
    .addOption(new Option('--key <key>', 'the site’s gateway key').env('GATEWAY_KEY').makeOptionMandatory())
    .option('--url <address>', 'the server (default: this machine, on PORT)')
    .option('--days <count>', 'days of history to post first', wholeNumber(0, 120), 3)
    .option('--every <seconds>', 'keep posting until stopped', wholeNumber(1, 3600))
    .option('--leak <channel>', 'drop the vacuum on this channel, from now on')
    .action(postSimulated);
}
