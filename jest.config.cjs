// `*.native.test.js` files run once under each phone preset. All other tests run in plain Node.
const NATIVE_TEST_GLOB = '**/*.native.test.js';

const UNTRANSPILED_PACKAGES = [
  '.*react-native.*',
  '@?expo.*',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [NATIVE_TEST_GLOB],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeTests.js'],
    transformIgnorePatterns: [
      `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      'node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/test/support/SvgMock.js',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'rules',
      testMatch: ['**/*.test.js', `!${NATIVE_TEST_GLOB}`],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
