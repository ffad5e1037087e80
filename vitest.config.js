import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{common,server,panel,dev}/test/**/*.test.js'],
    setupFiles: ['dev/harness/seededProperties.js'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
