import { execFileSync } from "node:child_process";

import { writeBasemap } from "../../dev/city/basemap";
import { EXPO_ENVIRONMENT } from "../../dev/environment/services";
import { PREVIEW_DIRECTORY } from "../../dev/paths";
import { EXPORT_DIRECTORY, settings } from "./settings";

export default function exportPreview(): void {
  if (process.env.E2E_REUSE_EXPORT) return;
  writeBasemap();
  // Without minification the export is faster, and a failure's stack trace is readable.
  execFileSync(
    "npx",
    ["expo", "export", "--platform=web", "--no-minify", `--output-dir=${EXPORT_DIRECTORY}`],
    {
      cwd: PREVIEW_DIRECTORY,
      stdio: "pipe",
      env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: settings.serverUrl },
    },
  );
}
