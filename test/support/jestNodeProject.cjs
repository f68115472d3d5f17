const path = require('node:path');

// Packages that publish ES modules only, which Jest has to compile to CommonJS.
const ES_MODULE_PACKAGES = ['marked', '@formatjs'];

// Jest's resolver misreads the wildcard patterns in this package's `exports`.
const moduleNameMapper = { '^chrono-node/en$': require.resolve('chrono-node/en') };

/** Settings for tests that need no React Native: they skip the Expo preset and start faster. */
const nodeProject = {
  rootDir: path.resolve(__dirname, '../..'),
  testEnvironment: 'node',
  moduleNameMapper,
  transform: {
    '\\.m?js$': [
      'babel-jest',
      { configFile: false, presets: [['@babel/preset-env', { targets: { node: 'current' } }]] },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

module.exports = { ES_MODULE_PACKAGES, moduleNameMapper, nodeProject };
