// Builds the phone app's web build and the planner into dist/web, unless their sources are unchanged.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { ROOT, run } from './run.mjs';

const WEB = path.join(ROOT, 'dist/web');
const STAMP = path.join(ROOT, 'dist/web.stamp');
const SOURCES = ['core', 'client', 'mobile', 'frontend', 'scripts/build.mjs', 'package-lock.json'];
const NOT_SOURCE = /^(node_modules|dist|ios|android|test|fixtures|\..*)$|\.(test\.tsx?|tsbuildinfo)$/;

function filesUnder(entry) {
  if (!fs.statSync(entry).isDirectory()) return [entry];
  return fs
    .readdirSync(entry)
    .filter((name) => !NOT_SOURCE.test(name))
    .flatMap((name) => filesUnder(path.join(entry, name)));
}

function hashSources() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesUnder(path.join(ROOT, source))))
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  return hash.digest('hex');
}

/** Skia and the QR reader would otherwise fetch their WebAssembly from a CDN. */
function copyWebAssembly() {
  const fromApp = createRequire(path.join(ROOT, 'mobile/index.ts'));
  const fromDetector = createRequire(fromApp.resolve('barcode-detector'));
  const files = [
    fromApp.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    fromDetector.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  ];
  for (const file of files) fs.copyFileSync(file, path.join(WEB, path.basename(file)));
}

async function writeServiceWorker() {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: WEB,
    globPatterns: ['**/*.{js,css,html,wasm,ttf,png,webp,jpg,mp4,bin,txt}', 'manifest.json'],
    // The default would also skip the fonts, which Metro files under assets/…/node_modules.
    globIgnores: ['planner/**'],
    swDest: path.join(WEB, 'sw.js'),
    mode: 'development',
    disableDevLogs: true,
    sourcemap: false,
    inlineWorkboxRuntime: true,
    maximumFileSizeToCacheInBytes: 12e6,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|planner|statement)(\/|\?|$)/],
    // A new version waits until the old one's tabs close, since they may still load the old chunks.
    clientsClaim: true,
  });
}

function precompress() {
  for (const name of fs.readdirSync(WEB, { recursive: true })) {
    const file = path.join(WEB, name);
    if (/\.(js|css|wasm|ttf)$/.test(name) && fs.statSync(file).isFile())
      fs.writeFileSync(`${file}.gz`, gzipSync(fs.readFileSync(file)));
  }
}

const stamp = hashSources();
if (!fs.existsSync(STAMP) || fs.readFileSync(STAMP, 'utf8') !== stamp) {
  console.error('Building the app…');
  fs.rmSync(STAMP, { force: true });
  fs.rmSync(WEB, { recursive: true, force: true });
  run('expo export --platform web --output-dir dist', { cwd: 'mobile' });
  fs.mkdirSync(path.dirname(WEB), { recursive: true });
  fs.renameSync(path.join(ROOT, 'mobile/dist'), WEB);
  copyWebAssembly();
  if (fs.existsSync(path.join(ROOT, 'frontend/index.html')))
    run('vite build --logLevel warn --outDir ../dist/web/planner', { cwd: 'frontend' });
  await writeServiceWorker();
  precompress();
  fs.writeFileSync(STAMP, stamp);
}
