import type { CentreClient } from "../api/centre-client";
import type { Road } from "../city/network";
import { buildAlarms } from "./alarms";
import { buildAlerts } from "./alerts";
import { updateLogbook } from "./logbooks";
import { buildTraffic } from "./traffic";

/** Sends the city's whole state at `nowMs`. The server stores, and passes on, only what changed. */
export async function sendFeed(
  centre: CentreClient,
  network: Road[],
  nowMs: number,
): Promise<void> {
  const openEvents = (await centre.listItems("events")).filter(({ status }) => status !== "closed");
  await centre.putTraffic(buildTraffic(network, openEvents, nowMs));
  await centre.putItems("alarms", buildAlarms(nowMs));
  await centre.putItems("alerts", buildAlerts(nowMs));
  await updateLogbook(centre, nowMs);
  await centre.sendHeartbeat();
}
