import type { Position } from "../../adapters/types";

/** At least two points. */
export type Path = readonly Position[];

/** A distance, as the degrees that it spans along each axis at the network's latitude. */
export interface Tolerance {
  lat: number;
  lng: number;
}

interface PathEnd {
  pathIndex: number;
  point: Position;
  isStart: boolean;
}

/** A path's end that the line has reached, where other paths may branch off. */
interface Junction {
  point: Position;
  /** The points that lead from this junction back to the previous one. */
  returnPath: Path;
}

/** A small integer hashes fastest. Distant cells that share a key only add candidates to check. */
function getCellKey(column: number, row: number): number {
  return ((column & 0x7fff) << 15) | (row & 0x7fff);
}

export function isWithinTolerance(from: Position, to: Position, tolerance: Tolerance): boolean {
  const x = (to[0] - from[0]) / tolerance.lng;
  const y = (to[1] - from[1]) / tolerance.lat;
  return x * x + y * y <= 1;
}

/** A spatial hash of the ends of the paths that no line has used yet. */
class UnusedPathIndex {
  private readonly cells = new Map<number, PathEnd[]>();
  private readonly isUsed: boolean[];
  private readonly cellSize: Tolerance;

  constructor(
    private readonly paths: readonly Path[],
    private readonly tolerance: Tolerance,
  ) {
    this.cellSize = { lat: tolerance.lat * 2, lng: tolerance.lng * 2 };
    this.isUsed = paths.map(() => false);
    paths.forEach((path, pathIndex) => {
      this.addEnd({ pathIndex, point: path[0]!, isStart: true });
      this.addEnd({ pathIndex, point: path[path.length - 1]!, isStart: false });
    });
  }

  /** Returns undefined if the path is already used. */
  takePath(pathIndex: number): Path | undefined {
    if (this.isUsed[pathIndex]) return undefined;
    this.isUsed[pathIndex] = true;
    return this.paths[pathIndex];
  }

  /** Takes a path with an end within the tolerance of `point`, and returns it from that end. */
  takePathNear(point: Position): Path | undefined {
    // A cell is twice the tolerance wide, so the circle around `point` touches two by two cells.
    const firstColumn = Math.floor(point[0] / this.cellSize.lng - 0.5);
    const firstRow = Math.floor(point[1] / this.cellSize.lat - 0.5);
    for (let column = firstColumn; column <= firstColumn + 1; column++) {
      for (let row = firstRow; row <= firstRow + 1; row++) {
        const ends = this.cells.get(getCellKey(column, row));
        const end = ends && this.findUnusedEnd(ends, point);
        if (!end) continue;
        const path = this.takePath(end.pathIndex)!;
        return end.isStart ? path : path.slice().reverse();
      }
    }
    return undefined;
  }

  private findUnusedEnd(ends: PathEnd[], point: Position): PathEnd | undefined {
    // Discarding used ends keeps a lookup cheap when a whole district falls into one cell.
    for (let index = ends.length - 1; index >= 0; index--) {
      const end = ends[index]!;
      if (this.isUsed[end.pathIndex]) ends.splice(index, 1);
      else if (isWithinTolerance(point, end.point, this.tolerance)) return end;
    }
    return undefined;
  }

  private addEnd(end: PathEnd): void {
    const column = Math.floor(end.point[0] / this.cellSize.lng);
    const cellKey = getCellKey(column, Math.floor(end.point[1] / this.cellSize.lat));
    const ends = this.cells.get(cellKey);
    if (ends) ends.push(end);
    else this.cells.set(cellKey, [end]);
  }
}

/** Walks depth first through every unused path that is connected to `firstPath`. */
function traceLine(firstPath: Path, unusedPaths: UnusedPathIndex): Path {
  const line: Position[] = [];
  const junctions: Junction[] = [];
  let lastPathEndIndex = 0;

  function appendPoints(points: Path): void {
    const first = points[0]!;
    const last = line[line.length - 1];
    const isFirstRepeated = first[0] === last?.[0] && first[1] === last[1];
    for (let index = isFirstRepeated ? 1 : 0; index < points.length; index++) {
      line.push(points[index]!);
    }
  }

  function followPath(path: Path): void {
    const start = path[0]!;
    appendPoints(path);
    lastPathEndIndex = line.length;
    junctions.push(
      { point: start, returnPath: [start] },
      { point: path[path.length - 1]!, returnPath: path.slice().reverse() },
    );
  }

  followPath(firstPath);
  while (junctions.length > 0) {
    const junction = junctions[junctions.length - 1]!;
    const branch = unusedPaths.takePathNear(junction.point);
    if (branch) {
      appendPoints([junction.point]);
      followPath(branch);
    } else {
      appendPoints(junction.returnPath);
      junctions.pop();
    }
  }
  // The walk ends by retracing to its start, which draws nothing new.
  return line.slice(0, lastPathEndIndex);
}

/**
 * Joins paths whose ends are within `tolerance` of each other into as few lines as possible. At a
 * branch a line retraces its own points, so it draws nothing but the paths and the gaps it closes.
 */
export function joinPaths(paths: readonly Path[], tolerance: Tolerance): Path[] {
  const unusedPaths = new UnusedPathIndex(paths, tolerance);
  const lines: Path[] = [];
  for (let pathIndex = 0; pathIndex < paths.length; pathIndex++) {
    const firstPath = unusedPaths.takePath(pathIndex);
    if (firstPath) lines.push(traceLine(firstPath, unusedPaths));
  }
  return lines;
}
