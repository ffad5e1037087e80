import { project } from '../../vitest.config.js';

export default project({
  include: ['server/interop/*.test.js'],
  maxWorkers: 2,
});
