const { nodeProject } = require('./test/support/jestNodeProject.cjs');

// These tests need the Firebase emulators, which `npm run test:server` starts.
module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/test/{rules,functions}/**/*.test.js'],
  setupFiles: ['<rootDir>/dev/emulatorEnvironment.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/closeConnections.js'],
  testTimeout: 60_000,
  // A sweep in one file would process the documents of another.
  maxWorkers: 1,
};
