// Published as ES modules only, or with their source as the React Native entry.
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'd3-',
  'internmap',
  'nanoid',
  'p-limit',
  'yocto-queue',
];

const NOT_PER_PLATFORM = ['<rootDir>/tests/prebuild.test.ts', '<rootDir>/tests/checkLive.test.ts'];

const project = platform => {
  const {transform} = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    // The set-up replaces `performance.now`, and the stand-in outlives single tests.
    testEnvironmentOptions: {globalsCleanup: 'off'},
    modulePaths: ['<rootDir>'],
    modulePathIgnorePatterns: ['<rootDir>/(dist|bench|android|ios)/'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/node_modules/', ...NOT_PER_PLATFORM],
    transform: {...transform, '\\.mjs$': transform['\\.[jt]sx?$']},
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`, '/node_modules/react-native-reanimated/plugin/', '/node_modules/@react-native/babel-preset/'],
    // The preset's `fetch` is an empty mock. axios's Node build reaches the stand-in over real HTTP.
    moduleNameMapper: {'^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs'},
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
};

const commands = {
  displayName: 'Commands',
  transform: {'\\.(mjs|[jt]s)$': 'babel-jest'},
  testMatch: NOT_PER_PLATFORM,
  modulePaths: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|bench|android|ios)/'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
};

module.exports = {projects: [...['ios', 'android'].map(project), commands], testTimeout: 60_000};
