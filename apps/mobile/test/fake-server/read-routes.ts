import type {
  Comment,
  EquipmentSummary,
  FeedStatus,
  LogEntry,
  Me,
  TrafficCollection,
} from "../../src/api/types";
import type { FakeServer } from "./fake-server";
import { Refusal, type FakeRequest } from "./messages";
import type { PageSelection } from "./table";

export type RouteHandler = (request: FakeRequest & { user: Me }, ...ids: string[]) => unknown;

const DAY_MS = 24 * 60 * 60_000;

export function requireRecord<T>(record: T | undefined): T {
  if (!record) throw new Refusal(404, "not_found");
  return record;
}

/** True if the filter is not set, or equals `value`. */
function isMatch(filter: string | undefined, value: string): boolean {
  return filter === undefined || filter === value;
}

function containsText(text: string, search = ""): boolean {
  return text.toLowerCase().includes(search.toLowerCase());
}

function selectEntries<T extends Comment | LogEntry>(
  isInScope: (entry: T) => boolean,
  isListed: (entry: T) => boolean = () => true,
): PageSelection<T> {
  return {
    isInScope,
    isListed: (entry) => entry.deletedAt === null && isListed(entry),
    getSortTime: (entry) => entry.createdAt,
  };
}

export function createReadRoutes(server: FakeServer): Record<string, RouteHandler> {
  const hasOpenCrisis = () => server.crises.list().some(({ status }) => status === "open");

  return {
    "GET /me": ({ user }): Me =>
      user.profile === "external" && hasOpenCrisis()
        ? { ...user, permissions: [...user.permissions, "map:read", "crisis:write"] }
        : user,

    "GET /feed-status": (): FeedStatus => ({ centreLastSeenAt: server.getCentreLastSeenAt() }),

    "GET /traffic": ({ params }): TrafficCollection => {
      const { items, syncedUntil } = server.traffic.getPage({ ...params, limit: Infinity });
      return { type: "FeatureCollection", features: items, removedIds: [], syncedUntil };
    },

    "GET /map/events": ({ params }) =>
      server.events.getPage(params, { isListed: ({ status }) => status !== "closed" }),

    "GET /events": ({ params }) =>
      server.events.getPage(params, {
        isListed: ({ kind, status }) =>
          isMatch(params.kind, kind) &&
          (params.status ? status === params.status : status !== "closed"),
      }),

    "GET /events/:id": (_, id) => requireRecord(server.events.get(id)),

    "GET /events/:id/comments": ({ params }, id) =>
      server.comments.getPage(
        params,
        selectEntries(({ eventId }) => eventId === id),
      ),

    "GET /alerts": ({ params }) =>
      server.alerts.getPage(params, { isListed: ({ endedAt }) => endedAt === null }),

    "GET /alerts/:id": (_, id) => requireRecord(server.alerts.get(id)),

    "GET /alarms": ({ params }) =>
      server.alarms.getPage(params, {
        isListed: (alarm) =>
          isMatch(params.state, alarm.state) &&
          isMatch(params.severity, alarm.severity) &&
          isMatch(params.equipmentKind, alarm.equipmentKind) &&
          isMatch(params.equipmentId, alarm.equipmentId) &&
          containsText(alarm.equipmentName, params.search),
      }),

    "GET /alarms/equipment-summary": ({ params }): EquipmentSummary => ({
      raisedLast24Hours: server.alarms
        .list()
        .filter(({ equipmentId }) => equipmentId === params.equipmentId)
        .filter(({ raisedAt }) => Date.parse(raisedAt) > server.getNowMs() - DAY_MS).length,
    }),

    "GET /logbook": ({ params }) =>
      server.logEntries.getPage(
        params,
        selectEntries(
          () => true,
          ({ category, createdAt, text }) =>
            isMatch(params.category, category) &&
            (!params.from || Date.parse(createdAt) >= Date.parse(params.from)) &&
            (!params.to || Date.parse(createdAt) < Date.parse(params.to)) &&
            containsText(text, params.search),
        ),
      ),

    "GET /crisis": ({ params, user }) =>
      server.crises.getPage(params, {
        isInScope: ({ status }) => user.profile !== "external" || status === "open",
      }),

    "GET /crisis/:id/entries": ({ params }, id) =>
      server.crisisEntries.getPage(
        params,
        selectEntries(({ crisisId }) => crisisId === id),
      ),
  };
}
