import type {
  MediaPicker,
  MediaSource,
  PermissionState,
  PickedMedia,
} from "@gantry/mobile/src/adapters/types";

import { readDeviceSettings } from "./device-settings";

function chooseFiles(accept: string, multiple: boolean): Promise<PickedMedia[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept,
      multiple,
    });
    input.addEventListener("cancel", () => resolve([]));
    input.addEventListener("change", () =>
      resolve(
        Array.from(input.files ?? [], (file) => ({
          kind: file.type.startsWith("video/") ? "video" : "photo",
          uri: URL.createObjectURL(file),
          durationSec: null,
        })),
      ),
    );
    input.click();
  });
}

async function getPermission(source: MediaSource): Promise<PermissionState> {
  return readDeviceSettings()[`${source}Permission`];
}

export const previewMediaPicker: MediaPicker = {
  getPermission,
  requestPermission: getPermission,
  captureMedia: (kind) => chooseFiles(kind === "video" ? "video/*" : "image/*", false),
  pickFromLibrary: () => chooseFiles("image/*,video/*", true),
  recoverPendingMedia: async () => [],
};
