import { compressPhoto } from "@gantry/mobile/src/adapters/native/compress-photo";
import { createLoginBrowser } from "@gantry/mobile/src/adapters/native/login-browser";
import { createNetworkMonitor } from "@gantry/mobile/src/adapters/native/network";
import type { Adapters } from "@gantry/mobile/src/adapters/types";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getAdapter } from "axios";

import { PreviewMapView } from "../map/preview-map-view";
import { PreviewDatePicker } from "./date-picker";
import { previewDialogs } from "./dialogs";
import { previewFileStore } from "./file-store";
import { previewLocation } from "./location";
import { previewMediaPicker } from "./media-picker";
import { previewSecureStore } from "./secure-store";
import { PreviewVideoPlayer } from "./video-player";
import { previewVideoProcessor } from "./video-processor";

/** Uses the phone's own adapter wherever its library also runs in a browser. */
export function createPreviewAdapters(serverUrl: string): Adapters {
  return {
    serverUrl,
    httpAdapter: getAdapter("xhr"),
    openSocket: (url) => new WebSocket(url),
    network: createNetworkMonitor(serverUrl),
    loginBrowser: createLoginBrowser(`${window.location.origin}/`),
    secureStore: previewSecureStore,
    storage: AsyncStorage,
    files: previewFileStore,
    mediaPicker: previewMediaPicker,
    mediaProcessor: { compressPhoto, ...previewVideoProcessor },
    location: previewLocation,
    dialogs: previewDialogs,
    setNativeAppearance: (appearance) => {
      document.documentElement.style.colorScheme =
        appearance === "system" ? "light dark" : appearance;
    },
    MapView: PreviewMapView,
    VideoPlayer: PreviewVideoPlayer,
    DatePicker: PreviewDatePicker,
  };
}
