import { defineConfig } from "@playwright/test";

export default defineConfig({
  globalSetup: "./tests/e2e/support/serve-preview.ts",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Europe/Paris",
    permissions: ["microphone"],
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "tests/e2e" },
    {
      name: "screenshots",
      testDir: "tests/screenshots",
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
    },
  ],
});
