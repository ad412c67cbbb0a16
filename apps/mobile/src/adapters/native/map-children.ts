import type { MapLine, MapMarker } from "../types";

export type MapChild = { key: number; line: MapLine } | { key: number; marker: MapMarker };

export interface MapChildList {
  children: readonly MapChild[];
  nextKey: number;
}

export const EMPTY_CHILD_LIST: MapChildList = { children: [], nextKey: 0 };

/**
 * Returns the native map's children so that React only removes some and appends others.
 *
 * On Android, react-native-maps 1.27 overwrites the child at an insertion index instead of shifting
 * it, which leaves that child on the map for good. Fabric sorts children by `zIndex`, so that prop
 * would cause such insertions, and Apple Maps ignores it for lines. Both maps draw lines in the
 * order of mounting instead, so the lines above a new line's layer get new keys and mount again.
 */
export function updateChildList(
  previous: MapChildList,
  lines: readonly MapLine[],
  markers: readonly MapMarker[],
): MapChildList {
  const mountedLineIds = new Set(
    previous.children.flatMap((child) => ("line" in child ? [child.line.id] : [])),
  );
  const lowestNewLayer = lines.find((line) => !mountedLineIds.has(line.id))?.layer ?? Infinity;
  const linesToMount = new Map(lines.map((line) => [line.id, line]));
  const markersToMount = new Map(markers.map((marker) => [marker.id, marker]));

  const children: MapChild[] = [];
  for (const child of previous.children) {
    if ("line" in child) {
      if (child.line.layer <= lowestNewLayer && linesToMount.delete(child.line.id)) {
        children.push(child);
      }
    } else {
      const marker = markersToMount.get(child.marker.id);
      if (marker) children.push({ key: child.key, marker });
      markersToMount.delete(child.marker.id);
    }
  }

  let { nextKey } = previous;
  for (const line of linesToMount.values()) children.push({ key: nextKey++, line });
  for (const marker of markersToMount.values()) children.push({ key: nextKey++, marker });
  return { children, nextKey };
}
