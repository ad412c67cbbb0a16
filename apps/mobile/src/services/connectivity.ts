import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

import type { NetworkMonitor, Unsubscribe } from "../adapters/types";

interface ConnectivityState {
  /** The phone has a network link, which may still lead nowhere. */
  isDeviceConnected: boolean;
  /** The latest request to finish got the API's own response. */
  isServerReachable: boolean;
  isForeground: boolean;
}

export class Connectivity {
  readonly store = createStore<ConnectivityState>(() => ({
    isDeviceConnected: true,
    isServerReachable: true,
    isForeground: AppState.currentState !== "background",
  }));

  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly network: NetworkMonitor) {}

  startMonitoring(): void {
    // iOS reports "inactive" under a system prompt, while timers and sockets keep working.
    const appStateSubscription = AppState.addEventListener("change", (appState) =>
      this.store.setState({ isForeground: appState !== "background" }),
    );
    this.subscriptions = [
      () => appStateSubscription.remove(),
      this.network.subscribe((isDeviceConnected) => this.store.setState({ isDeviceConnected })),
    ];
  }

  stopMonitoring(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
  }

  setServerReachable(isServerReachable: boolean): void {
    if (isServerReachable === this.store.getState().isServerReachable) return;
    this.store.setState({ isServerReachable });
  }

  /** Calls `listener` when the phone's link comes back or the app returns to the foreground. */
  subscribeToResume(listener: () => void): Unsubscribe {
    return this.store.subscribe((state, previous) => {
      const hasReconnected = state.isDeviceConnected && !previous.isDeviceConnected;
      if (hasReconnected || (state.isForeground && !previous.isForeground)) listener();
    });
  }
}
