import { rmSync } from "node:fs";

import { openDatabase } from "../../dev/environment/database";
import { runCommand } from "../../dev/startup-error";
import { RUN_NAME, settings } from "./settings";

await runCommand(async () => {
  const connection = await openDatabase(settings.databaseUrl);
  await connection.query("DROP DATABASE ??", [RUN_NAME]);
  await connection.end();
  rmSync(settings.mediaDirectory, { recursive: true, force: true });
});
