const {
  ES_MODULE_PACKAGES,
  moduleNameMapper,
  nodeProject,
} = require('./test/support/jestNodeProject.cjs');

const UNCOMPILED_PACKAGES = [
  ...ES_MODULE_PACKAGES,
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

function createPhoneProject(platform) {
  const babelTransform = [
    'babel-jest',
    {
      caller: { name: 'metro', bundler: 'jest', platform },
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.phone.test.js'],
    moduleNameMapper,
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone/mockNativeModules.js'],
  };
}

module.exports = {
  // The first render in a file also compiles the modules that React Native loads lazily.
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '\\.phone\\.test\\.js$',
        '<rootDir>/test/(rules|functions|browser)/',
      ],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
