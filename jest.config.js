// Dependencies that are published only as ES modules or untranspiled source.
const UNTRANSPILED_PACKAGES = [
  '@exodus',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'nanoid',
  'react-native',
  'standard-navigation',
];

const NODE_TESTS = [
  '<rootDir>/src/(api|domain|storage)/',
  '<rootDir>/(dev|scripts)/',
];
const BROWSER_TESTS = '<rootDir>/test/browser/';

const sharedConfig = {
  roots: ['dev', 'scripts', 'src', 'test'].map(name => `<rootDir>/${name}`),
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: NODE_TESTS.map(directory => `${directory}**/*.test.js`),
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      setupFilesAfterEnv: ['<rootDir>/test/helpers/setupApp.js'],
      testPathIgnorePatterns: [...NODE_TESTS, BROWSER_TESTS],
    },
    {
      ...sharedConfig,
      displayName: 'browser',
      globalSetup: '<rootDir>/test/browser/support/startServers.js',
      globalTeardown: '<rootDir>/test/browser/support/stopServers.js',
      testMatch: [`${BROWSER_TESTS}**/*.test.js`],
    },
  ],
};
