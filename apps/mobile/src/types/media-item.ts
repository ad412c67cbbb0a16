/** A photo or video to display. It is on the server unless it names a file in the `FileStore`. */
export interface MediaItem {
  id: string;
  kind: "photo" | "video";
  durationSec: number | null;
  localFileName?: string;
  /** A JPEG of a local video's first frame. */
  localPosterName?: string;
}
