// Packages that ship ES modules, Flow or TypeScript. Every other package loads untransformed.
const transformedPackages = [
  '@iconify-icons',
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'fast-check',
  'immer',
  'pure-rand',
  'react-error-boundary',
  'react-native(?!-paper)[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [
      `node_modules/(?!(${transformedPackages.join('|')})/)`,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, a file's first test also pays for transforming React Native's lazy imports.
  testTimeout: 60_000,
};
