import { replaceEqualDeep } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Comment, CrisisEntry, LogEntry, Me, TrafficEvent } from "../api/types";
import type { OutboxItem } from "../schemas/outbox-item";
import type { SubmissionPayload } from "../schemas/submission";
import { toMediaItem } from "../services/media-preparation";
import { type OutboxState, selectUserItems } from "../stores/outbox-store";
import type { MediaItem } from "../types/media-item";
import { formatCoordinate } from "../utils/geo";
import { useConfig } from "./use-config";
import { useServices } from "./use-services";
import { useSession } from "./use-session";

/** "queued" includes an item that is being sent. */
export type PendingState = "queued" | "failed";

/** A record from the server, or an unsent one in the same shape, which has `pending`. */
export type WithPending<T> = Omit<T, "media"> & { media: MediaItem[]; pending?: PendingState };

/** Returns null for an item that does not belong in the list. */
type RecordConverter<T> = (item: OutboxItem, author: Me) => WithPending<T> | null;

function createRecordSelector<T>(toRecord: RecordConverter<T>, user: Me | null) {
  const previousRecords = new WeakMap<SubmissionPayload, WithPending<T>>();

  return (state: OutboxState): WithPending<T>[] => {
    const newestFirst = selectUserItems(state, user?.id).reverse();
    return newestFirst.flatMap((item) => {
      const record = user && toRecord(item, user);
      if (!record) return [];
      const stableRecord = replaceEqualDeep(previousRecords.get(item.payload), record);
      previousRecords.set(item.payload, stableRecord);
      return [stableRecord];
    });
  };
}

/**
 * Lists the user's unsent records, newest first. The list and each record keep their identity until
 * they change, so an item's progress through the outbox re-renders no row and no map.
 */
function usePendingRecords<T>(toRecord: RecordConverter<T>): WithPending<T>[] {
  const { outbox } = useServices();
  const { user } = useSession();
  const selectRecords = useMemo(() => createRecordSelector(toRecord, user), [toRecord, user]);
  return useStore(outbox.store, useShallow(selectRecords));
}

function getRecordFields({ id, createdAt, attachments, state }: OutboxItem) {
  const pending: PendingState = state === "failed" ? "failed" : "queued";
  const media = attachments.map(toMediaItem);
  return { id, createdAt, receivedAt: createdAt, updatedAt: createdAt, media, pending };
}

function getEntryFields(item: OutboxItem, author: Me): Omit<WithPending<Comment>, "eventId"> {
  return {
    ...getRecordFields(item),
    text: item.payload.text,
    authorId: author.id,
    authorName: author.displayName,
    deletableUntil: item.createdAt,
    deletedAt: null,
  };
}

export function usePendingEvents(): WithPending<TrafficEvent>[] {
  const { eventCategories } = useConfig();
  const toEvent = useCallback<RecordConverter<TrafficEvent>>(
    (item, author) => {
      const { payload } = item;
      if (payload.type !== "event") return null;
      const category = eventCategories.find(({ id }) => id === payload.category);
      return {
        ...getRecordFields(item),
        ...payload.position,
        kind: category?.kind ?? "incident",
        category: payload.category,
        title: category?.title ?? "Event",
        description: payload.text,
        status: "reported",
        locationLabel: formatCoordinate(payload.position),
        source: "app",
        reportedBy: author.id,
        reporterName: author.displayName,
        commentCount: 0,
      };
    },
    [eventCategories],
  );
  return usePendingRecords(toEvent);
}

export function usePendingComments(eventId: string): WithPending<Comment>[] {
  const toComment = useCallback<RecordConverter<Comment>>(
    (item, author) => {
      const { payload } = item;
      if (payload.type !== "comment" || payload.eventId !== eventId) return null;
      return { ...getEntryFields(item, author), eventId };
    },
    [eventId],
  );
  return usePendingRecords(toComment);
}

function toLogEntry(item: OutboxItem, author: Me): WithPending<LogEntry> | null {
  const { payload } = item;
  if (payload.type !== "logEntry") return null;
  return { ...getEntryFields(item, author), category: payload.category, lat: null, lng: null };
}

export function usePendingLogEntries(): WithPending<LogEntry>[] {
  return usePendingRecords<LogEntry>(toLogEntry);
}

export function usePendingCrisisEntries(crisisId: string): WithPending<CrisisEntry>[] {
  const toCrisisEntry = useCallback<RecordConverter<CrisisEntry>>(
    (item, author) => {
      const { payload } = item;
      if (payload.type !== "crisisEntry" || payload.crisisId !== crisisId) return null;
      const { category } = payload;
      return { ...getEntryFields(item, author), crisisId, category, lat: null, lng: null };
    },
    [crisisId],
  );
  return usePendingRecords(toCrisisEntry);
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
