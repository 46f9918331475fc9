module.exports = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/resolver.js',
  testMatch: ['**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/build'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/setup.js'],
  moduleNameMapper: {'\\.ttf$': '<rootDir>/test/fileStub.js'},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|@sentry|@notifee|immer|react-redux|standard-navigation|i18next|react-i18next|p-limit|yocto-queue))',
  ],
  testTimeout: 60000,
};
