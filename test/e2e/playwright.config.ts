import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "../../dev/tools/chromium";
import { APP_URL, PORTS } from "./support/addresses";

export default defineConfig({
  testMatch: "*.spec.ts",
  // The switches of the dev server are global.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "it-IT",
    timezoneId: "Europe/Rome",
    actionTimeout: 30_000,
    navigationTimeout: 170_000,
    screenshot: "only-on-failure",
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: "node --import tsx test/e2e/support/start-stack.ts",
    cwd: "../..",
    env: PORTS,
    url: `${APP_URL}/status`,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: "SIGINT", timeout: 30_000 },
  },
});
