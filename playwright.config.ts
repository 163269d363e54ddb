import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS, PREVIEW_URL } from './test/journeys/support/browser';

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '**/*.spec.ts',
  timeout: 240_000,
  expect: { timeout: 45_000 },
  forbidOnly: true,
  retries: 0,
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 45_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : { command: 'npm run serve --workspace dev', url: PREVIEW_URL, timeout: 600_000 },
});
