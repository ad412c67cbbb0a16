import type { MediaItem } from "../types/media-item";
import { formatCount } from "./format-count";
import { formatVideoDuration } from "./format-time";

/** Returns "Photo 1 of 3" or "Video 3 of 3, 0:24". */
export function getMediaLabel(item: MediaItem, index: number, itemCount: number): string {
  const label = `${item.kind === "video" ? "Video" : "Photo"} ${index + 1} of ${itemCount}`;
  return item.durationSec === null ? label : `${label}, ${formatVideoDuration(item.durationSec)}`;
}

/** Returns "2 photos and 1 video", or an empty string without items. */
export function formatMediaCounts(items: MediaItem[]): string {
  return (["photo", "video"] as const)
    .flatMap((kind) => {
      const count = items.filter((item) => item.kind === kind).length;
      return count > 0 ? [formatCount(count, kind)] : [];
    })
    .join(" and ");
}
