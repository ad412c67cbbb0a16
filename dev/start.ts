import { parseArgs } from "node:util";

import { concurrently } from "concurrently";

import { writeBasemap } from "./city/basemap";
import { prepareEnvironment } from "./environment/preflight";
import { listAppServices, listBackendServices, type Service } from "./environment/services";
import { waitForBackend, waitForUrl } from "./environment/readiness";
import { readDevSettings } from "./settings";
import { runCommand } from "./startup-error";

const SHUTDOWN_TIMEOUT_MS = 10_000;
const LABEL_WIDTH = 22;

function printAddresses(services: Service[]): void {
  const lines = services.flatMap(({ link }) =>
    link ? [`  ${link.label.padEnd(LABEL_WIDTH)}${link.url}`] : [],
  );
  console.log(`\nGantry is running. Ctrl-C stops it.\n\n${lines.join("\n")}\n`);
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { "backend-only": { type: "boolean" } } });
  const settings = readDevSettings();
  const services = listBackendServices(settings);
  if (!values["backend-only"]) {
    services.push(...listAppServices(settings));
    writeBasemap();
  }
  await prepareEnvironment(settings, services);

  // With exec, a signal reaches the service itself and not only the shell that started it.
  const commands = services.map((service) => ({ ...service, command: `exec ${service.command}` }));
  const { result } = concurrently(commands, {
    killOthersOn: ["failure", "success"],
    killTimeout: SHUTDOWN_TIMEOUT_MS,
    padPrefix: true,
    prefixColors: "auto",
  });
  const readinessChecks = [waitForBackend(settings)];
  if (!values["backend-only"]) readinessChecks.push(waitForUrl(settings.previewUrl));
  void Promise.all(readinessChecks).then(() => printAddresses(services));
  process.exit(await result.then(() => 0).catch(() => 1));
});
