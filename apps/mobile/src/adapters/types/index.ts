import type { AxiosAdapter } from "axios";
import type { ComponentType } from "react";

import type { Dialogs, LocationProvider, LoginBrowser, NetworkMonitor } from "./device";
import type { MapViewProps } from "./map";
import type { MediaPicker, MediaProcessor } from "./media";
import type { FileStore, KeyValueStorage, SecureStore } from "./storage";
import type { DatePickerProps, VideoPlayerProps } from "./views";

export type * from "./device";
export type * from "./map";
export type * from "./media";
export type * from "./storage";
export type * from "./views";

/** Everything that the app takes from its platform. The entry point hands these to `<App>`. */
export interface Adapters {
  /** The server's address, without a trailing slash. */
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  openSocket: (url: string) => WebSocket;
  network: NetworkMonitor;
  loginBrowser: LoginBrowser;
  secureStore: SecureStore;
  storage: KeyValueStorage;
  files: FileStore;
  mediaPicker: MediaPicker;
  mediaProcessor: MediaProcessor;
  location: LocationProvider;
  dialogs: Dialogs;
  /** Makes system dialogs, pickers and the keyboard follow the app's appearance setting. */
  setNativeAppearance: (appearance: "system" | "light" | "dark") => void;
  MapView: ComponentType<MapViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
