import type { Adapters, Unsubscribe } from "../../adapters/types";
import type { LiveMessage } from "../../api/types";
import type { Connectivity } from "../connectivity";
import { LiveSocket, type LiveState } from "../live-socket";
import type { Session } from "../session";
import type { SyncStatusRecorder } from "./sync-status";

const POLL_INTERVAL_MS = 30_000;

/** Only a sync after the socket is ready misses nothing, so an earlier one has to be repeated. */
const SOCKET_WAIT_MS = 1_000;

interface SchedulerDependencies {
  adapters: Adapters;
  connectivity: Connectivity;
  session: Session;
}

interface SchedulerObserver {
  onSyncDue(): void;
  onMessage(message: LiveMessage): void;
  /** The app has started or returned to the foreground, or the phone's link has changed. */
  onResume(): void;
  onBackground(): void;
}

/** Decides when to sync: once for each socket, and by polling while live updates cannot be trusted. */
export class SyncScheduler {
  private readonly connectivity: Connectivity;
  private readonly socket: LiveSocket;
  private unsubscribeFromConnectivity: Unsubscribe | undefined;
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private socketWaitTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    { adapters, connectivity, session }: SchedulerDependencies,
    private readonly status: SyncStatusRecorder,
    private readonly observer: SchedulerObserver,
  ) {
    this.connectivity = connectivity;
    this.socket = new LiveSocket(adapters, session, {
      onStateChange: (liveState) => this.handleLiveState(liveState),
      onMessage: (message) => observer.onMessage(message),
    });
  }

  startScheduling(): void {
    this.unsubscribeFromConnectivity = this.connectivity.store.subscribe((state, previous) => {
      const hasLinkChanged = state.isDeviceConnected !== previous.isDeviceConnected;
      if (hasLinkChanged || state.isForeground !== previous.isForeground) this.followConnectivity();
    });
    this.followConnectivity();
  }

  stopScheduling(): void {
    this.unsubscribeFromConnectivity?.();
    this.stopSocketAndTimers();
  }

  private followConnectivity(): void {
    const { isDeviceConnected, isForeground } = this.connectivity.store.getState();
    this.stopSocketAndTimers();
    if (!isForeground) return this.observer.onBackground();

    this.observer.onResume();
    this.pollTimer = setInterval(() => this.pollUnlessLive(), POLL_INTERVAL_MS);
    // The failed requests give a list without a cache its offline state.
    if (!isDeviceConnected) return this.observer.onSyncDue();
    this.socketWaitTimer = setTimeout(() => this.syncAfterSocketWait(), SOCKET_WAIT_MS);
    this.socket.openConnection();
  }

  private handleLiveState(liveState: LiveState): void {
    this.status.recordLiveState(liveState);
    const hasFailedToConnect = liveState === "disconnected" && this.socketWaitTimer !== undefined;
    if (liveState === "connected" || hasFailedToConnect) this.syncAfterSocketWait();
  }

  private syncAfterSocketWait(): void {
    this.cancelSocketWait();
    this.observer.onSyncDue();
  }

  private pollUnlessLive(): void {
    const { isServerReachable } = this.connectivity.store.getState();
    if (!this.status.isLiveAndCurrent() || !isServerReachable) this.observer.onSyncDue();
  }

  private stopSocketAndTimers(): void {
    clearInterval(this.pollTimer);
    this.cancelSocketWait();
    this.socket.closeConnection();
  }

  private cancelSocketWait(): void {
    clearTimeout(this.socketWaitTimer);
    this.socketWaitTimer = undefined;
  }
}
