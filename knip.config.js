import { transformWithOxc } from 'vite';

export default {
  // knip's parser gives up at the first JSX in a .js file, and would miss all that follows.
  compilers: {
    js: async (text, path) => (await transformWithOxc(text, path, { lang: 'jsx' })).code,
  },
  // The workspaces export every file to each other, which makes them all entries.
  includeEntryExports: true,
  // Loaded by their paths.
  ignoreIssues: {
    'dev/bench/suites/*.js': ['exports'],
    '**/metro.config.js': ['exports'],
    'server/src/formats/{mime,html/outgoing}.js': ['exports'],
  },
  ignoreBinaries: ['playwright', 'postconf', 'weed'],
  // NativeWind's Metro configuration loads only from inside its own project.
  metro: false,
  workspaces: {
    '.': {},
    server: { entry: ['interop/*.test.js'], vitest: { config: ['interop/vitest.config.js'] } },
    mobile: {
      entry: ['metro.config.js'],
      // jest-expo brings babel-jest, and the plugin is an option of our own transformer.
      ignoreDependencies: ['babel-jest', '@babel/plugin-transform-dynamic-import'],
    },
  },
};
