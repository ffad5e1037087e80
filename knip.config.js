export default {
  ignoreBinaries: ['playwright', 'postconf'],
  // NativeWind's Metro configuration loads only from inside its own project.
  metro: false,
  workspaces: {
    '.': {},
    server: { entry: ['interop/*.js'], vitest: false },
    mobile: {
      // MonthGrid is loaded on demand.
      entry: ['metro.config.js', 'src/components/MonthGrid.js'],
      // NativeWind needs Reanimated, and jest-expo brings babel-jest.
      ignoreDependencies: ['react-native-reanimated', 'babel-jest'],
    },
  },
};
