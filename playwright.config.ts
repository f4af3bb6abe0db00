import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/node/chromium';

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'release', testDir: 'test/release' },
  ],
  outputDir: '.cache/e2e',
  tsconfig: 'tsconfig.json',
  globalSetup: './test/e2e/support/build.ts',
  fullyParallel: true,
  workers: '75%',
  // A test that passes only at a later try is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 60_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
