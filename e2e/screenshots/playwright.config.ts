import { defineConfig } from "@playwright/test";

import testConfig from "../playwright.config";
import { RUN_NAME } from "../setup/settings";

// The fixtures choose the time zone.
const { timezoneId: _timezoneId, ...browserOptions } = testConfig.use ?? {};

export default defineConfig({
  ...testConfig,
  testDir: "scenarios",
  outputDir: `../test-results/${RUN_NAME}`,
  globalSetup: "../setup/export-preview.ts",
  timeout: 240_000,
  use: {
    ...browserOptions,
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { ...browserOptions.launchOptions, args: ["--disable-gpu"] },
  },
});
