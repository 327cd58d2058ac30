import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS, PHONE_VIEWPORT } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: ['./test/support/template-database.ts', './test/support/web-build.ts'],
  timeout: 90_000,
  expect: { timeout: 20_000 },
  workers: Math.min(3, availableParallelism()),
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
