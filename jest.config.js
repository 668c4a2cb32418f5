/** Packages that ship ES modules, JSX or Flow. */
const UNCOMPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: [
        '<rootDir>/test/{unit,adapters,acceptance,screens}/**/*.test.js',
      ],
      // The preset's own environment ignores these conditions.
      testEnvironment: 'node',
      testEnvironmentOptions: {
        customExportConditions: ['node', 'require', 'react-native'],
      },
      transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
    },
    {
      displayName: 'data',
      testMatch: ['<rootDir>/test/{faults,simulation}/**/*.test.js'],
      testEnvironment: 'node',
    },
    {
      displayName: 'server',
      testMatch: ['<rootDir>/test/{rules,functions,demo}/**/*.test.js'],
      testEnvironment: 'node',
    },
  ],
};
