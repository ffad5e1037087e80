import { project } from '../../vitest.config.js';

export default project({
  include: ['server/interop/*.test.js'],
  testTimeout: 180_000,
  maxWorkers: 2,
});
