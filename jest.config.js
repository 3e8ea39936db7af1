const preset = require('@react-native/jest-preset/jest-preset');

// Libraries whose native half cannot run here. Each double keeps the limits
// and the quirks of the real one.
const DOUBLES = {
  '@dr.pogodin/react-native-fs': 'fileSystem',
  '@react-native-async-storage/async-storage': 'asyncStorage',
  '@react-native-community/datetimepicker': 'dateTimePicker',
  '@react-native-community/netinfo': 'netInfo',
  '@react-native-documents/picker': 'documentPicker',
  'react-native-pager-view': 'pagerView',
  'react-native-pdf': 'pdf',
  'react-native-video': 'video',
};

// Packages that ship ES modules or JSX.
const TO_COMPILE = [
  '@?react-native',
  '@noble',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'd3-',
  'immer',
  'internmap',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const project = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test/screens', '<rootDir>/src', '<rootDir>/domain'],
  testMatch: ['<rootDir>/test/screens/**/*.test.js'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${TO_COMPILE.join('|')})`],
  moduleNameMapper: Object.fromEntries(
    Object.entries(DOUBLES).map(([library, file]) => [
      `^${library}$`,
      `<rootDir>/test/screens/doubles/${file}.js`,
    ]),
  ),
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setUp.js'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // The first render of a file also compiles the libraries that it loads.
  testTimeout: 120000,
};
