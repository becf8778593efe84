import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{device,domain,server,sync}/**/*.test.js'],
    globalSetup: ['test/support/buildServerOnce.js'],
    setupFiles: ['test/support/configureProperties.js'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Differs from every studio's zone in the tests, so that use of the local zone fails them.
    env: { TZ: 'America/St_Johns' },
  },
});
