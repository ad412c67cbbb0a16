/** Plane geometry in tile units: x grows eastwards, y southwards, and one unit is about 0.9 m. */

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  min: Point;
  max: Point;
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the direction in radians, clockwise from east. */
export function measureHeading(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function listEdges(line: Point[]): [Point, Point][] {
  return line.slice(1).map((end, index) => [line[index], end]);
}

export function measureLength(line: Point[]): number {
  return listEdges(line).reduce((total, [start, end]) => total + measureDistance(start, end), 0);
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  if (fraction === 1) return end;
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function measureDistanceToEdge(point: Point, [start, end]: [Point, Point]): number {
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const fraction = dotProduct / measureDistance(start, end) ** 2;
  return measureDistance(point, interpolatePoint(start, end, Math.min(1, Math.max(0, fraction))));
}

/** Cuts a line into `partCount` parts of equal length, each starting where the previous one ends. */
export function divideLine(line: Point[], partCount: number): Point[][] {
  const partLength = measureLength(line) / partCount;
  const parts = [[line[0]]];
  let edgeOffset = 0;
  for (const [start, end] of listEdges(line)) {
    const edgeLength = measureDistance(start, end);
    while (parts.length < partCount && parts.length * partLength < edgeOffset + edgeLength) {
      const cut = interpolatePoint(
        start,
        end,
        (parts.length * partLength - edgeOffset) / edgeLength,
      );
      parts[parts.length - 1].push(cut);
      parts.push([cut]);
    }
    parts[parts.length - 1].push(end);
    edgeOffset += edgeLength;
  }
  return parts;
}

/** Returns the point halfway along a line, and the heading from its first point to its last. */
export function findMiddle(line: Point[]): { point: Point; heading: number } {
  return {
    point: divideLine(line, 2)[1][0],
    heading: measureHeading(line[0], line[line.length - 1]),
  };
}

export function isInsideBox(point: Point, { min, max }: Box): boolean {
  return point.x >= min.x && point.x < max.x && point.y >= min.y && point.y < max.y;
}

/** Liang-Barsky clipping. Returns null when no part of the edge is inside the box. */
function clipEdge([start, end]: [Point, Point], box: Box): [Point, Point] | null {
  let entryFraction = 0;
  let exitFraction = 1;
  for (const axis of ["x", "y"] as const) {
    const delta = end[axis] - start[axis];
    if (delta === 0) {
      if (start[axis] < box.min[axis] || start[axis] >= box.max[axis]) return null;
      continue;
    }
    const crossings = [box.min[axis], box.max[axis]].map((limit) => (limit - start[axis]) / delta);
    entryFraction = Math.max(entryFraction, Math.min(...crossings));
    exitFraction = Math.min(exitFraction, Math.max(...crossings));
  }
  if (entryFraction >= exitFraction) return null;
  return [interpolatePoint(start, end, entryFraction), interpolatePoint(start, end, exitFraction)];
}

/** Returns the parts of a line that are inside the box. */
export function clipLine(line: Point[], box: Box): Point[][] {
  const parts: Point[][] = [];
  for (const edge of listEdges(line)) {
    const clippedEdge = clipEdge(edge, box);
    if (!clippedEdge) continue;
    const lastPart = parts.at(-1);
    const isContinuation =
      lastPart && measureDistance(lastPart[lastPart.length - 1], clippedEdge[0]) === 0;
    if (isContinuation) lastPart.push(clippedEdge[1]);
    else parts.push(clippedEdge);
  }
  return parts;
}
