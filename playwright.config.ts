import { resolve } from "node:path";

import { defineConfig } from "@playwright/test";

import { API_URL, APP_URL, SERVER_PORT } from "./e2e/support/urls";
import { findChromium } from "./scripts/prerequisites";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: "75%",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Paris",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() }
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "screenshots/capture.ts" }
  ],
  // The real server, on a new database, serving the exported development app.
  webServer: process.env.E2E_APP_URL
    ? undefined
    : {
        command: "poetry run python -m dev.e2e_server",
        cwd: "apps/api",
        env: { PORT: String(SERVER_PORT), WEB_APP_DIRECTORY: resolve("apps/mobile/dev/dist") },
        url: `${API_URL}/health/ready`,
        timeout: 300_000,
        gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 }
      }
});
