import { defineConfig } from "@playwright/test";

import { CONTEXT_OPTIONS, getLaunchOptions, PREVIEW_URL } from "./test/support/browser/options";

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: process.env.CI !== undefined,
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  // Playwright empties this directory at start-up, so concurrent runs must not share it.
  outputDir: `test-results/${(process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid))}`,
  globalSetup: "./test/support/browser/build-bundle.ts",
  use: {
    ...CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    locale: "en-GB",
    viewport: { width: 1280, height: 800 },
    actionTimeout: 10_000,
  },
  projects: [
    {
      name: "e2e",
      testDir: "test/e2e",
      testMatch: "*.spec.ts",
      use: { screenshot: "only-on-failure" },
    },
    { name: "seed", testDir: "test/screenshots", testMatch: "seed.setup.ts", timeout: 0 },
    {
      name: "screenshots",
      testDir: "test/screenshots",
      testMatch: "*.shots.ts",
      dependencies: ["seed"],
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${new URL(PREVIEW_URL).port}`,
    url: `${PREVIEW_URL}/status`,
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
