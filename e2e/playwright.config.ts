import { defineConfig } from "@playwright/test";

import { PYTHON_PATH, ROOT_DIRECTORY } from "../dev/paths";
import { LOOPBACK_HOST } from "../dev/settings";
import { findChromium } from "./setup/find-chromium";
import { BACKEND_ENVIRONMENT, EXPORT_DIRECTORY, RUN_NAME, settings } from "./setup/settings";

export default defineConfig({
  testDir: "tests",
  outputDir: `test-results/${RUN_NAME}`,
  globalSetup: "./setup/export-preview.ts",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // The tests share one server, where at most one crisis can be open.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    // Chromium takes a page that `goOffline` serves for a public site, which must ask to reach loopback.
    permissions: ["local-network-access"],
    locale: "en-GB",
    timezoneId: settings.serverEnvironment.TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  webServer: [
    {
      name: "backend",
      command: "tsx e2e/setup/remove-previous-run.ts && npm run -s dev:backend",
      cwd: ROOT_DIRECTORY,
      env: BACKEND_ENVIRONMENT,
      wait: { stdout: /Gantry is running/ },
      timeout: 120_000,
      gracefulShutdown: { signal: "SIGINT", timeout: 15_000 },
    },
    {
      name: "preview",
      command: `"${PYTHON_PATH}" -m http.server ${settings.ports.preview} --bind ${LOOPBACK_HOST} --directory "${EXPORT_DIRECTORY}"`,
      port: settings.ports.preview,
      stderr: "ignore",
    },
  ],
});
