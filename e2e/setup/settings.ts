import path from "node:path";

import { PREVIEW_DIRECTORY } from "../../dev/paths";
import { LOOPBACK_HOST, readDevSettings } from "../../dev/settings";

const PORT_OFFSET = Number(process.env.E2E_PORT_OFFSET ?? 500);

/** Named after the offset, so that runs with different values of E2E_PORT_OFFSET share nothing. */
export const RUN_NAME = `gantry_e2e_${PORT_OFFSET}`;
// Expo exports only into its own project.
const RUN_DIRECTORY = path.join(PREVIEW_DIRECTORY, ".cache", RUN_NAME);
export const EXPORT_DIRECTORY = path.join(RUN_DIRECTORY, "preview");

/** The tests use the MySQL server of DATABASE_URL, and never its database. */
export const BACKEND_ENVIRONMENT = {
  DATABASE_URL: new URL(`/${RUN_NAME}`, readDevSettings().databaseUrl).href,
  MEDIA_DIRECTORY: path.join(RUN_DIRECTORY, "media"),
  DEV_HOST: LOOPBACK_HOST,
  DEV_PORT_OFFSET: String(PORT_OFFSET),
  DEV_SIMULATOR: "off",
};

export const settings = readDevSettings({ ...process.env, ...BACKEND_ENVIRONMENT });
