// eslint-disable-next-line @typescript-eslint/no-require-imports -- this file is CommonJS
const { transform } = require('jest-expo/jest-preset');

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  'marked',
  'github-slugger',
  'd3-',
  'internmap',
  'esptool-js',
  '@noble',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./testing/setup.js'],
  // Metro uses this source. In the compiled file, Babel does not recognise the gesture's worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  // d3-scale is published as .mjs, which the preset leaves untransformed.
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  testTimeout: 30_000,
};
