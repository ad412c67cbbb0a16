import type { MediaProcessor } from "@gantry/mobile/src/adapters/types";
import { BlobSource, Input, MP4, QTFF } from "mediabunny";

function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement("video"), { preload: "auto", src: uri });
    video.addEventListener("loadeddata", () => resolve(video));
    video.addEventListener("error", () => reject(new Error(`The browser cannot decode ${uri}.`)));
  });
}

export const previewVideoProcessor: Omit<MediaProcessor, "compressPhoto"> = {
  /** The preview has no video encoder, so the file passes through unchanged. */
  async compressVideo(uri, onProgress) {
    onProgress(1);
    return uri;
  },
  /** Reads the container, because many browsers cannot decode the HEVC that phones record. */
  async measureVideoDurationSec(uri) {
    const source = new BlobSource(await (await fetch(uri)).blob());
    return new Input({ source, formats: [MP4, QTFF] }).computeDuration();
  },
  async createVideoPoster(uri) {
    const video = await loadVideo(uri);
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext("2d")?.drawImage(video, 0, 0);
    return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg" }));
  },
};
