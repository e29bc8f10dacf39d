const { defineConfig } = require('@playwright/test');

const baseConfig = require('./playwright.config');

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 740 };

module.exports = defineConfig(baseConfig, {
  testDir: 'e2e/screenshots',
  testIgnore: [],
  metadata: { stack: { apiWorkerCount: 1, isSeeded: true } },
  // Scenes share one workspace, so they run in order.
  fullyParallel: false,
  workers: 1,
  projects: [
    { name: 'light-pl', use: { colorScheme: 'light', locale: 'pl-PL', viewport: REGULAR_PHONE } },
    { name: 'dark-en', use: { colorScheme: 'dark', locale: 'en-GB', viewport: REGULAR_PHONE } },
    { name: 'dark-pl', use: { colorScheme: 'dark', locale: 'pl-PL', viewport: SMALL_PHONE } },
    { name: 'light-en', use: { colorScheme: 'light', locale: 'en-GB', viewport: SMALL_PHONE } },
    {
      name: 'large-text-pl',
      // Chromium applies `text-size-adjust` only in mobile emulation.
      use: { locale: 'pl-PL', viewport: SMALL_PHONE, textScalePercent: 130, isMobile: true },
    },
    { name: 'route-coverage', testMatch: 'routeCoverage.js' },
    {
      name: 'states',
      testMatch: 'routeStates.js',
      use: { locale: 'pl-PL', viewport: SMALL_PHONE },
    },
    {
      name: 'states-dark-en',
      testMatch: 'routeStates.js',
      use: { colorScheme: 'dark', locale: 'en-GB', viewport: SMALL_PHONE },
    },
  ],
});
