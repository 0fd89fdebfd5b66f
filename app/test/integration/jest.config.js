const { testEnvironment, transformIgnorePatterns } = require('../../jest.config');

// These tests need a dev server at API_URL; `npm run test:sync` in the project's root starts one.
module.exports = {
  // A restore replaces the database under every other test.
  maxWorkers: 1,
  rootDir: '../..',
  roots: ['<rootDir>/test/integration'],
  testEnvironment,
  testTimeout: 300000,
  transformIgnorePatterns,
};
