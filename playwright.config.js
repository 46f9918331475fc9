const {chromiumOptions} = require('./tools/findChromium');

module.exports = {
  testDir: 'e2e',
  testMatch: '*.spec.js',
  testIgnore: ['faces/**', 'screenshots/**'],
  timeout: 180000,
  expect: {timeout: 20000},
  workers: 2,
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    testIdAttribute: 'data-testid',
    actionTimeout: 30000,
    // offline.spec.js allows it. Elsewhere it would copy the whole build for every test.
    serviceWorkers: 'block',
    launchOptions: chromiumOptions(),
  },
};
