import type {
  Alarm,
  Alert,
  Comment,
  Config,
  Crisis,
  CrisisEntry,
  EventCategory,
  EventKind,
  LogEntry,
  Me,
  Media,
  Permission,
  Profile,
  TrafficEvent,
  TrafficFeature,
} from "../src/api/types";

/** When every test starts: Tuesday 12 January 2027, 14:30 in the tests' time zone. */
export const NOW_MS = Date.parse("2027-01-12T14:30:00-06:00");

const STAFF_PERMISSIONS: Permission[] = [
  "map:read",
  "events:read",
  "events:write",
  "alerts:read",
  "alarms:read",
  "logbook:read",
  "crisis:read",
  "crisis:write",
];

const ACCOUNTS: Record<Profile, Pick<Me, "displayName" | "permissions">> = {
  supervisor: {
    displayName: "Sam Morgan",
    permissions: [...STAFF_PERMISSIONS, "logbook:write", "crisis:manage"],
  },
  onCall: { displayName: "Olivia Chen", permissions: [...STAFF_PERMISSIONS, "logbook:write"] },
  fieldAgent: { displayName: "Felix Adams", permissions: [...STAFF_PERMISSIONS, "logbook:write"] },
  trafficManager: { displayName: "Tara Miles", permissions: STAFF_PERMISSIONS },
  maintainer: { displayName: "Marco Diaz", permissions: STAFF_PERMISSIONS },
  external: { displayName: "Erin Walsh", permissions: ["crisis:read"] },
};

let lastIdNumber = 0;

function createId(prefix: string): string {
  lastIdNumber += 1;
  return `${prefix}-${String(lastIdNumber).padStart(6, "0")}`;
}

/** Formats a time as the server does: in UTC, with six decimals. */
export function formatServerTime(timeMs: number): string {
  return new Date(timeMs).toISOString().replace("Z", "000Z");
}

export function getTimeMinutesAgo(minutes: number): string {
  return formatServerTime(NOW_MS - minutes * 60_000);
}

export function buildUser(profile: Profile = "fieldAgent", overrides: Partial<Me> = {}): Me {
  return { id: `user-${profile}`, profile, active: true, ...ACCOUNTS[profile], ...overrides };
}

function buildEventCategory(
  kind: EventKind,
  id: string,
  label: string,
  icon: string,
): EventCategory {
  return { id, label, kind, icon, title: label === "Other" ? `Other ${kind}` : label };
}

export function buildConfig(overrides: Partial<Config> = {}): Config {
  return {
    authority: { name: "Lakeshore Mobility Authority", logoUrl: null },
    mapRegion: { west: -87.8, south: 41.8, east: -87.55, north: 41.96 },
    login: {
      authorizationEndpoint: "https://login.example.test/authorize",
      clientId: "gantry",
      scopes: ["openid", "profile"],
    },
    limits: {
      maxDescriptionLength: 4_000,
      maxCommentLength: 2_000,
      maxEntryLength: 4_000,
      maxCrisisNameLength: 120,
      maxMediaCount: 5,
      maxMediaBytes: 50 * 1024 * 1024,
      maxPhotoSidePixels: 1_920,
      maxVideoSeconds: 60,
      deleteWindowSeconds: 600,
    },
    eventCategories: [
      buildEventCategory("incident", "accident", "Accident", "car-crash"),
      buildEventCategory("incident", "breakdown", "Breakdown", "car-repair"),
      buildEventCategory("incident", "debris", "Debris", "warning"),
      buildEventCategory("incident", "otherIncident", "Other", "more-horiz"),
      buildEventCategory("measure", "roadworks", "Roadworks", "construction"),
      buildEventCategory("measure", "laneClosure", "Lane closure", "remove-road"),
    ],
    logCategories: [
      { id: "operations", label: "Operations" },
      { id: "fieldWork", label: "Field work" },
      { id: "maintenance", label: "Maintenance" },
      { id: "handover", label: "Handover" },
      { id: "other", label: "Other" },
    ],
    crisisCategories: [
      { id: "situation", label: "Situation" },
      { id: "decision", label: "Decision" },
      { id: "action", label: "Action" },
      { id: "request", label: "Request" },
    ],
    ...overrides,
  };
}

