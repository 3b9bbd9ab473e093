import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { chromiumPath, PHONE, PORT, UNWANTED_FEATURES, URL } from "./tests/support/browser";

export default defineConfig({
  testDir: "tests",
  tsconfig: "tests/tsconfig.json",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(4, Math.max(2, availableParallelism())),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...PHONE,
    baseURL: URL,
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: chromiumPath(),
      args: [`--disable-features=${UNWANTED_FEATURES.join()}`],
    },
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "screens", testMatch: "*.spec.ts" },
    { name: "replay", testMatch: ["replay.ts", "review.ts"], timeout: 60 * 60_000 },
    { name: "screenshots", testDir: "scripts", testMatch: "screenshots.ts" },
    { name: "bench", testDir: "bench", testMatch: "*.bench.ts", timeout: 30 * 60_000 },
  ],
  webServer: { command: "tsx tests/support/serve.ts", url: URL, env: { PORT: String(PORT) } },
});
