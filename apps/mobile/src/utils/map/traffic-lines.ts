import type { Bounds, MapLine } from "../../adapters/types";
import type { TrafficGeometry, TrafficLevel } from "../../api/types";
import { doBoundsOverlap, expandBounds, getEnclosingBounds } from "../geo";
import { isWithinTolerance, joinPaths, type Path, type Tolerance } from "./join-paths";
import { convertPixelsToDegrees } from "./viewport";

/** Each line is a native view. */
const MAX_LINE_COUNT = 500;
const JOIN_TOLERANCE_PX = 2;
const SIMPLIFY_TOLERANCE_PX = 1.5;
/** Lines this far outside the viewport are mounted too, so that a short pan shows no bare roads. */
const OVERSCAN_FRACTION = 0.5;

/** Worse levels are wider and drawn on top. Lines of a low `priority` are the first to be dropped. */
const LEVEL_STYLES: Record<TrafficLevel, { layer: number; width: number; priority: number }> = {
  unknown: { layer: 0, width: 2.25, priority: 1 },
  free: { layer: 1, width: 2.5, priority: 0 },
  dense: { layer: 2, width: 3.5, priority: 2 },
  congested: { layer: 3, width: 4.75, priority: 3 },
  blocked: { layer: 4, width: 6, priority: 4 },
};

export interface LevelledGeometry {
  level: TrafficLevel;
  geometry: TrafficGeometry;
}

export interface TrafficLine extends MapLine {
  level: TrafficLevel;
  bounds: Bounds;
}

export function getLevelWidth(level: TrafficLevel): number {
  return LEVEL_STYLES[level].width;
}

function getWidthScale(zoomBand: number): number {
  return Math.min(1.6, Math.max(0.5, 1 + (zoomBand - 13) * 0.18));
}

function getPaths(geometry: TrafficGeometry): Path[] {
  return geometry.type === "LineString" ? [geometry.coordinates] : geometry.coordinates;
}

/** Keeps both ends, and each point in between that is visibly apart from the last one kept. */
function simplifyPath(path: Path, tolerance: Tolerance): Path {
  let lastKept = path[0]!;
  return path.filter((point, index) => {
    const isEnd = index === 0 || index === path.length - 1;
    if (!isEnd && isWithinTolerance(lastKept, point, tolerance)) return false;
    lastKept = point;
    return true;
  });
}

/** No two lines of one level start at the same point, and the sums tell a line from its successor. */
function getShapeId(points: Path): string {
  let latSum = 0;
  let lngSum = 0;
  for (const point of points) {
    latSum += point[1];
    lngSum += point[0];
  }
  return [points[0], points.length, latSum, lngSum].join(",");
}

/** Joins the segments of each level into lines for one zoom band, sorted by layer. */
export function buildTrafficLines(
  segments: readonly LevelledGeometry[],
  zoomBand: number,
  colors: Record<TrafficLevel, string>,
): TrafficLine[] {
  if (!segments[0]) return [];
  const [, lat] = getPaths(segments[0].geometry)[0]![0]!;
  const joinTolerance = convertPixelsToDegrees(JOIN_TOLERANCE_PX, zoomBand, lat);
  const simplifyTolerance = convertPixelsToDegrees(SIMPLIFY_TOLERANCE_PX, zoomBand, lat);

  const pathsByLevel = new Map<TrafficLevel, Path[]>();
  for (const { level, geometry } of segments) {
    const paths = pathsByLevel.get(level) ?? [];
    for (const path of getPaths(geometry)) {
      paths.push(simplifyPath(path, simplifyTolerance));
    }
    pathsByLevel.set(level, paths);
  }

  const lines = [...pathsByLevel].flatMap(([level, paths]) => {
    const { layer } = LEVEL_STYLES[level];
    const color = colors[level];
    const width = getLevelWidth(level) * getWidthScale(zoomBand);
    return joinPaths(paths, joinTolerance).map((points) => {
      const id = `${color},${width},${getShapeId(points)}`;
      return { id, points, color, width, layer, level, bounds: getEnclosingBounds(points) };
    });
  });
  return lines.sort((first, second) => first.layer - second.layer);
}

export function selectSegmentsInBounds<Segment extends LevelledGeometry>(
  segments: readonly Segment[],
  bounds: Bounds,
): Segment[] {
  return segments.filter(({ geometry }) =>
    getPaths(geometry).some((path) => doBoundsOverlap(getEnclosingBounds(path), bounds)),
  );
}

function getExtentDegrees({ bounds }: TrafficLine): number {
  return Math.hypot(bounds.east - bounds.west, bounds.north - bounds.south);
}

/**
 * Returns the lines to mount for a viewport, in their original order. Above `MAX_LINE_COUNT` it
 * drops lines outside the viewport, then the shortest free-flowing ones, and so on up the levels.
 * A blocked line in the viewport is never dropped.
 */
export function selectVisibleLines(lines: readonly TrafficLine[], bounds: Bounds): TrafficLine[] {
  const overscanBounds = expandBounds(bounds, OVERSCAN_FRACTION);
  const nearbyLines = lines.filter((line) => doBoundsOverlap(line.bounds, overscanBounds));
  if (nearbyLines.length <= MAX_LINE_COUNT) return nearbyLines;

  const candidates = nearbyLines
    .map((line) => ({
      line,
      isInView: doBoundsOverlap(line.bounds, bounds),
      priority: LEVEL_STYLES[line.level].priority,
      extent: getExtentDegrees(line),
    }))
    .filter(({ line, isInView }) => !(isInView && line.level === "blocked"))
    .sort(
      (first, second) =>
        Number(first.isInView) - Number(second.isInView) ||
        first.priority - second.priority ||
        first.extent - second.extent,
    );
  const excessCount = nearbyLines.length - MAX_LINE_COUNT;
  const droppedLines = new Set(candidates.slice(0, excessCount).map(({ line }) => line));
  return nearbyLines.filter((line) => !droppedLines.has(line));
}
