import type { Adapters } from "../adapters/types";
import type { LiveMessage } from "../api/types";
import { ignoreFailure } from "../utils/ignore-failure";
import type { Session } from "./session";

/** The server sends a heartbeat every 15 s, so this allows for one that is lost. */
const SILENCE_TIMEOUT_MS = 35_000;
const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const TOKEN_REJECTED_CLOSE_CODE = 4401;

export type LiveState = "connected" | "connecting" | "disconnected";

interface LiveObserver {
  onStateChange(state: LiveState): void;
  onMessage(message: LiveMessage): void;
}

/** Keeps a connection to `/live` between `openConnection` and `closeConnection`. */
export class LiveSocket {
  private socket: WebSocket | null = null;
  /** Times the server's silence while a socket exists, and the next attempt otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly adapters: Pick<Adapters, "serverUrl" | "openSocket">,
    private readonly session: Session,
    private readonly observer: LiveObserver,
  ) {}

  /** Connects at once, replacing a socket that may have died unnoticed. */
  openConnection(): void {
    this.failureCount = 0;
    this.connectSocket();
  }

  closeConnection(): void {
    this.releaseSocket();
    this.observer.onStateChange("disconnected");
  }

  private connectSocket(): void {
    this.releaseSocket();
    const socket = this.adapters.openSocket(
      `${this.adapters.serverUrl.replace(/^http/, "ws")}/live`,
    );
    let accessToken: string | null = null;
    socket.onopen = () => {
      accessToken = this.session.store.getState().accessToken;
      socket.send(JSON.stringify({ type: "auth", accessToken }));
    };
    socket.onmessage = ({ data }) => this.handleMessage(String(data));
    socket.onclose = ({ code }) => {
      this.scheduleReconnect();
      if (code === TOKEN_REJECTED_CLOSE_CODE && accessToken !== null) {
        void ignoreFailure(this.session.refreshTokens(accessToken));
      }
    };
    this.socket = socket;
    this.restartSilenceTimer();
    this.observer.onStateChange("connecting");
  }

  private handleMessage(text: string): void {
    const message = JSON.parse(text) as LiveMessage;
    this.restartSilenceTimer();
    // Not on "ready": a server that accepts sockets and then drops them must still be backed off.
    if (message.type === "heartbeat") this.failureCount = 0;
    if (message.type === "ready") this.observer.onStateChange("connected");
    this.observer.onMessage(message);
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), SILENCE_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.closeConnection();
    const maxDelayMs = Math.min(
      FIRST_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // The jitter keeps every phone from reconnecting at the same instant after a server restart.
    this.timer = setTimeout(() => this.connectSocket(), maxDelayMs * (0.5 + Math.random() / 2));
  }

  private releaseSocket(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }
}
