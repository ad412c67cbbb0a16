import { createVideoThumbnail, getVideoMetaData, Video } from "react-native-compressor";

import type { MediaProcessor } from "../types";
import { compressPhoto } from "./compress-photo";

// The library's default of 640 px makes signs and number plates unreadable.
const VIDEO_MAX_SIDE_PX = 1280;

/** react-native-compressor returns some results as bare paths on iOS. */
function toFileUri(path: string): string {
  return path.startsWith("file://") ? path : `file://${path}`;
}

export const nativeMediaProcessor: MediaProcessor = {
  compressPhoto,
  async compressVideo(uri, onProgress) {
    const options = { maxSize: VIDEO_MAX_SIDE_PX, progressDivider: 2 };
    return toFileUri(await Video.compress(uri, options, onProgress));
  },
  async measureVideoDurationSec(uri) {
    return (await getVideoMetaData(uri)).duration;
  },
  async createVideoPoster(uri) {
    return toFileUri((await createVideoThumbnail(uri)).path);
  },
};
