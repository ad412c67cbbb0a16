import type { CentreItem } from "../api/centre-client";
import type { Schemas } from "../api/schemas";
import { type Cycle, formatTime, listOccurrences, MINUTE_MS } from "./schedule";

interface AlertRule extends Cycle {
  severity: Schemas["AlertSeverity"];
  message: string;
  source: string;
  acknowledgementMinutes: number;
}

const ALERT_RULES: AlertRule[] = [
  {
    severity: "critical",
    message: "Wrong-way vehicle detected on the Ohio St ramp",
    source: "Incident detection",
    periodMinutes: 50,
    durationMinutes: 26,
    offsetMinutes: 0,
    acknowledgementMinutes: 20,
  },
  {
    severity: "critical",
    message: "Smoke detected in the Hubbard St tunnel",
    source: "Tunnel safety",
    periodMinutes: 50,
    durationMinutes: 26,
    offsetMinutes: 25,
    acknowledgementMinutes: 20,
  },
  {
    severity: "warning",
    message: "Queue over 2 km on Kennedy Expy outbound",
    source: "Travel times",
    periodMinutes: 70,
    durationMinutes: 64,
    offsetMinutes: 8,
    acknowledgementMinutes: 45,
  },
  {
    severity: "warning",
    message: "Water level rising in the Lower Wacker underpass",
    source: "Flood sensors",
    periodMinutes: 130,
    durationMinutes: 120,
    offsetMinutes: 44,
    acknowledgementMinutes: 4,
  },
  {
    severity: "warning",
    message: "Stopped vehicle on Dan Ryan Expy at 18th St",
    source: "Incident detection",
    periodMinutes: 13,
    durationMinutes: 5,
    offsetMinutes: 3,
    acknowledgementMinutes: 2,
  },
  {
    severity: "info",
    message: "Peak signal plan is running in the Loop",
    source: "Signal control",
    periodMinutes: 240,
    durationMinutes: 225,
    offsetMinutes: 0,
    acknowledgementMinutes: 1,
  },
  {
    severity: "info",
    message: "Gusts of 60 km/h on Lake Shore Dr",
    source: "Weather stations",
    periodMinutes: 95,
    durationMinutes: 40,
    offsetMinutes: 17,
    acknowledgementMinutes: 6,
  },
];

/** Returns each rule's latest alert. `expiresAt` lets the server end those that outlive the simulator. */
export function buildAlerts(nowMs: number): CentreItem<"alerts">[] {
  return ALERT_RULES.map((rule, ruleIndex) => {
    const [{ sequence, startMs, endMs, hasEnded }] = listOccurrences(rule, nowMs, 1);
    return {
      id: `alert-${ruleIndex}-${sequence}`,
      severity: rule.severity,
      message: rule.message,
      source: rule.source,
      startedAt: formatTime(startMs),
      acknowledged: nowMs >= startMs + rule.acknowledgementMinutes * MINUTE_MS,
      expiresAt: formatTime(endMs),
      endedAt: hasEnded ? formatTime(endMs) : null,
    };
  });
}
