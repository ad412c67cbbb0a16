import type { LiveMessage } from "../../src/api/types";

const HEARTBEAT_INTERVAL_MS = 15_000;
const ABNORMAL_CLOSE_CODE = 1006;
const TOKEN_REJECTED_CLOSE_CODE = 4401;

interface SocketHost {
  openDelayMs: number;
  canConnect(): boolean;
  isTokenValid(accessToken: string): boolean;
  buildHeartbeat(): LiveMessage;
}

/** The part of `WebSocket` that the app uses, joined to the fake server's `/live`. */
export class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  isClosed = false;
  /** A dead link that neither side has noticed: nothing arrives, not even a close. */
  isSilent = false;

  private accessToken: string | null = null;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly host: SocketHost) {
    const connectSocket = () => (host.canConnect() ? this.onopen?.() : this.closeFromServer());
    // Jest would postpone a 0 ms timer that is set from another timer by 1 ms.
    if (host.openDelayMs > 0) setTimeout(connectSocket, host.openDelayMs);
    else void Promise.resolve().then(connectSocket);
  }

  send(text: string): void {
    this.accessToken = (JSON.parse(text) as { accessToken: string }).accessToken;
    this.checkToken();
    if (this.isClosed) return;
    this.pushMessage({ type: "ready" });
    this.heartbeatTimer = setInterval(
      () => this.pushMessage(this.host.buildHeartbeat()),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.heartbeatTimer);
  }

  pushMessage(message: LiveMessage): void {
    if (this.isClosed || this.isSilent || this.accessToken === null) return;
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  checkToken(): void {
    if (this.accessToken === null || this.host.isTokenValid(this.accessToken)) return;
    this.closeFromServer(TOKEN_REJECTED_CLOSE_CODE);
  }

  closeFromServer(code = ABNORMAL_CLOSE_CODE): void {
    if (this.isClosed || this.isSilent) return;
    this.close();
    this.onclose?.({ code });
  }
}
