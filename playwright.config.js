const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./app/dev/findChromium');
const { API_URL, PREVIEW_URL, environment } = require('./e2e/environment');

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // The scheduled jobs that tests trigger act on every account, so tests cannot overlap.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    timezoneId: 'Asia/Kolkata',
    // Without an answer, the notification prompt would cover the app as soon as it has a case.
    storageState: {
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage: [{ name: 'preview:permission:notifications', value: '"granted"' }] }],
    },
    actionTimeout: 20_000,
    navigationTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic', '--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.js', use: { viewport: { width: 1100, height: 920 } } },
    { name: 'screenshots', testMatch: '*.screens.js', timeout: 300_000, use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: 'node dev/start.js --reset --no-reload --without metro,beat',
    env: environment,
    url: `${API_URL}/health`,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
