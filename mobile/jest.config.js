// Libraries that ship code Jest cannot run as it is, besides those that the presets know.
const UNCOMPILED = [
  'nativewind',
  'lucide-react-native',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'uuid',
];

// Large files of those libraries that need no compiling.
const READY_TO_RUN = [
  '/lib/commonjs/.*\\.js$',
  '/Renderer/implementations/',
  '/expo/virtual/streams\\.js$',
];

const SCRIPTS = '\\.[jt]sx?$';
const babel = require.resolve('./test/support/compileOnce');

function project(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [compiledLibraries, ...otherPatterns] = transformIgnorePatterns;
  const [, options] = transform[SCRIPTS];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeMocks.js'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/noStyles.js' },
    transform: {
      // Jest runs no import() of its own.
      'DatePickerSheet\\.js$': [
        babel,
        { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
      [SCRIPTS]: [babel, options],
      '\\.mjs$': [babel, options],
    },
    transformIgnorePatterns: [
      compiledLibraries.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`),
      ...otherPatterns,
      ...READY_TO_RUN,
    ],
    fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-07T09:41:00+03:00') },
  };
}

// With a cold cache, the first test also compiles much of React Native.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000 };
