import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";

import { Resvg } from "@resvg/resvg-js";

import { LOGO_SVG } from "../authority-logo";
import { CACHE_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from "../paths";
import { type DevSettings, LOGO_PATH } from "../settings";
import { StartupError } from "../startup-error";
import { openDatabase } from "./database";
import type { Service } from "./services";

const LOGO_WIDTH_PX = 384;

function checkVirtualEnvironment(): void {
  if (spawnSync(PYTHON_PATH, ["-c", "import fastapi"]).status === 0) return;
  throw new StartupError(
    "The server's virtual environment (apps/server/.venv) is missing or incomplete. Create it with:\n" +
      "  python3 -m venv apps/server/.venv && " +
      "apps/server/.venv/bin/pip install --no-deps --retries 1 -r apps/server/requirements-dev.txt",
  );
}

async function checkPortIsFree(serviceName: string, host: string, port: number): Promise<void> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, "listening");
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === "EADDRINUSE"
        ? `Port ${port} (${serviceName}) is in use. Stop the process that listens on it, ` +
            "or shift every port, for example with DEV_PORT_OFFSET=100."
        : `Cannot listen on ${host}:${port} (${code}). Set DEV_HOST to an IPv4 address of this machine, or unset it.`,
    );
  }
  await once(probe.close(), "close");
}

function migrateDatabase(settings: DevSettings): void {
  const { status } = spawnSync(PYTHON_PATH, ["-m", "gantry", "migrate"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...settings.serverEnvironment },
    stdio: "inherit",
  });
  if (status === 0) return;
  throw new StartupError(
    `"python -m gantry migrate" exited with status ${status}; its output is above.\n` +
      "If another branch created this database, drop it or set DATABASE_URL to a new one.",
  );
}

/** Checks the machine, then creates the database and the files that the services need. */
export async function prepareEnvironment(
  settings: DevSettings,
  services: Service[],
): Promise<void> {
  checkVirtualEnvironment();
  for (const { name, addresses } of services) {
    for (const { host, port } of addresses) await checkPortIsFree(name, host, port);
  }
  const connection = await openDatabase(settings.databaseUrl);
  await connection.end();

  mkdirSync(settings.mediaDirectory, { recursive: true });
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(
    LOGO_PATH,
    new Resvg(LOGO_SVG, { fitTo: { mode: "width", value: LOGO_WIDTH_PX } }).render().asPng(),
  );
  migrateDatabase(settings);
}
