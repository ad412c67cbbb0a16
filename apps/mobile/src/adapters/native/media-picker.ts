import * as ImagePicker from "expo-image-picker";

import type { MediaPicker, PickedMedia } from "../types";
import { toPermissionState } from "./permission-state";

function toPickedMedia(result: ImagePicker.ImagePickerResult): PickedMedia[] {
  return (result.assets ?? []).map((asset) => ({
    kind: asset.type === "video" ? "video" : "photo",
    uri: asset.uri,
    // The picker reports milliseconds, and 0 when it cannot read the length.
    durationSec: asset.duration ? asset.duration / 1000 : null,
  }));
}

export const nativeMediaPicker: MediaPicker = {
  async getPermission(source) {
    return toPermissionState(
      source === "camera"
        ? await ImagePicker.getCameraPermissionsAsync()
        : await ImagePicker.getMediaLibraryPermissionsAsync(),
    );
  },
  async requestPermission(source) {
    const response =
      source === "camera"
        ? await ImagePicker.requestCameraPermissionsAsync()
        : await ImagePicker.requestMediaLibraryPermissionsAsync();
    return response.granted ? "granted" : "denied";
  },
  async captureMedia(kind, maxDurationSec) {
    const result = await ImagePicker.launchCameraAsync({
      mediaTypes: kind === "video" ? "videos" : "images",
      videoMaxDuration: maxDurationSec,
    });
    return toPickedMedia(result);
  },
  async pickFromLibrary(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ["images", "videos"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
      // Otherwise the whole pick fails when iOS has offloaded one of its videos to iCloud.
      shouldDownloadFromNetwork: true,
    });
    return toPickedMedia(result);
  },
  async recoverPendingMedia() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? toPickedMedia(result) : [];
  },
};
