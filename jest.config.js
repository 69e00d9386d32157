const {availableParallelism} = require('node:os');

// Workers inherit it. A zone other than UTC exposes a confusion of local and UTC dates.
process.env.TZ = 'America/New_York';

// Packages that ship ES modules, Flow or TypeScript. Every other package loads untransformed.
const transformedPackages = [
  '@iconify-icons',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'fast-check',
  'immer',
  'pure-rand',
  'react-error-boundary',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
    fakeTimers: {now: Date.parse('2027-01-09T09:00:00-05:00')},
    transform: {'\\.(m?js|tsx?)$': '<rootDir>/test/babelTransformer.js'},
    transformIgnorePatterns: [
      `node_modules/(?!(${transformedPackages.join('|')})/)`,
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // Screens, gestures and native adapters. The other tests cover logic without a platform branch.
    createProject('android', [
      '**/*Screen.test.tsx',
      '**/ui/*.test.tsx',
      '**/shared/native/**/*.test.{ts,tsx}',
    ]),
  ],
  // The default leaves one core unused, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker otherwise grows to gigabytes, and then needs longer to exit than Jest allows.
  workerIdleMemoryLimit: '800MB',
  // With an empty cache, a test also pays for transforming the modules that it is first to import.
  testTimeout: 120_000,
};
