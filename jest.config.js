const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(contract|test)/(.*)$': '<rootDir>/$1/$2',
  },
  // These packages ship only ES modules or untranspiled source.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@exodus|d3-|internmap|country-to))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};

function phoneProject(platform) {
  return {
    ...shared,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/*.test.tsx', '**/__tests__/*.test.native.ts', `**/__tests__/*.test.${platform}.ts?(x)`],
    transform: { '\\.mjs$': 'babel-jest' },
    fakeTimers: { enableGlobally: true },
    setupFilesAfterEnv: ['<rootDir>/test/phoneSetup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'Node',
      transform: { '\\.m?[jt]s$': 'babel-jest' },
      testMatch: ['**/__tests__/*.test.ts'],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
