// Bundles the `sugarhouse` command into dist/server/, so that the package runs on Node with no TypeScript.
import fs from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './run.mjs';

const source = path.join(ROOT, 'backend/src');
const outdir = path.join(ROOT, 'dist/server');
const { dependencies } = JSON.parse(fs.readFileSync(path.join(ROOT, 'package.json'), 'utf8'));
const workers = fs.readdirSync(source, { recursive: true }).filter((file) => file.endsWith('.worker.ts'));

fs.rmSync(outdir, { recursive: true, force: true });
await build({
  entryPoints: ['cli/main.ts', ...workers].map((file) => path.join(source, file)),
  outdir,
  // Every file lands in one folder, so `import.meta` finds workers and the package's root from any chunk.
  entryNames: '[name]',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // The server's own dependencies are installed with the package; those of `core` are bundled.
  external: Object.keys(dependencies),
  banner: {
    js: [
      '#!/usr/bin/env node',
      // Bundled CommonJS libraries load Node's modules with `require`.
      "import { createRequire as createBundleRequire } from 'node:module';",
      'const require = createBundleRequire(import.meta.url);',
    ].join('\n'),
  },
  logLevel: 'warning',
});
