import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '../node_modules/.vite',
  test: {
    setupFiles: ['../vitest.setup.ts'],
    reporters: ['verbose'],
    testTimeout: 600_000,
    hookTimeout: 120_000,
    // A scenario runs several busy processes of its own.
    fileParallelism: false,
  },
});
