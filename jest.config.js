module.exports = {
  preset: 'react-native',
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testPathIgnorePatterns: ['<rootDir>/test/browser/'],
  // The first test of a file also pays for transforming React Native's lazy imports.
  testTimeout: 120000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!react-native|@react-native|@react-navigation|@bam.tech|@sayem314|lucide-react-native)',
  ],
};