export function buildMedia(overrides: Partial<Media> = {}): Media {
  return {
    id: createId("media"),
    kind: "photo",
    sizeBytes: 200_000,
    durationSec: null,
    width: 1_920,
    height: 1_080,
    ...overrides,
  };
}

function buildTimes(createdAt = getTimeMinutesAgo(20)) {
  return { createdAt, receivedAt: createdAt, updatedAt: createdAt };
}

export function buildEvent(overrides: Partial<TrafficEvent> = {}): TrafficEvent {
  return {
    id: createId("event"),
    kind: "incident",
    category: "accident",
    title: "Accident",
    description: "",
    status: "confirmed",
    lat: 41.88,
    lng: -87.63,
    locationLabel: "Kennedy Expy",
    reportedBy: null,
    reporterName: null,
    source: "centre",
    media: [],
    commentCount: 0,
    ...buildTimes(overrides.createdAt),
    ...overrides,
  };
}

function buildEntry(idPrefix: string, createdAt: string | undefined) {
  return {
    id: createId(idPrefix),
    authorId: null,
    authorName: "Control room",
    text: "Signs set to 30.",
    media: [],
    deletableUntil: null,
    deletedAt: null,
    ...buildTimes(createdAt),
  };
}

export function buildComment(overrides: Partial<Comment> = {}): Comment {
  return { ...buildEntry("comment", overrides.createdAt), eventId: "event-1", ...overrides };
}

export function buildLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  const entry = buildEntry("log-entry", overrides.createdAt);
  return { ...entry, category: "operations", lat: null, lng: null, ...overrides };
}

export function buildCrisisEntry(overrides: Partial<CrisisEntry> = {}): CrisisEntry {
  const entry = buildEntry("crisis-entry", overrides.createdAt);
  const position = { lat: null, lng: null };
  return { ...entry, ...position, crisisId: "crisis-1", category: "situation", ...overrides };
}

export function buildCrisis(overrides: Partial<Crisis> = {}): Crisis {
  const isClosed = overrides.status === "closed";
  return {
    id: createId("crisis"),
    name: "River flooding",
    status: "open",
    openedBy: "user-supervisor",
    openedByName: "Sam Morgan",
    openedAt: getTimeMinutesAgo(90),
    closedBy: isClosed ? "user-supervisor" : null,
    closedByName: isClosed ? "Sam Morgan" : null,
    closedAt: isClosed ? getTimeMinutesAgo(5) : null,
    updatedAt: getTimeMinutesAgo(90),
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: createId("alert"),
    severity: "warning",
    message: "Queue over 2 km on Kennedy Expy",
    source: "Travel times",
    startedAt: getTimeMinutesAgo(20),
    acknowledged: false,
    endedAt: null,
    expiresAt: null,
    updatedAt: getTimeMinutesAgo(20),
    ...overrides,
  };
}

export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return {
    id: createId("alarm"),
    equipmentId: "controller-12",
    equipmentName: "Signal controller 12",
    equipmentKind: "field",
    code: "COMM_LOSS",
    severity: "major",
    state: "active",
    raisedAt: getTimeMinutesAgo(20),
    clearedAt: overrides.state === "cleared" ? getTimeMinutesAgo(5) : null,
    updatedAt: getTimeMinutesAgo(20),
    ...overrides,
  };
}

type TrafficOverrides = Partial<
  Omit<TrafficFeature, "properties"> & TrafficFeature["properties"]
> & {
  properties?: Partial<TrafficFeature["properties"]>;
};

/** Takes `name`, `level` and `measuredAt` either directly or inside `properties`. */
export function buildTrafficFeature(overrides: TrafficOverrides = {}): TrafficFeature {
  const { id = createId("segment"), geometry, properties, ...directProperties } = overrides;
  return {
    type: "Feature",
    id,
    geometry: geometry ?? {
      type: "LineString",
      coordinates: [
        [-87.64, 41.88],
        [-87.62, 41.88],
      ],
    },
    properties: {
      name: "Madison St",
      level: "free",
      measuredAt: getTimeMinutesAgo(0),
      ...directProperties,
      ...properties,
    },
  };
}
