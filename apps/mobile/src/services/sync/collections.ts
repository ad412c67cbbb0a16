import type {
  Alarm,
  AlarmSeverity,
  Alert,
  AlertSeverity,
  ClosedEventPin,
  Comment,
  Crisis,
  CrisisEntry,
  EventPin,
  LogEntry,
  TrafficEvent,
} from "../../api/types";
import type { SyncedRow } from "./row-window";
import type { CollectionDefinition, PageLoader } from "./synced-collection";

const MAX_THREAD_BYTES = 250_000;

const ALERT_RANKS: Record<AlertSeverity, number> = { info: 0, warning: 1, critical: 2 };
export const ALARM_RANKS: Record<AlarmSeverity, number> = { minor: 0, major: 1, critical: 2 };

/** The server's times have one fixed format, so they sort as strings. */
function compareNewestFirst<T extends SyncedRow>(getTime: (row: T) => string) {
  return (first: T, second: T): number => {
    const firstTime = getTime(first);
    const secondTime = getTime(second);
    if (firstTime !== secondTime) return firstTime < secondTime ? 1 : -1;
    return first.id < second.id ? 1 : -1;
  };
}

const compareByUpdate = compareNewestFirst((row) => row.updatedAt);
const compareAlertsByStart = compareNewestFirst<Alert>((alert) => alert.startedAt);

export const EVENTS: CollectionDefinition<TrafficEvent> = {
  key: ["events"],
  permission: "events:read",
  maxCacheBytes: 550_000,
  compareRows: compareByUpdate,
  isCurrent: (event) => event.status !== "closed",
  listCurrent: (api, parameters) => api.listEvents(parameters),
  listChanges: (api, parameters) => api.listEvents(parameters),
};

export const EVENT_PINS: CollectionDefinition<EventPin | ClosedEventPin> = {
  key: ["event-pins"],
  permission: "map:read",
  maxCacheBytes: 200_000,
  compareRows: compareByUpdate,
  isCurrent: (pin) => pin.status !== "closed",
  listCurrent: (api, parameters) => api.listEventPins(parameters),
  listChanges: (api, parameters) => api.listEventPins(parameters),
};

export const ALERTS: CollectionDefinition<Alert> = {
  key: ["alerts"],
  permission: "alerts:read",
  maxCacheBytes: 200_000,
  compareRows: (first, second) =>
    ALERT_RANKS[second.severity] - ALERT_RANKS[first.severity] ||
    compareAlertsByStart(first, second),
  isCurrent: (alert) => alert.endedAt === null,
  listCurrent: (api, parameters) => api.listAlerts(parameters),
  listChanges: (api, parameters) => api.listAlerts(parameters),
};

export const ALARMS: CollectionDefinition<Alarm> = {
  key: ["alarms"],
  permission: "alarms:read",
  maxCacheBytes: 900_000,
  // Not by `updatedAt`, so that an alarm keeps its position in the log when it clears.
  compareRows: compareNewestFirst((alarm) => alarm.raisedAt),
  isCurrent: (alarm) => alarm.state === "active",
  getRank: (alarm) => ALARM_RANKS[alarm.severity],
  listCurrent: (api, parameters) => api.listAlarms({ ...parameters, state: "active" }),
  listRecent: (api, parameters) => api.listAlarms({ ...parameters, state: "cleared" }),
  listChanges: (api, parameters) => api.listAlarms(parameters),
};

/** Always reloaded: for an external user, a closed crisis leaves the list without a tombstone. */
export const CRISES: CollectionDefinition<Crisis> = {
  key: ["crises"],
  permission: "crisis:read",
  maxCacheBytes: 50_000,
  compareRows: compareNewestFirst((crisis) => crisis.openedAt),
  isCurrent: (crisis) => crisis.status === "open",
  listRecent: (api, parameters) => api.listCrises(parameters),
};

function defineTimeline<T extends Comment | LogEntry | CrisisEntry>(listEntries: PageLoader<T>) {
  return {
    compareRows: compareNewestFirst<T>((entry) => entry.createdAt),
    isCurrent: () => false,
    listRecent: listEntries,
    listChanges: listEntries,
  };
}

export const LOGBOOK: CollectionDefinition<LogEntry> = {
  key: ["logbook"],
  permission: "logbook:read",
  maxCacheBytes: 400_000,
  ...defineTimeline((api, parameters) => api.listLogEntries(parameters)),
};

export function defineComments(eventId: string): CollectionDefinition<Comment> {
  return {
    key: ["comments", eventId],
    permission: "events:read",
    maxCacheBytes: MAX_THREAD_BYTES,
    ...defineTimeline((api, parameters) => api.listComments(eventId, parameters)),
  };
}

export function defineCrisisEntries(crisisId: string): CollectionDefinition<CrisisEntry> {
  return {
    key: ["crisis-entries", crisisId],
    permission: "crisis:read",
    maxCacheBytes: MAX_THREAD_BYTES,
    ...defineTimeline((api, parameters) => api.listCrisisEntries(crisisId, parameters)),
  };
}

/** A thread is the collection under one event or crisis. It is synced only while it is in use. */
export function isThread({ key }: { key: readonly string[] }): boolean {
  return key.length > 1;
}
