const fs = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(`PATH has none of ${CHROMIUM_NAMES.join(', ')}. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

module.exports = defineConfig({
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
  globalSetup: './e2e/support/globalSetup.js',
  metadata: { stack: { apiWorkerCount: 2, isSeeded: false } },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Warsaw',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || findChromium(),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
});
