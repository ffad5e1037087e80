import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { readdirSync } from 'node:fs';
import globals from 'globals';

/** Zones in which each layer may not import from the layers before it. */
const oneWay = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: layer.map((folder) => `${root}/${folder}`),
    from: layers
      .slice(0, index + 1)
      .flat()
      .map((folder) => `${root}/${folder}`),
    message: 'Imports run one way: see docs/architecture.md.',
  }));

/** Zones in which none of the folders may import from another. */
const apart = (root, folders, message) =>
  folders.map((folder) => ({
    target: `${root}/${folder}`,
    from: folders.filter((other) => other !== folder).map((other) => `${root}/${other}`),
    message,
  }));

const DOORS = ['api', 'realtime', 'inbound', 'jobs', 'cli'];
const screenAreas = readdirSync(new URL('mobile/src/screens', import.meta.url));

const zones = [
  ...oneWay('server/src', [
    DOORS,
    ['services'],
    ['repositories', 'assistant', 'formats', 'gateways'],
    ['core'],
  ]),
  ...apart('server/src', [...DOORS, 'repositories', 'assistant'], 'These meet only in a service.'),
  ...oneWay('mobile/src', [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['api'],
    ['store', 'services', 'theme'],
    ['strings'],
  ]),
  ...apart('mobile/src/screens', screenAreas, 'One area reaches another by navigation.'),
  {
    target: ['common/src', 'server/src', 'mobile/src', 'mobile/index.js', 'panel/src'],
    from: 'dev',
  },
];

// Hermes, the phones' engine, lacks these, though Node and browsers run them: see docs/phones.md.
const LACKING = { message: 'Phones lack this.' };
const phoneRules = {
  'no-restricted-globals': [
    'error',
    ...'Buffer BroadcastChannel crypto FinalizationRegistry Iterator localStorage navigator WebAssembly'
      .split(' ')
      .map((name) => ({ name, ...LACKING })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'fromAsync'].map((property) => ({ property, ...LACKING })),
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], ...LACKING },
    { object: 'Image', property: 'getSize', message: 'It fails for a data: address on Android.' },
    { property: 'localeCompare', message: 'Slow on phones: use compareCodes or compareTurkish.' },
  ],
};

export default [
  { ignores: ['**/dist', '**/.expo', '**/test-results', '.data'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx}'],
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      'import-x/resolver-next': [createNodeResolver()],
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  { files: ['{mobile,panel,dev/preview}/**/*.{js,jsx}'], ...reactHooks.configs.flat.recommended },
  {
    files: ['{panel/src,mobile/src/services/browser,dev/preview,test}/**/*.{js,jsx}'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['{common,mobile}/src/**/*.js'], ignores: ['**/browser/**'], rules: phoneRules },
  { files: ['mobile/web/serviceWorker.js'], languageOptions: { globals: globals.serviceworker } },
  { files: ['mobile/test/**/*.js'], languageOptions: { globals: globals.jest } },
];
