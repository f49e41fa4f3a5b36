import { chromiumPath } from "@fantamates/dev/chromium";
import { defineConfig } from "@playwright/test";

export default defineConfig({
  testDir: "browser",
  outputDir: "../test-results",
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath: chromiumPath() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    // Far from the teams' own zone, so that a screen leaning on the device's fails.
    timezoneId: "America/Los_Angeles",
    // Each new context would store the whole app again. The tests of that allow it themselves.
    serviceWorkers: "block",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
