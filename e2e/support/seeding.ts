import { randomUUID } from "node:crypto";

import type { ApiClient } from "../../dev/api/api-client";
import type { CentreClient } from "../../dev/api/centre-client";
import { seedEvents } from "../../dev/centre/events";
import { sendFeed } from "../../dev/centre/feed";
import { MINUTE_MS } from "../../dev/centre/schedule";
import { buildTraffic } from "../../dev/centre/traffic";
import { buildNetwork } from "../../dev/city/network";
import type { AccountId } from "../../dev/login/accounts";
import { createAccountClient } from "../../dev/login/sign-in";
import { settings } from "../setup/settings";
import { KENNEDY_POSITION } from "./factories";

const network = buildNetwork();

/** Signs the account in without a browser, and returns a client for direct calls to the app's API. */
export function signInToApi(accountId: AccountId): Promise<ApiClient> {
  return createAccountClient(settings.serverUrl, accountId);
}

/** Loads the demo city's roads. A queue on Kennedy Expy shows the four measured levels around the default position. */
export async function seedTraffic(centre: CentreClient, ageMinutes = 0): Promise<void> {
  const accident = { category: "accident", locationLabel: "Kennedy Expy", ...KENNEDY_POSITION };
  await centre.putTraffic(buildTraffic(network, [accident], Date.now() - ageMinutes * MINUTE_MS));
}

/** Loads what the simulated centre has sent by `nowMs`: events, traffic, alerts, alarms and the logbook. */
export async function seedDemoCity(centre: CentreClient, nowMs = Date.now()): Promise<void> {
  await seedEvents(centre, nowMs);
  await sendFeed(centre, network, nowMs);
}

/** Opens a crisis as the supervisor, and returns its id. */
export async function seedOpenCrisis(name: string): Promise<string> {
  const id = randomUUID();
  const supervisor = await signInToApi("supervisor");
  await supervisor.send("POST", "/crisis", { id, name });
  return id;
}
