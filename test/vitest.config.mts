import { defineConfig } from "vitest/config";

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: "../.cache/vitest",
  test: {
    include: ["**/*.test.ts"],
    exclude: ["native/**", "browser/**", "**/node_modules/**"],
    globalSetup: "support/global-setup.ts",
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    // Files share no state, and loading the server anew for each took a third of the run.
    isolate: false,
    // Each file opens a server, and a stock PostgreSQL takes 100 connections.
    maxWorkers: 3,
    // A zone far from any team's, so that code leaning on the machine's own fails.
    env: { TZ: "Pacific/Auckland" },
  },
});
