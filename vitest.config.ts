import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// It swaps the records' schemas, which no other test may see.
const REPLACES_MODULES = 'test/sync/older-versions.test.ts';

const common = { setupFiles: ['test/support/seed.ts'], testTimeout: 90_000, hookTimeout: 90_000 };

export default defineConfig({
  test: {
    globalSetup: ['test/support/require-postgres.ts'],
    // Each worker runs servers, and PostgreSQL allows only 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        test: {
          ...common,
          name: 'shared',
          include: ['{packages,apps,dev,test}/**/*.test.ts'],
          // Adapters for the phone's native modules run under jest-expo.
          exclude: ['**/node_modules/**', '**/*.device.test.ts', REPLACES_MODULES],
          // Loading the server anew for each file would take longer than the tests do.
          isolate: false,
        },
      },
      { test: { ...common, name: 'isolated', include: [REPLACES_MODULES] } },
    ],
  },
});
