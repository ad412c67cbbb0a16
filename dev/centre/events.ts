import type { CentreClient } from "../api/centre-client";
import { CONTROL_ROOM, DEMO_EVENTS, type DemoEvent } from "./content/events";
import { formatMinutesAgo, formatTime } from "./schedule";

const DEMO_ID_PREFIX = "demo-";
const CONFIRMATION_DELAY_MS = 20_000;

async function createEvent(
  centre: CentreClient,
  eventId: string,
  event: DemoEvent,
  nowMs: number,
): Promise<void> {
  const mediaIds = await centre.uploadAttachments(event.attachments);
  const createdAt = formatMinutesAgo(event.ageMinutes, nowMs);
  await centre.putItems("events", [{ ...event.record, id: eventId, mediaIds, createdAt }]);

  for (const [index, { authorName, text, ageMinutes, attachments }] of (
    event.comments ?? []
  ).entries()) {
    await centre.putItems("comments", [
      {
        id: `${eventId}-${index}`,
        eventId,
        authorName,
        text,
        mediaIds: await centre.uploadAttachments(attachments),
        createdAt: formatMinutesAgo(ageMinutes, nowMs),
      },
    ]);
  }
}

/** Creates today's demo events once, and closes those of earlier days so that no accident looks days old. */
export async function seedEvents(centre: CentreClient, nowMs: number): Promise<void> {
  const todayPrefix = `${DEMO_ID_PREFIX}${formatTime(nowMs).slice(0, "YYYY-MM-DD".length)}-`;
  const storedIds = (await centre.listItems("events")).map(({ id }) => id);
  const earlierIds = storedIds.filter(
    (id) => id.startsWith(DEMO_ID_PREFIX) && !id.startsWith(todayPrefix),
  );
  await centre.putItems(
    "events",
    earlierIds.map((id) => ({ id, status: "closed" })),
  );

  for (const event of DEMO_EVENTS.toReversed()) {
    const eventId = todayPrefix + event.record.id;
    if (!storedIds.includes(eventId)) await createEvent(centre, eventId, event, nowMs);
  }
}

/** Plays the operator who checks each report from the app and confirms it. */
export async function confirmReports(centre: CentreClient, nowMs: number): Promise<void> {
  const dueReports = (await centre.listItems("events")).filter(
    ({ source, status, receivedAt }) =>
      source === "app" &&
      status === "reported" &&
      nowMs - Date.parse(receivedAt) >= CONFIRMATION_DELAY_MS,
  );
  await centre.putItems(
    "comments",
    dueReports.map(({ id }) => ({
      id: `${id}-confirmation`,
      eventId: id,
      authorName: CONTROL_ROOM,
      text: "Confirmed on camera. Thank you.",
    })),
  );
  await centre.putItems(
    "events",
    dueReports.map(({ id }) => ({ id, status: "confirmed" })),
  );
}
