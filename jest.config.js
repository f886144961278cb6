const BABEL_TRANSFORM = [
  'babel-jest',
  { presets: ['babel-preset-expo'], caller: { name: 'metro', platform: 'ios' } },
];

/** Name prefixes of the packages that ship ES modules or Flow. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@bugsnag',
  'react-redux',
  '@reduxjs',
  'immer',
  'd3-',
  'internmap',
  '@mapbox',
  'pbf',
];

export default {
  preset: 'jest-expo',
  roots: ['test/mobile', 'test/support', 'mobile', 'dev/app', 'core'],
  testMatch: ['<rootDir>/test/mobile/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    // Metro uses the source; the CommonJS build has no worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: { '\\.[jt]sx?$': BABEL_TRANSFORM, '\\.mjs$': BABEL_TRANSFORM },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/mobile/support/setUpEnvironment.ts'],
  testTimeout: 120_000,
};
