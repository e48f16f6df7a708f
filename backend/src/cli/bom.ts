import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Command } from 'commander';

interface Options {
  json?: boolean;
  metric?: boolean;
  reorder?: boolean;
}

export function addBomCommand(program: Command): void {
  program
    .command('bom')
    .description('print the bill of materials for a map, as CSV')
    .argument('<map-file>', 'a GeoJSON, GPX, KML or KMZ file')
    .option('--metric', 'give lengths in metres')
    .option('--reorder', "list one year's spouts and drops instead")
    .action(async (path: string, _options: Options, command: Command) => {
      const { json, metric, reorder } = command.optsWithGlobals<Options>();
      const { readMapFile } = await import('@sugarhouse/core/maps/files/readMapFile');
      const { readNetwork } = await import('@sugarhouse/core/bom/network/network');
      const { listMaterials, NO_PURCHASING } = await import('@sugarhouse/core/bom/list/materials');
      const { checkDesign } = await import('@sugarhouse/core/bom/check/checkDesign');
      const { materialsCsv } = await import('@sugarhouse/core/bom/export/csv');
      const { summarise } = await import('@sugarhouse/core/bom/export/summary');

      const file = readMapFile(await readFile(path), basename(path), randomUUID);
      const system = metric ? 'metric' : 'us';
      const network = readNetwork(file.document);
      const materials = listMaterials(network, NO_PURCHASING, system, reorder ? 'reorder' : 'build');
      const findings = checkDesign(network, system);
      const fileNotes = file.findings.map(({ message }) => message);
      if (json) return console.log(JSON.stringify({ ...summarise(materials, findings), fileNotes }, null, 2));

      process.stdout.write(materialsCsv(materials));
      for (const note of [...fileNotes, ...findings.map(({ title, detail }) => `${title}. ${detail}`)]) {
        console.error(`note: ${note}`);
      }
    });
}
