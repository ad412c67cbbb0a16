import type { CentreItem } from "../api/centre-client";
import type { Schemas } from "../api/schemas";
import { type Cycle, formatTime, listOccurrences } from "./schedule";

/** Ids are reused after this many occurrences, so an alarm that was active when the simulator stopped is replaced. */
const HISTORY_LENGTH = 8;
const ACTIVE_SHARES = { critical: 0.22, major: 0.36, minor: 0.38 };

interface EquipmentFamily {
  name: string;
  kind: Schemas["EquipmentKind"];
  code: string;
  severity: Schemas["AlarmSeverity"];
  shortestPeriodMinutes: number;
  units: string[];
}

const FAMILIES: EquipmentFamily[] = [
  {
    name: "Signal controller",
    kind: "field",
    code: "COMM_LOSS",
    severity: "critical",
    shortestPeriodMinutes: 170,
    units: [
      "Michigan / Oak",
      "Ashland / Division",
      "State / Roosevelt",
      "Western / Cermak",
      "Halsted / Randolph",
      "Cicero / North",
    ],
  },
  {
    name: "Drainage pump",
    kind: "field",
    code: "MOTOR_OVERLOAD",
    severity: "critical",
    shortestPeriodMinutes: 260,
    units: ["Lower Wacker 1", "Lower Wacker 2", "Eisenhower 5"],
  },
  {
    name: "Video recorder",
    kind: "system",
    code: "DISK_FULL",
    severity: "major",
    shortestPeriodMinutes: 310,
    units: ["1", "2", "3", "4"],
  },
  {
    name: "Fibre switch",
    kind: "system",
    code: "LINK_DOWN",
    severity: "major",
    shortestPeriodMinutes: 220,
    units: ["Loop", "North", "South", "West"],
  },
  {
    name: "Tunnel fan",
    kind: "field",
    code: "VIBRATION_HIGH",
    severity: "major",
    shortestPeriodMinutes: 400,
    units: ["1", "2", "3"],
  },
  {
    name: "Camera",
    kind: "field",
    code: "VIDEO_LOSS",
    severity: "major",
    shortestPeriodMinutes: 90,
    units: [
      "Kennedy 07",
      "Kennedy 12",
      "Dan Ryan 03",
      "Dan Ryan 18",
      "Eisenhower 09",
      "Stevenson 02",
      "Lake Shore 11",
      "Lake Shore 24",
    ],
  },
  {
    name: "Message sign",
    kind: "field",
    code: "PIXEL_FAULT",
    severity: "minor",
    shortestPeriodMinutes: 280,
    units: [
      "Dan Ryan 04",
      "Dan Ryan 09",
      "Kennedy 02",
      "Kennedy 06",
      "Eisenhower 01",
      "Eisenhower 08",
      "Stevenson 03",
      "Lake Shore 05",
    ],
  },
  {
    name: "Loop detector",
    kind: "field",
    code: "NO_SIGNAL",
    severity: "minor",
    shortestPeriodMinutes: 7,
    units: [
      "K-114",
      "K-120",
      "K-131",
      "K-152",
      "D-207",
      "D-215",
      "D-233",
      "D-240",
      "E-302",
      "E-318",
      "E-326",
      "S-405",
      "S-411",
      "S-429",
      "L-503",
      "L-517",
    ],
  },
  {
    name: "Ramp meter",
    kind: "field",
    code: "LAMP_FAULT",
    severity: "minor",
    shortestPeriodMinutes: 140,
    units: ["Ashland Ave", "Damen Ave", "Division St", "Ogden Ave", "Western Ave"],
  },
  {
    name: "Backup power unit",
    kind: "system",
    code: "BATTERY_LOW",
    severity: "minor",
    shortestPeriodMinutes: 350,
    units: ["A", "B", "C"],
  },
];

function buildCycle(family: EquipmentFamily, unitIndex: number): Cycle {
  const periodMinutes = family.shortestPeriodMinutes + unitIndex * 23;
  return {
    periodMinutes,
    durationMinutes: Math.round(periodMinutes * ACTIVE_SHARES[family.severity]),
    offsetMinutes: unitIndex * 11,
  };
}

/** Returns the active and recent alarms of all equipment, in the order of their last change. */
export function buildAlarms(nowMs: number): CentreItem<"alarms">[] {
  const alarms = FAMILIES.flatMap((family, familyIndex) =>
    family.units.flatMap((unit, unitIndex) => {
      const equipmentId = `EQ-${familyIndex}-${unitIndex}`;
      return listOccurrences(buildCycle(family, unitIndex), nowMs, HISTORY_LENGTH).map(
        ({ sequence, startMs, endMs, hasEnded }): CentreItem<"alarms"> => ({
          id: `${equipmentId}/${sequence % HISTORY_LENGTH}`,
          equipmentId,
          equipmentName: `${family.name} ${unit}`,
          equipmentKind: family.kind,
          code: family.code,
          severity: family.severity,
          state: hasEnded ? "cleared" : "active",
          raisedAt: formatTime(startMs),
          clearedAt: hasEnded ? formatTime(endMs) : null,
        }),
      );
    }),
  );
  return alarms.sort((first, second) =>
    (first.clearedAt ?? first.raisedAt).localeCompare(second.clearedAt ?? second.raisedAt),
  );
}
