import usual from '../../vitest.config.js';

export default {
  test: { ...usual.test, include: ['server/interop/*.test.js'], testTimeout: 180_000 },
};
