import type {
  AlarmSeverity,
  AlarmState,
  AlertSeverity,
  EquipmentKind,
  EventKind,
  EventStatus,
  Profile,
  TrafficLevel,
} from "../api/types";
import type { IconName } from "../components/shared/icon";
import type { PendingState } from "../hooks/use-pending";
import type { Tone } from "../theme";

interface TonedLabel {
  label: string;
  tone: Tone;
}

export const EVENT_STATUSES: Record<EventStatus, TonedLabel> = {
  reported: { label: "Reported", tone: "amber" },
  confirmed: { label: "Confirmed", tone: "teal" },
  inProgress: { label: "In progress", tone: "blue" },
  closed: { label: "Closed", tone: "gray" },
};

export const PENDING_STATES: Record<PendingState, TonedLabel & { icon: IconName }> = {
  queued: { label: "Pending", tone: "gray", icon: "schedule" },
  failed: { label: "Failed", tone: "red", icon: "error-outline" },
};

export interface EventState {
  status: EventStatus;
  pending?: PendingState;
}

/** An event that is still in the outbox shows that in place of its status. */
export function getEventStateLabel({ status, pending }: EventState): TonedLabel {
  return pending ? PENDING_STATES[pending] : EVENT_STATUSES[status];
}

export const EVENT_KINDS: Record<EventKind, TonedLabel & { pluralLabel: string }> = {
  incident: { label: "Incident", pluralLabel: "Incidents", tone: "orange" },
  measure: { label: "Measure", pluralLabel: "Measures", tone: "violet" },
};

export const TRAFFIC_LEVEL_LABELS: Record<TrafficLevel, string> = {
  free: "Free",
  dense: "Dense",
  congested: "Congested",
  blocked: "Blocked",
  unknown: "Unknown",
};

export const ALERT_SEVERITIES: Record<AlertSeverity, TonedLabel & { icon: IconName }> = {
  critical: { label: "Critical", tone: "red", icon: "error" },
  warning: { label: "Warning", tone: "amber", icon: "warning" },
  info: { label: "Info", tone: "blue", icon: "info" },
};

export const ALARM_SEVERITIES: Record<AlarmSeverity, TonedLabel> = {
  critical: { label: "Critical", tone: "red" },
  major: { label: "Major", tone: "orange" },
  minor: { label: "Minor", tone: "amber" },
};

export const ALARM_STATE_LABELS: Record<AlarmState, string> = {
  active: "Active",
  cleared: "Cleared",
};

export const EQUIPMENT_KINDS: Record<EquipmentKind, { label: string; icon: IconName }> = {
  field: { label: "Field", icon: "sensors" },
  system: { label: "System", icon: "dns" },
};

export const PROFILE_LABELS: Record<Profile, string> = {
  supervisor: "Control-room supervisor",
  trafficManager: "Traffic department manager",
  fieldAgent: "Field agent",
  onCall: "On-call manager",
  maintainer: "Maintainer",
  external: "External crisis partner",
};

const ENTRY_CATEGORY_TONES = new Map<string, Tone>([
  ["operations", "blue"],
  ["fieldWork", "teal"],
  ["maintenance", "orange"],
  ["handover", "violet"],
  ["situation", "blue"],
  ["decision", "red"],
  ["action", "teal"],
  ["request", "amber"],
]);

/** The authority can configure other logbook and crisis categories; those are grey. */
export function getEntryCategoryTone(categoryId: string): Tone {
  return ENTRY_CATEGORY_TONES.get(categoryId) ?? "gray";
}
