const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@formatjs',
  '@gorhom',
  '@react-navigation',
  '@shopify/flash-list',
  'fast-check',
  'kdbush',
  'pure-rand',
  'supercluster',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: './dev/testing/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
    ],
    setupFilesAfterEnv: ['./dev/testing/setup.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file transforms React Native's lazily required modules.
  testTimeout: 120_000,
};
