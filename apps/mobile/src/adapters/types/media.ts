import type { PermissionState } from "./device";

export type MediaSource = "camera" | "library";

/** A file in a temporary directory, as the camera or library returned it. */
export interface PickedMedia {
  kind: "photo" | "video";
  uri: string;
  /** Null for a photo, and for a video whose length the picker does not report. */
  durationSec: number | null;
}

export interface MediaPicker {
  getPermission(source: MediaSource): Promise<PermissionState>;
  requestPermission(source: MediaSource): Promise<PermissionState>;
  /** Opens the camera for one kind, as Android has no mixed mode. Empty when cancelled. */
  captureMedia(kind: PickedMedia["kind"], maxDurationSec: number): Promise<PickedMedia[]>;
  /** Empty when cancelled. The library can return more than `maxCount` items. */
  pickFromLibrary(maxCount: number): Promise<PickedMedia[]>;
  /** Returns what the camera captured if Android destroyed the app while the camera was open. */
  recoverPendingMedia(): Promise<PickedMedia[]>;
}

/** Each method that returns a URI writes a temporary file, and rejects if it cannot read `uri`. */
export interface MediaProcessor {
  /** Re-encodes any image as an upright JPEG, scaled down to at most `maxSidePx` on its long side. */
  compressPhoto(uri: string, maxSidePx: number): Promise<string>;
  /** `onProgress` receives a fraction from 0 to 1. */
  compressVideo(uri: string, onProgress: (fraction: number) => void): Promise<string>;
  measureVideoDurationSec(uri: string): Promise<number>;
  /** Returns a JPEG of the video's first frame. */
  createVideoPoster(uri: string): Promise<string>;
}
