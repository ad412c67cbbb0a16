import type { OutboxItem } from "../../schemas/outbox-item";
import { findUnsentParent } from "../../stores/outbox-store";
import { getRemainingUploads } from "./deliver-item";

/** Each queue has its own limit, so that text never waits behind a photo, nor a photo behind a video. */
const CONCURRENCY_LIMITS = { text: 4, photo: 3, video: 1 };

type QueueName = keyof typeof CONCURRENCY_LIMITS;

function getQueueName(item: OutboxItem): QueueName {
  const uploads = getRemainingUploads(item);
  if (uploads.some(({ kind }) => kind === "video")) return "video";
  return uploads.length > 0 ? "photo" : "text";
}

/** Returns the oldest of one user's `items` that is due and whose queue has a free slot. */
export function findNextItem(items: OutboxItem[]): OutboxItem | undefined {
  const sendingCounts = { text: 0, photo: 0, video: 0 };
  for (const item of items) if (item.state === "sending") sendingCounts[getQueueName(item)] += 1;

  return items.find((item) => {
    if (item.state !== "queued" || item.nextAttemptAtMs !== null) return false;
    const queueName = getQueueName(item);
    return (
      sendingCounts[queueName] < CONCURRENCY_LIMITS[queueName] && !findUnsentParent(item, items)
    );
  });
}
