import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps,dev,test}/**/*.test.ts'],
    // Adapters for the phone's native modules run under jest-expo.
    exclude: ['**/node_modules/**', '**/*.device.test.ts'],
    globalSetup: ['test/support/require-postgres.ts'],
    setupFiles: ['test/support/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
