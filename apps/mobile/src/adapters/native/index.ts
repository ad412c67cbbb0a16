import AsyncStorage from "@react-native-async-storage/async-storage";
import { getAdapter } from "axios";
import Constants from "expo-constants";
import { Appearance } from "react-native";

import type { Adapters } from "../types";
import { NativeDatePicker } from "./date-picker";
import { nativeDialogs } from "./dialogs";
import { createFileStore } from "./file-store";
import { nativeLocation } from "./location";
import { createLoginBrowser } from "./login-browser";
import { NativeMapView } from "./map-view";
import { nativeMediaPicker } from "./media-picker";
import { nativeMediaProcessor } from "./media-processor";
import { createNetworkMonitor } from "./network";
import { nativeSecureStore } from "./secure-store";
import { NativeVideoPlayer } from "./video-player";

export function createNativeAdapters(configuredServerUrl: string | undefined): Adapters {
  if (!configuredServerUrl) {
    throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built.");
  }
  const serverUrl = configuredServerUrl.replace(/\/+$/, "");

  return {
    serverUrl,
    // Only XMLHttpRequest reports upload progress and accepts a file URI as a form part.
    httpAdapter: getAdapter("xhr"),
    openSocket: (url) => new WebSocket(url),
    network: createNetworkMonitor(serverUrl),
    loginBrowser: createLoginBrowser(`${Constants.expoConfig?.scheme}:/sign-in`),
    secureStore: nativeSecureStore,
    storage: AsyncStorage,
    files: createFileStore(),
    mediaPicker: nativeMediaPicker,
    mediaProcessor: nativeMediaProcessor,
    location: nativeLocation,
    dialogs: nativeDialogs,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
    MapView: NativeMapView,
    VideoPlayer: NativeVideoPlayer,
    DatePicker: NativeDatePicker,
  };
}
