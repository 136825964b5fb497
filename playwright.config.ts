import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PORT = 8099;
const BASE_URL = `http://localhost:${PORT}`;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 568 },
  PHONE_VIEWPORT,
  { width: 834, height: 1194 },
  { width: 1194, height: 834 },
];

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The first page load waits for Metro to bundle the app.
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    actionTimeout: 60_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: BASE_URL,
    // CI turns off Metro's file watching, whose indicator would appear in screenshots.
    env: { BROWSER: 'none', CI: 'true' },
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', use: { viewport: PHONE_VIEWPORT } },
    ...SCREENSHOT_VIEWPORTS.map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testMatch: 'screenshots.ts',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
});
