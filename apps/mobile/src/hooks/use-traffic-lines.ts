import { useMemo } from "react";

import type { Bounds, MapLine } from "../adapters/types";
import { useTheme } from "../theme";
import {
  buildTrafficLines,
  selectSegmentsInBounds,
  selectVisibleLines,
} from "../utils/map/traffic-lines";
import { getZoomBand, type Viewport } from "../utils/map/viewport";
import { useTrafficSegments } from "./use-traffic";

/** `area` spares a map that cannot be panned from joining the whole network. */
export function useTrafficLines({ bounds, zoom }: Viewport, area?: Bounds): MapLine[] {
  const { segments } = useTrafficSegments();
  const colors = useTheme().traffic;
  const zoomBand = getZoomBand(zoom);

  const lines = useMemo(() => {
    const drawnSegments = area ? selectSegmentsInBounds(segments, area) : segments;
    return buildTrafficLines(drawnSegments, zoomBand, colors);
  }, [segments, area, zoomBand, colors]);

  return useMemo(() => selectVisibleLines(lines, bounds), [lines, bounds]);
}
