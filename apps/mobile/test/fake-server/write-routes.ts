import type {
  Comment,
  CommentCreate,
  CrisisCreate,
  EventCreate,
  LogEntry,
  LogEntryCreate,
  Me,
  Media,
  MediaKind,
} from "../../src/api/types";
import { buildCrisis, buildEvent, buildMedia, formatServerTime } from "../factories";
import type { FakeServer } from "./fake-server";
import { Refusal } from "./messages";
import { requireRecord, type RouteHandler } from "./read-routes";
import type { Table } from "./table";

/** A repeated id returns the stored record. */
function createOnce<T extends { id: string }>(table: Table<T>, id: string, buildRecord: () => T) {
  if (!table.get(id)) table.put(buildRecord());
  return table.get(id);
}

export function createWriteRoutes(server: FakeServer): Record<string, RouteHandler> {
  const getNow = () => formatServerTime(server.getNowMs());

  function buildSharedFields({ id, mediaIds = [], createdAt }: EventCreate | CommentCreate) {
    const media = mediaIds.map((mediaId): Media => {
      const item = server.media.get(mediaId);
      if (!item) throw new Refusal(422, "media_missing");
      return item;
    });
    const writtenAt = createdAt ? formatServerTime(Date.parse(createdAt)) : getNow();
    return { id, media, createdAt: writtenAt, receivedAt: getNow(), updatedAt: getNow() };
  }

  function buildEntryFields(input: CommentCreate, author: Me) {
    const deleteWindowMs = server.config.limits.deleteWindowSeconds * 1_000;
    return {
      ...buildSharedFields(input),
      text: input.text ?? "",
      authorId: author.id,
      authorName: author.displayName,
      deletableUntil: formatServerTime(server.getNowMs() + deleteWindowMs),
      deletedAt: null,
    };
  }

  function buildTimelineEntry(input: LogEntryCreate, author: Me): LogEntry {
    const { category, lat = null, lng = null } = input;
    return { ...buildEntryFields(input, author), category, lat, lng };
  }

  function deleteEntry<T extends Comment | LogEntry>(table: Table<T>, id: string): void {
    table.put({ ...requireRecord(table.get(id)), text: "", media: [], deletedAt: getNow() });
  }

  return {
    "POST /media": ({ body }) => {
      const { id, kind, sizeBytes } = body as { id: string; kind: MediaKind; sizeBytes: string };
      const durationSec = kind === "video" ? 10 : null;
      server.media.set(id, buildMedia({ id, kind, durationSec, sizeBytes: Number(sizeBytes) }));
      return server.media.get(id);
    },

    "POST /events": ({ body, user }) => {
      const input = body as EventCreate;
      const category = server.config.eventCategories.find(({ id }) => id === input.category);
      return createOnce(server.events, input.id, () =>
        buildEvent({
          ...buildSharedFields(input),
          ...(category && { kind: category.kind, title: category.title }),
          category: input.category,
          description: input.description ?? "",
          lat: input.lat,
          lng: input.lng,
          status: "reported",
          source: "app",
          reportedBy: user.id,
          reporterName: user.displayName,
        }),
      );
    },

    "POST /events/:id/comments": ({ body, user }, eventId) => {
      const input = body as CommentCreate;
      requireRecord(server.events.get(eventId));
      return createOnce(server.comments, input.id, () => ({
        ...buildEntryFields(input, user),
        eventId,
      }));
    },

    "POST /logbook": ({ body, user }) => {
      const input = body as LogEntryCreate;
      return createOnce(server.logEntries, input.id, () => buildTimelineEntry(input, user));
    },

    "POST /crisis/:id/entries": ({ body, user }, crisisId) => {
      const input = body as LogEntryCreate;
      return createOnce(server.crisisEntries, input.id, () => ({
        ...buildTimelineEntry(input, user),
        crisisId,
      }));
    },

    "DELETE /events/:id/comments/:id": (_, _eventId, id) => deleteEntry(server.comments, id),
    "DELETE /logbook/:id": (_, id) => deleteEntry(server.logEntries, id),
    "DELETE /crisis/:id/entries/:id": (_, _crisisId, id) => deleteEntry(server.crisisEntries, id),

    "POST /crisis": ({ body, user }) => {
      const { id, name } = body as CrisisCreate;
      const opening = { openedBy: user.id, openedByName: user.displayName, openedAt: getNow() };
      return createOnce(server.crises, id, () => buildCrisis({ id, name, ...opening }));
    },

    "POST /crisis/:id/close": ({ user }, id) => {
      const closing = { closedBy: user.id, closedByName: user.displayName, closedAt: getNow() };
      server.crises.put({ ...requireRecord(server.crises.get(id)), ...closing, status: "closed" });
      return server.crises.get(id);
    },
  };
}
