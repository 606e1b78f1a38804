// These ship only as ES modules, so Babel must see them as it sees Expo's own packages.
const transformIgnorePatterns = require('jest-expo/jest-preset').transformIgnorePatterns.map(
  (pattern) => pattern.replace('(?!(', '(?!(p-limit|yocto-queue|'),
);

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test', '<rootDir>/src'],
  setupFiles: ['<rootDir>/test/support/device.js'],
  transformIgnorePatterns,
  // Node's builds of these, so that the app under test talks to a real server.
  moduleNameMapper: {
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
  },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // On a clean clone, the first test to open the app also has Babel compile all of it, which takes
  // minutes on a busy machine. A stuck journey fails much sooner, at its own wait.
  testTimeout: 600_000,
  maxWorkers: 2,
};
