const { defineConfig } = require('@playwright/test');

module.exports = defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/buildPreview.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1180, height: 820 },
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node dev/preview/serve.js',
    // Any free port, so that the tests can run beside `npm run dev`.
    env: { PORT: '0' },
    wait: { stdout: /(?<preview_origin>http:\/\/[\d.:]+)/ },
  },
});
