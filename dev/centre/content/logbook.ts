import type { Attachment } from "../../api/centre-client";
import { CONTROL_ROOM } from "./events";

export type DemoEntry = [
  category: string,
  authorName: string,
  text: string,
  attachments?: Attachment[],
];

export const DEMO_LOG_ENTRIES: DemoEntry[] = [
  ["operations", CONTROL_ROOM, "Diversion plan 3 started on Milwaukee Ave."],
  [
    "fieldWork",
    "Dana Kowalski",
    "Barrier repaired at the Ohio St ramp.",
    [{ scene: "closure" }, { scene: "roadworks" }],
  ],
  ["handover", "Priya Nair", "Quiet shift. Tunnel fan 2 is still out of service."],
  ["maintenance", CONTROL_ROOM, "Video recorder 2 restarted. Recording is back on all 16 cameras."],
  [
    "operations",
    "Sofia Marquez",
    "Reversible lanes on the Kennedy switched 20 minutes early to clear the queue.",
  ],
  [
    "fieldWork",
    "Luis Herrera",
    "Crates cleared from the Stevenson at Damen Ave. All lanes open.",
    [{ scene: "debris" }],
  ],
  [
    "other",
    CONTROL_ROOM,
    "Weather service expects heavy rain and gusts of 70 km/h along the lake.",
  ],
  [
    "handover",
    "Sofia Marquez",
    "Two events still open. Resurfacing on the Eisenhower runs until the end of the week.",
  ],
  [
    "maintenance",
    "Dana Kowalski",
    "Power supply replaced in the signal cabinet at Michigan and Oak.",
    [{ scene: "signal" }],
  ],
  [
    "operations",
    CONTROL_ROOM,
    "Stadium plan started around Soldier Field: longer greens on Roosevelt Rd and 18th St.",
  ],
  [
    "fieldWork",
    "Luis Herrera",
    "Drains on Lower Wacker checked. Two grates were blocked and are now clear.",
  ],
  [
    "operations",
    CONTROL_ROOM,
    "Bridges on the main branch raised for sailing boats. Back down after 25 minutes.",
  ],
  [
    "handover",
    "Priya Nair",
    "One call-out, for a stalled lorry on the Dan Ryan. Nothing outstanding.",
  ],
  [
    "maintenance",
    CONTROL_ROOM,
    "Message sign Dan Ryan 04 has dead pixels on its second line. Repair requested.",
  ],
  [
    "fieldWork",
    "Dana Kowalski",
    "Helped a driver off the hard shoulder at Canalport Ave.",
    [{ scene: "breakdown" }],
  ],
  [
    "other",
    "Sofia Marquez",
    "Radio check with the fire service and the transit authority. All channels clear.",
  ],
  ["operations", CONTROL_ROOM, "Ramp meters on the Eisenhower back to their normal plan."],
];

export const DEMO_CRISIS_NAME = "Lower Wacker flooding";

/** Oldest first. */
export const DEMO_CRISIS_ENTRIES: DemoEntry[] = [
  [
    "situation",
    CONTROL_ROOM,
    "A burst main has put 60 cm of water on Lower Wacker between Columbus Dr and Wells St.",
  ],
  ["request", "Priya Nair", "Need two more crews at Columbus Dr."],
  ["action", "Dana Kowalski", "Barriers set at all four ramps.", [{ scene: "closure" }]],
  [
    "situation",
    "Erin Walsh",
    "Two pumps running. Water down to 30 cm.",
    [{ scene: "flooding" }, { scene: "flooding", view: "close" }],
  ],
  ["decision", "Sofia Marquez", "Both directions stay closed until the deck has been inspected."],
  ["action", "Luis Herrera", "Inspection passed and the road is swept. Barriers removed."],
];
