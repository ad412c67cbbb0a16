import { useMemo } from "react";

import type { Comment, CrisisEntry, LogEntry, Me, TrafficEvent } from "../api/types";
import type { OutboxItem } from "../schemas/outbox-item";
import { toMediaItem } from "../services/media-preparation";
import type { MediaItem } from "../types/media-item";
import { formatCoordinate } from "../utils/geo";
import { useConfig } from "./use-config";
import { useOutboxItems } from "./use-outbox";
import { useSession } from "./use-session";

/** "queued" includes an item that is being sent. */
export type PendingState = "queued" | "failed";

/** A record from the server, or an unsent one in the same shape, which has `pending`. */
export type WithPending<T> = Omit<T, "media"> & { media: MediaItem[]; pending?: PendingState };

type PendingEntry = Omit<WithPending<Comment>, "eventId">;

function getRecordFields({ id, createdAt, attachments, state }: OutboxItem) {
  const pending: PendingState = state === "failed" ? "failed" : "queued";
  const media = attachments.map(toMediaItem);
  return { id, createdAt, receivedAt: createdAt, updatedAt: createdAt, media, pending };
}

function toPendingEntry(item: OutboxItem, author: Me | null): PendingEntry {
  return {
    ...getRecordFields(item),
    text: item.payload.text,
    authorId: item.userId,
    authorName: author?.displayName ?? "",
    deletableUntil: item.createdAt,
    deletedAt: null,
  };
}

/** Returns the user's unsent reports, newest first. */
export function usePendingEvents(): WithPending<TrafficEvent>[] {
  const items = useOutboxItems("event");
  const { user } = useSession();
  const { eventCategories } = useConfig();

  return useMemo(
    () =>
      [...items].reverse().flatMap((item): WithPending<TrafficEvent>[] => {
        const { payload } = item;
        if (payload.type !== "event") return [];
        const category = eventCategories.find(({ id }) => id === payload.category);
        return [
          {
            ...getRecordFields(item),
            ...payload.position,
            kind: category?.kind ?? "incident",
            category: payload.category,
            title: category?.title ?? "Event",
            description: payload.text,
            status: "reported",
            locationLabel: formatCoordinate(payload.position),
            source: "app",
            reportedBy: item.userId,
            reporterName: user?.displayName ?? null,
            commentCount: 0,
          },
        ];
      }),
    [items, user, eventCategories],
  );
}

/** Returns the user's unsent comments on an event, newest first. */
export function usePendingComments(eventId: string): WithPending<Comment>[] {
  const items = useOutboxItems("comment");
  const { user } = useSession();

  return useMemo(
    () =>
      [...items]
        .reverse()
        .filter(({ payload }) => payload.type === "comment" && payload.eventId === eventId)
        .map((item) => ({ ...toPendingEntry(item, user), eventId })),
    [items, user, eventId],
  );
}

/** Returns the user's unsent logbook entries, newest first. */
export function usePendingLogEntries(): WithPending<LogEntry>[] {
  const items = useOutboxItems("logEntry");
  const { user } = useSession();

  return useMemo(
    () =>
      [...items].reverse().flatMap((item) => {
        if (item.payload.type !== "logEntry") return [];
        const { category } = item.payload;
        return [{ ...toPendingEntry(item, user), category, lat: null, lng: null }];
      }),
    [items, user],
  );
}

/** Returns the user's unsent entries for one crisis, newest first. */
export function usePendingCrisisEntries(crisisId: string): WithPending<CrisisEntry>[] {
  const items = useOutboxItems("crisisEntry");
  const { user } = useSession();

  return useMemo(
    () =>
      [...items].reverse().flatMap((item) => {
        if (item.payload.type !== "crisisEntry" || item.payload.crisisId !== crisisId) return [];
        const { category } = item.payload;
        return [{ ...toPendingEntry(item, user), crisisId, category, lat: null, lng: null }];
      }),
    [items, user, crisisId],
  );
}

/** Puts unsent records first. One that the server already has appears once, as the server's copy. */
export function mergePending<Stored extends { id: string }, Pending extends { id: string }>(
  records: Stored[],
  pending: Pending[],
): (Stored | Pending)[] {
  if (pending.length === 0) return records;
  const storedIds = new Set(records.map(({ id }) => id));
  return [...pending.filter(({ id }) => !storedIds.has(id)), ...records];
}
