import { setTimeout } from "node:timers/promises";

import { CentreClient } from "../api/centre-client";
import { buildNetwork } from "../city/network";
import { waitForBackend } from "../environment/readiness";
import { createAccountClient } from "../login/sign-in";
import { readDevSettings } from "../settings";
import { confirmReports, seedEvents } from "./events";
import { sendFeed } from "./feed";
import { seedClosedCrisis } from "./logbooks";

const FEED_INTERVAL_MS = 30_000;
const CONFIRMATION_INTERVAL_MS = 10_000;

/** Like a real centre, it carries on after a failed call: the next run sends the same state again. */
async function repeatTask(
  intervalMs: number,
  runTask: (nowMs: number) => Promise<void>,
): Promise<never> {
  for (;;) {
    await setTimeout(intervalMs);
    await runTask(Date.now()).catch(console.error);
  }
}

const settings = readDevSettings();
const centre = new CentreClient(settings.serverUrl, settings.centreApiKey);
const network = buildNetwork();

await waitForBackend(settings);
await seedEvents(centre, Date.now());
await sendFeed(centre, network, Date.now());
await seedClosedCrisis(centre, await createAccountClient(settings.serverUrl, "supervisor"));
console.log(`The demo city is loaded. Its feed is sent every ${FEED_INTERVAL_MS / 1000} s.`);

await Promise.all([
  repeatTask(FEED_INTERVAL_MS, (nowMs) => sendFeed(centre, network, nowMs)),
  repeatTask(CONFIRMATION_INTERVAL_MS, (nowMs) => confirmReports(centre, nowMs)),
]);
