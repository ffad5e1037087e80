import { join } from 'node:path';
import { defineConfig } from 'vitest/config';
import { workerCount } from './dev/harness/workerCount.js';

// It watches every connection that its process makes.
const ALONE = ['server/test/privacy/connections.test.js'];

export const project = (test) => ({
  test: {
    setupFiles: [join(import.meta.dirname, 'dev/harness/seededProperties.js')],
    // Only against hangs: on two cores a worker has less than half of one.
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 20_000 } },
    ...test,
  },
});

export default defineConfig({
  test: {
    maxWorkers: workerCount,
    projects: [
      project({
        name: 'shared',
        include: ['{common,server,panel,dev}/test/**/*.test.js'],
        exclude: ALONE,
        // Loading the server costs more than most files' tests, so a worker does it once.
        isolate: false,
      }),
      project({ name: 'alone', include: ALONE }),
    ],
  },
});
