import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,client,backend,frontend}/**/*.test.ts'],
    setupFiles: ['./vitest.setup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
