import type { ApiRequest } from "./http-client";
import type {
  Alarm,
  AlarmSeverity,
  AlarmState,
  Alert,
  ClosedEventPin,
  Comment,
  CommentCreate,
  Crisis,
  CrisisCreate,
  CrisisEntry,
  EquipmentKind,
  EquipmentSummary,
  EventCreate,
  EventKind,
  EventPin,
  EventStatus,
  FeedStatus,
  LogEntry,
  LogEntryCreate,
  Media,
  Page,
  TrafficCollection,
  TrafficEvent,
} from "./types";
import { uploadMedia, type MediaUpload, type UploadOptions } from "./upload-media";

/** The whole road network is far larger than any other response, and has no pages. */
const ROAD_NETWORK_TIMEOUT_MS = 60_000;

interface RequestOptions {
  /** Rejects with `session_ended` unless this user is the one signed in. */
  userId?: string;
  signal?: AbortSignal;
}

export interface PageParameters {
  limit?: number;
  cursor?: string;
  updatedSince?: string;
}

export interface EventFilters {
  kind?: EventKind;
  status?: EventStatus;
}

export interface AlarmFilters {
  search?: string;
  state?: AlarmState;
  severity?: AlarmSeverity;
  equipmentKind?: EquipmentKind;
  equipmentId?: string;
}

export interface LogbookFilters {
  category?: string;
  /** Inclusive. */
  from?: string;
  /** Exclusive. */
  to?: string;
  search?: string;
}

export interface AuthorizedSender {
  sendRequest<T>(request: ApiRequest, userId?: string): Promise<T>;
}

/** The routes that need a signed-in user. */
export class Api {
  constructor(private readonly sender: AuthorizedSender) {}

  getTraffic(updatedSince?: string): Promise<TrafficCollection> {
    return this.sender.sendRequest({
      url: "/traffic",
      ...(updatedSince ? { params: { updatedSince } } : { timeout: ROAD_NETWORK_TIMEOUT_MS }),
      isExpectedBody: (body) => typeof body.syncedUntil === "string",
    });
  }

  getFeedStatus(): Promise<FeedStatus> {
    return this.sender.sendRequest({
      url: "/feed-status",
      isExpectedBody: (body) => "centreLastSeenAt" in body,
    });
  }

  listEventPins(parameters: PageParameters): Promise<Page<EventPin | ClosedEventPin>> {
    return this.getPage("/map/events", parameters);
  }

  listEvents(parameters: PageParameters & EventFilters): Promise<Page<TrafficEvent>> {
    return this.getPage("/events", parameters);
  }

  getEvent(eventId: string): Promise<TrafficEvent> {
    return this.requestRecord(eventId, { url: buildPath("events", eventId) });
  }

  createEvent(body: EventCreate, options?: RequestOptions): Promise<TrafficEvent> {
    return this.createRecord("/events", body, options);
  }

  listComments(eventId: string, parameters: PageParameters): Promise<Page<Comment>> {
    return this.getPage(buildPath("events", eventId, "comments"), parameters);
  }

  createComment(eventId: string, body: CommentCreate, options?: RequestOptions): Promise<Comment> {
    return this.createRecord(buildPath("events", eventId, "comments"), body, options);
  }

  deleteComment(eventId: string, commentId: string): Promise<void> {
    return this.deleteRecord(buildPath("events", eventId, "comments", commentId));
  }

  listAlerts(parameters: PageParameters): Promise<Page<Alert>> {
    return this.getPage("/alerts", parameters);
  }

  getAlert(alertId: string): Promise<Alert> {
    return this.requestRecord(alertId, { url: buildPath("alerts", alertId) });
  }

  listAlarms(parameters: PageParameters & AlarmFilters): Promise<Page<Alarm>> {
    return this.getPage("/alarms", parameters);
  }

  getEquipmentSummary(equipmentId: string): Promise<EquipmentSummary> {
    return this.sender.sendRequest({
      url: "/alarms/equipment-summary",
      params: { equipmentId },
      isExpectedBody: (body) => typeof body.raisedLast24Hours === "number",
    });
  }

  listLogEntries(parameters: PageParameters & LogbookFilters): Promise<Page<LogEntry>> {
    return this.getPage("/logbook", parameters);
  }

  createLogEntry(body: LogEntryCreate, options?: RequestOptions): Promise<LogEntry> {
    return this.createRecord("/logbook", body, options);
  }

  deleteLogEntry(entryId: string): Promise<void> {
    return this.deleteRecord(buildPath("logbook", entryId));
  }

  listCrises(parameters: PageParameters): Promise<Page<Crisis>> {
    return this.getPage("/crisis", parameters);
  }

  openCrisis(body: CrisisCreate): Promise<Crisis> {
    return this.createRecord("/crisis", body);
  }

  closeCrisis(crisisId: string): Promise<Crisis> {
    const url = buildPath("crisis", crisisId, "close");
    return this.requestRecord(crisisId, { method: "POST", url });
  }

  listCrisisEntries(crisisId: string, parameters: PageParameters): Promise<Page<CrisisEntry>> {
    return this.getPage(buildPath("crisis", crisisId, "entries"), parameters);
  }

  createCrisisEntry(
    crisisId: string,
    body: LogEntryCreate,
    options?: RequestOptions,
  ): Promise<CrisisEntry> {
    return this.createRecord(buildPath("crisis", crisisId, "entries"), body, options);
  }

  deleteCrisisEntry(crisisId: string, entryId: string): Promise<void> {
    return this.deleteRecord(buildPath("crisis", crisisId, "entries", entryId));
  }

  uploadMedia(upload: MediaUpload, options: RequestOptions & UploadOptions = {}): Promise<Media> {
    return uploadMedia(
      (request) => this.sender.sendRequest(request, options.userId),
      upload,
      options,
    );
  }

  private getPage<T>(url: string, params: PageParameters): Promise<Page<T>> {
    return this.sender.sendRequest({
      url,
      params,
      isExpectedBody: (body) => Array.isArray(body.items) && typeof body.syncedUntil === "string",
    });
  }

  private createRecord<T>(url: string, data: { id: string }, options?: RequestOptions): Promise<T> {
    const request = { method: "POST", url, data, signal: options?.signal };
    return this.requestRecord(data.id, request, options?.userId);
  }

  private requestRecord<T>(id: string, request: ApiRequest, userId?: string): Promise<T> {
    return this.sender.sendRequest(
      { ...request, isExpectedBody: (body) => body.id === id },
      userId,
    );
  }

  private deleteRecord(url: string): Promise<void> {
    return this.sender.sendRequest({ method: "DELETE", url });
  }
}

export function buildPath(...segments: string[]): string {
  return `/${segments.map(encodeURIComponent).join("/")}`;
}
