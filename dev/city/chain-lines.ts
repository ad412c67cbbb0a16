import { measureDistance, measureHeading, type Point } from "./geometry";

/** Two tiles simplify the same road separately, so their ends can miss each other by a few units. */
const MAXIMUM_GAP = 6;
const MAXIMUM_TURN_RADIANS = Math.PI / 3;

export interface RoadLine {
  points: Point[];
  isOneWay: boolean;
}

interface Continuation {
  line: RoadLine;
  points: Point[];
  alignment: number;
}

function findStraightestContinuation(
  chain: Point[],
  lines: Set<RoadLine>,
  direction: "forward" | "backward",
): Continuation | undefined {
  const [beforeEnd, end] = chain.slice(-2);
  const continuations: Continuation[] = [];
  for (const line of lines) {
    const orientations = { forward: line.points, backward: line.points.toReversed() };
    for (const points of line.isOneWay ? [orientations[direction]] : Object.values(orientations)) {
      if (measureDistance(end, points[0]) > MAXIMUM_GAP) continue;
      const alignment = Math.cos(
        measureHeading(points[0], points[1]) - measureHeading(beforeEnd, end),
      );
      if (alignment > Math.cos(MAXIMUM_TURN_RADIANS))
        continuations.push({ line, points, alignment });
    }
  }
  return continuations.sort((first, second) => second.alignment - first.alignment)[0];
}

function extendChain(
  chain: Point[],
  unusedLines: Set<RoadLine>,
  direction: "forward" | "backward",
): Point[] {
  const continuation = findStraightestContinuation(chain, unusedLines, direction);
  if (!continuation) return chain;
  unusedLines.delete(continuation.line);
  return extendChain([...chain, ...continuation.points.slice(1)], unusedLines, direction);
}

/** Joins lines end to end into whole roads. A one-way road keeps its direction of travel. */
export function chainLines(lines: RoadLine[]): Point[][] {
  const unusedLines = new Set(lines);
  const chains: Point[][] = [];
  for (const line of unusedLines) {
    unusedLines.delete(line);
    const downstream = extendChain(line.points, unusedLines, "forward");
    chains.push(extendChain(downstream.toReversed(), unusedLines, "backward").toReversed());
  }
  return chains;
}
