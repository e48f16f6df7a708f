import fs from 'node:fs';
import path from 'node:path';
import type { HeightUnit, TerrainFacts } from '@sugarhouse/core/terrain/coverage';
import { formatNumber } from '@sugarhouse/core/units/format';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { print, withServices } from './support';

const degreesUpTo =
  (limit: number) =>
  (typed: string): number => {
    if (typed.trim() !== '' && Math.abs(Number(typed)) <= limit) return Number(typed);
    throw new InvalidArgumentError(`Use decimal degrees from -${limit} to ${limit}.`);
  };

const describe = (facts: TerrainFacts): string =>
  `${formatNumber(facts.columns)} x ${formatNumber(facts.rows)} cells of ${facts.cellSizeM} m in ${facts.projection}, ` +
  `${facts.minElevM} to ${facts.maxElevM} m high (read as ${facts.heightUnit})`;

/** On standard error: every percent on a terminal, every tenth in a log. */
function progressPrinter(name: string): (fraction: number) => void {
  const { isTTY } = process.stderr;
  const quietUntil = Date.now() + 1000;
  let printed = 0;
  return (fraction) => {
    const percent = Math.floor(fraction * 100);
    if (Date.now() < quietUntil || percent < printed + (isTTY ? 1 : 10)) return;
    printed = percent;
    process.stderr.write(`Reading ${name}: ${percent} %${isTTY ? '\r' : '\n'}`);
  };
}

async function add(file: string, { heights }: { heights?: HeightUnit }, command: Command): Promise<void> {
  if (!fs.statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Error(`${file} is not a file.`);
  const [{ Intake }, { convert }, { removeFile }, { ASK_HEIGHT_UNIT }] = await Promise.all([
    import('../terrain/intake'),
    import('../terrain/convert'),
    import('../terrain/catalog'),
    import('@sugarhouse/core/terrain/coverage'),
  ]);
  const name = path.basename(file);
  const printProgress = progressPrinter(name);
  await withServices(async (services) => {
    const intake = new Intake(services, null, name);
    await intake.begin();
    const facts = await intake
      .read(
        (conversion, record) =>
          convert(conversion, (fraction) => (record(fraction), printProgress(fraction))),
        file,
        heights,
      )
      .catch(async (error: Error) => {
        await removeFile(services, null, intake.id);
        throw new Error(error.message.replace(ASK_HEIGHT_UNIT, 'Add --heights feet or --heights metres.'));
      });
    print(command, { id: intake.id, name, ...facts }, `Added ${name}: ${describe(facts)}.`);
  });
}

async function at({ lat, lon }: { lat: number; lon: number }, command: Command): Promise<void> {
  const [{ patchesFor }, { elevationAt }] = await Promise.all([
    import('../terrain/catalog'),
    import('../terrain/sampling'),
  ]);
  const elevM = elevationAt(
    await withServices((services) => patchesFor(services, { accountId: null })),
    lat,
    lon,
  );
  print(command, { lat, lon, elevM }, elevM === null ? 'No terrain there.' : `${elevM} m`);
}

async function list(_options: unknown, command: Command): Promise<void> {
  const { listFiles } = await import('../terrain/catalog');
  const files = await withServices((services) => listFiles(services, null));
  const lines = files.map(
    ({ id, name, status, facts }) => `${id}  ${name}: ${facts ? describe(facts) : status}`,
  );
  print(
    command,
    files,
    lines.join('\n') || 'No terrain yet. Add a GeoTIFF with: sugarhouse terrain add FILE',
  );
}

async function remove(id: string, _options: unknown, command: Command): Promise<void> {
  const { removeFile } = await import('../terrain/catalog');
  if (!(await withServices((services) => removeFile(services, null, id)))) {
    throw new Error(`There is no terrain with the id ${id}. See: sugarhouse terrain list`);
  }
  print(command, { removed: id }, 'Removed.');
}

export function addTerrainCommand(program: Command): void {
  const terrain = program
    .command('terrain')
    .description('manage the terrain that every user of this server sees');
  terrain
    .command('add <file>')
    .description('add a GeoTIFF of ground heights')
    .addOption(
      new Option('--heights <unit>', 'the unit of the heights, where the file does not say').choices([
        'metres',
        'feet',
      ]),
    )
    .action(add);
  terrain
    .command('at')
    .description('print the ground height at a place')
    .requiredOption('--lat <degrees>', 'latitude', degreesUpTo(90))
    .requiredOption('--lon <degrees>', 'longitude, negative in the west', degreesUpTo(180))
    .action(at);
  terrain.command('list').description('list the files that were added').action(list);
  terrain.command('remove <id>').description('remove a file').action(remove);
}
