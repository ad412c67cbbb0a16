import { chainLines } from "./chain-lines";
import {
  divideLine,
  findMiddle,
  listEdges,
  measureDistanceToEdge,
  measureHeading,
  measureLength,
  type Point,
} from "./geometry";
import { readLines, readTiles, type TileFeature, unprojectPoint } from "./tiles";

const ROAD_CLASSES = ["motorway", "trunk", "primary"] as const;
const SEGMENT_LENGTH = 550;
const MINIMUM_ROAD_LENGTH = 40;

/** A label at a right angle to a segment counts as this much further away, so that a cross street never names it. */
const CROSS_STREET_PENALTY = 3000;

export interface Segment {
  id: string;
  name: string;
  middle: { lat: number; lng: number };
  coordinates: [lng: number, lat: number][];
}

export interface Road {
  roadClass: (typeof ROAD_CLASSES)[number];
  /** Connected end to end; on a one-way road, in the direction of travel. */
  segments: Segment[];
}

/** The tiles name roads only in a separate label layer, so a line takes the nearest parallel label. */
function findName(line: Point[], labels: TileFeature<Point[]>[]): string {
  const { point, heading } = findMiddle(line);
  let nearest = { name: "", distance: Infinity };
  for (const { properties, geometry } of labels) {
    for (const edge of listEdges(geometry)) {
      const crossing = Math.sin(measureHeading(...edge) - heading) ** 4;
      const distance = measureDistanceToEdge(point, edge) + crossing * CROSS_STREET_PENALTY;
      if (distance < nearest.distance) nearest = { name: String(properties.name), distance };
    }
  }
  return nearest.name;
}

/** Builds the monitored roads. The tiles are pinned and read in order, so ids are the same on every run. */
export function buildNetwork(): Road[] {
  const tiles = readTiles();
  const roadLines = readLines(tiles, "road");
  const namedLabels = readLines(tiles, "road_label").filter(
    ({ properties }) => properties.name && properties.name !== "Express Lanes",
  );
  let segmentCount = 0;

  return ROAD_CLASSES.flatMap((roadClass) => {
    const labels = namedLabels.filter(({ properties }) => properties.class === roadClass);
    const lines = roadLines
      .filter(({ properties }) => properties.class === roadClass)
      .map(({ properties, geometry }) => ({
        points: geometry,
        isOneWay: properties.oneway === "true",
      }));

    return chainLines(lines)
      .filter((chain) => measureLength(chain) >= MINIMUM_ROAD_LENGTH)
      .map((chain) => ({
        roadClass,
        segments: divideLine(chain, Math.ceil(measureLength(chain) / SEGMENT_LENGTH)).map(
          (line) => ({
            id: `CHI-${String(++segmentCount).padStart(4, "0")}`,
            name: findName(line, labels),
            middle: unprojectPoint(findMiddle(line).point),
            coordinates: line
              .map(unprojectPoint)
              .map(({ lat, lng }): [number, number] => [lng, lat]),
          }),
        ),
      }));
  });
}
