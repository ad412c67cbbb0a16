import type { AuthorizationGrant } from "../../src/adapters/types";
import type {
  Alarm,
  Alert,
  Comment,
  Crisis,
  CrisisEntry,
  LiveMessage,
  LogEntry,
  Media,
  TrafficEvent,
  TrafficFeature,
} from "../../src/api/types";
import { buildConfig, formatServerTime } from "../factories";
import { Accounts } from "./accounts";
import { matchRoute, Refusal, type FakeRequest } from "./messages";
import { createReadRoutes } from "./read-routes";
import { FakeSocket } from "./socket";
import { Table } from "./table";
import { FakeTransport } from "./transport";
import { createWriteRoutes } from "./write-routes";

/**
 * The API in memory. It keeps records by id and refuses missing media. The server's other rules,
 * such as permissions and the delete window, are not repeated: a test asks for them with `refuse`.
 * A fault on "GET /live" blocks new sockets.
 */
export class FakeServer extends FakeTransport {
  config = buildConfig();
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs = 0;
  /** How long a new socket takes to open. */
  socketOpenDelayMs = 0;
  /** Undefined while the centre is in constant contact. */
  centreLastSeenAt: string | null | undefined;

  readonly accounts = new Accounts();
  readonly media = new Map<string, Media>();
  /** Every socket that the app has opened, oldest first. */
  readonly sockets: FakeSocket[] = [];

  readonly alarms = this.createTable<Alarm>((items) => [{ type: "alarm.updated", items }]);
  readonly alerts = this.createTable<Alert>((items) => [{ type: "alert.updated", items }]);
  readonly comments = this.createTable<Comment>((items) => [{ type: "comment.updated", items }]);
  readonly crises = this.createTable<Crisis>(() => [{ type: "crisis.changed" }]);
  readonly crisisEntries = this.createTable<CrisisEntry>((items) => [
    { type: "crisisEntry.updated", items },
  ]);
  readonly events = this.createTable<TrafficEvent>((items) => [
    { type: "event.updated", items },
    { type: "pin.changed" },
  ]);
  readonly logEntries = this.createTable<LogEntry>((items) => [
    { type: "logEntry.updated", items },
  ]);
  readonly traffic = this.createTable<TrafficFeature>(() => [{ type: "traffic.changed" }]);

  private readonly routes = { ...createReadRoutes(this), ...createWriteRoutes(this) };

  getNowMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  getCentreLastSeenAt(): string | null {
    const { centreLastSeenAt = formatServerTime(this.getNowMs()) } = this;
    return centreLastSeenAt;
  }

  expireAccessTokens(): void {
    this.accounts.expireAccessTokens();
    for (const socket of this.sockets) socket.checkToken();
  }

  revokeSessions(): void {
    this.accounts.revokeSessions();
    for (const socket of this.sockets) socket.checkToken();
  }

  openSocket(): WebSocket {
    const socket = new FakeSocket({
      openDelayMs: this.socketOpenDelayMs,
      canConnect: () => !this.isBlocked("GET /live"),
      isTokenValid: (accessToken) => this.findUserId(accessToken) !== undefined,
      buildHeartbeat: () => ({ type: "heartbeat", centreLastSeenAt: this.getCentreLastSeenAt() }),
    });
    this.sockets.push(socket);
    return socket as unknown as WebSocket;
  }

  closeSockets(): void {
    for (const socket of this.sockets) socket.closeFromServer();
  }

  /** The open sockets stop delivering anything, without closing. */
  silenceSockets(): void {
    for (const socket of this.sockets) socket.isSilent = true;
  }

  pushMessage(message: LiveMessage): void {
    for (const socket of this.sockets) socket.pushMessage(message);
  }

  protected findUserId(accessToken: string): string | undefined {
    return this.accounts.findUserId(accessToken);
  }

  protected handleRequest(request: FakeRequest): unknown {
    switch (request.route) {
      case "GET /config":
        return this.config;
      case "POST /auth/session":
        return this.accounts.openSession((request.body as AuthorizationGrant).code);
      case "POST /auth/refresh":
        return this.accounts.refreshSession(
          (request.body as { refreshToken: string }).refreshToken,
        );
      case "DELETE /auth/session":
        return this.accounts.revokeSession(request.accessToken);
      default:
        return this.handleUserRequest(request);
    }
  }

  private handleUserRequest(request: FakeRequest): unknown {
    if (request.userId === undefined) throw new Refusal(401, "token_expired");
    const user = this.accounts.users.get(request.userId);
    if (!user) throw new Refusal(403, "no_profile");
    for (const [pattern, handleRoute] of Object.entries(this.routes)) {
      const ids = matchRoute(pattern, request.route);
      if (ids) return handleRoute({ ...request, user }, ...ids);
    }
    throw new Refusal(404, "not_found");
  }

  private createTable<T extends { id: string }>(buildMessages: (rows: T[]) => LiveMessage[]) {
    return new Table<T>(
      () => this.getNowMs(),
      (rows) => buildMessages(rows).forEach((message) => this.pushMessage(message)),
    );
  }
}
