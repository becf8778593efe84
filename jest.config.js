// These packages are published as ES modules, Flow or TypeScript.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'phosphor-react-native',
  'victory',
  '@reduxjs',
  'immer',
  'react-redux',
  'color',
  'uuid',
];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    fakeTimers: { enableGlobally: true },
    testMatch: ['<rootDir>/test/components/**/*.test.js'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/components/mockNativeModules.js',
    ],
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  })),
};
