import { notifyManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import type { Adapters } from "../src/adapters/types";
import type { Me } from "../src/api/types";
import { CONFIG_STORAGE_KEY } from "../src/services/config-service";
import { createServices, type Services } from "../src/services/create-services";
import { SessionStorage } from "../src/services/session-storage";
import { buildUser, NOW_MS } from "./factories";
import { FakeDialogs, FakeLocation, FakeLoginBrowser, FakeNetwork } from "./fake-device-parts";
import { FakeMapView } from "./fake-map-view";
import { FakeMediaPicker, FakeMediaProcessor } from "./fake-media";
import { FakeServer } from "./fake-server/fake-server";
import { FakeFileStore, FakeSecureStore, FakeStorage } from "./fake-storage";
import { FakeDatePicker, FakeVideoPlayer } from "./fake-views";

export type TestDevice = ReturnType<typeof createTestDevice>;

const pendingNotifications: (() => void)[] = [];

function flushNotifications(): void {
  for (const notify of pendingNotifications.splice(0)) notify();
}

// TanStack Query notifies React on a 0 ms timer, which Jest postpones by 1 ms when it is set from
// another timer. `advanceTime` flushes those notifications, so that tests can use exact durations.
notifyManager.setScheduler((notify) => {
  pendingNotifications.push(notify);
  setTimeout(flushNotifications, 0);
});

/** A phone and its server. Turns on Jest's fake timers at `NOW_MS`, and drops any earlier ones. */
export function createTestDevice() {
  jest.useFakeTimers({ now: NOW_MS });
  jest.clearAllTimers();
  pendingNotifications.length = 0;
  const server = new FakeServer();
  const files = new FakeFileStore();
  const parts = {
    files,
    network: new FakeNetwork(server),
    loginBrowser: new FakeLoginBrowser(server),
    secureStore: new FakeSecureStore(),
    storage: new FakeStorage(),
    mediaPicker: new FakeMediaPicker(files),
    mediaProcessor: new FakeMediaProcessor(files),
    location: new FakeLocation(),
    dialogs: new FakeDialogs(),
  };
  const adapters: Adapters = {
    ...parts,
    serverUrl: "https://gantry.example.test",
    httpAdapter: server.httpAdapter,
    openSocket: () => server.openSocket(),
    setNativeAppearance: jest.fn(),
    MapView: FakeMapView,
    VideoPlayer: FakeVideoPlayer,
    DatePicker: FakeDatePicker,
  };
  return { ...parts, server, adapters, setAppState: fakeAppState() };
}

/** Advances the fake timers, and lets promises and React settle. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // A render can start work of its own, such as a query.
  do {
    await act(async () => {
      flushNotifications();
      await jest.advanceTimersByTimeAsync(0);
    });
  } while (pendingNotifications.length > 0);
}

/** Leaves the device as an earlier sign-in by `user` would, whatever the network's state. */
export async function storeSession(device: TestDevice, user: Me): Promise<void> {
  const { accounts, config } = device.server;
  const sessionStorage = new SessionStorage(device.adapters);
  device.loginBrowser.user = user;
  accounts.users.set(user.id, user);
  await sessionStorage.writeNewSession(accounts.openSession(user.id));
  await sessionStorage.writeUser(user);
  await device.storage.setItem(CONFIG_STORAGE_KEY, JSON.stringify(config));
}

/** Starts the app without React. With no `user`, it restores whichever session is stored. */
export async function startServices(
  device: TestDevice,
  { user }: { user?: Me | null } = {},
): Promise<Services> {
  if (user) await storeSession(device, user);
  const services = createServices(device.adapters);
  await services.startAll();
  await advanceTime();
  return services;
}

/** Starts the services of a signed-in field agent. */
export async function startSignedIn(): Promise<{ device: TestDevice; services: Services }> {
  const device = createTestDevice();
  return { device, services: await startServices(device, { user: buildUser() }) };
}

/** Kills the app's process and starts it again. */
export function restartServices(device: TestDevice, services: Services): Promise<Services> {
  services.stopAll();
  return startServices(device);
}

/** Signs in through the fake login browser. Null is an account without a profile. */
export async function signInAs(
  device: TestDevice,
  services: Services,
  user: Me | null,
): Promise<void> {
  device.loginBrowser.user = user;
  await act(() => services.session.signIn());
  await advanceTime();
}

function fakeAppState(): (appState: AppStateStatus) => void {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((type, listener) => {
    if (type === "change") listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (appState) => {
    AppState.currentState = appState;
    for (const listener of [...listeners]) listener(appState);
  };
}
