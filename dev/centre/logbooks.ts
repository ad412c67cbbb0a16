import type { ApiClient } from "../api/api-client";
import type { CentreClient } from "../api/centre-client";
import { DEMO_CRISIS_ENTRIES, DEMO_CRISIS_NAME, DEMO_LOG_ENTRIES } from "./content/logbook";
import { type Cycle, formatTime, listOccurrences } from "./schedule";

const LOG_CYCLE: Cycle = { periodMinutes: 163, durationMinutes: 0, offsetMinutes: 0 };
const LOG_HISTORY_LENGTH = 34;
const DEMO_CRISIS_ID = "7d0c6f5e-3b1a-4c52-9e84-1f2a6b9d4c30";

/** Adds the entries of the last four days that the logbook does not hold yet. */
export async function updateLogbook(centre: CentreClient, nowMs: number): Promise<void> {
  const storedIds = new Set((await centre.listItems("logbook")).map(({ id }) => id));
  for (const { sequence, startMs } of listOccurrences(
    LOG_CYCLE,
    nowMs,
    LOG_HISTORY_LENGTH,
  ).toReversed()) {
    const id = `demo-log-${sequence}`;
    if (storedIds.has(id)) continue;
    const [category, authorName, text, attachments] =
      DEMO_LOG_ENTRIES[sequence % DEMO_LOG_ENTRIES.length];
    const mediaIds = await centre.uploadAttachments(attachments);
    await centre.putItems("logbook", [
      { id, category, authorName, text, mediaIds, createdAt: formatTime(startMs) },
    ]);
  }
}

/** Adds the demo crisis's entries to an open crisis. */
export async function seedCrisisEntries(centre: CentreClient, crisisId: string): Promise<void> {
  for (const [index, [category, authorName, text, attachments]] of DEMO_CRISIS_ENTRIES.entries()) {
    const mediaIds = await centre.uploadAttachments(attachments);
    await centre.putItems("crisis-entries", [
      { id: `${crisisId}-${index}`, crisisId, category, authorName, text, mediaIds },
    ]);
  }
}

/** Adds one closed crisis. Only a supervisor opens or closes a crisis, so this needs the app's API too. */
export async function seedClosedCrisis(centre: CentreClient, supervisor: ApiClient): Promise<void> {
  const crises = await centre.listItems("crisis");
  const isSeeded = crises.some(({ id, status }) => id === DEMO_CRISIS_ID && status === "closed");
  const isAnotherOpen = crises.some(({ id, status }) => id !== DEMO_CRISIS_ID && status === "open");
  if (isSeeded || isAnotherOpen) return;

  await supervisor.send("POST", "/crisis", { id: DEMO_CRISIS_ID, name: DEMO_CRISIS_NAME });
  await seedCrisisEntries(centre, DEMO_CRISIS_ID);
  await supervisor.send("POST", `/crisis/${DEMO_CRISIS_ID}/close`);
}
