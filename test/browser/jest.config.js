module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/browser'],
  globalSetup: '<rootDir>/test/browser/support/globalSetup.mjs',
  globalTeardown: '<rootDir>/test/browser/support/globalTeardown.mjs',
  // Each worker drives one browser, and spends much of its time waiting for frames.
  maxWorkers: 3,
  testTimeout: 120000,
};
