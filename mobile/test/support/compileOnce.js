// babel-jest, with its work shared between the presets. In tests, Babel uses the platform only to fill in EXPO_OS.
const { createTransformer } = require('babel-jest');

const compiled = new Map();

exports.createTransformer = (options) => {
  const babel = createTransformer({
    ...options,
    overrides: [{ test: /node_modules/, sourceMaps: false }],
  });
  return {
    getCacheKey: babel.getCacheKey,
    process(source, path, context) {
      const key = [path, source.includes('EXPO_OS') && options.caller.platform, source].join();
      if (!compiled.has(key)) compiled.set(key, babel.process(source, path, context));
      return compiled.get(key);
    },
  };
};
