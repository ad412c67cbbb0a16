import type { CentreTraffic } from "../api/centre-client";
import type { Schemas } from "../api/schemas";
import type { Road, Segment } from "../city/network";
import { formatTime, MINUTE_MS } from "./schedule";

type Position = Segment["middle"];
export type Obstruction = Pick<Schemas["Event"], "category" | "lat" | "lng" | "locationLabel">;

const DOWNTOWN = { lat: 41.882, lng: -87.632 };
const METRES_PER_DEGREE = 111_200;
const MAXIMUM_EVENT_DISTANCE_METRES = 300;

/** A load runs from 0, an empty road, to 1, a standstill. */
const LEVEL_THRESHOLDS: [minimumLoad: number, Schemas["TrafficLevel"]][] = [
  [0.95, "blocked"],
  [0.55, "congested"],
  [0.3, "dense"],
];

const LOAD_AT_EVENT: Record<string, number> = {
  accident: 1,
  roadClosure: 1,
  flooding: 0.8,
  roadworks: 0.75,
  breakdown: 0.65,
  laneClosure: 0.6,
  signalFault: 0.6,
  debris: 0.45,
};

/** How much the load falls with each segment upstream of an event: motorways queue furthest. */
const QUEUE_DECAY: Record<Road["roadClass"], number> = {
  motorway: 0.09,
  trunk: 0.15,
  primary: 0.24,
};

function measureMetres(from: Position, to: Position): number {
  const eastDegrees = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(eastDegrees, to.lat - from.lat) * METRES_PER_DEGREE;
}

/** Returns the index of the road's segment at the event, or -1 when the event is on another road. */
function findSegmentIndex({ segments }: Road, event: Obstruction): number {
  const distances = segments.map(({ name, middle }) =>
    name === event.locationLabel ? measureMetres(middle, event) : Infinity,
  );
  const nearest = Math.min(...distances);
  return nearest <= MAXIMUM_EVENT_DISTANCE_METRES ? distances.indexOf(nearest) : -1;
}

/** Waves of heavier traffic drift across the city, and are strongest downtown. */
function computeBackgroundLoad(position: Position, minutes: number): number {
  const downtownShare = Math.exp(-measureMetres(position, DOWNTOWN) / 5000);
  const wave =
    Math.sin(position.lat * 190 + minutes / 4) * Math.sin(position.lng * 150 - minutes / 7);
  return 0.12 + 0.12 * downtownShare + 0.17 * wave;
}

function computeLevels(
  road: Road,
  events: Obstruction[],
  nowMs: number,
): Schemas["TrafficLevel"][] {
  const minutes = nowMs / MINUTE_MS;
  const loads = road.segments.map(({ middle }) => computeBackgroundLoad(middle, minutes));
  for (const event of events) {
    const eventIndex = findSegmentIndex(road, event);
    const decay = QUEUE_DECAY[road.roadClass] * (1 + 0.25 * Math.sin(minutes / 2 + eventIndex));
    for (let index = eventIndex; index >= 0; index--) {
      const queueLoad = (LOAD_AT_EVENT[event.category] ?? 0) - (eventIndex - index) * decay;
      loads[index] = Math.max(loads[index], queueLoad);
    }
  }
  return loads.map(
    (load) => LEVEL_THRESHOLDS.find(([minimumLoad]) => load >= minimumLoad)?.[1] ?? "free",
  );
}

/** Returns every segment with its geometry and its level at `nowMs`, with a queue behind each event. */
export function buildTraffic(network: Road[], events: Obstruction[], nowMs: number): CentreTraffic {
  const features = network.flatMap((road) => {
    const levels = computeLevels(road, events, nowMs);
    return road.segments.map(
      ({ id, name, coordinates }, index): CentreTraffic["features"][number] => ({
        type: "Feature",
        id,
        geometry: { type: "LineString", coordinates },
        properties: { name, level: levels[index], measuredAt: formatTime(nowMs) },
      }),
    );
  });
  return { type: "FeatureCollection", features };
}
