import path from 'node:path';
import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { generateSW } from 'workbox-build';

const BASE = '/planner/';

/** The planner's own service worker. Its scope is narrower than the phone build's, so it answers for these pages. */
const offlineCopy: Plugin = {
  name: 'offline-copy',
  async writeBundle({ dir = '' }) {
    await generateSW({
      globDirectory: dir,
      globPatterns: ['**/*.{js,css,html,woff2,png,svg}'],
      swDest: path.join(dir, 'sw.js'),
      mode: 'development',
      disableDevLogs: true,
      sourcemap: false,
      inlineWorkboxRuntime: true,
      maximumFileSizeToCacheInBytes: 12e6,
      navigateFallback: `${BASE}index.html`,
      clientsClaim: true,
    });
  },
};

export default defineConfig({
  base: BASE,
  plugins: [react(), tailwindcss(), offlineCopy],
  resolve: { alias: { '@': path.join(import.meta.dirname, 'src') } },
  // The largest chunk is the list of towns, which loads with the first search.
  build: { emptyOutDir: true, chunkSizeWarningLimit: 2000 },
});
