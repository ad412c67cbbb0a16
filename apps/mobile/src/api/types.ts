import type { components } from "./generated/schema";

type Schemas = components["schemas"];

export type Config = Schemas["Config"];
export type EventCategory = Config["eventCategories"][number];
export type Category = Config["logCategories"][number];
export type Me = Schemas["Me"];
export type Permission = Schemas["Permission"];
export type Profile = Schemas["Profile"];
export type Tokens = Schemas["Tokens"];
export type Problem = Schemas["Problem"];
export type ErrorCode = Schemas["ErrorCode"];

export type Media = Schemas["Media"];
export type MediaKind = Schemas["MediaKind"];

/** Not named `Event`, which is a global type. */
export type TrafficEvent = Schemas["Event"];
export type EventCreate = Schemas["EventCreate"];
export type EventPin = Schemas["EventPin"];
export type ClosedEventPin = Schemas["ClosedEventPin"];
export type EventKind = Schemas["EventKind"];
export type EventStatus = Schemas["EventStatus"];

export type Comment = Schemas["Comment"];
export type CommentCreate = Schemas["CommentCreate"];
export type LogEntry = Schemas["LogEntry"];
export type LogEntryCreate = Schemas["LogEntryCreate"];
export type CrisisEntry = Schemas["CrisisEntry"];
export type Crisis = Schemas["Crisis"];
export type CrisisCreate = Schemas["CrisisCreate"];

export type Alert = Schemas["Alert"];
export type AlertSeverity = Schemas["AlertSeverity"];
export type Alarm = Schemas["Alarm"];
export type AlarmSeverity = Schemas["AlarmSeverity"];
export type AlarmState = Schemas["AlarmState"];
export type EquipmentKind = Schemas["EquipmentKind"];
export type EquipmentSummary = Schemas["EquipmentSummary"];
export type FeedStatus = Schemas["FeedStatus"];

export type TrafficCollection = Schemas["TrafficCollection"];
export type TrafficFeature = Schemas["TrafficFeature"];
export type TrafficGeometry = NonNullable<TrafficFeature["geometry"]>;
export type TrafficLevel = Schemas["TrafficLevel"];

export type LiveMessage = Schemas["LiveMessage"];

/** The envelope that every list route shares. */
export type Page<T> = Omit<Schemas["Page_Alarm_"], "items"> & { items: T[] };
