const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'standard-navigation',
  '@noble',
];

function createProjectConfig(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['**/*.test.ts?(x)', `**/*.test.${platform}.ts?(x)`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProjectConfig), testTimeout: 60_000 };
