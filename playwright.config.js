const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./e2e/support/chromium');
const {PREVIEW_URL} = require('./e2e/support/environment');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 15_000,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    // No practice is in this zone, so a time shown in the phone's zone by mistake is visibly wrong.
    timezoneId: 'America/Chicago',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic']},
  },
  webServer: {
    command: 'node e2e/support/stack.js',
    cwd: __dirname,
    // The preview's server holds every request until the bundle is built, so this URL checks both.
    url: `${PREVIEW_URL}/api/health`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
    stdout: 'pipe',
    gracefulShutdown: {signal: 'SIGTERM', timeout: 10_000},
  },
});
