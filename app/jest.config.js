const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/native-mocks.tsx'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/each-test.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@hjs/domain/(.*)$': '<rootDir>/../domain/src/$1',
    // The source, as Metro takes it: worklets in the CommonJS build capture all of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  transform: { '\\.[jt]sx?$': ['<rootDir>/jest.transform.js', { platform }] },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|@shopify|standard-navigation))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  fakeTimers: { enableGlobally: true },
});

// A file's first test also compiles what it renders, which takes a while on a cold cache.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
