import type { Attachment, CentreItem } from "../../api/centre-client";

export const CONTROL_ROOM = "Control room";

interface DemoComment {
  authorName: string;
  text: string;
  ageMinutes: number;
  attachments?: Attachment[];
}

export interface DemoEvent {
  record: CentreItem<"events">;
  ageMinutes: number;
  attachments?: Attachment[];
  comments?: DemoComment[];
}

/** Most recently updated first. */
export const DEMO_EVENTS: DemoEvent[] = [
  {
    record: {
      id: "kennedy-accident",
      kind: "incident",
      category: "accident",
      title: "Accident",
      status: "inProgress",
      description: "Three vehicles, two right lanes blocked outbound. Recovery truck on its way.",
      lat: 41.89474,
      lng: -87.65604,
      locationLabel: "Kennedy Expy",
      reporterName: "Luis Herrera",
    },
    ageMinutes: 30,
    attachments: [
      { scene: "collision" },
      { scene: "collision", view: "close" },
      { scene: "collision", durationSec: 8 },
    ],
    comments: [
      { authorName: CONTROL_ROOM, text: "Signs set to 30 from Randolph St.", ageMinutes: 26 },
      {
        authorName: "Luis Herrera",
        text: "Police and ambulance on site. No serious injuries.",
        ageMinutes: 19,
      },
      {
        authorName: "Luis Herrera",
        text: "Cones out, left lanes running.",
        ageMinutes: 11,
        attachments: [{ scene: "roadworks" }],
      },
      { authorName: CONTROL_ROOM, text: "Recovery truck is 10 minutes away.", ageMinutes: 3 },
    ],
  },
  {
    record: {
      id: "michigan-signal",
      kind: "incident",
      category: "signalFault",
      title: "Signal fault",
      status: "reported",
      description: "Signals dark in all directions at Oak St. Drivers are taking turns.",
      lat: 41.9003,
      lng: -87.62425,
      locationLabel: "N Michigan Ave",
      reporterName: "Marcus Bell",
    },
    ageMinutes: 12,
    attachments: [{ scene: "signal" }],
  },
  {
    record: {
      id: "eisenhower-resurfacing",
      kind: "measure",
      category: "roadworks",
      title: "Resurfacing, right lane",
      status: "confirmed",
      description:
        "Right lane closed between Ashland Ave and Paulina St until the end of the week.",
      lat: 41.87604,
      lng: -87.66587,
      locationLabel: "Eisenhower Expy",
    },
    ageMinutes: 320,
    comments: [
      {
        authorName: "Tom Okafor",
        text: "Lift the closure if the queue reaches the Circle Interchange.",
        ageMinutes: 180,
      },
      { authorName: CONTROL_ROOM, text: "Queue steady at about 1.5 km.", ageMinutes: 41 },
    ],
  },
  {
    record: {
      id: "dan-ryan-breakdown",
      kind: "incident",
      category: "breakdown",
      title: "Broken-down vehicle",
      status: "inProgress",
      description:
        "Blue saloon stopped in the right lane southbound, after 18th St. Driver is behind the barrier.",
      lat: 41.85694,
      lng: -87.64435,
      locationLabel: "Dan Ryan Expy",
      reporterName: "Dana Kowalski",
    },
    ageMinutes: 87,
    attachments: [{ scene: "breakdown" }],
  },
  {
    record: {
      id: "north-bridge",
      kind: "measure",
      category: "laneClosure",
      title: "Bridge closed for inspection",
      status: "confirmed",
      description: "One lane each way while the underside of the deck is inspected.",
      lat: 41.91068,
      lng: -87.6671,
      locationLabel: "W North Ave",
    },
    ageMinutes: 332,
  },
  {
    record: {
      id: "wacker-water",
      kind: "incident",
      category: "flooding",
      title: "Standing water",
      status: "confirmed",
      description: "About 10 cm across the right lane. The pumps are running.",
      lat: 41.88683,
      lng: -87.62982,
      locationLabel: "W Lower Wacker Dr",
    },
    ageMinutes: 48,
    attachments: [{ scene: "flooding" }],
    comments: [
      { authorName: "Priya Nair", text: "Close the ramps if it passes 20 cm.", ageMinutes: 35 },
    ],
  },
  {
    record: {
      id: "washington-crane",
      kind: "measure",
      category: "diversion",
      title: "Diversion for a crane lift",
      status: "inProgress",
      description: "Eastbound traffic follows Clark St and Monroe St. Buses are not affected.",
      lat: 41.88321,
      lng: -87.6309,
      locationLabel: "W Washington St",
    },
    ageMinutes: 210,
    attachments: [{ scene: "closure" }],
  },
  {
    record: {
      id: "randolph-debris",
      kind: "incident",
      category: "debris",
      title: "Debris on road",
      status: "confirmed",
      description: "Two crates fell from a delivery van in the middle lane.",
      lat: 41.88449,
      lng: -87.6325,
      locationLabel: "W Randolph St",
      reporterName: "Dana Kowalski",
    },
    ageMinutes: 64,
    attachments: [{ scene: "debris" }],
  },
  {
    record: {
      id: "lake-shore-limit",
      kind: "measure",
      category: "speedLimit",
      title: "Speed limit 30, high waves",
      status: "inProgress",
      description: "Spray is reaching the northbound lanes near Fullerton Ave.",
      lat: 41.92503,
      lng: -87.63082,
      locationLabel: "N Lake Shore Dr",
    },
    ageMinutes: 150,
  },
  {
    record: {
      id: "stevenson-barrier",
      kind: "measure",
      category: "roadworks",
      title: "Barrier repair",
      status: "confirmed",
      description: "Left lane closed inbound near Damen Ave.",
      lat: 41.83706,
      lng: -87.67441,
      locationLabel: "Stevenson Expy",
    },
    ageMinutes: 400,
    attachments: [{ scene: "roadworks", view: "close" }],
  },
  {
    record: {
      id: "roosevelt-accident",
      kind: "incident",
      category: "accident",
      title: "Accident",
      status: "closed",
      description: "Two cars at Halsted St. Both were towed and the junction is clear.",
      lat: 41.86718,
      lng: -87.64685,
      locationLabel: "W Roosevelt Rd",
      reporterName: "Luis Herrera",
    },
    ageMinutes: 460,
  },
];
